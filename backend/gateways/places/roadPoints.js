import { metresBetween, pointAlong } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import seedrandom from "seedrandom";
import { pathOf } from "./nearRoads.js";
import { spotOf } from "./shapes.js";

const FURTHEST_STREET_M = 500_000;

/** Streets that can be driven to from `near`; the nearest one if none is in the radius. */
const streetsAround = (roads, near, withinM) => {
	const findNearest = where =>
		roads.nearest(near, { withinM: FURTHEST_STREET_M, where })[0];
	const nearest =
		findNearest(({ network, isOrdinary }) => network !== undefined && isOrdinary) ??
		findNearest(({ network }) => network !== undefined);
	const where = ({ network, isOrdinary }) => network === nearest.network && isOrdinary;
	const around = roads.around(near, withinM, where);
	return around.length > 0 ? around : [nearest];
};

/** Gives `roadPoints`: seeded spots where a truck could wait, for the demo and the benchmarks. */
export const createRoadPoints = (roads, start) => {
	const streetLists = new LRUCache({
		max: 1,
		memoMethod: key => streetsAround(roads, ...JSON.parse(key)),
	});
	return ({ near = start, radiusKm = FURTHEST_STREET_M / 1000, count, seed }) => {
		const random = seedrandom(String(seed));
		const streets = streetLists.memo(JSON.stringify([spotOf(near), radiusKm * 1000]));
		return Array.from({ length: count }, () => {
			const street = streets[Math.floor(random() * streets.length)];
			const path = pathOf(street);
			const anywhere = pointAlong(path, path.length * random());
			return spotOf(metresBetween(anywhere, near) <= radiusKm * 1000 ? anywhere : street);
		});
	};
};
