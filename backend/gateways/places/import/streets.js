import { boxOf, groupBy, middleOf, spotOf, unpackLine } from "../shapes.js";
import { houseKeyOf, postcodeKeyOf, streetKeyOf } from "../words.js";
import { postcodesOf } from "./postcodes.js";
import { valuesOf } from "./tags.js";

const CELLS_PER_DEGREE = 100;
const STEPS = [-1, 0, 1];

/** Splits points into groups that lie about a kilometre or more apart. */
const clustersOf = points => {
	const cellOf = degrees => Math.floor(degrees * CELLS_PER_DEGREE);
	const cells = groupBy(points, ({ lat, lng }) => `${cellOf(lat)} ${cellOf(lng)}`);
	const clusters = [];
	for (const [key, first] of cells) {
		cells.delete(key);
		const reached = [first];
		for (const [{ lat, lng }] of reached) {
			for (const up of STEPS) {
				for (const across of STEPS) {
					const beside = `${cellOf(lat) + up} ${cellOf(lng) + across}`;
					if (cells.has(beside)) reached.push(cells.get(beside));
					cells.delete(beside);
				}
			}
		}
		clusters.push(reached.flat());
	}
	return clusters;
};

/** One building may carry "76, 76a; 76b". */
const numbersOf = ({ number, lat, lng, postcode }) =>
	(/[,;]/.test(number) ? valuesOf(number.replaceAll(",", ";")) : [number])
		.filter(each => /\d/.test(each))
		.map(each => [houseKeyOf(each), each, lat, lng, postcodeKeyOf(postcode ?? "")]);

const writeStreet = (parts, { book, catalogue }) => {
	const houses = parts.filter(part => part.number);
	const stretches = parts.filter(part => part.line);
	const roads = stretches.filter(({ isPath }) => !isPath);
	const surface = roads.filter(({ isTunnel }) => !isTunnel);
	const best = [surface, roads, stretches, houses].find(some => some.length > 0);
	const lines = stretches.map(({ line }) => line);
	const id = catalogue.add({
		kind: "street",
		name: best[0].street,
		names: [
			...parts.map(({ street }) => street),
			...stretches.flatMap(({ names }) => names),
		],
		ref: roads.find(({ isFast }) => isFast)?.ref,
		...spotOf(middleOf(best)),
		town: parts[0].town,
		isOutOfTown: parts.every(part => part.isOutOfTown) || undefined,
		isTownGuessed:
			houses.filter(({ city }) => city).length * 2 <= houses.length || undefined,
		box: lines.length > 0 ? boxOf(lines.flatMap(unpackLine)) : undefined,
	});
	book.streets.add(id, { houses: houses.flatMap(numbersOf), lines });
	return id;
};

/**
 * A street is the roads and houses that share a name and a town, and lie together. Their
 * parts are sorted on disk by town, so that only one town is in memory at a time.
 */
export const createStreets = drafts => ({
	addPart: part => {
		// What lies in no town is sorted by its degree of latitude and longitude instead.
		if (part.town === undefined)
			drafts.add(part, "country parts", Math.floor(part.lat), Math.floor(part.lng));
		else drafts.add(part, "town parts", part.town);
	},

	write: ({ book, catalogue, onProgress }) => {
		const shelves = ["town parts", "country parts"].flatMap(name =>
			drafts.filled(name).map(cell => [name, ...cell]),
		);
		shelves.forEach((shelf, index) => {
			const all = drafts.read(...shelf);
			const named = all.filter(({ street }) => street);
			const byName = groupBy(named, ({ street }) => streetKeyOf(street));
			const streets = [...byName.values()]
				.flatMap(clustersOf)
				.map(parts => ({ parts, id: writeStreet(parts, { book, catalogue }) }));
			const loose = { parts: all.filter(({ street }) => !street) };
			for (const [key, postcode] of postcodesOf([...streets, loose]))
				book.postcodes.add(key, postcode);
			onProgress((index + 1) / shelves.length);
		});
	},
});
