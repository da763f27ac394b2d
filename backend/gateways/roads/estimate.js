import { TRUCKS } from "@towtruck/common";
import { costingFor, toLocation } from "./engine.js";
import { findBetween } from "./stand.js";

// Small calls run side by side, and each source takes a megabyte that is never given back.
const LARGEST_CALL = 8;

/**
 * This is the engine's `costmatrix`. Its `timedistancematrix` is quicker, but searching
 * backwards from one target it overstates many times, some of them tenfold.
 */
const matrixFor = (ask, truckType) => async (sources, target) => {
	const { sources_to_targets: answer } = await ask("matrix", {
		...costingFor(truckType),
		verbose: false,
		sources: sources.map(toLocation),
		targets: [toLocation(target)],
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
export const estimateTrips = async (engine, { trucks, to }) => {
	const timeCall = starts => {
		const truckType = smallestOf(trucks);
		return findBetween(
			engine,
			{ starts, end: to, truckType },
			matrixFor(engine.ask, truckType),
		);
	};
	return (await Promise.all(splitIntoCalls(trucks).map(timeCall))).flat();
};
