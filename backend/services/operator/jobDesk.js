// How an operator steps into a job.
import { EVENTS, cancelFeeAt, conflict, formatMoney } from "@towtruck/common";
import * as cancellation from "../jobs/cancellation.js";
import * as jobRecords from "../jobs/jobRecords.js";
import * as searches from "../matching/searches.js";
import * as audit from "./audit.js";

/** Only a repeat of the same cancellation may pass as done. */
const assertCancelledAlike = ({ cancelled_by, cancel_fee, currency }, chargeFee) => {
	if (cancelled_by === "operator" && (chargeFee || cancel_fee === 0)) return;
	const fee = formatMoney(cancel_fee, currency, { locale: "en" });
	const outcome =
		cancel_fee > 0
			? `with a fee of ${fee}. To waive it, write it off or refund it on the job's page`
			: "with no fee";
	const who = cancelled_by === "operator" ? "A colleague" : `The ${cancelled_by}`;
	throw conflict("already_cancelled", `${who} cancelled this job first, ${outcome}.`);
};

export const cancel = (world, operator, jobId, { charge_fee, reason }) =>
	jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		if (job.status === "cancelled") {
			assertCancelledAlike(job, charge_fee);
			return jobRecords.view(tx, job, operator);
		}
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
		await audit.record(tx, operator, "reassign", jobId, { driver_id }, reason);
		return jobRecords.view(tx, searching, operator);
	});

/** Takes a job that found no driver off the Live page, unless another search fails too. */
export const dismiss = (world, operator, jobId, { reason }) =>
	jobRecords.withLock(world, operator, jobId, async (tx, job) => {
		if (job.status !== "no_driver") throw jobRecords.wrongStatus(job);
		const dismissed_search = job.search_number;
		if (job.dismissed_search === dismissed_search)
			return jobRecords.view(tx, job, operator);
		await audit.record(tx, operator, "dismiss", jobId, {}, reason);
		const dismissed = jobRecords.changeQuietly(tx, job, { dismissed_search });
		const view = jobRecords.view(tx, dismissed, operator);
		tx.db.afterCommit(() => tx.events.toOperators(EVENTS.jobStatus, view));
		return view;
	});
