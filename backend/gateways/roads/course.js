import polylineCodec from "@googlemaps/polyline-codec";
import { LRUCache } from "lru-cache";
import { costingFor } from "./engine.js";

const SQUARES_PER_DEGREE = 100;
const SQUARES_KEPT = 200_000;

/** Added to a request, this makes the engine time each link of the line, and say little else. */
export const AS_COURSE = {
	format: "osrm",
	directions_type: "none",
	filters: { action: "include", attributes: ["shape_attributes.time"] },
};

const rowOf = degrees => Math.floor(degrees * SQUARES_PER_DEGREE);
const squareOf = ([lat, lng]) => rowOf(lat) * 360 * SQUARES_PER_DEGREE + rowOf(lng);
const centreOf = degrees => (rowOf(degrees) + 0.5) / SQUARES_PER_DEGREE;

/** The engine tells how dense the roads are only of a junction, so this asks for the nearest. */
const askDensities = async (ask, pairs) => {
	const answers = await ask("locate", {
		...costingFor("service_van"),
		verbose: true,
		locations: pairs.map(([lat, lng]) => ({
			lat: centreOf(lat),
			lon: centreOf(lng),
			search_cutoff: 1000,
			node_snap_tolerance: 100_000,
			minimum_reachability: 0,
		})),
	});
	return answers.map(({ nodes }) => nodes?.[0]?.density ?? 0);
};

/**
 * Gives `courseOf(route)`, for a route that was asked for `AS_COURSE`. A course is a line of
 * `[lat, lng]` `pairs`. For each link from one to the next, it has the `seconds` on an empty road
 * and the `densities` of the roads around, from 0 to 15. Turns take `turnSeconds` more in all.
 */
export const createCourseOf = ask => {
	const known = new LRUCache({ max: SQUARES_KEPT });

	const densitiesAlong = async pairs => {
		const squares = pairs.map(squareOf);
		const entries = pairs.filter((_, index) => squares[index] !== squares[index - 1]);
		const unknown = entries.filter(pair => !known.has(squareOf(pair)));
		const found = unknown.length > 0 ? await askDensities(ask, unknown) : [];
		unknown.forEach((pair, index) => known.set(squareOf(pair), found[index]));
		let density;
		return squares.map((square, index) =>
			square === squares[index - 1] ? density : (density = known.get(square)),
		);
	};

	return async ({ geometry, legs, duration }) => {
		const pairs = polylineCodec.decode(geometry, 6);
		const seconds = legs.flatMap(leg => leg.annotation?.duration ?? []);
		const turnSeconds = Math.max(0, duration - seconds.reduce((a, b) => a + b, 0));
		return { pairs, seconds, turnSeconds, densities: await densitiesAlong(pairs) };
	};
};
