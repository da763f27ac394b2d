import {
	callAnswerSchema,
	pageSchema,
	reasonSchema,
	refundClosureSchema,
	refundListSchema,
	refundSchema,
	reportSchema,
	transferSchema,
} from "@towtruck/common";
import * as money from "../controllers/moneyController.js";
import { ACCESS } from "../middleware/access.js";
import { route } from "./route.js";

const deskRoutes = [
	["POST /operator/drivers/:id/transfers", transferSchema, money.handleRecordTransfer],
	["POST /operator/transfers/:id/reverse", reasonSchema, money.handleReverseTransfer],
	["POST /operator/jobs/:id/refunds", refundSchema, money.handleGiveRefund],
	["GET /operator/refunds", refundListSchema, money.handleListRefunds],
	["POST /operator/refunds/:id/retry", reasonSchema, money.handleRetryRefund],
	["POST /operator/refunds/:id/close", refundClosureSchema, money.handleCloseRefund],
	["GET /operator/payment-calls", pageSchema, money.handleListUnansweredCalls],
	["POST /operator/payment-calls/:id/answer", callAnswerSchema, money.handleAnswerCall],
	["GET /operator/report", reportSchema, money.handleReadReport],
	["GET /operator/report/jobs.csv", reportSchema, money.handleExportJobs],
	["GET /operator/report/ledger.csv", reportSchema, money.handleExportLedger],
].map(([line, ...rest]) => route(line, ACCESS.operator, ...rest));

export const moneyRoutes = [
	route("GET /jobs/:id/receipt", ACCESS.customer, null, money.handleReadReceipt),
	route("GET /driver/unpaid-jobs", ACCESS.driver, pageSchema, money.handleListUnpaidJobs),
	...deskRoutes,
];
