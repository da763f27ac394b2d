import { EVENTS, RATING_WINDOW_MS, conflict } from "@towtruck/common";
import { pick } from "../support/pick.js";

export const ratingView = rating => pick(rating, ["job_id", "stars", "comment", "at"]);

export const createRatings = ({ db, clock, events }, { jobRecords, driverRecords }) => {
	// The lock makes concurrent ratings take turns, so each average counts all before it.
	const recomputeAverage = async driverId => {
		await db.DriverAccount.lock(driverId);
		const [average] = await db.query(
			`SELECT round(avg(stars), 1) AS rating_avg, count(*) AS rating_count
			FROM ratings WHERE driver_id = $1`,
			[driverId],
		);
		await driverRecords.change(driverId, average);
	};

	return {
		rate: (customer, jobId, { stars, comment }) =>
			db.transaction(async () => {
				const { driver_id, completed_at } = await jobRecords.lock(customer, jobId);
				if (!completed_at) {
					throw conflict("not_completed", "Only a completed job can be rated.");
				}
				if (await db.Rating.row(jobId)) {
					throw conflict("already_rated", "You have already rated this job.");
				}
				const at = clock.now();
				if (at - completed_at > RATING_WINDOW_MS || !driver_id) {
					throw conflict("rating_closed", "A job can be rated for 7 days after it ends.");
				}
				const given = { job_id: jobId, driver_id, stars, comment: comment || null, at };
				const rating = ratingView(await db.Rating.insert(given));
				await recomputeAverage(driver_id);
				db.afterCommit(() => events.toUser(driver_id, EVENTS.rating, rating));
				return rating;
			}),
	};
};
