import {
	codeCheckSchema,
	codeRequestSchema,
	notificationsSchema,
	profileSchema,
	refreshSchema,
} from "@towtruck/common";
import * as accounts from "../controllers/accountController.js";
import { ACCESS } from "../middleware/access.js";
import { photoUpload } from "../middleware/uploads.js";
import { CREATED, route } from "./route.js";

const { anyone, account, member, party } = ACCESS;

export const accountRoutes = [
	route("POST /auth/code", anyone, codeRequestSchema, accounts.handleSendCode),
	route("POST /auth/verify", anyone, codeCheckSchema, accounts.handleCheckCode),
	route("POST /auth/refresh", anyone, refreshSchema, accounts.handleRefresh),
	route("POST /auth/sign-out", anyone, refreshSchema, accounts.handleSignOut),
	route("GET /me", account, null, accounts.handleReadProfile),
	route("PUT /me", account, profileSchema, accounts.handleSaveProfile),
	route(
		"PUT /me/notifications",
		ACCESS.customer,
		notificationsSchema,
		accounts.handleSetNotifications,
	),
	route("DELETE /me", party, null, accounts.handleDeleteAccount),
	route("POST /photos", party, null, accounts.handleUploadPhoto, {
		...CREATED,
		limit: "upload",
		receive: photoUpload,
	}),
	route("GET /photos/:id", member, null, accounts.handleReadPhoto),
];
