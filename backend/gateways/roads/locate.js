import { degreesBetween } from "@towtruck/common";
import { costingFor, toLocation } from "./engine.js";
import { pointOf } from "./snap.js";

/** A road is part of the network when it joins so many junctions. */
export const CONNECTED_REACH = 50;
const WIDEST_MEDIAN_M = 60;
const OPPOSITE_DEGREES = 145;
const ALWAYS_DIVIDED = ["motorway", "trunk"];

const isOneWay = (road, roads) =>
	!roads.some(
		other =>
			other.edge_info.way_id === road.edge_info.way_id &&
			degreesBetween(other.heading, road.heading) > 175 &&
			Math.abs(other.distance - road.distance) < 0.2,
	);

const isCarriageway = (road, roads) =>
	road.edge.classification.use === "road" &&
	!road.edge.round_about &&
	isOneWay(road, roads);

const classOf = road => road.edge.classification.classification;
const namesOf = road => road.edge_info.names ?? [];

/** Two one-way streets side by side are not one divided road unless they share a name. */
const areTwins = (a, b) =>
	degreesBetween(a.heading, b.heading) >= OPPOSITE_DEGREES &&
	classOf(a) === classOf(b) &&
	(ALWAYS_DIVIDED.includes(classOf(a)) ||
		namesOf(a).some(name => namesOf(b).includes(name)));

/** The roads at a point, nearest first, and the nearest connected one if they are cut off. */
export const roadsAround = async (ask, point, search) => {
	const [{ edges }] = await ask("locate", {
		...costingFor("flatbed"),
		verbose: true,
		locations: [toLocation(point, { minimum_reachability: CONNECTED_REACH, ...search })],
	});
	return (edges ?? []).sort((a, b) => a.distance - b.distance);
};

const carriagewaysAt = async (ask, road) => {
	const roads = await roadsAround(ask, pointOf(road), { radius: WIDEST_MEDIAN_M });
	const twin = roads.find(other => areTwins(road, other) && isCarriageway(other, roads));
	if (!twin) return [];
	return [road, twin].map(side => ({
		heading: Math.round(side.heading) % 360,
		...pointOf(side),
	}));
};

/** The nearest road that a truck can use, or null. Like a route, it prefers a connected one. */
export const nearestRoad = async (ask, point) => {
	const roads = await roadsAround(ask, point);
	const road = roads.find(each => each.inbound_reach >= CONNECTED_REACH) ?? roads[0];
	if (!road) return null;
	return {
		...pointOf(road),
		gap_m: Math.round(road.distance),
		carriageways: isCarriageway(road, roads) ? await carriagewaysAt(ask, road) : [],
	};
};
