import { addTo, groupBy, indexByPlace, middleOf, pointOf } from "../shapes.js";
import { streetKeyOf } from "../search/spellings.js";
import { houseKeyOf } from "../words.js";
import { joinLines } from "./rings.js";
import { isDrivable, isFast, refsOf, roadNamesOf, valuesOf } from "./tags.js";
import { postcodesOf } from "./towns.js";

const CELLS_PER_DEGREE = 100;
const OWN_HOUSE_M = 250;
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
const numbersOf = ({ number, lat, lng }) =>
	valuesOf(number.replaceAll(",", ";"))
		.filter(each => /\d/.test(each))
		.map(each => [houseKeyOf(each), each, lat, lng]);

const streetOf = parts => {
	const houses = parts.filter(part => part.number);
	const stretches = parts.filter(part => part.line);
	const drivable = stretches.filter(({ tags }) => isDrivable(tags));
	const { lat, lng } = middleOf(
		[drivable, stretches, houses].find(some => some.length > 0),
	);
	const { street: name, town } = parts[0];
	const otherNames = stretches.flatMap(({ tags }) => roadNamesOf(tags));
	return {
		kind: "street",
		name,
		names: [...new Set([...parts.map(({ street }) => street), ...otherNames])],
		ref: refsOf(stretches.find(({ tags }) => isFast(tags))?.tags)[0],
		lat,
		lng,
		town,
		isOutOfTown: parts.every(part => part.isOutOfTown) || undefined,
		postcodes: postcodesOf(houses),
		houses: houses.flatMap(numbersOf),
		crossings: [],
		stretches,
	};
};

/** Streets meet at a roundabout without sharing a point, so one point stands for it all. */
const roundaboutPointsOf = stretches =>
	new Map(
		joinLines(
			stretches
				.filter(({ tags }) => tags.junction === "roundabout")
				.map(({ line }) => line),
		).flatMap(ring => ring.map(pair => [String(pair), String(ring[0])])),
	);

/** Notes on each street the points where it meets another, as indexes into the result. */
const markCrossings = (streets, roundaboutPoints) => {
	const meetings = new Map();
	for (const street of streets) {
		const points = new Set(
			street.stretches
				.flatMap(({ line }) => line.map(String))
				.map(point => roundaboutPoints.get(point) ?? point),
		);
		for (const point of points) addTo(meetings, point, street);
		delete street.stretches;
	}
	return [...meetings]
		.filter(([, met]) => met.some(({ name }) => name !== met[0].name))
		.map(([point, met], index) => {
			for (const street of met) street.crossings.push(index);
			return pointOf(point.split(",").map(Number));
		});
};

/** A street is the roads and houses that share a name and a town, and lie together. */
export const streetsOf = (stretches, houses) => {
	const named = stretches
		.map(stretch => ({
			...stretch,
			street: stretch.tags.name ?? refsOf(stretch.tags)[0],
		}))
		.filter(({ street }) => street);
	const nearestHouses = indexByPlace(houses);
	for (const stretch of named) {
		const where = ({ street }) => street === stretch.street;
		const [own] = nearestHouses(stretch, { count: 1, withinM: OWN_HOUSE_M, where });
		if (own) stretch.town = own.town;
	}
	const groups = groupBy(
		[...named, ...houses],
		part => `${streetKeyOf(part.street)} ${part.town}`,
	);
	const streets = [...groups.values()].flatMap(clustersOf).map(streetOf);
	return { streets, crossings: markCrossings(streets, roundaboutPointsOf(stretches)) };
};
