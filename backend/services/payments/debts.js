import { payoutOf } from "@towtruck/common";

const totalOf = debts => debts.reduce((sum, debt) => sum + debt.amount, 0);

/** What customers owe from earlier jobs. A debt is collected with the next job. */
export const createDebts = ({ db, clock }) => {
	const restate = async (ids, from, to) =>
		ids.length > 0 ? db.Debt.patchAll({ id: ids, status: from }, { status: to }) : [];

	/** The driver who earned a debt is credited only now. */
	const markPaid = async (ids, from) => {
		const paid = await restate(ids, from, "paid");
		for (const debt of paid) {
			const { service } = await db.Job.patch(debt.job_id, {
				amount_unpaid: 0,
				is_debt_closed: true,
			});
			await db.LedgerEntry.insert({
				driver_id: debt.driver_id,
				job_id: debt.job_id,
				service,
				kind: "debt_paid",
				earned: debt.driver_share,
				cash_held: 0,
				amount: debt.driver_share,
				at: clock.now(),
			});
		}
		return paid;
	};

	return {
		totalOf,
		markPaid,

		listOpen: customer_id => db.Debt.rows({ customer_id, status: "open" }),

		/** Gives the job's changes. */
		async incur(job, amount, cause) {
			if (amount > 0) {
				await db.Debt.insert({
					job_id: job.id,
					customer_id: job.customer_id,
					driver_id: job.driver_id,
					cause,
					amount,
					driver_share: payoutOf(amount, job.commission_pct),
					status: "open",
					created_at: clock.now(),
				});
			}
			return { amount_unpaid: amount };
		},

		/** Claims the debts that the quote showed and that are still open. */
		async startCollecting(job) {
			const claimed = await restate(job.debt_ids, "open", "collecting");
			return { debt_ids: claimed.map(debt => debt.id), amount_owed: totalOf(claimed) };
		},

		stopCollecting: job => restate(job.debt_ids, "collecting", "open"),
	};
};
