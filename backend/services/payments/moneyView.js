import { amountDueFor, payoutOf } from "@towtruck/common";
import { pick } from "../support/pick.js";

/** What `accountOf` reads from a Job. */
const ACCOUNT_FIELDS = [
	...["status", "ended_at", "price", "cancel_fee", "payment_method", "amount_owed"],
	...["amount_charged", "amount_paid_late", "amount_unpaid", "is_debt_closed"],
	...["amount_refunded", "amount_refunding", "amount_refund_refused"],
];
const CUSTOMER_FIELDS = [...ACCOUNT_FIELDS, "card", "paid_late_with", "amount_held"];

/** Every column that a job's money is worked out from. */
export const MONEY_COLUMNS = [...CUSTOMER_FIELDS, "commission_pct"];

/** A job's money. Its driver does not learn the card, nor its customer the driver's share. */
export const moneyView = (job, role) => {
	const view = pick(job, role === "driver" ? ACCOUNT_FIELDS : CUSTOMER_FIELDS);
	if (role !== "customer") {
		view.payout = payoutOf(job.price, job.commission_pct);
		view.driver_share = payoutOf(amountDueFor(job), job.commission_pct);
	}
	return view;
};
