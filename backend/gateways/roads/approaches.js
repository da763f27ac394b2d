// One search outward from a pickup, against the traffic, which times the first trucks that it meets.
import { MAX_ROAD_GAP_M, metresBetween } from "@towtruck/common";
import pLimit from "p-limit";
import { TOP_SPEED_MPS, costingFor, orNoWay, toLocation } from "./engine.js";
import { admits } from "./nearby.js";

// It may go wherever a larger truck may, and no slower, so its times are the least possible.
const NIMBLEST = "service_van";
// A penalty takes no time, but would hold the search back from a truck that is close.
const COSTING = costingFor(NIMBLEST, {
	destination_only_penalty: 0,
	private_access_penalty: 0,
	gate_penalty: 0,
});
const FURTHEST_M = 60_000;
/** The search goes by cost, so a road that it has yet to reach may be a little quicker. */
const LEAST_SHARE_BEYOND = 0.9;
/** From a road that leads to fewer junctions than this, a truck also starts on one beside it. */
const LEADS_SOMEWHERE = 10;
/** No drive through streets averages this. */
const MOSTLY_FAST_MPS = 16;

/** A search that must go further than this takes as long as many routes. */
const LONG_SEARCH_M = 4000;

// Long searches leave the engine's other threads to everybody else.
const oneAtATime = pLimit(1);

const NO_WAY = { leastS: Infinity, isTimed: false };
const UNKNOWN = { leastS: 0, isTimed: false };

const toSource = spot => ({
	...toLocation(spot),
	search_cutoff: MAX_ROAD_GAP_M,
	minimum_reachability: LEADS_SOMEWHERE,
});

/** Gives the drive from each spot that it `met`, and the least time from anywhere else. */
const search = async (ask, { spots, target, count, metres }) => {
	const near = spots.filter(spot => metresBetween(spot, target) <= metres);
	const request = {
		...COSTING,
		sources: near.map(toSource),
		targets: [toLocation(target)],
		matrix_locations: count,
		expansion_max_distance: Math.ceil(metres),
		verbose: false,
	};
	const send = () => ask("matrix", request).catch(orNoWay);
	const isLong = near.every(spot => metresBetween(spot, target) > LONG_SEARCH_M);
	const answer = near.length > 0 ? await (isLong ? oneAtATime(send) : send()) : null;
	const { durations = [], distances } = answer?.sources_to_targets ?? {};
	const met = new Map();
	durations.forEach(([seconds], index) => {
		const [km] = distances[index];
		// A spot that was met from only one side when the search stopped has no distance.
		const isSettled = seconds === 0 || km > 0;
		if (seconds !== null) met.set(near[index], { seconds, km, isSettled });
	});
	const drives = [...met.values()];
	const isStopped = drives.filter(({ isSettled }) => isSettled).length >= count;
	const stoppedS = isStopped
		? Math.max(...drives.map(({ seconds }) => seconds))
		: Infinity;
	const beyondS = Math.min(LEAST_SHARE_BEYOND * stoppedS, metres / TOP_SPEED_MPS);
	return { met, beyondS };
};

/** Where a pickup's own road leads from nowhere, routes end at the nearest spot that does. */
const searchFromPickup = async ({ ask, standFor }, to, request) => {
	const found = await search(ask, request);
	if (found.met.size > 0) return found;
	const target = await standFor(to, NIMBLEST, "enter");
	if (!target) return { ...found, beyondS: Infinity };
	return target === request.target ? found : search(ask, { ...request, target });
};

/**
 * For each point in `from`, the `leastS` that a drive to `to` takes on empty roads. The search
 * stops at the first `count`, or well past `seconds`. A point that it met `isTimed`, and its
 * way there may be `isMostlyFast` roads.
 */
export const findApproaches = async (engine, { from, to, count, seconds }) => {
	const [target, ...roads] = await engine.roadsOf([to, ...from]);
	if (!target) return roads.map(() => NO_WAY);
	const spots = roads.filter(Boolean);
	// The search meets a truck only at the far end of its stretch of road.
	const longestS = Math.max(0, ...spots.map(spot => spot.stretchSeconds));
	const metres = Math.min((seconds + longestS) * TOP_SPEED_MPS, FURTHEST_M);
	const request = { spots, target, count, metres };
	const { met, beyondS } = await searchFromPickup(engine, to, request);

	return roads.map((road, index) => {
		if (!road) return NO_WAY;
		// A truck that is too large for either road takes another nearby, which may be quicker.
		const fits = each => admits(each, from[index].truck_type);
		// The engine overlooks a truck behind the pickup on the same stretch of a one-way road.
		const isInLine = road.isOneWay && road.wayId === target.wayId;
		if (isInLine || !fits(road) || !fits(target)) return UNKNOWN;
		const { seconds: metS = Infinity, km, isSettled } = met.get(road) ?? {};
		return {
			leastS: isSettled ? metS : Math.min(metS, beyondS - road.stretchSeconds),
			isTimed: met.has(road),
			isMostlyFast: km * 1000 > metS * MOSTLY_FAST_MPS,
		};
	});
};
