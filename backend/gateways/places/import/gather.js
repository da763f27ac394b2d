import { boxOf, centreOf, pointOf } from "../shapes.js";
import {
	isBusiness,
	isDistrict,
	isDrivable,
	isWiderArea,
	namesOf,
	SETTLEMENTS,
	tradeNamesOf,
} from "./tags.js";

const MUNICIPALITY_LEVEL = "8";
const WALKED_STREET = /^(pedestrian|track|footway|path|cycleway)$/;

const spotOf = ({ pair, lines, polygons }) => {
	if (pair) return pointOf(pair);
	const outline = polygons[0]?.[0] ?? lines[0];
	return outline && centreOf(boxOf(outline));
};

/** Sorts the things in an extract into what the address book is made from. */
export const createGatherer = () => {
	const found = {
		ways: [],
		houses: [],
		settlements: [],
		districts: [],
		municipalities: [],
		businesses: [],
		exits: [],
		areaNames: new Set(),
	};

	const add = feature => {
		const { tags, pair, lines, polygons } = feature;
		if (isWiderArea(tags)) for (const name of namesOf(tags)) found.areaNames.add(name);
		if (isDrivable(tags) || (tags.name && WALKED_STREET.test(tags.highway))) {
			for (const line of lines) found.ways.push({ tags, line });
		}
		if (tags.name && tags.admin_level === MUNICIPALITY_LEVEL) {
			for (const [ring] of polygons) found.municipalities.push({ name: tags.name, ring });
		}

		const spot = spotOf(feature);
		if (!spot) return;
		const street = tags["addr:street"] ?? tags["addr:place"];
		if (street && tags["addr:housenumber"]) {
			found.houses.push({
				...spot,
				street,
				number: tags["addr:housenumber"],
				city: tags["addr:city"],
				postcode: tags["addr:postcode"],
			});
		}
		const item = { ...spot, tags };
		if (tags.name && SETTLEMENTS.has(tags.place)) found.settlements.push(item);
		else if (tags.name && isDistrict(tags)) found.districts.push(item);
		else if (pair && tags.highway === "motorway_junction")
			found.exits.push({ ...item, pair });
		else if ((tags.name && isBusiness(tags)) || tradeNamesOf(tags).length > 0) {
			found.businesses.push(item);
		}
	};

	return { found, add };
};
