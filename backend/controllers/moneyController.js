import { pipeline } from "node:stream/promises";
import * as earnings from "../services/drivers/earnings.js";
import * as paymentDesk from "../services/operator/paymentDesk.js";
import * as transfers from "../services/operator/transfers.js";
import * as receipts from "../services/payments/receipts.js";
import { exportSheet } from "../services/reports/spreadsheets.js";
import { summarise } from "../services/reports/summary.js";

export const handleReadReceipt = ({ world, user, params }) =>
	receipts.read(world, user, params.id);

export const handleListUnpaidJobs = ({ world, user, input }) =>
	earnings.listUnpaidJobs(world, user, input);

export const handleRecordTransfer = ({ world, user, params, input }) =>
	transfers.record(world, user, params.id, input);

export const handleReverseTransfer = ({ world, user, params, input }) =>
	transfers.reverse(world, user, params.id, input);

export const handleGiveRefund = ({ world, user, params, input }) =>
	paymentDesk.giveRefund(world, user, params.id, input);

export const handleListRefunds = ({ world, input }) =>
	paymentDesk.listRefunds(world, input);

export const handleRetryRefund = ({ world, user, params, input }) =>
	paymentDesk.retryRefund(world, user, params.id, input);

export const handleCloseRefund = ({ world, user, params, input }) =>
	paymentDesk.closeRefund(world, user, params.id, input);

export const handleListUnansweredCalls = ({ world, input }) =>
	paymentDesk.listUnansweredCalls(world, input);

export const handleAnswerCall = ({ world, user, params, input }) =>
	paymentDesk.answerCall(world, user, params.id, input);

export const handleReadReport = ({ world, input }) => summarise(world, input);

const sendSheet =
	name =>
	async ({ world, input, response }) => {
		const streams = await exportSheet(world, name, input);
		await pipeline(...streams, response.attachment(`${name}.csv`));
	};

export const handleExportJobs = sendSheet("jobs");
export const handleExportLedger = sendSheet("ledger");
