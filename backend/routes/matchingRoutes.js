import { anotherDriverSchema, nextJobsSchema, reassignSchema } from "@towtruck/common";
import * as matching from "../controllers/matchingController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { customer, driver, operator } = ACCESS;

export const matchingRoutes = [
	route("GET /jobs/:id/availability", customer, null, matching.handleReadAvailability, {
		limit: "geo",
	}),
	route(
		"POST /jobs/:id/another-driver",
		customer,
		anotherDriverSchema,
		matching.handleAskForAnother,
	),
	route("POST /jobs/:id/still-coming", driver, null, matching.handleConfirmComing),
	route("PUT /driver/next-jobs", driver, nextJobsSchema, matching.handleSetNextJobs),
	route("GET /operator/jobs/:id/trucks", operator, null, matching.handleListTrucks),
	route("POST /operator/jobs/:id/offer", operator, reassignSchema, matching.handleOffer),
];
