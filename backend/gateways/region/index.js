import { readFile } from "node:fs/promises";
import { Refusal } from "@towtruck/common";
import { openBaseMap } from "../baseMap/index.js";
import { openPlaces } from "../places/index.js";
import { openRoads } from "../roads/index.js";
import { manifestPath } from "./prepare.js";

export { prepareRegion } from "./prepare.js";

const damaged = problem =>
	new Refusal("region_damaged", `${problem}; delete that folder to build it again.`);

const openPlacesIn = dir => {
	try {
		return openPlaces(dir);
	} catch (error) {
		throw damaged(
			`The address book in ${dir} cannot be read (${error.code ?? error.message})`,
		);
	}
};

/** Opens a folder that `prepareRegion` built. */
export const openRegion = async dir => {
	const { name } = JSON.parse(await readFile(manifestPath(dir), "utf8"));
	const places = openPlacesIn(dir);
	const roads = await openRoads({
		dir,
		covers: places.covers,
		start: places.start,
		anchorAt: places.anchorAt,
	});

	// With its graph missing, the engine would only ever say that no road is nearby.
	const knownRoute = { from: places.start, to: places.start, truckType: "service_van" };
	await roads.route(knownRoute).catch(() => {
		throw damaged(`The road network in ${dir} gives no routes`);
	});

	const baseMap = openBaseMap(dir);
	return {
		name,
		roads,
		places,
		baseMap,
		close: () => Promise.all([places.close(), baseMap.close()]),
	};
};
