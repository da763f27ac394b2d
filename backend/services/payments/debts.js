// What customers owe from earlier jobs. A debt is collected with the next job.
import { payoutOf } from "@towtruck/common";

export const totalOf = debts => debts.reduce((sum, debt) => sum + debt.amount, 0);

export const listOpen = ({ db }, customer_id) =>
	db.Debt.rows({ customer_id, status: "open" });

const restate = async ({ db }, ids, from, to) =>
	ids.length > 0 ? db.Debt.patchAll({ id: ids, status: from }, { status: to }) : [];

/** The driver who earned a debt is credited only now. */
export const markPaid = async (tx, ids, from) => {
	const paid = await restate(tx, ids, from, "paid");
	for (const debt of paid) {
		const { service } = await tx.db.Job.patch(debt.job_id, {
			amount_unpaid: 0,
			is_debt_closed: true,
		});
		await tx.db.LedgerEntry.insert({
			driver_id: debt.driver_id,
			job_id: debt.job_id,
			service,
			kind: "debt_paid",
			earned: debt.driver_share,
			cash_held: 0,
			amount: debt.driver_share,
			at: tx.clock.now(),
		});
	}
	return paid;
};

/** Gives the job's changes. */
export const incur = async ({ db, clock }, job, amount, cause) => {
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
};

/** Claims the debts that the quote showed and that are still open. */
export const startCollecting = async (tx, job) => {
	const claimed = await restate(tx, job.debt_ids, "open", "collecting");
	return { debt_ids: claimed.map(debt => debt.id), amount_owed: totalOf(claimed) };
};

export const stopCollecting = (tx, job) =>
	restate(tx, job.debt_ids, "collecting", "open");
