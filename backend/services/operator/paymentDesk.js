// Refunds, and the calls to the processor that need a person.
import { conflict, notFound } from "@towtruck/common";
import * as jobRecords from "../jobs/jobRecords.js";
import * as paymentCalls from "../payments/paymentCalls.js";
import * as refunds from "../payments/refunds.js";
import { mapPage, pick } from "../support/pick.js";
import * as audit from "./audit.js";
import { withLockedJob } from "./claims.js";
import { namePage } from "./names.js";

export const refundView = refund =>
	pick(refund, [
		"id",
		"job_id",
		"dispute_id",
		"amount",
		"status",
		"created_at",
		"made_at",
	]);

/** Each names the `person` whom it is for, so that an operator can ring them. */
export const listRefunds = async ({ db }, { cursor, limit, ...filters }) => {
	const page = await db.Refund.page(filters, { cursor, limit });
	const jobs = await db.Job.rows(
		{ id: page.items.map(refund => refund.job_id) },
		{ attributes: ["id", "customer_id"] },
	);
	const withCustomers = mapPage(page, refund => ({
		...refundView(refund),
		customer_id: jobs.find(job => job.id === refund.job_id).customer_id,
	}));
	return namePage(db, withCustomers, "customer_id");
};

const recordAction = (tx, operator, action, { id, job_id, amount }, reason) =>
	audit.record(tx, operator, action, job_id, { refund: amount, refund_id: id }, reason);

/** The same `id` refunds once. */
export const giveRefund = (world, operator, jobId, { id, amount, reason }) =>
	jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		const refund = { id, job_id: jobId, amount };
		if (await tx.db.Refund.row(refund)) return jobRecords.view(tx, job, operator);
		if (await tx.db.Refund.row(id)) {
			throw conflict(
				"id_taken",
				"Your earlier try was recorded, with another amount. Check the job's refunds.",
			);
		}
		refunds.assertRefundable(job, amount, "amount");
		await recordAction(tx, operator, "refund", refund, reason);
		return jobRecords.view(tx, await refunds.give(tx, job, refund), operator);
	});

/** Runs `work` on a refused refund. One whose status is among `done` is left as it is. */
const withRefused = (world, id, done, work) =>
	withLockedJob(world, "Refund", id, async (tx, job, refund) => {
		if (refund.status === "refused") await work(tx, job, refund);
		else if (!done.includes(refund.status)) {
			throw conflict("refund_not_refused", `This refund is already ${refund.status}.`);
		}
		return refundView(await tx.db.Refund.row(id));
	});

export const retryRefund = (world, operator, id, { reason }) =>
	withRefused(world, id, ["pending"], async (tx, job, refund) => {
		refunds.assertRefundable(job, refund.amount);
		await refunds.send(tx, job, refund);
		await recordAction(tx, operator, "refund_retried", refund, reason);
	});

export const closeRefund = (world, operator, id, { status, reason }) =>
	withRefused(world, id, [], async (tx, job, refund) => {
		if (status === "made") refunds.assertRefundable(job, refund.amount);
		await refunds.setStatus(tx, job, refund, status);
		await recordAction(tx, operator, `refund_${status}`, refund, reason);
	});

export const countWaiting = async ({ db }) =>
	(await db.Refund.count({ status: "refused" })) +
	(await db.PaymentCall.count(paymentCalls.WITH_OPERATOR));

export const listUnansweredCalls = async (world, paging) => {
	const page = await world.db.PaymentCall.page(paymentCalls.WITH_OPERATOR, paging);
	const describe = async call => ({
		...pick(call, ["id", "kind", "amount", "silent_since"]),
		job_id: await paymentCalls.jobIdOf(world, call),
		provider_ref: call.pending_ref ?? call.request.reference ?? null,
	});
	return { ...page, items: await Promise.all(page.items.map(describe)) };
};

/** Records what the operator found in the processor's own records. */
export const answerCall = async (world, operator, id, { is_approved, reason }) => {
	const call = await world.db.PaymentCall.row({ id, due_at: null });
	if (!call) throw notFound("unanswered call");
	const { kind, amount } = call;
	if (kind === "authorise" && is_approved) {
		throw conflict(
			"hold_unusable",
			"Its quote has expired. Release the hold at the processor.",
		);
	}
	const jobId = await paymentCalls.jobIdOf(world, call);
	await jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		if (await paymentCalls.record(tx, job, call, { isApproved: is_approved })) {
			const details = { kind, amount, is_approved };
			await audit.record(tx, operator, "payment_call", jobId, details, reason);
		} else if ((await tx.db.PaymentCall.row(id)).is_approved !== is_approved) {
			throw conflict("call_answered", "This call already has the opposite answer.");
		}
	});
	return { id, is_approved };
};
