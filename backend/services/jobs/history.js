import { ACTIVE_STATUSES } from "@towtruck/common";
import { Op } from "sequelize";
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
	if (status === "active") {
		// A driver's job in hand comes before their next.
		page.items.sort((a, b) => a.driver_is_finishing - b.driver_is_finishing);
		return mapPage(page, job => jobRecords.view(world, job, user));
	}
	const reports = await reportsBy(world, user, page.items);
	return mapPage(page, job => ({
		...jobRecords.view(world, job, user),
		dispute: reports.findLast(({ job_id }) => job_id === job.id) ?? null,
	}));
};

// What a job collected beyond its own price counts towards the job that owed it.
const SPENDING = `
	SELECT count(completed_at) AS completed_jobs,
		coalesce(sum(least(amount_charged, price) + amount_paid_late - amount_refunded), 0) AS total,
		coalesce(sum(amount_refunded), 0) AS refunded,
		coalesce(sum(amount_unpaid), 0) AS amount_owed
	FROM jobs WHERE customer_id = $1`;

export const summariseSpending = async ({ db, settings: { currency } }, customer) => ({
	...(await db.queryOne(SPENDING, [customer.id])),
	currency,
});
