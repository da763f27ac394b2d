// Which trucks may be offered a job, and why the others may not.
import { PING_STALE_MS, measureFrom, misfitFor, pickupOf } from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";
import * as finishing from "./finishing.js";

/**
 * How often a driver has been asked in this search; a decline counts as for ever. An offer that
 * was missed during another job is forgotten once the driver is free.
 */
const timesAsked = (truck, pastOffers) => {
	let count = 0;
	for (const { driver_id, response, is_next } of pastOffers) {
		if (driver_id !== truck.id) continue;
		if (response === "declined") return Infinity;
		if (!is_next || truck.job) count += 1;
	}
	return count;
};

/** The truck as it could set off for a new job: now, once it has finished, or not at all. */
export const startOf = (world, truck) =>
	truck.job_id ? finishing.forNextJob(world, truck) : truck;

export const isWaitingForAnother = ({ clock }, truck, job) =>
	truck.held_until !== null &&
	truck.held_until > clock.now() &&
	truck.held_for !== job.customer_id;

/** Gives a function that says why a truck is not to be asked, or null if it is. */
export const objectionsFor = (world, { job, pastOffers = [], mostAsks = 0 }) => {
	const misfitOf = misfitFor(job);
	const staleBefore = world.clock.now() - PING_STALE_MS;
	return (truck, start) => {
		const misfit = misfitOf(truck);
		if (misfit) return misfit;
		if (job.barred_driver_ids?.includes(truck.id)) return "left_this_job";
		const asked = timesAsked(truck, pastOffers);
		if (asked === Infinity) return "declined";
		if (asked > mostAsks) return "no_answer";
		if (!start) return "busy";
		if (isWaitingForAnother(world, truck, job)) return "waiting";
		return truck.last_seen <= staleBefore ? "position_stale" : null;
	};
};

/**
 * Gives `survey(rangeM)`, which sorts the online trucks in range into those that may be asked and
 * those that are `passedOver`. For a truck at work, the range counts from where its job ends.
 */
export const surveyFor = (world, asking) => {
	const pickup = pickupOf(asking.job);
	const metresTo = measureFrom(pickup);
	const objectionTo = objectionsFor(world, asking);
	const atWork = fleet.listOnJobs(world).filter(finishing.isAtWork);
	// The ranking tells trucks apart by identity, so each is worked out once.
	const starts = new Map();

	return rangeM => {
		const trucks = [];
		const passedOver = [];
		const weigh = (truck, place) => {
			const metres = metresTo(place);
			if (!truck.online || metres > rangeM) return;
			if (!starts.has(truck)) starts.set(truck, startOf(world, truck));
			const outcome = objectionTo(truck, starts.get(truck));
			if (outcome) passedOver.push({ id: truck.id, metres, outcome });
			else trucks.push(starts.get(truck));
		};
		for (const truck of fleet.around(world, pickup, rangeM)) {
			if (!finishing.isAtWork(truck)) weigh(truck, truck);
		}
		for (const truck of atWork.filter(finishing.isAtWork)) {
			weigh(truck, finishing.endOf(truck));
		}
		return { trucks, passedOver };
	};
};
