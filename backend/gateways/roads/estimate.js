import { TRUCKS } from "@towtruck/common";
import { costingFor, toLocation } from "./engine.js";

// Small calls run side by side, and each source takes a megabyte that is never given back.
const LARGEST_CALL = 8;

/**
 * This is the engine's `costmatrix`. Its `timedistancematrix` is quicker, but searching
 * backwards from one target it overstates many times, some of them tenfold.
 */
const matrixFor = (ask, truckType) => async (sources, target, each) => {
	const { sources_to_targets: answer } = await ask("matrix", {
		...costingFor(truckType),
		verbose: false,
		sources: sources.map(source => toLocation(source, each)),
		targets: [toLocation(target, each)],
	});
	return answer.durations.map(([duration_s], index) =>
		duration_s === null
			? null
			: { distance_m: Math.round(answer.distances[index][0] * 1000), duration_s },
	);
};

const splitIntoCalls = sources => {
	const count = Math.ceil(sources.length / LARGEST_CALL);
	const startOf = call => Math.round((call * sources.length) / count);
	return Array.from({ length: count }, (_, call) =>
		sources.slice(startOf(call), startOf(call + 1)),
	);
};

const smallestOf = trucks =>
	trucks
		.map(truck => truck.truck_type)
		.reduce((a, b) => (TRUCKS[b].weight_t < TRUCKS[a].weight_t ? b : a));

/**
 * The `{ distance_m, duration_s }` from each of the `trucks` to one point, or null where there
 * is no route. It usually agrees with `route`, at a fraction of the cost. All are timed as the
 * smallest of them, so a larger truck may turn out to be slower.
 */
export const estimateTrips = async ({ ask, snap, rejoining }, { trucks, to }) => {
	const timeCall = async share => {
		// A point with no road would spoil the answers for the others.
		const [target, ...spots] = await snap([to, ...share]);
		const sources = spots.filter(Boolean);
		if (!target || sources.length === 0) return share.map(() => null);
		const trips = await rejoining(sources, target, matrixFor(ask, smallestOf(trucks)));
		return spots.map(spot => spot && trips.shift());
	};
	return (await Promise.all(splitIntoCalls(trucks).map(timeCall))).flat();
};
