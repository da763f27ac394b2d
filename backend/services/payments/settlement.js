import { MINUTE_MS, SECOND_MS } from "@towtruck/common";
import { Op } from "sequelize";
import { serialise } from "../support/serialise.js";
import { after } from "../support/time.js";

// Below the app's own time-out, so that a customer hears why a confirm did not go through.
const ANSWER_WITHIN_MS = 10 * SECOND_MS;
const LONGEST_WAIT_MS = 30 * MINUTE_MS;
const CALLS_AT_ONCE = 50;

/** Makes the stored calls until the processor answers, and records each answer once. */
export const createSettlement = (
	{ db, clock, processor, signals, log },
	{ billing, paymentCalls, jobRecords },
) => {
	const outcomes = {
		authorise: ({ payment, answer }) =>
			db.Payment.patch(payment.id, {
				status: answer.isApproved ? "authorised" : "failed",
				is_open: answer.isApproved,
				provider_ref: answer.reference,
			}),

		async capture({ job, payment, call, answer }) {
			if (answer.isApproved) {
				await db.Payment.patch(payment.id, { status: "captured", captured: call.amount });
				return jobRecords.change(job, await billing.recordPaid(job, call.amount));
			}
			await db.Payment.patch(payment.id, { status: "failed" });
			await paymentCalls.enqueue(payment, "release", payment.amount);
			return jobRecords.change(job, await billing.recordUnpaid(job, "capture_failed"));
		},

		// A hold that cannot be released has already lapsed, which comes to the same.
		release: ({ payment }) =>
			db.Payment.patch({ id: payment.id, status: "authorised" }, { status: "released" }),

		refund({ job, payment, call, answer }) {
			if (!answer.isApproved) {
				log.error({ job_id: job.id }, "the processor refused a refund");
				return jobRecords.change(job, {
					amount_refunded: job.amount_refunded - call.amount,
				});
			}
			const refunded = payment.refunded + call.amount;
			const status = refunded === payment.captured ? "refunded" : "captured";
			return db.Payment.patch(payment.id, { refunded, status });
		},
	};

	const record = (call, answer) =>
		db.transaction(async () => {
			const job = await db.Job.lock((await db.Payment.row(call.payment_id)).job_id);
			const isFirst = await db.PaymentCall.patch(
				{ id: call.id, is_approved: null },
				{ due_at: null, request: null, is_approved: answer.isApproved },
			);
			if (!isFirst) return;
			const payment = await db.Payment.row(call.payment_id);
			await outcomes[call.kind]({ job, payment, call, answer });
		});

	/** Safe to run twice at once: the key makes the processor act once. */
	const perform = async call => {
		try {
			const answer = await processor[call.kind]({
				...call.request,
				key: call.id,
				amount: call.amount,
				signal: AbortSignal.timeout(ANSWER_WITHIN_MS),
			});
			await record(call, answer);
		} catch (err) {
			log.warn({ err, kind: call.kind }, "a payment call failed and will be retried");
		}
	};

	// The retry is booked before the attempt, so a crash in the middle loses nothing.
	const attempt = async call => {
		const wait = Math.min(ANSWER_WITHIN_MS * 2 ** call.attempts, LONGEST_WAIT_MS);
		const isOurs = await db.PaymentCall.patch(
			{ id: call.id, attempts: call.attempts, is_approved: null },
			{ attempts: call.attempts + 1, due_at: after(clock.now(), wait) },
		);
		if (isOurs) await perform(call);
	};

	const runDue = serialise(async () => {
		if (!processor) return;
		const due = await db.PaymentCall.rows(
			{ due_at: { [Op.lte]: clock.now() } },
			{ order: ["seq"], limit: CALLS_AT_ONCE },
		);
		await Promise.all(due.map(attempt));
	});

	signals.on("pay", () => runDue().catch(err => log.error({ err }, "settling failed")));

	return { perform, runDue };
};
