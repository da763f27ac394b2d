import { LRUCache } from "lru-cache";
import { CONNECTED_REACH, roadsAround } from "./locate.js";
import { pointOf } from "./snap.js";

const POINTS_KEPT = 2_000;

/** A car in a gated street is not on the motorway behind the fence. */
const OFF_THE_MOTORWAY = {
	search_filter: { exclude_ferry: true, exclude_ramp: true, max_road_class: "primary" },
};

const findSpot = async (ask, { point, truckType, reach }) => {
	const isConnected = road => road[reach] >= CONNECTED_REACH;
	const roads = await roadsAround(ask, point, { truckType });
	const nearest = roads.find(isConnected);
	if (!nearest || nearest.distance === roads[0].distance) return point;
	const streets = await roadsAround(ask, point, { truckType, ...OFF_THE_MOTORWAY });
	return pointOf(streets.find(isConnected) ?? nearest);
};

/**
 * Gives `rejoin.start(point, truckType)` and `rejoin.end(…)`, which move a point on a scrap of
 * road that joins nothing to the nearest road that does. Left to the engine, a route would end
 * on any road that can be entered, and an estimate only on one that can also be left.
 */
export const createRejoin = ask => {
	const known = new LRUCache({
		max: POINTS_KEPT,
		fetchMethod: (key, stale, { context }) => findSpot(ask, context),
	});
	const rejoinBy =
		reach =>
		({ lat, lng }, truckType) =>
			known.fetch(`${lat} ${lng} ${truckType} ${reach}`, {
				context: { point: { lat, lng }, truckType, reach },
			});
	return { start: rejoinBy("outbound_reach"), end: rejoinBy("inbound_reach") };
};
