import { mkdir } from "node:fs/promises";
import { metresBetween, Refusal } from "@towtruck/common";
import { createMapCollector } from "../baseMap/collect.js";
import { writePlaces } from "./files.js";
import { readExtract } from "./import/extract.js";
import { createGatherer } from "./import/gather.js";
import { businessesOf, districtsOf, exitsOf } from "./import/landmarks.js";
import { stretchesOf } from "./import/roads.js";
import { streetsOf } from "./import/streets.js";
import { isDrivable, isFast, isYes, refsOf } from "./import/tags.js";
import { placeTowns } from "./import/towns.js";
import { indexNames } from "./search/nameIndex.js";
import { boxOf, groupBy, leastBy, middleOf, packLine } from "./shapes.js";

/** Built regions are cached under this number. Raise it whenever the files change. */
export const PLACES_FORMAT = 4;

const LEAST_TOWN_SHARE = 0.01;
const BLOCKS_PER_DEGREE = 50;

const busiestBlockOf = stretches => {
	const blockOf = ({ lat, lng }) =>
		String([lat, lng].map(degrees => Math.round(degrees * BLOCKS_PER_DEGREE)));
	return middleOf(leastBy(groupBy(stretches, blockOf).values(), block => -block.length));
};

/** A street at the centre of the largest town on the main network, or where roads are densest. */
const startOf = (stretches, towns) => {
	const main = stretches.filter(({ network }) => network === 0);
	const byTown = groupBy(main, ({ town, isOutOfTown }) => (isOutOfTown ? null : town));
	const isServed = (_, index) =>
		byTown.get(index)?.length > main.length * LEAST_TOWN_SHARE;
	const centre = towns.find(isServed) ?? busiestBlockOf(main);
	const { lat, lng } = leastBy(main, stretch => metresBetween(stretch, centre));
	return { lat, lng };
};

const storedRoad = ({ tags, line, town, isOutOfTown, network }) => ({
	line: packLine(line),
	name: tags.name,
	ref: refsOf(tags)[0],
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
