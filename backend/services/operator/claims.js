// Disputes, and the amounts that customers owe.
import { randomUUID } from "node:crypto";
import { conflict, notFound } from "@towtruck/common";
import { disputeView } from "../jobs/disputes.js";
import * as jobRecords from "../jobs/jobRecords.js";
import * as debts from "../payments/debts.js";
import { moneyView } from "../payments/moneyView.js";
import * as refunds from "../payments/refunds.js";
import * as audit from "./audit.js";
import { namePage, nameRows } from "./names.js";

const WHY_CLOSED = {
	collecting: "This amount is being collected with the customer's current job.",
	paid: "This amount has already been paid.",
	written_off: "This amount has already been written off.",
};

/** Runs `work` on a "Dispute", "Debt" or "Refund" as it stands once its job is locked. */
export const withLockedJob = async (world, kind, id, work) => {
	const seen = await world.db[kind].row(id);
	if (!seen) throw notFound(kind.toLowerCase());
	return jobRecords.withLock(world, jobRecords.SYSTEM, seen.job_id, async (tx, job) =>
		work(tx, job, await tx.db[kind].row(id)),
	);
};

export const describeDisputes = async ({ db }, disputes) => {
	const jobs = await db.Job.rows({ id: disputes.map(dispute => dispute.job_id) });
	return nameRows(db, disputes, "opened_by", ({ job_id }) => {
		const job = jobs.find(({ id }) => id === job_id);
		return { job: { id: job_id, service: job.service, ...moneyView(job, "operator") } };
	});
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
			throw conflict(
				"dispute_resolved",
				"This dispute has already been resolved, so this note and refund were not saved.",
			);
		}
		const refund_id = refund > 0 ? randomUUID() : undefined;
		if (refund > 0) {
			refunds.assertRefundable(job, refund, "refund");
			await refunds.give(tx, job, { id: refund_id, amount: refund, dispute_id: id });
		} else {
			jobRecords.change(tx, job, {});
		}
		await audit.record(
			tx,
			operator,
			"dispute",
			job.id,
			{ refund, refund_id },
			resolution,
		);
		const outcome = {
			status: "resolved",
			resolution,
			refund,
			resolved_at: tx.clock.now(),
		};
		return disputeView(await tx.db.Dispute.patch(id, outcome));
	});

export const closeDebt = (world, operator, id, { status, reason }) =>
	withLockedJob(world, "Debt", id, async (tx, job, debt) => {
		if (debt.status === status) return { id, status };
		if (!(await debts.close(tx, job, id, status))) {
			// One that was open a moment ago has just been claimed by a new job.
			throw conflict("debt_not_open", WHY_CLOSED[debt.status] ?? WHY_CLOSED.collecting);
		}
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
