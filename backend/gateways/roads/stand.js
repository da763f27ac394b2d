import { MAX_ROAD_GAP_M } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { costingFor, orNoWay, toLocation } from "./engine.js";
import { admits, roadsAround } from "./nearby.js";
import { pinKey } from "./pinRoad.js";

const STANDS_KEPT = 2_000;
const SEARCH_RADII_M = [75, MAX_ROAD_GAP_M];
const MOST_TRIES = 80;
const MAIN_ROAD_WITHIN_M = 10_000;
/** Junctions that can be reached from a road, and that can reach it. */
const WELL_JOINED = 100;

/** A road that is surely joined to the rest: the nearest through road that leads somewhere. */
const findMainRoad = async ({ ask, roadsOf, start }, point, truckType) => {
	const roads = await roadsAround(ask, point, {
		search_cutoff: MAIN_ROAD_WITHIN_M,
		minimum_reachability: WELL_JOINED,
		search_filter: { min_road_class: "tertiary" },
	});
	const main = roads.find(road => road.reach >= WELL_JOINED && admits(road, truckType));
	return main ?? (await roadsOf([start]))[0];
};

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

const findStand = async (engine, { point, truckType, way }) => {
	const { ask, roadsOf } = engine;
	const [road] = await roadsOf([point]);
	if (!road) return {};
	const main = await findMainRoad(engine, point, truckType);
	const isJoined = spot => {
		const ends = [main, spot].map(toLocation);
		return ask("route", {
			...costingFor(truckType),
			directions_type: "none",
			locations: way === "enter" ? ends : ends.reverse(),
		}).catch(orNoWay);
	};

	const tried = new Set();
	for await (const spot of candidatesFor(ask, point, road)) {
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
