// Decides who is eligible for a job, and leaves the order among them to the ranking.
import {
	NEAR_RADIUS_KM,
	PING_STALE_MS,
	WIDE_RADIUS_KM,
	measureFrom,
	pickupOf,
	roundedKm,
	trucksThatFit,
} from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";

const PASSED_OVER_KEPT = 8;
const FIRST_ASKING = { startRadiusKm: NEAR_RADIUS_KM, asks: new Map() };

/** How often each driver has been asked in this search; a decline counts as for ever. */
const countAsks = offers => {
	const asks = new Map();
	for (const { driver_id, response } of offers) {
		asks.set(
			driver_id,
			response === "declined" ? Infinity : (asks.get(driver_id) ?? 0) + 1,
		);
	}
	return asks;
};

const recordOf = (considered, passedOver) => [
	...considered,
	...passedOver
		.sort((a, b) => a.metres - b.metres)
		.slice(0, PASSED_OVER_KEPT)
		.map(({ id, metres, outcome }) => ({
			id,
			straight_km: roundedKm(metres),
			eta_s: null,
			outcome,
		})),
];

/** Sorts the online trucks in range into those who may be asked and those who may not. */
const survey = (world, job, { asks, timesAsked, taken }, rangeM) => {
	const pickup = pickupOf(job);
	const metresTo = measureFrom(pickup);
	const fittingTypes = trucksThatFit(job);
	const staleBefore = world.clock.now() - PING_STALE_MS;

	const objectionTo = truck => {
		if (!truck.services_offered.includes(job.service)) return "service_not_offered";
		if (!fittingTypes.includes(truck.truck_type)) return "wrong_truck";
		if (job.barred_driver_ids?.includes(truck.id)) return "left_this_job";
		const asked = asks.get(truck.id) ?? 0;
		if (asked === Infinity) return "declined";
		if (asked > timesAsked) return "no_answer";
		if (truck.job_id || taken?.has(truck.id)) return "busy";
		return truck.last_seen <= staleBefore ? "position_stale" : null;
	};

	const trucks = [];
	const passedOver = [];
	for (const truck of fleet.around(world, pickup, rangeM)) {
		if (!truck.online) continue;
		const metres = metresTo(truck);
		if (metres > rangeM) continue;
		const outcome = objectionTo(truck);
		if (outcome) passedOver.push({ id: truck.id, metres, outcome });
		else trucks.push(truck);
	}
	return { trucks, passedOver };
};

const rank = async (world, job, round) => {
	let surveyed;
	const { best, considered } = await world.memory.ranking.findFastest({
		pickup: pickupOf(job),
		limitM: round.radiusKm * 1000,
		trucksWithin: rangeM => (surveyed = survey(world, job, round, rangeM)).trucks,
	});
	const record = () => recordOf(considered, surveyed.passedOver);
	return { best, radiusKm: round.radiusKm, record };
};

/** Untried drivers nearby, then untried ones further out, then those who did not answer. */
const findBest = async (world, job, { startRadiusKm, asks, taken }) => {
	const rounds = [
		{ radiusKm: NEAR_RADIUS_KM, timesAsked: 0 },
		{ radiusKm: WIDE_RADIUS_KM, timesAsked: 0 },
		{ radiusKm: WIDE_RADIUS_KM, timesAsked: 1 },
	].filter(round => round.radiusKm >= startRadiusKm && round.timesAsked <= asks.size);

	let result;
	for (const round of rounds) {
		result = await rank(world, job, { ...round, asks, taken });
		if (result.best) break;
	}
	return result;
};

/** The driver to ask next, if any, with the radius that it took and why. */
export const choose = (world, job, { startRadiusKm, pastOffers, taken }) =>
	findBest(world, job, { startRadiusKm, asks: countAsks(pastOffers), taken });

/** How soon a truck of the refreshed fleet could come to each job. A failure gives nulls. */
export const etasFor = async (world, jobs) => {
	try {
		const etas = [];
		// One after another, since each reuses the routes that the last one found.
		for (const job of jobs) {
			const { best } = await findBest(world, job, FIRST_ASKING);
			etas.push(best?.eta_s ?? null);
		}
		return etas;
	} catch (err) {
		world.log.error({ err }, "ranking trucks for a quote failed");
		return jobs.map(() => null);
	}
};
