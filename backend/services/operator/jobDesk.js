// How an operator steps into a job.
import { cancelFeeAt, conflict } from "@towtruck/common";
import * as cancellation from "../jobs/cancellation.js";
import * as jobRecords from "../jobs/jobRecords.js";
import * as searches from "../matching/searches.js";
import * as audit from "./audit.js";

export const cancel = (world, operator, jobId, { charge_fee, reason }) =>
	jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		if (job.status === "cancelled") return jobRecords.view(tx, job, operator);
		const due = cancelFeeAt(job, tx.clock.now());
		const fee = charge_fee ? due : 0;
		const cancelled = await cancellation.end(tx, job, operator, fee);
		await audit.record(tx, operator, "cancel", jobId, { fee, waived: due - fee }, reason);
		return jobRecords.view(tx, cancelled, operator);
	});

/** Naming the driver keeps a repeated request from unseating the next one. */
export const reassign = (world, operator, jobId, { driver_id, reason }) =>
	jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		if (job.driver_id !== driver_id) {
			throw conflict("driver_changed", "That driver no longer has this job.");
		}
		const searching = await searches.restart(tx, job, operator);
		await audit.record(tx, operator, "reassign", jobId, {}, reason);
		return jobRecords.view(tx, searching, operator);
	});
