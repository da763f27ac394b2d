import { MAX_ROAD_GAP_M, Refusal } from "@towtruck/common";
import { openEngine, TOP_SPEED_KPH } from "./engine.js";
import { estimateTrips } from "./estimate.js";
import { nearestRoad } from "./locate.js";
import { createRejoining } from "./rejoin.js";
import { findRoute } from "./route.js";
import { createSnap } from "./snap.js";

const ENDS = ["from", "to"];

const MESSAGES = {
	outside_region: "That place is outside the area that we serve.",
	no_road_nearby: `There is no road within ${MAX_ROAD_GAP_M} m of that place. Move the pin onto a road.`,
	no_route: "No road that a truck can use joins those two places. We do not use ferries.",
};

const refuse = (code, end) => new Refusal(code, MESSAGES[code], end && { end });

/** The roads of the region built in `dir`. `covers(point)` says what lies inside it. */
export const openRoads = async ({ dir, covers }) => {
	const ask = await openEngine(dir);
	const snap = createSnap(ask);
	const engine = { ask, snap, rejoining: createRejoining(ask) };

	const route = async ({ from, to, truckType }) => {
		const ends = [from, to];
		const outside = ends.findIndex(end => !covers(end));
		if (outside >= 0) throw refuse("outside_region", ENDS[outside]);

		const found = await findRoute(engine, ends, truckType);
		if (found) return found;
		const offRoad = (await snap(ends)).indexOf(null);
		throw offRoad >= 0 ? refuse("no_road_nearby", ENDS[offRoad]) : refuse("no_route");
	};

	const locate = async point => {
		if (!covers(point)) throw refuse("outside_region");
		const road = await nearestRoad(ask, point);
		if (!road) throw refuse("no_road_nearby");
		return road;
	};

	/** Refuses as `locate` does, at a fraction of the cost. */
	const assertNearRoad = async point => {
		if (!covers(point)) throw refuse("outside_region");
		if ((await snap([point])).includes(null)) throw refuse("no_road_nearby");
	};

	return {
		route,
		assertNearRoad,
		locate,
		estimate: request => estimateTrips(engine, request),
		topSpeedMps: TOP_SPEED_KPH / 3.6,
	};
};
