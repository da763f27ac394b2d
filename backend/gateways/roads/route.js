import polylineCodec from "@googlemaps/polyline-codec";
import { AS_COURSE, courseOf } from "./course.js";
import { costingFor, orNoWay, toLocation } from "./engine.js";
import { findBetween } from "./stand.js";

const askRoute = async (ask, spots, truckType) => {
	const request = {
		...costingFor(truckType),
		...AS_COURSE,
		locations: spots.map(toLocation),
	};
	const answer = await ask("route", request).catch(orNoWay);
	if (!answer) return null;
	const [route] = answer.routes;
	const course = courseOf(route);
	return {
		distance_m: Math.round(route.distance),
		duration_s: Math.round(route.duration),
		polyline: polylineCodec.encode(course.pairs, 5),
	};
};

/** The quickest route between two points, or null when there is none. */
export const findRoute = async (engine, { from, to, truckType }) => {
	const [route] = await findBetween(
		engine,
		{ starts: [from], end: to, truckType },
		async ([start], end) => [await askRoute(engine.ask, [start, end], truckType)],
	);
	return route;
};
