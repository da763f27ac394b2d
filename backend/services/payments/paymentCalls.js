// Makes the stored calls until the processor answers, and records each answer once.
import { HOUR_MS, MINUTE_MS } from "@towtruck/common";
import { Op } from "sequelize";
import * as jobRecords from "../jobs/jobRecords.js";
import { after } from "../support/time.js";
import * as billing from "./billing.js";
import * as processor from "./processor.js";
import * as refunds from "./refunds.js";

const LONGEST_WAIT_MS = 30 * MINUTE_MS;
const CALLS_PER_PASS = 50;

// Processors forget a key after 24 hours, and would then act on it a second time.
const GIVE_UP_AFTER_MS = 12 * HOUR_MS;

/** The calls that are no longer repeated, and wait for an operator to look them up. */
export const WITH_OPERATOR = { due_at: null, is_approved: null };

const closeCall = ({ db }, where, is_approved) =>
	db.PaymentCall.patch(
		{ ...where, is_approved: null },
		{ due_at: null, request: null, is_approved },
	);

/** This also withdraws a question that the bank has put to the customer. */
export const releaseHold = async (tx, payment) => {
	if (payment.status === "pending") {
		await closeCall(tx, { payment_id: payment.id, kind: "authorise" }, false);
	}
	await processor.enqueue(tx, payment, "release");
};

const OUTCOMES = {
	async authorise(tx, { payment, answer: { isApproved, reference } }) {
		const answered = await tx.db.Payment.patch(payment.id, {
			status: isApproved ? "authorised" : "failed",
			is_open: isApproved && payment.is_open,
			provider_ref: reference ?? payment.provider_ref,
		});
		if (isApproved && !payment.is_open) await releaseHold(tx, answered);
	},

	async capture(tx, { job, payment, call, answer }) {
		if (answer.isApproved) {
			await tx.db.Payment.patch(payment.id, {
				status: "captured",
				captured: call.amount,
			});
			const paid = await billing.recordPaid(tx, job, call.amount);
			return jobRecords.change(tx, job, { ...paid, amount_held: 0 });
		}
		await tx.db.Payment.patch(payment.id, { status: "failed" });
		await releaseHold(tx, payment);
		const unpaid = await billing.recordUnpaid(tx, job, "capture_failed");
		return jobRecords.change(tx, job, unpaid);
	},

	// A hold that cannot be released has already lapsed, which comes to the same.
	async release(tx, { job, payment }) {
		const { Payment } = tx.db;
		await Payment.patch(
			{ id: payment.id, status: ["pending", "authorised"] },
			{ status: "released" },
		);
		const held = { job_id: job.id, is_claimed: true, status: "authorised" };
		if (job.amount_held > 0 && !(await Payment.row(held))) {
			jobRecords.change(tx, job, { amount_held: 0 });
		}
	},

	refund: (tx, { job, call, answer }) =>
		refunds.recordAnswer(tx, job, call.refund_id, answer.isApproved),
};

/** The processor has taken the call, and is asked about it until it has an outcome. */
const recordPending = async (tx, { payment, call, answer: { reference, url } }) => {
	const isWaiting = await tx.db.PaymentCall.patch(
		{ id: call.id, is_approved: null },
		{ pending_ref: reference, silent_since: tx.clock.now() },
	);
	if (!isWaiting || call.kind !== "authorise") return;
	const asking = await tx.db.Payment.patch(payment.id, {
		provider_ref: reference,
		confirm_url: url ?? payment.confirm_url,
	});
	if (!asking.is_open) await releaseHold(tx, asking);
};

/** Takes the call's job, locked. Gives whether this answer was the one that closed it. */
export const record = async (tx, job, call, answer) => {
	const payment = await tx.db.Payment.row(call.payment_id);
	if (answer.isPending) {
		await recordPending(tx, { payment, call, answer });
		return false;
	}
	if (!(await closeCall(tx, { id: call.id }, answer.isApproved))) return false;
	await OUTCOMES[call.kind](tx, { job, payment, call, answer });
	return true;
};

/** A late payment is refunded from another job's charge, so a refund names its own job. */
export const jobIdOf = async ({ db }, { refund_id, payment_id }) =>
	(await (refund_id ? db.Refund.row(refund_id) : db.Payment.row(payment_id))).job_id;

/** Gives whether the processor answered. Safe to run twice at once, thanks to the key. */
export const perform = async (world, call) => {
	try {
		const answer = await processor.send(world, call);
		const jobId = await jobIdOf(world, call);
		await jobRecords.withLock(world, jobRecords.SYSTEM, jobId, (tx, job) =>
			record(tx, job, call, answer),
		);
		return true;
	} catch (err) {
		world.log.warn({ err, kind: call.kind }, "a payment call failed and will be retried");
		return false;
	}
};

// The retry is booked before the attempt, so a crash in the middle loses nothing.
const attempt = async (world, call) => {
	const { db, clock, log } = world;
	const now = clock.now();
	const silent_since = call.silent_since ?? now;
	const wait = Math.min(
		processor.MOVE_MONEY_WITHIN_MS * 2 ** call.attempts,
		LONGEST_WAIT_MS,
	);
	const booked = await db.PaymentCall.patch(
		{ id: call.id, attempts: call.attempts, is_approved: null },
		{ attempts: call.attempts + 1, due_at: after(now, wait), silent_since },
	);
	if (!booked) return;

	const isOverdue = now - silent_since >= GIVE_UP_AFTER_MS;
	// Asking about a pending call moves no money, so that is safe at any age.
	const isAnswered = (!isOverdue || booked.pending_ref) && (await perform(world, booked));
	if (isOverdue && !isAnswered) {
		await db.PaymentCall.patch(call.id, { due_at: null });
		log.error({ kind: call.kind }, "a payment call has no answer, and needs an operator");
	}
};

/** Starts each call that is due, and waits for none of them. */
export const runDue = world =>
	world.background.afresh("payments", async () => {
		if (!world.processor) return;
		const due = await world.db.PaymentCall.rows(
			{ due_at: { [Op.lte]: world.clock.now() } },
			{ order: ["seq"], limit: CALLS_PER_PASS },
		);
		for (const call of due)
			world.background.isolate(`call ${call.id}`, () => attempt(world, call));
	});
