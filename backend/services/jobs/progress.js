import { DRIVING_STATUSES, isTow, metresFromPlaceOf } from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";
import * as billing from "../payments/billing.js";
import * as followUps from "./followUps.js";
import * as jobRecords from "./jobRecords.js";

const stepOf = status => [...DRIVING_STATUSES, "completed"].indexOf(status);

/** The timeline's note of a tap, with how far from its place the truck was. */
const remarksOn = (tx, job, { tap_id, status, lat, lng }) => {
	const point = lat != null && lng != null ? { lat, lng } : fleet.find(tx, job.driver_id);
	return { tap_id, distance_m: metresFromPlaceOf(job, status, point) ?? undefined };
};

const complete = async (tx, job, driver, sent) => {
	const { cash_collected, needs_tow, keys_taken_by, keys_left_at } = sent;
	const outcome = {
		completed_at: tx.clock.now(),
		cash_collected: job.payment_method === "cash" ? (cash_collected ?? true) : null,
		needs_tow: Boolean(needs_tow) && (!isTow(job) || job.onward !== null),
		keys_taken_by,
		keys_left_at,
	};
	const amounts = await billing.billCompleted(tx, { ...job, ...outcome });
	const wait = outcome.needs_tow && (await followUps.holdTruck(tx, job));
	const changes = { ...outcome, ...amounts, ...wait };
	return jobRecords.move(tx, job, "completed", driver, changes, remarksOn(tx, job, sent));
};

const applyTap = async (tx, job, driver, sent) => {
	const { status, tap_id } = sent;
	const isReplay = job.timeline.some(entry => entry.tap_id === tap_id);
	// Setting off also happens by itself, so that tap may find itself overtaken.
	const isOvertaken = status === "en_route" && stepOf(job.status) >= stepOf(status);
	if (isReplay || isOvertaken) return job;
	if (status === "completed" && job.status === "in_progress") {
		return complete(tx, job, driver, sent);
	}
	const isSkipping = status === "arrived" && job.status === "assigned";
	const from = isSkipping ? await jobRecords.move(tx, job, "en_route", driver) : job;
	return jobRecords.move(tx, from, status, driver, {}, remarksOn(tx, job, sent));
};

export const tap = (world, driver, jobId, sent) =>
	jobRecords.withLock(world, driver, jobId, async (tx, job) =>
		jobRecords.view(tx, await applyTap(tx, job, driver, sent), driver),
	);

/** The truck has left the place where it accepted the job. */
export const noteDeparture = (world, driverId, jobId) =>
	jobRecords.withLock(world, jobRecords.SYSTEM, jobId, async (tx, job) => {
		if (job.driver_id === driverId && job.status === "assigned") {
			await jobRecords.move(tx, job, "en_route", { role: "driver" });
		}
	});
