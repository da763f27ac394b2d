import { ACTIVE_STATUSES } from "@towtruck/common";
import { Op } from "sequelize";
import * as debts from "../payments/debts.js";
import { mapPage } from "../support/pick.js";
import { disputeView } from "./disputes.js";
import * as jobRecords from "./jobRecords.js";
import { ratingView } from "./ratings.js";

/** The user's own reports about these jobs, oldest first. */
const reportsBy = async ({ db }, user, jobs) => {
	const theirs = { job_id: jobs.map(job => job.id), opened_by: user.id };
	return (await db.Dispute.rows(theirs, { order: [["seq", "ASC"]] })).map(disputeView);
};

export const read = async (world, user, jobId) => {
	const { db } = world;
	const job = await jobRecords.read(world, user, jobId);
	const [rating, disputes] = await Promise.all([
		job.completed_at && db.Rating.row(jobId),
		reportsBy(world, user, [job]),
	]);
	return {
		...jobRecords.view(world, job, user),
		rating: rating && ratingView(rating),
		disputes,
		dispute: disputes.at(-1) ?? null,
	};
};

export const list = async (world, user, { status, ...paging }) => {
	const statuses = status === "active" ? ACTIVE_STATUSES : { [Op.ne]: "quoted" };
	const page = await world.db.Job.page(
		{ ...jobRecords.visibleTo(user), status: statuses },
		paging,
	);
	if (status === "active") return mapPage(page, job => jobRecords.view(world, job, user));
	const reports = await reportsBy(world, user, page.items);
	return mapPage(page, job => ({
		...jobRecords.view(world, job, user),
		dispute: reports.findLast(({ job_id }) => job_id === job.id) ?? null,
	}));
};

export const summariseSpending = async (world, customer) => {
	const totals = await world.db.queryOne(
		`SELECT count(completed_at) AS completed_jobs,
			coalesce(sum(amount_charged - amount_refunded), 0) AS total
		FROM jobs WHERE customer_id = $1`,
		[customer.id],
	);
	const amount_owed = debts.totalOf(await debts.listOpen(world, customer.id));
	return { ...totals, amount_owed, currency: world.settings.currency };
};
