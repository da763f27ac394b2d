// Card authorisations. One waits from the tap on Confirm until the job claims it, and the
// job's own stays open until it is captured or released.
import { MINUTE_MS, Refusal } from "@towtruck/common";
import { closeHolds } from "../../models/moneyStatements.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { after } from "../support/time.js";
import * as paymentCalls from "./paymentCalls.js";
import * as processor from "./processor.js";

const UNCLAIMED_AFTER_MS = MINUTE_MS;

const cardRefusal = (code, message, details) =>
	new Refusal(code, message, { status: 402, field: "payment_method", ...details });

export const unconfirmed = () =>
	cardRefusal(
		"card_unconfirmed",
		"Your bank has not answered. Try again, or pay in cash.",
	);

const waitingFor = job => ({ job_id: job.id, is_open: true, is_claimed: false });

/** One that the processor has not answered about is released when it does. */
const drop = async (tx, job, which) => {
	for (const hold of await closeHolds(tx.db, job.id, which)) {
		if (hold.provider_ref) await paymentCalls.releaseHold(tx, hold);
	}
};

/** Lets go of the hold that waits for this locked job, if there is one. */
export const dropWaiting = (tx, job) =>
	tx.processor && drop(tx, job, { isClaimed: false });

/** Lets go of the hold that the job has. */
export const dropClaimed = (tx, job) => drop(tx, job, { isClaimed: true });

/** Takes a locked job. A repeated confirm finds the hold that the first one opened. */
export const open = async (tx, job, card) => {
	const earlier = await tx.db.Payment.row(waitingFor(job));
	if (earlier?.card?.id === card.id) return earlier;
	if (earlier) await dropWaiting(tx, job);
	const hold = await tx.db.Payment.insert({
		job_id: job.id,
		card,
		status: "pending",
		amount: job.price + job.amount_owed,
		created_at: tx.clock.now(),
	});
	await processor.enqueue(tx, hold, "authorise", {
		request: { customerId: job.customer_id, cardId: card.id },
	});
	return hold;
};

export const awaitAnswer = async (world, hold) => {
	const { db } = world;
	const call = await db.PaymentCall.row({
		payment_id: hold.id,
		kind: "authorise",
		is_approved: null,
	});
	if (call) await paymentCalls.perform(world, call);
	const { status, is_open, confirm_url } = await db.Payment.row(hold.id);
	if (status === "failed") {
		throw cardRefusal("card_declined", "Your card was declined. You can pay in cash.");
	}
	if (status !== "pending" || !is_open) return;
	if (!confirm_url) throw unconfirmed();
	throw cardRefusal(
		"card_needs_confirmation",
		"Your bank asks you to approve this payment. Do that on its page, then confirm again.",
		{ url: confirm_url },
	);
};

/** Makes a hold the job's own. Gives false if a later choice has dropped it. */
export const claim = async (tx, job, hold) => {
	const usable = { id: hold.id, status: "authorised", ...waitingFor(job) };
	if (job.payment_method === "card" && !job.ended_at) {
		if (!(await tx.db.Payment.row(usable))) return false;
		await dropClaimed(tx, job);
	}
	return Boolean(await tx.db.Payment.patch(usable, { is_claimed: true }));
};

// A customer whom their bank has asked may take until the quote expires.
const UNCLAIMED = `
	SELECT p.id, p.job_id FROM payments p JOIN jobs j ON j.id = p.job_id
	WHERE p.is_open AND NOT p.is_claimed AND (
		j.expires_at <= $1
		OR (p.status = 'authorised' AND p.confirm_url IS NULL AND p.created_at <= $2)
	)`;

/** Lets go of holds that no job took: a late answer, a crash, or a customer who left. */
export const releaseUnclaimed = async world => {
	const now = world.clock.now();
	const unclaimed = await world.db.query(UNCLAIMED, [
		now,
		after(now, -UNCLAIMED_AFTER_MS),
	]);
	for (const { id, job_id } of unclaimed) {
		await world.background.isolate(`hold ${job_id}`, () =>
			jobRecords.withLock(world, jobRecords.SYSTEM, job_id, (tx, job) =>
				drop(tx, job, { isClaimed: false, id }),
			),
		);
	}
};
