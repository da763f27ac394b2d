// Starts and ends searches. Each function takes a job that the caller has locked.
import { NEAR_RADIUS_KM } from "@towtruck/common";
import * as jobRecords from "../jobs/jobRecords.js";
import * as billing from "../payments/billing.js";
import { wakeMatching } from "../support/signals.js";

export const start = (tx, job, actor, changes, remarks) => {
	wakeMatching(tx);
	return jobRecords.move(
		tx,
		job,
		"searching",
		actor,
		{
			search_number: job.search_number + 1,
			search_started_at: tx.clock.now(),
			search_radius_km: NEAR_RADIUS_KM,
			barred_driver_ids: [],
			...changes,
		},
		remarks,
	);
};

/** A fresh five minutes, without the driver who had the job. */
export const restart = (tx, job, actor, remarks) =>
	start(
		tx,
		job,
		actor,
		{
			barred_driver_ids: [...job.barred_driver_ids, job.driver_id],
			driver_id: null,
			driver: null,
			assigned_at: null,
			pickup_photo_urls: [],
			drop_photo_urls: [],
			photo_stamps: {},
			no_show_from: null,
			correction: null,
		},
		remarks,
	);

/** The open offer is gone, so the next driver can be asked at once. */
export const resume = (tx, job) => {
	wakeMatching(tx);
	return jobRecords.changeQuietly(tx, job, { due_at: tx.clock.now() });
};

export const giveUp = async (tx, job, considered) => {
	const amounts = await billing.billUnfinished(tx, job, 0);
	return jobRecords.move(tx, job, "no_driver", jobRecords.SYSTEM, amounts, {
		considered,
	});
};
