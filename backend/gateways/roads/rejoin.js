import { LRUCache } from "lru-cache";
import { UNCHECKED } from "./engine.js";
import { CONNECTED_REACH, roadsAround } from "./locate.js";
import { pointOf } from "./snap.js";

const POINTS_KEPT = 2_000;
const START = "outbound_reach";
const END = "inbound_reach";

/** A car in a gated street is not on the motorway behind the fence. */
const OFF_THE_MOTORWAY = {
	search_filter: { exclude_ferry: true, exclude_ramp: true, max_road_class: "primary" },
};

const findSpot = async (ask, { point: { lat, lng }, reach }) => {
	const isConnected = road => road[reach] >= CONNECTED_REACH;
	const roads = await roadsAround(ask, { lat, lng });
	const nearest = roads.find(isConnected);
	if (!nearest || nearest.distance === roads[0].distance) return { lat, lng };
	const streets = await roadsAround(ask, { lat, lng }, OFF_THE_MOTORWAY);
	return pointOf(streets.find(isConnected) ?? nearest);
};

/**
 * Gives `rejoining(starts, end, findTrips)`, which finds a trip or null for each start. Where
 * one fails, a point on a scrap of road that joins nothing is moved to the nearest road that
 * does. Left to the engine, a route would end on any road that can be entered, and an estimate
 * only on one that can also be left.
 */
export const createRejoining = ask => {
	const spots = new LRUCache({
		max: POINTS_KEPT,
		fetchMethod: (key, stale, { context }) => findSpot(ask, context),
	});
	const keyOf = ({ lat, lng }, reach) => `${lat} ${lng} ${reach}`;
	const rejoin = (point, reach) =>
		spots.fetch(keyOf(point, reach), { context: { point, reach } });

	return async (starts, end, findTrips) => {
		const trips = await findTrips(starts, spots.get(keyOf(end, END)) ?? end, UNCHECKED);
		const stuck = starts.filter((_, index) => !trips[index]);
		if (stuck.length === 0) return trips;
		const [to, ...from] = await Promise.all([
			rejoin(end, END),
			...stuck.map(start => rejoin(start, START)),
		]);
		const retried = await findTrips(from, to);
		return trips.map(trip => trip ?? retried.shift());
	};
};
