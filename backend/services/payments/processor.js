import { Refusal, SECOND_MS } from "@towtruck/common";
import { wakePayments } from "../support/signals.js";
import { waitAtMost } from "../support/time.js";

// A Confirm lists the cards and then moves money, and must answer before the app gives up.
const LOOK_UP_WITHIN_MS = 4 * SECOND_MS;
export const MOVE_MONEY_WITHIN_MS = 10 * SECOND_MS;

/** Calls the adapter, and stops waiting at the limit whatever the adapter does. */
const callWithin = (ms, { processor }, method, args) =>
	waitAtMost(ms, (async () => processor[method](...args))(), () => {
		throw new Error(`The card processor did not answer ${method} in time.`);
	});

/** For the calls about customers and their cards. */
export const ask = (world, method, ...args) =>
	callWithin(LOOK_UP_WITHIN_MS, world, method, args).catch(err => {
		world.log.error({ err, method }, "a call to the card processor failed");
		const message = "Card payments are not answering. Try again, or pay in cash.";
		throw new Refusal("processor_silent", message, { status: 503 });
	});

/** Makes a stored call, or asks what has become of one that the processor left pending. */
export const send = async (world, { id, kind, amount, request, pending_ref }) => {
	const signal = AbortSignal.timeout(MOVE_MONEY_WITHIN_MS);
	const { currency } = world.settings;
	const [method, details] = pending_ref
		? ["check", { kind, reference: pending_ref }]
		: [kind, { ...request, key: id, amount, currency }];
	const answer = await callWithin(MOVE_MONEY_WITHIN_MS, world, method, [
		{ ...details, signal },
	]);
	if (answer.isPending ? answer.reference : typeof answer.isApproved === "boolean") {
		return answer;
	}
	throw new Error(
		`The adapter's ${method} gave neither an outcome nor a pending reference.`,
	);
};

/** Stores a call that moves money, in the transaction that makes it necessary. */
export const enqueue = (tx, payment, kind, details = {}) => {
	wakePayments(tx);
	return tx.db.PaymentCall.insert({
		payment_id: payment.id,
		kind,
		request: { reference: payment.provider_ref },
		due_at: tx.clock.now(),
		...details,
		amount: details.amount ?? payment.amount,
	});
};
