/** What a job itself costs, apart from anything owed from earlier ones. */
export const amountDueFor = job =>
	job.status === "cancelled" || job.status === "no_driver" ? job.cancel_fee : job.price;

const stateOf = (job, { due, paid, owed, waived }) => {
	if (!job.ended_at) return "to_pay";
	if (due === 0) return "free";
	if (paid > 0) return "paid";
	if (owed > 0) return "owed";
	return waived > 0 ? "waived" : "charging";
};

/**
 * The one account of a Job's money, from which every screen and the receipt read.
 *
 * `due` is the price or the cancel fee. Once the job has ended, it is wholly in one `state`:
 * charging, paid, owed or waived. Money counts towards the job that it was due for, so
 * `earlier`, which is collected with this job for others, is no part of `paid`.
 */
export const accountOf = job => {
	const { amount_paid_late = 0, amount_refunding = 0, amount_refund_refused = 0 } = job;
	const due = amountDueFor(job);
	const paidThen = Math.min(job.amount_charged, due);
	const paid = paidThen + amount_paid_late;
	const owed = job.amount_unpaid;
	const waived = job.is_debt_closed ? due - paid : 0;
	const state = stateOf(job, { due, paid, owed, waived });
	const isCollecting =
		state === "to_pay" || (state === "charging" && job.status === "completed");
	const { payment_method, card = null } = job.paid_late_with ?? job;
	return {
		state,
		due,
		paid,
		owed,
		waived,
		earlier: isCollecting ? job.amount_owed : job.amount_charged - paidThen,
		refunded: job.amount_refunded,
		refunding: amount_refunding,
		refundRefused: amount_refund_refused,
		refundable: Math.max(0, paid - job.amount_refunded - amount_refunding),
		isLate: amount_paid_late > 0,
		means: { payment_method, card },
	};
};

export const cardName = ({ brand, last4 }) => `${brand} ${last4}`;

/** What follows "by": "Visa 4242", "card" or "cash". Null if an operator took the money. */
export const meansName = ({ payment_method, card }) =>
	card ? cardName(card) : payment_method;

const badge = (label, tone, icon) => ({ label, tone, icon: `${icon}-outline` });

/** What is worth a glance in a list. An ordinary paid job has none. */
export const accountBadgesOf = (account, money) =>
	[
		account.state === "charging" && badge("Being charged", "blue", "time"),
		account.state === "owed" && badge("Owed", "amber", "alert-circle"),
		account.state === "waived" && badge("Waived", "violet", "close-circle"),
		account.refunded > 0 &&
			badge(`${money(account.refunded)} refunded`, "violet", "checkmark-circle"),
		account.refunding > 0 && badge("Refund pending", "blue", "time"),
		account.refundRefused > 0 && badge("Refund refused", "red", "warning"),
	].filter(Boolean);

export const REFUND_BADGES = {
	pending: badge("Pending", "blue", "time"),
	made: badge("Made", "green", "checkmark-circle"),
	refused: badge("Refused", "red", "warning"),
	dropped: badge("Dropped", "violet", "close-circle"),
};

/** "€20.00 refund pending". Only one that was made says "refunded". */
export const describeRefund = (amountText, status) =>
	status === "made" ? `${amountText} refunded` : `${amountText} refund ${status}`;
