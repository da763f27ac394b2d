import { serviceParamsSchema, tariffSchema, verificationSchema } from "@towtruck/common";
import * as operators from "../controllers/operatorController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const { operator } = ACCESS;

export const operatorRoutes = [
	route("GET /operator/trucks", operator, null, operators.handleListTrucks),
	route(
		"PUT /operator/drivers/:id/verification",
		operator,
		verificationSchema,
		operators.handleSetVerification,
	),
	route(
		"PUT /operator/tariffs/:service",
		operator,
		tariffSchema,
		operators.handleSaveTariff,
		{ params: serviceParamsSchema },
	),
];
