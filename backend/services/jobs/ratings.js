import { EVENTS, RATING_WINDOW_MS, conflict } from "@towtruck/common";
import * as driverRecords from "../drivers/driverRecords.js";
import { pick } from "../support/pick.js";
import * as jobRecords from "./jobRecords.js";

export const ratingView = rating => pick(rating, ["job_id", "stars", "comment", "at"]);

// The lock makes concurrent ratings take turns, so each average counts all before it.
const recomputeAverage = async (tx, driverId) => {
	await tx.db.DriverAccount.lock(driverId);
	const average = await tx.db.queryOne(
		`SELECT round(avg(stars), 1) AS rating_avg, count(*) AS rating_count
		FROM ratings WHERE driver_id = $1`,
		[driverId],
	);
	await driverRecords.change(tx, driverId, average);
};

export const rate = (world, customer, jobId, { stars, comment }) =>
	jobRecords.withLock(world, customer, jobId, async (tx, { driver_id, completed_at }) => {
		const { db, clock, events } = tx;
		if (!completed_at)
			throw conflict("not_completed", "Only a completed job can be rated.");
		if (await db.Rating.row(jobId)) {
			throw conflict("already_rated", "You have already rated this job.");
		}
		const at = clock.now();
		if (at - completed_at > RATING_WINDOW_MS || !driver_id) {
			throw conflict("rating_closed", "A job can be rated for 7 days after it ends.");
		}
		const given = { job_id: jobId, driver_id, stars, comment: comment || null, at };
		const rating = ratingView(await db.Rating.insert(given));
		await recomputeAverage(tx, driver_id);
		db.afterCommit(() => events.toUser(driver_id, EVENTS.rating, rating));
		return rating;
	});
