import { mkdir } from "node:fs/promises";
import { metresBetween, Refusal } from "@towtruck/common";
import { createMapCollector } from "../baseMap/collect.js";
import { writePlaces } from "./files.js";
import { readExtract } from "./import/extract.js";
import { createGatherer } from "./import/gather.js";
import { businessesOf, districtsOf, exitsOf } from "./import/landmarks.js";
import { stretchesOf } from "./import/roads.js";
import { streetsOf } from "./import/streets.js";
import { isDrivable, isFast, isYes, valuesOf } from "./import/tags.js";
import { placeTowns } from "./import/towns.js";
import { indexNames } from "./search/nameIndex.js";
import { boxOf, leastBy, middleOf, packLine } from "./shapes.js";

/** Built regions are cached under this number. Raise it whenever the files change. */
export const PLACES_FORMAT = 1;

/** The middle of the street nearest the centre of the town with the most main-network road. */
const startOf = (stretches, towns) => {
	const main = stretches.filter(({ network }) => network === 0);
	const served = new Set(main.filter(each => !each.isOutOfTown).map(({ town }) => town));
	const centre = towns.find((_, index) => served.has(index)) ?? middleOf(main);
	const { lat, lng } = leastBy(main, stretch => metresBetween(stretch, centre));
	return { lat, lng };
};

const storedRoad = ({ tags, line, town, isOutOfTown, network }) => ({
	line: packLine(line),
	name: tags.name,
	ref: valuesOf(tags.ref)[0],
	town,
	isOutOfTown,
	network,
	isFast: isFast(tags) || undefined,
	isTunnel: isYes(tags.tunnel) || undefined,
});

/** Reads an OpenStreetMap extract, and writes its address book and base map into `dir`. */
export const buildPlaces = async ({ pbfPath, dir }) => {
	const { found, add } = createGatherer();
	const map = createMapCollector();
	await readExtract(pbfPath, feature => {
		add(feature);
		map.add(feature);
	});
	if (!found.ways.some(({ tags }) => isDrivable(tags))) {
		throw new Refusal("no_roads", `${pbfPath} has no drivable roads.`);
	}

	const { towns, townAt } = placeTowns(found);
	const stretches = stretchesOf(found.ways, townAt);
	const roads = stretches.filter(({ tags }) => isDrivable(tags));
	const { streets, crossings } = streetsOf(stretches, found.houses);
	const bounds = boxOf(roads.flatMap(({ line }) => line));
	const start = startOf(roads, towns);
	// Towns come first, so a town's index is the same in both lists.
	const entries = [
		...towns.map(town => ({ kind: "town", ...town })),
		...districtsOf(found.districts, townAt),
		...streets,
		...exitsOf(found.exits, stretches, townAt),
		...businessesOf(found.businesses, stretches, townAt),
		{ kind: "area", names: [...found.areaNames] },
	];

	await mkdir(dir, { recursive: true });
	await writePlaces(dir, {
		bounds,
		start,
		townCount: towns.length,
		entries: entries.map(({ names, ...entry }) => entry),
		names: indexNames(entries),
		crossings,
		roads: roads.map(storedRoad),
	});
	await map.write(dir, { bounds, start, towns });
};
