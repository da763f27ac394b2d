import polylineCodec from "@googlemaps/polyline-codec";
import { AS_COURSE } from "./course.js";
import { costingFor, orNoWay, toLocation } from "./engine.js";
import { admits } from "./nearby.js";
import { pinKey } from "./pinRoad.js";

const askRoute = async ({ ask, courseOf }, spots, truckType) => {
	const request = {
		...costingFor(truckType),
		...AS_COURSE,
		locations: spots.map(toLocation),
	};
	const answer = await ask("route", request).catch(orNoWay);
	if (!answer) return null;
	const [route] = answer.routes;
	const course = await courseOf(route);
	return {
		distance_m: Math.round(route.distance),
		duration_s: Math.round(route.duration),
		polyline: polylineCodec.encode(course.pairs, 5),
		course,
		endsOnFastRoad: spots[1].isFast,
	};
};

/**
 * The quickest route between two points, or null. Its `duration_s` is on empty roads. Where the
 * points' own roads give none, it joins the nearest spots that the truck can use.
 */
export const findRoute = async (engine, { from, to, truckType }) => {
	const standAt = end =>
		end === 0
			? engine.standFor(from, truckType, "leave")
			: engine.standFor(to, truckType, "enter");

	const roads = await engine.roadsOf([from, to]);
	if (roads.includes(null)) return null;
	const spots = await Promise.all(
		roads.map((road, end) => (admits(road, truckType) ? road : standAt(end))),
	);
	if (spots.includes(null)) return null;
	const route = await askRoute(engine, spots, truckType);
	if (route) return route;

	const stands = await Promise.all(
		spots.map(async (spot, end) => (await standAt(end)) ?? spot),
	);
	const isMoved = stands.some((stand, end) => pinKey(stand) !== pinKey(spots[end]));
	return isMoved ? askRoute(engine, stands, truckType) : null;
};
