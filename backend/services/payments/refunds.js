// A refund is pending until the processor has made or refused it. Cash is handed back by
// the company, and only recorded here. Each function takes the refund's job, locked.
import { accountOf, conflict, formatMoney } from "@towtruck/common";
import { literal } from "sequelize";
import { lockJob } from "../../models/jobStatements.js";
import * as jobRecords from "../jobs/jobRecords.js";
import * as processor from "./processor.js";

const TOTALS = {
	amount_refunded: "made",
	amount_refunding: "pending",
	amount_refund_refused: "refused",
};

export const assertRefundable = (job, amount, field) => {
	const { refundable } = accountOf(job);
	if (amount <= refundable) return;
	const most = formatMoney(refundable, job.currency, { locale: "en" });
	const message =
		refundable > 0
			? `At most ${most} can be refunded.`
			: "Nothing is left to refund on this job.";
	throw conflict("refund_too_large", message, { field });
};

/** The only way that a refund's status changes. Gives the job with its new totals. */
export const setStatus = async (tx, job, { id, dispute_id }, status) => {
	const { Refund, Dispute } = tx.db;
	await Refund.patch(id, { status, made_at: status === "made" ? tx.clock.now() : null });
	if (dispute_id) await Dispute.patch(dispute_id, { refund_status: status });
	const all = await Refund.rows({ job_id: job.id });
	const totalOf = wanted =>
		all.reduce((sum, each) => sum + (each.status === wanted ? each.amount : 0), 0);
	const totals = Object.entries(TOTALS).map(([field, each]) => [field, totalOf(each)]);
	return jobRecords.change(tx, job, Object.fromEntries(totals));
};

/** Asks for the money to be moved, for the first time or again. */
export const send = async (tx, job, refund) => {
	if (!refund.payment_id) return setStatus(tx, job, refund, "made");
	if (!tx.processor) return setStatus(tx, job, refund, "refused");
	await processor.enqueue(tx, await tx.db.Payment.row(refund.payment_id), "refund", {
		amount: refund.amount,
		refund_id: refund.id,
	});
	return setStatus(tx, job, refund, "pending");
};

/** Money goes back the way that it came, which for a late payment is another job's card. */
const findCharge = ({ db }, job) =>
	db.Payment.row({
		job_id: job.paid_late_with?.job_id ?? job.id,
		status: ["captured", "refunded"],
	});

/** Gives the job. A refund of the same amount as a refused one is another try at that. */
export const give = async (tx, job, { id, amount, dispute_id }) => {
	const { Refund } = tx.db;
	const refused = await Refund.row({ job_id: job.id, amount, status: "refused" });
	const current = refused ? await setStatus(tx, job, refused, "dropped") : job;
	const refund = await Refund.insert({
		id,
		job_id: job.id,
		dispute_id: dispute_id ?? refused?.dispute_id,
		payment_id: (await findCharge(tx, job))?.id,
		amount,
		status: "pending",
		created_at: tx.clock.now(),
	});
	return send(tx, current, refund);
};

export const recordAnswer = async (tx, job, refundId, isApproved) => {
	const refund = await tx.db.Refund.row(refundId);
	// One call that 0.1.0 stored may cover refunds on several jobs.
	const parts = await tx.db.Refund.patchAll({ part_of: refundId }, { part_of: null });
	for (const part of parts) {
		await recordAnswer(tx, await lockJob(tx.db, part.job_id), part.id, isApproved);
	}
	if (isApproved) {
		// Two jobs may refund from one charge, and neither's lock covers it.
		const refunded = `refunded + ${refund.amount}`;
		await tx.db.Payment.patch(refund.payment_id, {
			refunded: literal(refunded),
			status: literal(`CASE WHEN ${refunded} = captured THEN 'refunded' ELSE status END`),
		});
	} else {
		tx.log.warn({ job_id: job.id }, "the processor refused a refund");
	}
	return setStatus(tx, job, refund, isApproved ? "made" : "refused");
};
