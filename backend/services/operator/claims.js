// Disputes, and the amounts that customers owe.
import { conflict, notFound } from "@towtruck/common";
import { disputeView } from "../jobs/disputes.js";
import * as jobRecords from "../jobs/jobRecords.js";
import * as billing from "../payments/billing.js";
import * as debts from "../payments/debts.js";
import { pick } from "../support/pick.js";
import * as audit from "./audit.js";
import { namePage, nameRows } from "./names.js";

const JOB_FIELDS = [
	"id",
	"service",
	"payment_method",
	"amount_charged",
	"amount_refunded",
];

const WHY_CLOSED = {
	collecting: "This amount is being collected with the customer's current job.",
	paid: "This amount has already been paid.",
	written_off: "This amount has already been written off.",
};

/** Runs `work` on a "Dispute" or a "Debt" as it stands once its job is locked. */
const withLockedJob = async (world, kind, id, work) => {
	const seen = await world.db[kind].row(id);
	if (!seen) throw notFound(kind.toLowerCase());
	return jobRecords.withLock(world, jobRecords.SYSTEM, seen.job_id, async (tx, job) =>
		work(tx, job, await tx.db[kind].row(id)),
	);
};

export const describeDisputes = async ({ db }, disputes) => {
	const jobs = await db.Job.rows({ id: disputes.map(dispute => dispute.job_id) });
	return nameRows(db, disputes, "opened_by", ({ job_id }) => ({
		job: pick(
			jobs.find(job => job.id === job_id),
			JOB_FIELDS,
		),
	}));
};

export const listDisputes = async (world, { cursor, limit, ...filters }) => {
	const page = await world.db.Dispute.page(filters, { cursor, limit });
	return { ...page, items: await describeDisputes(world, page.items) };
};

export const listDebts = async ({ db }, { cursor, limit, ...filters }) =>
	namePage(db, await db.Debt.page(filters, { cursor, limit }), "customer_id");

export const resolveDispute = (world, operator, id, { resolution, refund }) =>
	withLockedJob(world, "Dispute", id, async (tx, job, dispute) => {
		if (dispute.status === "resolved") {
			if (dispute.resolution === resolution && dispute.refund === refund)
				return disputeView(dispute);
			throw conflict("dispute_resolved", "This dispute has already been resolved.");
		}
		await jobRecords.change(
			tx,
			job,
			refund > 0 ? await billing.refund(tx, job, refund) : {},
		);
		await audit.record(tx, operator, "dispute", job.id, { refund }, resolution);
		const outcome = {
			status: "resolved",
			resolution,
			refund,
			resolved_at: tx.clock.now(),
		};
		return disputeView(await tx.db.Dispute.patch(id, outcome));
	});

const closeIfOpen = async (tx, id, status) =>
	status === "paid"
		? (await debts.markPaid(tx, [id], "open"))[0]
		: tx.db.Debt.patch({ id, status: "open" }, { status });

export const closeDebt = (world, operator, id, { status, reason }) =>
	withLockedJob(world, "Debt", id, async (tx, job, debt) => {
		if (debt.status === status) return { id, status };
		if (!(await closeIfOpen(tx, id, status))) {
			// One that was open a moment ago has just been claimed by a new job.
			throw conflict("debt_not_open", WHY_CLOSED[debt.status] ?? WHY_CLOSED.collecting);
		}
		await jobRecords.change(tx, job, { amount_unpaid: 0, is_debt_closed: true });
		await audit.record(
			tx,
			operator,
			`debt_${status}`,
			job.id,
			{ amount: debt.amount },
			reason,
		);
		return { id, status };
	});
