import { MAX_ROAD_GAP_M, Refusal } from "@towtruck/common";
import { findApproaches } from "./approaches.js";
import { carriagewaysOf, levelsAt } from "./choices.js";
import { createCourseOf } from "./course.js";
import { openEngine, TOP_SPEED_MPS } from "./engine.js";
import { createRoadsOf } from "./pinRoad.js";
import { retrace } from "./retrace.js";
import { findRoute } from "./route.js";
import { createStandFor } from "./stand.js";

const ENDS = ["from", "to"];

const MESSAGES = {
	outside_region: "That place is outside the area that we serve.",
	no_road_nearby: `There is no road within ${MAX_ROAD_GAP_M} m of that place. Move the pin onto a road.`,
	no_route: "No road that a truck can use joins those two places. We do not use ferries.",
};

const refuse = (code, end) => new Refusal(code, MESSAGES[code], end && { end });

/**
 * The roads of the region built in `dir`. `covers(point)` says what lies inside it, `start` is on its
 * main network, and `anchorAt(point)` says which street an address belongs to.
 */
export const openRoads = async ({ dir, covers, start, anchorAt = () => null }) => {
	const ask = await openEngine(dir);
	const roadsOf = createRoadsOf({ ask, anchorAt });
	const engine = {
		ask,
		roadsOf,
		standFor: createStandFor({ ask, roadsOf, start }),
		courseOf: createCourseOf(ask),
	};

	const route = async ({ from, to, truckType }) => {
		const ends = [from, to];
		const outside = ends.findIndex(end => !covers(end));
		if (outside >= 0) throw refuse("outside_region", ENDS[outside]);

		const found = await findRoute(engine, { from, to, truckType });
		if (found) return found;
		const offRoad = (await roadsOf(ends)).indexOf(null);
		throw offRoad >= 0 ? refuse("no_road_nearby", ENDS[offRoad]) : refuse("no_route");
	};

	/** The spot on the road that a pin belongs to, with that road's `names`. */
	const roadOf = async point => {
		if (!covers(point)) throw refuse("outside_region");
		const [road] = await roadsOf([point]);
		if (!road) throw refuse("no_road_nearby");
		return road;
	};

	/** A pin's road, with the `carriageways` and `levels` that the customer may choose from. */
	const locate = async point => {
		const road = await roadOf(point);
		const [carriageways, levels] = await Promise.all([
			carriagewaysOf(ask, road),
			levelsAt(ask, point, road),
		]);
		return { ...road, carriageways, levels };
	};

	return {
		route,
		roadOf,
		locate,
		/** Starts finding the roads of points. A failure is left for whoever then asks about them. */
		anticipate: points => void roadsOf(points.filter(covers)).catch(() => {}),
		retrace: fixes => retrace(engine, fixes),
		approaches: request => findApproaches(engine, request),
		topSpeedMps: TOP_SPEED_MPS,
	};
};
