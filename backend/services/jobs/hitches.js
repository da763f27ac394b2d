// What a driver can report on reaching a place: nobody at the pickup, or a closed drop-off.
import {
	AT_PLACE_M,
	NO_SHOW_WAIT_MS,
	cancelFeeAt,
	conflict,
	formatMetres,
	isTow,
	metresFromPlaceOf,
} from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";
import { after } from "../support/time.js";
import * as cancellation from "./cancellation.js";
import * as jobRecords from "./jobRecords.js";

const asDriver = work => async (world, driver, jobId) => {
	await fleet.refresh(world);
	return jobRecords.withLock(world, driver, jobId, async (tx, job) =>
		jobRecords.view(tx, await work(tx, job, driver), driver),
	);
};

/** A no-show costs the customer money, so a tap on Arrived is not proof enough. */
const assertAtPickup = (tx, job) => {
	if (job.status !== "arrived") throw jobRecords.wrongStatus(job);
	const metres = metresFromPlaceOf(job, "arrived", fleet.find(tx, job.driver_id));
	if (metres > AT_PLACE_M) {
		const message = `You are ${formatMetres(metres)} from the pickup. Go there first.`;
		throw conflict("not_at_pickup", message);
	}
};

export const warnAbsentCustomer = asDriver((tx, job) => {
	assertAtPickup(tx, job);
	if (job.no_show_from) return job;
	const no_show_from = after(tx.clock.now(), NO_SHOW_WAIT_MS);
	return jobRecords.change(tx, job, { no_show_from });
});

export const endAsNoShow = asDriver((tx, job, driver) => {
	if (job.status === "cancelled") return job;
	assertAtPickup(tx, job);
	const now = tx.clock.now();
	if (!job.no_show_from || now < job.no_show_from) {
		throw conflict(
			"wait_not_over",
			"Warn the customer, and give them 10 minutes to come.",
		);
	}
	return cancellation.end(tx, job, driver, cancelFeeAt(job, now), {
		cancelled_by: "customer",
		is_no_show: true,
	});
});

export const reportDropOffClosed = asDriver((tx, job) => {
	if (job.status !== "in_progress" || !isTow(job)) throw jobRecords.wrongStatus(job);
	if (job.drop_closed_at) return job;
	return jobRecords.change(tx, job, { drop_closed_at: tx.clock.now() });
});
