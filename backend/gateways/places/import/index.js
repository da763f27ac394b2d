import { rmSync } from "node:fs";
import path from "node:path";
import { createMapCollector } from "../../baseMap/collect.js";
import { ExtractFault } from "../../region/pbf/read.js";
import { bookOn, bookPath } from "../book.js";
import { createDatabase } from "../store/database.js";
import { createShelves } from "../store/shelves.js";
import { createCatalogue } from "./catalogue.js";
import { countryNamesAt } from "./countries.js";
import { readExtract } from "./extract.js";
import { createGatherer } from "./gather.js";
import { placeHouses } from "./houses.js";
import { writeBusinesses, writeExits, writeMarkers } from "./landmarks.js";
import { placeStretches } from "./roads.js";
import { startOf } from "./start.js";
import { createStreets } from "./streets.js";
import { placeTowns } from "./towns.js";

const LISTED_TOWNS = 500;

/** About how much of the work is done when each stage ends. */
const STAGES = {
	reading: [0, 0.5],
	houses: [0.5, 0.6],
	roads: [0.6, 0.7],
	streets: [0.7, 0.8],
	businesses: [0.8, 0.85],
	names: [0.85, 0.92],
	map: [0.92, 1],
};

/** Reads a sorted extract, and writes its address book and base map into `dir`. */
export const importPlaces = async ({ pbfPath, dir, onProgress }) => {
	const progressOf = stage => share => {
		const [from, to] = STAGES[stage];
		onProgress(from + (to - from) * share);
	};
	const draftsPath = path.join(dir, "drafts.sqlite");
	const [draftsDb, db] = [draftsPath, bookPath(dir)].map(createDatabase);
	const [drafts, shelves] = [draftsDb, db].map(createShelves);
	const book = bookOn(shelves);
	/** Each stage reads what those before it wrote. */
	const runStage = (stage, work) => {
		const result = work({ ...context, onProgress: progressOf(stage) });
		for (const each of [drafts, shelves]) each.flush();
		return result;
	};

	const { found, add } = createGatherer(drafts);
	const map = createMapCollector(dir, drafts);
	const visit = feature => {
		add(feature);
		map.add(feature);
	};
	await readExtract(pbfPath, visit, progressOf("reading"));
	if (found.networks.isEmpty()) throw new ExtractFault("has no drivable roads");
	drafts.flush();

	const { towns, districts, townAt } = placeTowns(found);
	const catalogue = createCatalogue({ db, book, drafts });
	const streets = createStreets(drafts);
	const context = { found, book, catalogue, towns, townAt, addPart: streets.addPart };

	// Towns are added first, so that a town's number is also that of its entry.
	for (const { names, ...town } of towns) {
		catalogue.add({ kind: "town", names, ...town });
		book.towns.add(town);
	}
	for (const { population, ...district } of districts)
		catalogue.add({ kind: "town", ...district, ...townAt(district) });

	runStage("houses", placeHouses);
	const bounds = runStage("roads", placeStretches);
	runStage("streets", streets.write);
	const start = startOf(book.roads, towns);
	for (const area of [...found.areas, { names: countryNamesAt(start) }])
		catalogue.add({ kind: "area", ...area });
	for (const write of [writeExits, writeMarkers]) write(context);
	book.summary.add(0, {
		bounds,
		start,
		towns: towns
			.slice(0, LISTED_TOWNS)
			.map(({ name, lat, lng }) => ({ label: name, lat, lng })),
	});
	runStage("businesses", writeBusinesses);
	runStage("names", catalogue.index);
	db.finish();

	map.write({ bounds, start, towns, onProgress: progressOf("map") });
	draftsDb.finish();
	rmSync(draftsPath);
};
