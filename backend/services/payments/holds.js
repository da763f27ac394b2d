import { MINUTE_MS, Refusal, isActive } from "@towtruck/common";
import { after } from "../support/time.js";

const UNCLAIMED_AFTER_MS = MINUTE_MS;

const cardRefusal = (code, message) =>
	new Refusal(code, message, { status: 402, field: "payment_method" });

const unconfirmed = () =>
	cardRefusal(
		"card_unconfirmed",
		"Your bank has not answered. Try again, or pay in cash.",
	);

/** Card authorisations, from the tap on Confirm until a job takes them over. */
export const createHolds = ({ db, clock }, { paymentCalls, settlement, billing }) => {
	const findOpen = job => db.Payment.row({ job_id: job.id, is_open: true });

	return {
		/** Takes a locked job. A repeated confirm finds the hold that the first one opened. */
		async open(job, card) {
			const earlier = await findOpen(job);
			if (earlier) return earlier;
			const payment = await db.Payment.insert({
				job_id: job.id,
				status: "pending",
				amount: job.price + job.amount_owed,
				created_at: clock.now(),
			});
			await paymentCalls.enqueue(payment, "authorise", payment.amount, {
				customerId: job.customer_id,
				cardId: card.id,
				currency: job.currency,
			});
			return payment;
		},

		async awaitAnswer(payment) {
			const unanswered = { payment_id: payment.id, kind: "authorise", is_approved: null };
			const call = await db.PaymentCall.row(unanswered);
			if (call) await settlement.perform(call);
			const { status } = await db.Payment.row(payment.id);
			if (status === "pending") throw unconfirmed();
			if (status === "failed") {
				throw cardRefusal(
					"card_declined",
					"Your card was declined. You can pay in cash.",
				);
			}
		},

		async assertHeld(job) {
			if ((await findOpen(job))?.status !== "authorised") throw unconfirmed();
		},

		/** Lets go of holds that no job took: a late answer, a crash, or a switch to cash. */
		async releaseUnclaimed() {
			const unclaimed = await db.query(
				`SELECT p.job_id FROM payments p JOIN jobs j ON j.id = p.job_id
				WHERE p.is_open AND p.status = 'authorised' AND p.created_at <= $1
					AND (j.payment_method IS DISTINCT FROM 'card' OR j.ended_at IS NOT NULL)`,
				[after(clock.now(), -UNCLAIMED_AFTER_MS)],
			);
			for (const { job_id } of unclaimed) {
				await db.transaction(async () => {
					const job = await db.Job.lock(job_id);
					const isClaimed = isActive(job) && job.payment_method === "card";
					if (!isClaimed && (await findOpen(job)))
						await billing.closeHold(job, "release");
				});
			}
		},
	};
};
