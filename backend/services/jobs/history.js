import { ACTIVE_STATUSES } from "@towtruck/common";
import { Op } from "sequelize";
import { mapPage } from "../support/pick.js";
import { disputeView } from "./disputes.js";
import { jobsOf } from "./jobRecords.js";
import { ratingView } from "./ratings.js";

export const createHistory = ({ db, settings }, { jobRecords, debts }) => ({
	async read(user, jobId) {
		const job = await jobRecords.read(user, jobId);
		const [rating, dispute] = await Promise.all([
			job.completed_at && db.Rating.row(jobId),
			db.Dispute.row({ job_id: jobId, opened_by: user.id }, { order: [["seq", "DESC"]] }),
		]);
		return {
			...jobRecords.view(job, user),
			rating: rating && ratingView(rating),
			dispute: dispute && disputeView(dispute),
		};
	},

	async list(user, { status, ...paging }) {
		const statuses = status === "active" ? ACTIVE_STATUSES : { [Op.ne]: "quoted" };
		const page = await db.Job.page({ ...jobsOf(user), status: statuses }, paging);
		return mapPage(page, job => jobRecords.view(job, user));
	},

	async summariseSpending(customer) {
		const [totals] = await db.query(
			`SELECT count(completed_at) AS completed_jobs,
				coalesce(sum(amount_charged - amount_refunded), 0) AS total
			FROM jobs WHERE customer_id = $1`,
			[customer.id],
		);
		const amount_owed = debts.totalOf(await debts.listOpen(customer.id));
		return { ...totals, amount_owed, currency: settings.currency };
	},
});
