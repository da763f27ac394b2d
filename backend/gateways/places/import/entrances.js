import { measurePath, projectOnPath } from "@towtruck/common";
import { nearestRoad } from "../nearRoads.js";
import {
	boxOf,
	leastBy,
	metresAcross,
	ringTester,
	spotOf,
	unpackLine,
} from "../shapes.js";

const TERMINAL_M = 3000;
/** A terminal or a door may be drawn on the fence, or just outside it. */
const BESIDE_FENCE_M = { terminal: 300, entrance: 5 };
const FURTHEST_ROAD_M = 5000;

const isApproach = ({ network, isShut, isFast, isTunnel }) =>
	network !== undefined && !isShut && !isFast && !isTunnel;

/** An airport's largest terminal, or another place's main entrance, if the map has it. */
const gateOf = (place, gates) => {
	const wanted = place.isAirport ? "terminal" : "entrance";
	const isWanted = ({ gate }) => gate === wanted;
	if (!place.outline)
		return leastBy(gates.around(place, TERMINAL_M, isWanted), ({ size }) => -size);
	const ring = unpackLine(place.outline);
	const [holds, fence] = [ringTester(ring), measurePath(ring)];
	const own = gates
		.around(place, metresAcross(boxOf(ring)) / 2 + BESIDE_FENCE_M[wanted], isWanted)
		.filter(
			gate => holds(gate) || projectOnPath(fence, gate).gap < BESIDE_FENCE_M[wanted],
		);
	return leastBy(own, ({ size }) => -size);
};

/**
 * Where a truck should go for a place. For a large one that is the public road nearest to
 * its entrance, or to its middle: the middle of an airport is a runway.
 */
export const entranceOf = (place, { gates, roads }) => {
	if (!place.outline && !place.isAirport) return spotOf(place);
	const gate = gateOf(place, gates) ?? place;
	const road = nearestRoad(roads, gate, { withinM: FURTHEST_ROAD_M, where: isApproach });
	return spotOf(road?.spot ?? gate);
};
