// What only the customer can say about a pin. Each choice is a point exactly on its road, with
// that road's heading, which `roadsOf` takes as final.
import { degreesBetween } from "@towtruck/common";
import { roadsAround } from "./nearby.js";

const WIDEST_MEDIAN_M = 60;
const OPPOSITE_DEGREES = 145;
const ALWAYS_DIVIDED = ["motorway", "trunk"];
const SAME_SPOT_M = 20;

/** Two one-way streets side by side are not one divided road unless they share a name. */
const areTwins = (a, b) =>
	degreesBetween(a.heading, b.heading) >= OPPOSITE_DEGREES &&
	a.roadClass === b.roadClass &&
	(ALWAYS_DIVIDED.includes(a.roadClass) || a.names.some(name => b.names.includes(name)));

/** Both sides of a divided road, or nothing for any other. */
export const carriagewaysOf = async (ask, road) => {
	if (!road.isCarriageway) return [];
	const roads = await roadsAround(ask, road, { radius: WIDEST_MEDIAN_M });
	const twin = roads.find(other => other.isCarriageway && areTwins(road, other));
	return twin ? [road, twin] : [];
};

const levelOf = road => {
	if (road.isTunnel) return "tunnel";
	if (road.isFast) return "motorway";
	return road.isBridge ? "bridge" : "street";
};

/** The pin's own road and any on another level at the same spot, or nothing if there is none. */
export const levelsAt = async (ask, pin, road) => {
	const levels = new Map([[levelOf(road), road]]);
	for (const other of await roadsAround(ask, pin, { radius: SAME_SPOT_M })) {
		// A road that only ends near the pin is the ramp to this one, and does not pass it.
		const passes = other.gap_m <= SAME_SPOT_M && !other.isAtItsEnd && !other.isGarage;
		if (passes && !levels.has(levelOf(other))) levels.set(levelOf(other), other);
	}
	if (levels.size === 1) return [];
	return [...levels].map(([level, each]) => ({
		...each,
		level,
	}));
};
