import {
	actionListSchema,
	debtClosureSchema,
	debtListSchema,
	disputeListSchema,
	driverSearchSchema,
	jobSearchSchema,
	operatorCancelSchema,
	pageSchema,
	reasonSchema,
	reassignSchema,
	resolutionSchema,
	serviceParamsSchema,
	tariffSchema,
	verificationSchema,
} from "@towtruck/common";
import * as desk from "../controllers/operatorController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

export const operatorRoutes = [
	["GET /operator/trucks", null, desk.handleListTrucks],
	["GET /operator/live", null, desk.handleListLiveJobs],
	["GET /operator/waiting", null, desk.handleCountWaiting],
	["GET /operator/jobs", jobSearchSchema, desk.handleSearchJobs],
	["GET /operator/jobs/:id", null, desk.handleReadJob],
	["POST /operator/jobs/:id/cancel", operatorCancelSchema, desk.handleCancelJob],
	["POST /operator/jobs/:id/reassign", reassignSchema, desk.handleReassignJob],
	["POST /operator/jobs/:id/dismiss", reasonSchema, desk.handleDismissJob],
	["GET /operator/drivers", driverSearchSchema, desk.handleSearchDrivers],
	["GET /operator/drivers/:id", null, desk.handleReadDriver],
	[
		"PUT /operator/drivers/:id/verification",
		verificationSchema,
		desk.handleSetVerification,
	],
	["GET /operator/drivers/:id/ledger", pageSchema, desk.handleListLedger],
	["GET /operator/tariffs", null, desk.handleListTariffs],
	[
		"PUT /operator/tariffs/:service",
		tariffSchema,
		desk.handleSaveTariff,
		{ params: serviceParamsSchema },
	],
	["GET /operator/disputes", disputeListSchema, desk.handleListDisputes],
	["POST /operator/disputes/:id/resolve", resolutionSchema, desk.handleResolveDispute],
	["GET /operator/debts", debtListSchema, desk.handleListDebts],
	["POST /operator/debts/:id/close", debtClosureSchema, desk.handleCloseDebt],
	["GET /operator/deletions", pageSchema, desk.handleListDeletions],
	["GET /operator/actions", actionListSchema, desk.handleListActions],
].map(([line, ...rest]) => route(line, ACCESS.operator, ...rest));
