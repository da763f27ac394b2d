import { boxOf, centreOf, metresAcross, packLine, pointOf } from "../shapes.js";
import { gridOn } from "../store/grid.js";
import { tradesOf } from "../trades.js";
import { createMotorways } from "./motorways.js";
import { createNetworks } from "./networks.js";
import { draftStretches } from "./roads.js";
import {
	isBusiness,
	isDistrict,
	isDrivable,
	isWiderArea,
	namesOf,
	refsOf,
	SETTLEMENTS,
	valuesOf,
} from "./tags.js";
import { createPostalTally } from "./towns.js";

const MUNICIPALITY_LEVEL = "8";
const WALKED_STREET = /^(pedestrian|track|footway|path|cycleway)$/;
const DRAFT_DEGREES = 0.01;
/** A place wider than this is met at its entrance, not in its middle. */
const LARGE_PLACE_M = 200;

const addressAt = ({ lat, lng }, tags) => ({
	lat,
	lng,
	street: tags["addr:street"] ?? tags["addr:place"],
	number: tags["addr:housenumber"],
	city: tags["addr:city"],
	postcode: tags["addr:postcode"],
});

const gateOf = ({ aeroway, entrance, amenity }) => {
	if (aeroway === "terminal") return "terminal";
	if (entrance === "main" || amenity === "parking_entrance") return "entrance";
	return undefined;
};

/**
 * Sorts the things in an extract into what the address book is made from. What a country
 * has millions of goes to the `drafts` shelves, and the rest stays in memory.
 */
export const createGatherer = drafts => {
	const grid = name => gridOn(drafts, name, DRAFT_DEGREES);
	const found = {
		stretches: grid("stretches"),
		houses: grid("houses"),
		numberLines: grid("number lines"),
		postcodeSpots: grid("postcode spots"),
		businesses: grid("businesses"),
		gates: grid("gates"),
		networks: createNetworks(),
		motorways: createMotorways(),
		postalTally: createPostalTally(),
		settlements: [],
		districts: [],
		municipalities: [],
		areas: [],
		markers: [],
	};

	const addLines = ({ tags, lines, slots }) =>
		lines.forEach((line, index) => {
			if (isDrivable(tags) || (tags.name && WALKED_STREET.test(tags.highway))) {
				draftStretches({ tags, line, slots: slots[index] }, found).forEach(
					found.stretches.add,
				);
			} else if (tags["addr:interpolation"]) {
				const step = tags["addr:interpolation"];
				found.numberLines.add({ line, step, ...addressAt(pointOf(line[0]), tags) });
			}
		});

	const addBoundary = ({ tags, polygons }) => {
		const outlines = polygons.map(([ring]) => ring);
		if (isWiderArea(tags)) {
			const box = outlines.length > 0 ? boxOf(outlines.flat()) : undefined;
			const code = tags["ISO3166-2"]?.split("-")[1];
			found.areas.push({ names: [...namesOf(tags), ...valuesOf(tags.ref, code)], box });
		} else if (tags.admin_level === MUNICIPALITY_LEVEL && !tags.highway) {
			for (const ring of outlines) {
				const [names, box] = [namesOf(tags), boxOf(ring)];
				found.municipalities.push({
					name: tags.name,
					names,
					box,
					outline: packLine(ring),
				});
			}
		}
	};

	const addBusiness = (tags, spot, { outline, box }) => {
		const trades = tradesOf(tags);
		// A house's name is sometimes mapped as its number.
		const { "addr:housename": givenName, "addr:housenumber": number } = tags;
		const isNumberAName = /^\D{3,}$/.test(number ?? "");
		const houseName = givenName ?? (isNumberAName ? number : undefined);
		const isNamedBusiness = (tags.name ?? tags.brand) && isBusiness(tags);
		if (!isNamedBusiness && !houseName && trades.length === 0) return;
		found.businesses.add({
			...addressAt(spot, tags),
			number: isNumberAName ? undefined : number,
			names: [...namesOf(tags), ...valuesOf(tags.brand, houseName, tags.iata)],
			isHouse: !isNamedBusiness && trades.length === 0,
			trades,
			opening_hours: tags.opening_hours,
			isAirport: tags.aeroway === "aerodrome",
			outline: metresAcross(box) > LARGE_PLACE_M ? packLine(outline) : undefined,
		});
	};

	const add = feature => {
		const { tags, pair, lines, polygons } = feature;
		addLines(feature);
		if (tags.name) addBoundary(feature);

		const outline = pair ? [pair] : (polygons[0]?.[0] ?? lines[0]);
		if (!outline) return;
		const box = boxOf(outline);
		const spot = centreOf(box);
		const address = addressAt(spot, tags);
		if (address.city) found.postalTally.add(address.city, spot);
		if (address.number) found.houses.add(address);
		if (isDrivable(tags)) return;
		const postcode = address.postcode ?? tags.postal_code;
		if (postcode && !address.number)
			found.postcodeSpots.add({ postcode, city: address.city, ...spot });
		const gate = gateOf(tags);
		if (gate) found.gates.add({ ...spot, gate, size: metresAcross(box) });

		if (tags.name && SETTLEMENTS.has(tags.place))
			found.settlements.push({ ...spot, tags });
		else if (tags.name && isDistrict(tags)) found.districts.push({ ...spot, tags });
		else if (pair && tags.highway === "motorway_junction")
			found.motorways.addExit(feature);
		else if (pair && tags.highway === "milestone") {
			const distance = parseFloat((tags.distance ?? tags.pk)?.replace(",", "."));
			if (distance >= 0) found.markers.push({ ...spot, distance, ref: refsOf(tags)[0] });
		} else addBusiness(tags, spot, { outline, box });
	};

	return { found, add };
};
