// Card authorisations, from the tap on Confirm until a job takes them over.
import { MINUTE_MS, Refusal, isActive } from "@towtruck/common";
import * as jobRecords from "../jobs/jobRecords.js";
import { after } from "../support/time.js";
import * as billing from "./billing.js";
import * as paymentCalls from "./paymentCalls.js";
import * as processor from "./processor.js";

const UNCLAIMED_AFTER_MS = MINUTE_MS;

const cardRefusal = (code, message) =>
	new Refusal(code, message, { status: 402, field: "payment_method" });

const unconfirmed = () =>
	cardRefusal(
		"card_unconfirmed",
		"Your bank has not answered. Try again, or pay in cash.",
	);

const findOpen = ({ db }, job) => db.Payment.row({ job_id: job.id, is_open: true });

/** Takes a locked job. A repeated confirm finds the hold that the first one opened. */
export const open = async (tx, job, card) => {
	const earlier = await findOpen(tx, job);
	if (earlier) return earlier;
	const payment = await tx.db.Payment.insert({
		job_id: job.id,
		status: "pending",
		amount: job.price + job.amount_owed,
		created_at: tx.clock.now(),
	});
	await processor.enqueue(tx, payment, "authorise", payment.amount, {
		customerId: job.customer_id,
		cardId: card.id,
		currency: job.currency,
	});
	return payment;
};

export const awaitAnswer = async (world, payment) => {
	const { db } = world;
	const call = await db.PaymentCall.row({
		payment_id: payment.id,
		kind: "authorise",
		is_approved: null,
	});
	if (call) await paymentCalls.perform(world, call);
	const { status } = await db.Payment.row(payment.id);
	if (status === "pending") throw unconfirmed();
	if (status === "failed") {
		throw cardRefusal("card_declined", "Your card was declined. You can pay in cash.");
	}
};

export const assertHeld = async (tx, job) => {
	if ((await findOpen(tx, job))?.status !== "authorised") throw unconfirmed();
};

const UNCLAIMED = `
	SELECT p.job_id FROM payments p JOIN jobs j ON j.id = p.job_id
	WHERE p.is_open AND p.status = 'authorised' AND p.created_at <= $1
		AND (j.payment_method IS DISTINCT FROM 'card' OR j.ended_at IS NOT NULL)`;

const releaseIfUnclaimed = async (tx, job) => {
	const isClaimed = isActive(job) && job.payment_method === "card";
	if (!isClaimed && (await findOpen(tx, job)))
		await billing.closeHold(tx, job, "release");
};

/** Lets go of holds that no job took: a late answer, a crash, or a switch to cash. */
export const releaseUnclaimed = async world => {
	const openedBefore = after(world.clock.now(), -UNCLAIMED_AFTER_MS);
	for (const { job_id } of await world.db.query(UNCLAIMED, [openedBefore])) {
		await world.background.isolate(`hold ${job_id}`, () =>
			jobRecords.withLock(world, jobRecords.SYSTEM, job_id, releaseIfUnclaimed),
		);
	}
};
