import { NEAR_RADIUS_KM } from "@towtruck/common";
import { SYSTEM } from "../jobs/jobRecords.js";

export const freshSearch = (job, now) => ({
	search_number: job.search_number + 1,
	search_started_at: now,
	search_radius_km: NEAR_RADIUS_KM,
	barred_driver_ids: [],
});

/** Starts and ends searches. Each function takes a job that the caller has locked. */
export const createSearches = ({ db, clock, signals }, { jobRecords, billing }) => {
	const wakeMatching = () => db.afterCommit(() => signals.emit("match"));

	/** The caller takes the search's first step, or wakes matching to take it. */
	const start = (job, actor, changes) =>
		jobRecords.move(job, "searching", actor, {
			...freshSearch(job, clock.now()),
			...changes,
		});

	return {
		start,
		wakeMatching,

		/** A fresh five minutes, without the driver who had the job. */
		restart(job, actor) {
			wakeMatching();
			return start(job, actor, {
				barred_driver_ids: [...job.barred_driver_ids, job.driver_id],
				driver_id: null,
				driver: null,
				assigned_at: null,
				pickup_photo_urls: [],
				drop_photo_urls: [],
			});
		},

		/** The open offer is gone, so the next driver can be asked at once. */
		resume(job) {
			wakeMatching();
			return jobRecords.changeQuietly(job, { due_at: clock.now() });
		},

		async giveUp(job, considered) {
			const amounts = await billing.settleUnfinished(job, 0);
			return jobRecords.move(job, "no_driver", SYSTEM, amounts, { considered });
		},
	};
};
