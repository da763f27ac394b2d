import { measurePath, metresBetween, pointAlong } from "@towtruck/common";
import { LONGEST_STRETCH_M } from "../nearRoads.js";
import { boxOf, packLine, spotOf, unpackLine } from "../shapes.js";
import { streetKeyOf } from "../words.js";
import {
	isDrivable,
	isFast,
	isLink,
	isOrdinary,
	isRoundabout,
	isShut,
	isYes,
	refsOf,
	roadNamesOf,
	valuesOf,
} from "./tags.js";

const STEP_M = LONGEST_STRETCH_M / 2;
const OWN_HOUSE_M = 250;

/** A long straight may be mapped with just its two ends. */
const withWaypoints = line => {
	const pairs = [line[0]];
	for (let end = 1; end < line.length; end += 1) {
		const [from, to] = [line[end - 1], line[end]];
		const metres = metresBetween(
			{ lat: from[0], lng: from[1] },
			{ lat: to[0], lng: to[1] },
		);
		const steps = Math.floor(metres / STEP_M) + 1;
		for (let step = 1; step < steps; step += 1)
			pairs.push(from.map((start, axis) => start + ((to[axis] - start) * step) / steps));
		pairs.push(to);
	}
	return pairs;
};

/** Short stretches can be found by their middles, and each lies in one town. */
const cutUp = line => {
	const path = measurePath(line);
	const stretches = [];
	for (let start = 0, end = 1; end < line.length; end += 1) {
		const from = path.marks[start];
		const length = path.marks[end] - from;
		if (length < STEP_M && end < line.length - 1) continue;
		const { lat, lng } = spotOf(pointAlong(path, from + length / 2));
		stretches.push({
			lat,
			lng,
			line: packLine(line.slice(start, end + 1)),
			length: Math.ceil(length),
			from: Math.round(from),
		});
		start = end;
	}
	return stretches;
};

// A flag that is off is left out, since a country has millions of stretches.
const flag = isOn => isOn || undefined;

/** Cuts one line of a way into stretches, and joins it to the ways that it meets. */
export const draftStretches = ({ tags, line, slots }, { networks, motorways }) => {
	const stretches = cutUp(withWaypoints(line));
	const isRoad = isDrivable(tags);
	const metres = stretches.reduce((sum, { length }) => sum + length, 0);
	if (isRoad) networks.join(slots, metres);
	const way = {
		name: tags.name,
		ref: refsOf(tags)[0],
		names: roadNamesOf(tags),
		postcode: valuesOf(
			tags.postal_code,
			tags["addr:postcode"],
			tags["tiger:zip_left"],
		)[0],
		slot: slots[0],
		carriageway: isRoad ? motorways.addWay(tags, line, slots) : undefined,
		isPath: flag(!isRoad),
		isFast: flag(isFast(tags)),
		isTunnel: flag(isYes(tags.tunnel)),
		isOrdinary: flag(isOrdinary(tags)),
		isShut: flag(isShut(tags)),
		isJoin: flag(isLink(tags) || isRoundabout(tags)),
	};
	return stretches.map(stretch => Object.assign(stretch, way));
};

/**
 * Writes each drafted stretch into the book with its town, its network and its exits, and
 * hands the named ones on as parts of streets. Gives the box around all roads.
 */
export const placeStretches = ({ found, book, townAt, addPart, onProgress }) => {
	const networkOf = found.networks.number();
	const exitsAround = found.motorways.link();
	const bounds = boxOf([]);

	// A street along a town's edge belongs where its own houses do.
	const townOf = (stretch, street) => {
		if (!street) return townAt(stretch);
		const key = streetKeyOf(street);
		const where = house => streetKeyOf(house.street) === key;
		const [own] = book.houses.nearest(stretch, { withinM: OWN_HOUSE_M, where });
		return own ? { town: own.town, isOutOfTown: own.isOutOfTown } : townAt(stretch);
	};

	found.stretches.forEach(({ names, postcode, slot, carriageway, from, ...stretch }) => {
		const street = stretch.name ?? stretch.ref;
		Object.assign(stretch, townOf(stretch, street));
		if (street) addPart({ street, names, postcode, ...stretch });
		if (stretch.isPath) return;
		stretch.network = networkOf(slot);
		if (carriageway !== undefined)
			stretch.exits = exitsAround(carriageway, from, from + stretch.length);
		book.roads.add(stretch);
		boxOf(unpackLine(stretch.line), bounds);
	}, onProgress);
	return bounds;
};
