// Decides what a job's end means for money. Each function takes a job that the caller has
// locked, and gives the changes to store with it.
import { payoutOf } from "@towtruck/common";
import { insertLedgerEntry } from "../../models/moneyStatements.js";
import * as debts from "./debts.js";
import * as processor from "./processor.js";

const isCancelFee = job => !job.completed_at;
const ownAmountOf = job => (isCancelFee(job) ? job.cancel_fee : job.price);

const closeHold = async (tx, job, kind, amount) => {
	const payment = await tx.db.Payment.patch(
		{ job_id: job.id, is_open: true, is_claimed: true },
		{ is_open: false },
	);
	await processor.enqueue(tx, payment, kind, { amount });
	return {};
};

export const recordPaid = async (tx, job, amount) => {
	const earned = payoutOf(ownAmountOf(job), job.commission_pct);
	const cash_held = job.payment_method === "cash" ? amount : 0;
	insertLedgerEntry(tx.db, {
		driver_id: job.driver_id,
		job_id: job.id,
		service: job.service,
		kind: isCancelFee(job) ? "cancel_fee" : "job",
		earned,
		cash_held,
		amount: earned - cash_held,
		at: tx.clock.now(),
	});
	if (!isCancelFee(job)) await debts.markCollected(tx, job);
	return { amount_charged: amount };
};

export const recordUnpaid = async (tx, job, cause) => {
	if (!isCancelFee(job)) await debts.stopCollecting(tx, job);
	return debts.incur(tx, job, ownAmountOf(job), cause);
};

export const billCompleted = (tx, job) => {
	const total = job.price + job.amount_owed;
	if (job.payment_method === "card") return closeHold(tx, job, "capture", total);
	return job.cash_collected
		? recordPaid(tx, job, total)
		: recordUnpaid(tx, job, "cash_not_collected");
};

/** For a job that is cancelled or finds no driver. */
export const billUnfinished = async (tx, job, fee) => {
	await debts.stopCollecting(tx, job);
	if (job.payment_method === "cash") return debts.incur(tx, job, fee, "cancel_fee");
	return fee > 0 ? closeHold(tx, job, "capture", fee) : closeHold(tx, job, "release");
};
