import {
	driverAccountSchema,
	earningsSchema,
	offerResponseSchema,
	onlineSchema,
	pageSchema,
	pingSchema,
} from "@towtruck/common";
import * as drivers from "../controllers/driverController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { driver } = ACCESS;
const responseSchema = offerResponseSchema.omit({ offer_id: true });

export const driverRoutes = [
	route("GET /driver/account", driver, null, drivers.handleReadAccount),
	route("PUT /driver/account", driver, driverAccountSchema, drivers.handleSubmitAccount),
	route("PUT /driver/online", driver, onlineSchema, drivers.handleSetOnline),
	route("POST /driver/ping", driver, pingSchema, drivers.handlePing, { limit: "ping" }),
	route("GET /driver/offers", driver, null, drivers.handleListOffers),
	route(
		"POST /driver/offers/:id/response",
		driver,
		responseSchema,
		drivers.handleRespond,
	),
	route("GET /driver/earnings", driver, earningsSchema, drivers.handleReadEarnings),
	route("GET /driver/ledger", driver, pageSchema, drivers.handleListLedger),
];
