// Makes the stored calls until the processor answers, and records each answer once.
import { MINUTE_MS } from "@towtruck/common";
import { Op } from "sequelize";
import * as jobRecords from "../jobs/jobRecords.js";
import { after } from "../support/time.js";
import * as billing from "./billing.js";
import * as processor from "./processor.js";

const LONGEST_WAIT_MS = 30 * MINUTE_MS;
const CALLS_PER_PASS = 50;

const OUTCOMES = {
	authorise: ({ db }, { payment, answer }) =>
		db.Payment.patch(payment.id, {
			status: answer.isApproved ? "authorised" : "failed",
			is_open: answer.isApproved,
			provider_ref: answer.reference,
		}),

	async capture(tx, { job, payment, call, answer }) {
		if (answer.isApproved) {
			await tx.db.Payment.patch(payment.id, {
				status: "captured",
				captured: call.amount,
			});
			return jobRecords.change(tx, job, await billing.recordPaid(tx, job, call.amount));
		}
		await tx.db.Payment.patch(payment.id, { status: "failed" });
		await processor.enqueue(tx, payment, "release", payment.amount);
		return jobRecords.change(
			tx,
			job,
			await billing.recordUnpaid(tx, job, "capture_failed"),
		);
	},

	// A hold that cannot be released has already lapsed, which comes to the same.
	release: ({ db }, { payment }) =>
		db.Payment.patch({ id: payment.id, status: "authorised" }, { status: "released" }),

	refund(tx, { job, payment, call, answer }) {
		if (!answer.isApproved) {
			tx.log.error({ job_id: job.id }, "the processor refused a refund");
			return jobRecords.change(tx, job, {
				amount_refunded: job.amount_refunded - call.amount,
			});
		}
		const refunded = payment.refunded + call.amount;
		const status = refunded === payment.captured ? "refunded" : "captured";
		return tx.db.Payment.patch(payment.id, { refunded, status });
	},
};

const record = async (world, call, answer) => {
	const { job_id } = await world.db.Payment.row(call.payment_id);
	await jobRecords.withLock(world, jobRecords.SYSTEM, job_id, async (tx, job) => {
		const isFirst = await tx.db.PaymentCall.patch(
			{ id: call.id, is_approved: null },
			{ due_at: null, request: null, is_approved: answer.isApproved },
		);
		if (!isFirst) return;
		const payment = await tx.db.Payment.row(call.payment_id);
		await OUTCOMES[call.kind](tx, { job, payment, call, answer });
	});
};

/** Safe to run twice at once: the key makes the processor act once. */
export const perform = async (world, call) => {
	try {
		await record(world, call, await processor.send(world, call));
	} catch (err) {
		world.log.warn({ err, kind: call.kind }, "a payment call failed and will be retried");
	}
};

// The retry is booked before the attempt, so a crash in the middle loses nothing.
const attempt = async (world, call) => {
	const wait = Math.min(
		processor.MOVE_MONEY_WITHIN_MS * 2 ** call.attempts,
		LONGEST_WAIT_MS,
	);
	const isOurs = await world.db.PaymentCall.patch(
		{ id: call.id, attempts: call.attempts, is_approved: null },
		{ attempts: call.attempts + 1, due_at: after(world.clock.now(), wait) },
	);
	if (isOurs) await perform(world, call);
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
