import { measurePath, pointAlong } from "@towtruck/common";
import { nearestRoad } from "../nearRoads.js";
import { spotOf } from "../shapes.js";

const FRONTAGE_M = 80;
const SAME_NODE_M = 0.5;
const MOST_NUMBERS_BETWEEN = 500;
const STEPS = { odd: 2, even: 2, all: 1 };

/** The name of the street that a place stands on, for one whose address names none. */
export const streetBeside = (stretches, point) =>
	nearestRoad(stretches, point, {
		withinM: FRONTAGE_M,
		where: ({ name, isTunnel, isFast }) => name && !isTunnel && !isFast,
	})?.stretch.name;

/** The houses that a line stands for, between the numbered points on it. */
const housesAlong = ({ line, step: rule, ...address }, houses) => {
	const step = STEPS[rule] ?? Number(rule);
	const path = measurePath(line);
	const where = ({ number }) => /^\d+$/.test(number);
	const ends = path.points.flatMap((point, at) =>
		houses
			.around(point, SAME_NODE_M, where)
			.slice(0, 1)
			.map(house => ({ house, number: Number(house.number), along: path.marks[at] })),
	);
	return ends.slice(1).flatMap((to, index) => {
		const from = ends[index];
		const steps = Math.abs(to.number - from.number) / step;
		if (!Number.isInteger(steps) || steps < 2 || steps > MOST_NUMBERS_BETWEEN) return [];
		return Array.from({ length: steps - 1 }, (_, done) => {
			const between = key => from[key] + ((to[key] - from[key]) * (done + 1)) / steps;
			return {
				...from.house,
				street: from.house.street ?? address.street,
				number: String(between("number")),
				...spotOf(pointAlong(path, between("along"))),
			};
		});
	});
};

/** Writes each house into the book with its town, and hands it on as a part of its street. */
export const placeHouses = ({ found, book, townAt, addPart, onProgress }) => {
	const place = draft => {
		const { lat, lng, number, postcode, city } = draft;
		const street = draft.street ?? streetBeside(found.stretches, draft);
		if (!street) return;
		const { town, isOutOfTown } = townAt(draft);
		book.houses.add({ lat, lng, number, street, town, isOutOfTown });
		addPart({ lat, lng, number, street, town, isOutOfTown, postcode, city });
	};
	found.houses.forEach(place, onProgress);
	found.postcodeSpots.forEach(spot => addPart({ ...spot, ...townAt(spot) }));
	found.numberLines.forEach(line => {
		for (const house of housesAlong(line, found.houses)) place(house);
	});
};
