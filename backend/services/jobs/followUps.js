// A job that follows another: the tow after a failed repair, or the way on from a closed drop-off.
import {
	TRUCK_WAITS_MS,
	answersIn,
	conflict,
	followUpTo,
	metresBetween,
	misfitFor,
	pickupOf,
} from "@towtruck/common";
import * as driverRecords from "../drivers/driverRecords.js";
import * as fleet from "../drivers/fleet.js";
import * as searches from "../matching/searches.js";
import { after } from "../support/time.js";
import { labelOf } from "../geo/geo.js";
import * as jobRecords from "./jobRecords.js";
import * as pricing from "./pricing.js";

// A truck that has driven further than this from the new pickup is no longer "there".
const STILL_THERE_M = 1000;

const followUpOf = job => followUpTo({ ...job, ...job.answers });

/** What a request inherits from the job that it follows: `answers`, and the `driverId` to ask first. */
export const readEarlier = async (world, customer, request) => {
	if (!request.follows_job_id) return {};
	const earlier = await jobRecords.read(world, customer, request.follows_job_id);
	await fleet.refresh(world);
	const truck = fleet.find(world, earlier.driver_id);
	const isThere = truck && metresBetween(truck, pickupOf(request)) <= STILL_THERE_M;
	return {
		answers: answersIn(followUpOf(earlier)),
		driverId: isThere ? truck.id : null,
	};
};

/** Keeps a truck that could do the next tow from other offers. Gives the changes to its job. */
export const holdTruck = async (tx, job) => {
	const { account, nextJob } = await driverRecords.lockWithJob(tx, job.driver_id);
	// Its drop-off may not be chosen yet, and any one makes it a tow.
	const tow = { drop_lat: 0, ...followUpOf(job), vehicle: job.vehicle };
	if (!account.online || nextJob?.driver_is_finishing || misfitFor(tow)(account))
		return {};
	await searches.moveOn(tx, nextJob);
	const until = after(tx.clock.now(), TRUCK_WAITS_MS);
	await driverRecords.changeQuietly(tx, job.driver_id, {
		held_for: job.customer_id,
		held_until: until,
	});
	return { truck_waits_until: until };
};

const endWait = async (tx, job) => {
	if (!(job.truck_waits_until > tx.clock.now())) return job;
	const account = await tx.db.DriverAccount.lock(job.driver_id);
	if (account.held_for === job.customer_id) {
		await driverRecords.changeQuietly(tx, job.driver_id, {
			held_for: null,
			held_until: null,
		});
	}
	return jobRecords.change(tx, job, { truck_waits_until: null });
};

export const letGo = (world, user, jobId) =>
	jobRecords.withLock(world, user, jobId, async (tx, job) =>
		jobRecords.view(tx, await endWait(tx, job), user),
	);

/** The wait is over once the search for the tow has ended, whoever took it. */
export const followChange = async (world, { before, after: job }) => {
	if (job.follows_job_id && before.status === "searching" && job.status !== "searching") {
		await jobRecords.withLock(world, jobRecords.SYSTEM, job.follows_job_id, endWait);
	}
};

/** The customer wants the truck to go on from a closed drop-off, further than the price covers. */
export const askOnward = async (world, customer, jobId, place) => {
	const assertClosed = job => {
		if (job.status !== "in_progress") throw jobRecords.wrongStatus(job);
		if (job.drop_closed_at) return job;
		throw conflict("drop_not_closed", "The driver has not found the drop-off closed.");
	};
	const seen = assertClosed(await jobRecords.read(world, customer, jobId));
	const { drop_lat, drop_lng } = place;
	await pricing.planTrip(world, followUpTo({ ...seen, onward: place }));
	const drop_address =
		place.drop_address || (await labelOf(world, { lat: drop_lat, lng: drop_lng }));

	return jobRecords.withLock(world, customer, jobId, (tx, job) => {
		const onward = { drop_lat, drop_lng, drop_address };
		const changed = jobRecords.change(tx, assertClosed(job), { onward });
		return jobRecords.view(tx, changed, customer);
	});
};
