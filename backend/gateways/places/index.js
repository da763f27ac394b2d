import {
	isInRegion,
	headingBetween,
	measurePath,
	metresBetween,
	pointAlong,
} from "@towtruck/common";
import seedrandom from "seedrandom";
import { readPlaces } from "./files.js";
import { listed, whereabouts } from "./labels.js";
import { createDescriber } from "./reverse.js";
import { createSearch } from "./search/index.js";
import { boxOf, indexByPlace, leastBy, pointOf, unpackLine } from "./shapes.js";

const AHEAD = { leastM: 1000, mostM: 60_000, degrees: 50 };

const midpointOf = road => {
	const path = measurePath(unpackLine(road.line));
	return pointAlong(path, path.length / 2);
};

/** Opens the address book that `buildPlaces` wrote into `dir`. */
export const openPlaces = async dir => {
	const { bounds, start, townCount, entries, names, crossings, roads } =
		await readPlaces(dir);
	const towns = entries.slice(0, townCount);
	const nearestTowns = indexByPlace(towns);
	const nearestRoads = indexByPlace(roads, ({ line }) => boxOf(unpackLine(line)));
	const nearestShops = indexByPlace(entries.filter(({ isRepairShop }) => isRepairShop));
	const describe = createDescriber({ entries, towns, nearestRoads, nearestTowns });

	/** Streets that can be driven to from `near`; the nearest one if none is in the radius. */
	const streetsAround = (near, radiusKm) => {
		const where = ({ network }) => network !== undefined;
		const [nearest] = nearestRoads(near, { count: 1, where });
		const withinM = radiusKm * 1000;
		const around = nearestRoads(near, {
			withinM,
			where: road => road.network === nearest.network,
		}).filter(road => metresBetween(midpointOf(road), near) <= withinM);
		return around.length > 0 ? around : [nearest];
	};

	const roadPoints = ({ near = start, radiusKm = Infinity, count, seed }) => {
		const random = seedrandom(String(seed));
		const streets = streetsAround(near, radiusKm);
		return Array.from({ length: count }, () => {
			const road = streets[Math.floor(random() * streets.length)];
			const path = measurePath(unpackLine(road.line));
			const anywhere = pointAlong(path, path.length * random());
			const isInside = metresBetween(anywhere, near) <= radiusKm * 1000;
			const { lat, lng } = isInside ? anywhere : midpointOf(road);
			return pointOf([lat, lng]);
		});
	};

	/** The town that a road sign would name: large, near and close to straight ahead. */
	const townAhead = (point, heading) =>
		leastBy(nearestTowns(point, { withinM: AHEAD.mostM }), town => {
			const metres = metresBetween(point, town);
			const turn = Math.abs(((headingBetween(point, town) - heading + 540) % 360) - 180);
			if (metres < AHEAD.leastM || turn > AHEAD.degrees) return Infinity;
			return ((metres + 5000) * (1 + turn / AHEAD.degrees)) / Math.sqrt(town.population);
		})?.name ?? null;

	return {
		bounds,
		covers: point => isInRegion(bounds, point),
		towns: towns.map(({ name, lat, lng }) => ({ label: name, lat, lng })),
		start: { label: describe(start), ...start },
		roadPoints,
		search: createSearch({ entries, towns, names, crossings, start }),
		describe,
		townAhead,
		repairShopsNear: (point, count) =>
			nearestShops(point, { count }).map(shop => ({
				label: listed(shop.name, whereabouts(shop, towns)),
				lat: shop.lat,
				lng: shop.lng,
			})),
	};
};
