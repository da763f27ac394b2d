import { cancelFeeAt, conflict } from "@towtruck/common";

/** How an operator steps into a job. */
export const createJobDesk = (
	{ db, clock },
	{ jobRecords, cancellation, searches, audit },
) => ({
	cancel: (operator, jobId, { charge_fee, reason }) =>
		db.transaction(async () => {
			const job = await jobRecords.lock(operator, jobId);
			if (job.status === "cancelled") return jobRecords.view(job, operator);
			const due = cancelFeeAt(job, clock.now());
			const fee = charge_fee ? due : 0;
			const cancelled = await cancellation.end(job, operator, fee);
			await audit.record(operator, "cancel", jobId, { fee, waived: due - fee }, reason);
			return jobRecords.view(cancelled, operator);
		}),

	/** Naming the driver keeps a repeated request from unseating the next one. */
	reassign: (operator, jobId, { driver_id, reason }) =>
		db.transaction(async () => {
			const job = await jobRecords.lock(operator, jobId);
			if (job.driver_id !== driver_id) {
				throw conflict("driver_changed", "That driver no longer has this job.");
			}
			const searching = searches.restart(job, operator);
			await audit.record(operator, "reassign", jobId, {}, reason);
			return jobRecords.view(searching, operator);
		}),
});
