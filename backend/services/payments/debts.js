// What customers owe from earlier jobs. A debt is collected with the next job.
import { payoutOf } from "@towtruck/common";
import { listOpenDebts } from "../../models/moneyStatements.js";
import { lockJob } from "../../models/jobStatements.js";
import * as jobRecords from "../jobs/jobRecords.js";

const CLOSED = { amount_unpaid: 0, is_debt_closed: true };

export const totalOf = debts => debts.reduce((sum, debt) => sum + debt.amount, 0);

export const listOpen = ({ db }, customer_id) => listOpenDebts(db, customer_id);

const restate = async ({ db }, ids, from, to) =>
	ids.length > 0 ? db.Debt.patchAll({ id: ids, status: from }, { status: to }) : [];

const recordLatePayment = async (tx, debt, paid_late_with) => {
	const job = jobRecords.change(tx, await lockJob(tx.db, debt.job_id), {
		...CLOSED,
		amount_paid_late: debt.amount,
		paid_late_with,
	});
	// The driver who earned a debt is credited only now.
	await tx.db.LedgerEntry.insert({
		driver_id: debt.driver_id,
		job_id: job.id,
		service: job.service,
		kind: "debt_paid",
		earned: debt.driver_share,
		cash_held: 0,
		amount: debt.driver_share,
		at: tx.clock.now(),
	});
};

/** The debts that came in with `job` count towards the jobs that they came from. */
export const markCollected = async (tx, { id, debt_ids, payment_method, card }) => {
	for (const debt of await restate(tx, debt_ids, "collecting", "paid")) {
		await recordLatePayment(tx, debt, { job_id: id, payment_method, card });
	}
};

/** An operator closes a locked job's debt as paid or written off. Gives whether it was open. */
export const close = async (tx, job, debtId, status) => {
	const [debt] = await restate(tx, [debtId], "open", status);
	if (!debt) return false;
	if (status === "paid") await recordLatePayment(tx, debt, { payment_method: null });
	else jobRecords.change(tx, job, CLOSED);
	return true;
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
