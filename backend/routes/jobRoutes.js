import {
	cancelSchema,
	confirmSchema,
	disputeSchema,
	jobListSchema,
	jobPhotoParamsSchema,
	jobPhotoSchema,
	messageSchema,
	pageSchema,
	ratingSchema,
	requestSchema,
	statusTapSchema,
} from "@towtruck/common";
import * as jobs from "../controllers/jobController.js";
import { ACCESS } from "../middleware/access.js";
import { matchingRoutes } from "./matchingRoutes.js";
import { CREATED, route } from "./route.js";
import { underwayRoutes } from "./underwayRoutes.js";

const { member, party, customer, driver } = ACCESS;
const messageBodySchema = messageSchema.omit({ job_id: true });

export const jobRoutes = [
	route("POST /jobs", customer, requestSchema, jobs.handleQuote, {
		...CREATED,
		limit: "quote",
	}),
	route("GET /jobs", member, jobListSchema, jobs.handleListJobs),
	route("GET /jobs/:id", member, null, jobs.handleReadJob),
	route("POST /jobs/:id/confirm", customer, confirmSchema, jobs.handleConfirm),
	route("POST /jobs/:id/cancel", party, cancelSchema, jobs.handleCancel),
	route("POST /jobs/:id/status", driver, statusTapSchema, jobs.handleStatusTap),
	route("POST /jobs/:id/photos", party, jobPhotoSchema, jobs.handleAttachPhoto),
	route("DELETE /jobs/:id/photos/:photo_id", driver, null, jobs.handleRemovePhoto, {
		params: jobPhotoParamsSchema,
	}),
	...matchingRoutes,
	...underwayRoutes,
	route("GET /jobs/:id/tracking", member, null, jobs.handleReadTracking),
	route("POST /jobs/:id/rating", customer, ratingSchema, jobs.handleRate, CREATED),
	route("GET /jobs/:id/messages", member, pageSchema, jobs.handleListMessages),
	route("POST /jobs/:id/messages", member, messageBodySchema, jobs.handleSendMessage, {
		...CREATED,
		limit: "event",
	}),
	route("POST /jobs/:id/disputes", party, disputeSchema, jobs.handleOpenDispute, CREATED),
];
