import { conflict, formatMoney, payoutOf } from "@towtruck/common";

const isCancelFee = job => !job.completed_at;
const ownAmountOf = job => (isCancelFee(job) ? job.cancel_fee : job.price);

/**
 * Decides what a job's end means for money. Each function takes a job that the caller has
 * locked, and gives the changes to store with it.
 */
export const createBilling = ({ db, clock }, { paymentCalls, debts }) => {
	const closeHold = async (job, kind, amount) => {
		const payment = await db.Payment.patch(
			{ job_id: job.id, is_open: true, status: "authorised" },
			{ is_open: false },
		);
		await paymentCalls.enqueue(payment, kind, amount ?? payment.amount);
		return {};
	};

	const recordPaid = async (job, amount) => {
		const earned = payoutOf(ownAmountOf(job), job.commission_pct);
		const cash_held = job.payment_method === "cash" ? amount : 0;
		db.LedgerEntry.insertBlind({
			driver_id: job.driver_id,
			job_id: job.id,
			service: job.service,
			kind: isCancelFee(job) ? "cancel_fee" : "job",
			earned,
			cash_held,
			amount: earned - cash_held,
			at: clock.now(),
		});
		if (!isCancelFee(job)) await debts.markPaid(job.debt_ids, "collecting");
		return { amount_charged: amount };
	};

	const recordUnpaid = async (job, cause) => {
		if (!isCancelFee(job)) await debts.stopCollecting(job);
		return debts.incur(job, ownAmountOf(job), cause);
	};

	return {
		closeHold,
		recordPaid,
		recordUnpaid,

		settleCompleted(job) {
			const total = job.price + job.amount_owed;
			if (job.payment_method === "card") return closeHold(job, "capture", total);
			return job.cash_collected
				? recordPaid(job, total)
				: recordUnpaid(job, "cash_not_collected");
		},

		/** For a job that is cancelled or finds no driver. */
		async settleUnfinished(job, fee) {
			await debts.stopCollecting(job);
			if (job.payment_method === "cash") return debts.incur(job, fee, "cancel_fee");
			return fee > 0 ? closeHold(job, "capture", fee) : closeHold(job, "release");
		},

		/** A card is refunded by the processor. Cash is handed back, and only recorded here. */
		async refund(job, amount) {
			const refundable = job.amount_charged - job.amount_refunded;
			if (amount > refundable) {
				const most = formatMoney(refundable, job.currency, { locale: "en" });
				throw conflict("refund_too_large", `At most ${most} can be refunded.`, {
					field: "refund",
				});
			}
			const payment = await db.Payment.row({ job_id: job.id, status: "captured" });
			if (payment) await paymentCalls.enqueue(payment, "refund", amount);
			return { amount_refunded: job.amount_refunded + amount };
		},
	};
};
