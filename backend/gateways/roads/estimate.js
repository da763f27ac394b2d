import { costingFor, toLocation } from "./engine.js";

/**
 * The `{ distance_m, duration_s }` from each of the `from` points to one target, or null
 * where there is no route. It usually agrees with `route`, at a fraction of the cost.
 *
 * It uses the engine's `costmatrix`. Its `timedistancematrix` is quicker, but searching
 * backwards from one target it overstates many times, some of them tenfold.
 */
export const estimateTrips = async ({ ask, snap }, { from, to, truckType }) => {
	// A point with no road would spoil the answers for the others.
	const [target, ...snapped] = await snap([to, ...from], truckType);
	const sources = snapped.filter(Boolean);
	if (!target || sources.length === 0) return from.map(() => null);

	const answer = await ask("matrix", {
		...costingFor(truckType),
		sources: sources.map(source => toLocation(source)),
		targets: [toLocation(target)],
	});
	const trips = answer.sources_to_targets.map(([{ time, distance }]) =>
		time === null ? null : { distance_m: Math.round(distance * 1000), duration_s: time },
	);
	return snapped.map(point => point && trips.shift());
};
