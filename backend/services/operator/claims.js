import { conflict, notFound } from "@towtruck/common";
import { disputeView } from "../jobs/disputes.js";
import { pick } from "../support/pick.js";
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

/** Disputes, and the amounts that customers owe. */
export const createClaims = ({ db, clock }, { jobRecords, billing, debts, audit }) => {
	/** Runs `work` on a dispute or a debt as it stands once its job is locked. */
	const withLockedJob = (model, id, work) =>
		db.transaction(async () => {
			const seen = await model.row(id);
			if (!seen) throw notFound(model.name.toLowerCase());
			const job = await db.Job.lock(seen.job_id);
			return work(job, await model.row(id));
		});

	const describeDisputes = async disputes => {
		const jobs = await db.Job.rows({ id: disputes.map(dispute => dispute.job_id) });
		return nameRows(db, disputes, "opened_by", ({ job_id }) => ({
			job: pick(
				jobs.find(job => job.id === job_id),
				JOB_FIELDS,
			),
		}));
	};

	const closeIfOpen = async (id, status) =>
		status === "paid"
			? (await debts.markPaid([id], "open"))[0]
			: db.Debt.patch({ id, status: "open" }, { status });

	return {
		describeDisputes,

		async listDisputes({ cursor, limit, ...filters }) {
			const page = await db.Dispute.page(filters, { cursor, limit });
			return { ...page, items: await describeDisputes(page.items) };
		},

		listDebts: async ({ cursor, limit, ...filters }) =>
			namePage(db, await db.Debt.page(filters, { cursor, limit }), "customer_id"),

		resolveDispute: (operator, id, { resolution, refund }) =>
			withLockedJob(db.Dispute, id, async (job, dispute) => {
				if (dispute.status === "resolved") {
					if (dispute.resolution === resolution && dispute.refund === refund)
						return disputeView(dispute);
					throw conflict("dispute_resolved", "This dispute has already been resolved.");
				}
				jobRecords.change(job, refund > 0 ? await billing.refund(job, refund) : {});
				await audit.record(operator, "dispute", job.id, { refund }, resolution);
				const outcome = {
					status: "resolved",
					resolution,
					refund,
					resolved_at: clock.now(),
				};
				return disputeView(await db.Dispute.patch(id, outcome));
			}),

		closeDebt: (operator, id, { status, reason }) =>
			withLockedJob(db.Debt, id, async (job, debt) => {
				if (debt.status === status) return { id, status };
				if (!(await closeIfOpen(id, status))) {
					// One that was open a moment ago has just been claimed by a new job.
					throw conflict(
						"debt_not_open",
						WHY_CLOSED[debt.status] ?? WHY_CLOSED.collecting,
					);
				}
				jobRecords.change(job, { amount_unpaid: 0, is_debt_closed: true });
				await audit.record(
					operator,
					`debt_${status}`,
					job.id,
					{ amount: debt.amount },
					reason,
				);
				return { id, status };
			}),
	};
};
