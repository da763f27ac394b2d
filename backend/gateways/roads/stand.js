import { MAX_ROAD_GAP_M } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { costingFor, orNoWay, toLocation } from "./engine.js";
import { admits, roadsAround } from "./nearby.js";
import { pinKey } from "./pinRoad.js";

const STANDS_KEPT = 2_000;
const SEARCH_RADII_M = [75, MAX_ROAD_GAP_M];
const MOST_TRIES = 80;

/** The engine finds this itself: the nearest through road that leads somewhere. */
const mainRoadNear = ({ lat, lng }) => ({
	lat,
	lon: lng,
	search_cutoff: 20_000,
	minimum_reachability: 100,
	search_filter: { min_road_class: "tertiary", exclude_restricted: true },
});

const isStreet = road => !road.isFast && !road.isTunnel;

/** The pin's own road, then streets by distance. A gated car is not on the motorway behind it. */
const candidatesFor = async function* (ask, point, road) {
	yield road;
	let roads;
	for (const radius of SEARCH_RADII_M) {
		roads = await roadsAround(ask, point, { radius });
		yield* roads.filter(isStreet);
	}
	yield* roads.filter(each => !isStreet(each));
};

const findStand = async ({ ask, roadsOf }, { point, truckType, way }) => {
	const [road] = await roadsOf([point]);
	if (!road) return {};
	// A large place's road is at its entrance, which may be far from the pin.
	const centre = road.isEntrance ? road : point;
	const isJoined = spot => {
		const ends = [mainRoadNear(centre), toLocation(spot)];
		return ask("route", {
			...costingFor(truckType),
			directions_type: "none",
			locations: way === "enter" ? ends : ends.reverse(),
		}).catch(orNoWay);
	};

	const tried = new Set();
	for await (const spot of candidatesFor(ask, centre, road)) {
		const key = `${spot.lat} ${spot.lng}`;
		if (tried.has(key) || !admits(spot, truckType)) continue;
		if (await isJoined(spot)) return { spot };
		if (tried.add(key).size === MOST_TRIES) break;
	}
	return {};
};

/**
 * Gives `standFor(point, truckType, way)`: the spot nearest to a pin that this truck can "enter"
 * or "leave", or null if there is none within reach. It is slow, so it is for when the pin's own
 * road is too small for the truck or has given no route.
 */
export const createStandFor = engine => {
	const stands = new LRUCache({
		max: STANDS_KEPT,
		ignoreFetchAbort: true,
		fetchMethod: (_key, _stale, { context }) => findStand(engine, context),
	});
	return async (point, truckType, way) => {
		const context = { point, truckType, way };
		const { spot } = await stands.fetch(`${pinKey(point)} ${truckType} ${way}`, {
			context,
		});
		return spot ?? null;
	};
};

/**
 * Finds a trip or null from each of the `starts` to the `end`. `findTrips(spots, endSpot)` is asked
 * first about the points' own roads, and where that fails about the nearest that the truck can use.
 */
export const findBetween = async ({ roadsOf, standFor }, journey, findTrips) => {
	const { starts, end, truckType } = journey;
	const attempt = async ([target, ...spots]) => {
		const sources = spots.filter(Boolean);
		const trips = target && sources.length > 0 ? await findTrips(sources, target) : [];
		return spots.map(spot => (spot && trips.shift()) ?? null);
	};
	const points = [end, ...starts];
	const standOf = index =>
		standFor(points[index], truckType, index === 0 ? "enter" : "leave");

	const roads = await roadsOf(points);
	const spots = await Promise.all(
		roads.map((road, index) =>
			!road || admits(road, truckType) ? road : standOf(index),
		),
	);
	const trips = await attempt(spots);
	if (!spots[0] || trips.every(Boolean)) return trips;

	const stands = await Promise.all(
		spots.map((spot, index) => (spot && !trips[index - 1] ? standOf(index) : null)),
	);
	const isMoved = index =>
		stands[index] && pinKey(stands[index]) !== pinKey(spots[index]);
	const retried = await attempt(
		stands.map((stand, index) => (index === 0 || isMoved(0) || isMoved(index)) && stand),
	);
	return trips.map((trip, index) => trip ?? (retried[index] || null));
};
