import { setImmediate as nextTurn } from "node:timers/promises";
import { canMove, conflict, meansName } from "@towtruck/common";
import { violates } from "../../gateways/database/index.js";
import * as searches from "../matching/searches.js";
import * as cards from "../payments/cards.js";
import * as debts from "../payments/debts.js";
import * as holds from "../payments/holds.js";
import * as jobRecords from "./jobRecords.js";
import { jobActive } from "./quotes.js";

// Once the truck is there, its driver must know for sure whether to ask for cash.
const PAYMENT_MAY_CHANGE = ["searching", "assigned", "en_route"];

const isConfirmed = job => !canMove(job.status, "searching", "customer");

/** `card` is null for cash. A job from before cards were named counts as paid by any. */
const isPaidBy = (job, card) =>
	card
		? job.payment_method === "card" && (job.card ?? card).id === card.id
		: job.payment_method === "cash";

/** Whether confirming with `card` changes anything. It throws if that is too late. */
const isNewChoice = ({ clock }, job, card) => {
	if (job.status === "cancelled") throw jobRecords.wrongStatus(job);
	const isExpired = clock.now() >= job.expires_at;
	if (!isConfirmed(job)) {
		if (!isExpired) return true;
		throw conflict("quote_expired", "This quote has expired. Get a new price.");
	}
	if (isPaidBy(job, card)) return false;
	if (!isExpired && PAYMENT_MAY_CHANGE.includes(job.status)) return true;
	throw conflict("payment_fixed", `This job is already confirmed, by ${meansName(job)}.`);
};

/** Starts the search. After a confirm whose reply was lost, only the payment changes. */
const applyChoice = async (tx, job, customer, payment) =>
	isConfirmed(job)
		? jobRecords.change(tx, job, payment)
		: searches.start(tx, job, customer, {
				...(await debts.startCollecting(tx, job)),
				...payment,
				confirmed_at: job.confirmed_at ?? tx.clock.now(),
			});

const findCard = async (world, customer, jobId, cardId) => {
	const earlier = !cardId && (await jobRecords.read(world, customer, jobId)).card;
	return cards.choose(world, customer, cardId || earlier?.id);
};

/** Gives the `job`, or the `hold` that must be answered first. Any earlier choice is dropped. */
const choose = async (world, customer, jobId, { payment_method, card_id }) => {
	const card =
		payment_method === "card" ? await findCard(world, customer, jobId, card_id) : null;
	return jobRecords.withLock(world, customer, jobId, async (tx, job) => {
		const isNew = isNewChoice(tx, job, card);
		if (isNew && card) return { hold: await holds.open(tx, job, card) };
		// Together, so that they share a round trip.
		const [chosen] = await Promise.all([
			isNew ? applyChoice(tx, job, customer, { payment_method, card }) : job,
			holds.dropWaiting(tx, job),
			isNew && job.payment_method === "card" && holds.dropClaimed(tx, job),
		]);
		return { job: chosen };
	});
};

const payWithHold = async (world, customer, hold) => {
	const { card, amount, job_id } = hold;
	await holds.awaitAnswer(world, hold);
	return jobRecords.withLock(world, customer, job_id, async (tx, job) => {
		if (isNewChoice(tx, job, card) && (await holds.claim(tx, job, hold))) {
			const payment = { payment_method: "card", card, amount_held: amount };
			return applyChoice(tx, job, customer, payment);
		}
		if (isConfirmed(job)) return job;
		throw holds.unconfirmed();
	});
};

export const confirm = async (world, customer, jobId, choice) => {
	try {
		// In turn, so that the last choice wins even if an earlier one is slow to find its card.
		const { job, hold } = await world.background.inTurn(
			`choice ${customer.id} ${jobId}`,
			() => choose(world, customer, jobId, choice),
		);
		const confirmed = job ?? (await payWithHold(world, customer, hold));
		// A first offer that is ready leaves for the database before this reply is written.
		await nextTurn();
		return jobRecords.view(world, confirmed, customer);
	} catch (error) {
		throw violates(error, "one_active_job_per_customer") ? jobActive() : error;
	}
};
