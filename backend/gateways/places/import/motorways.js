import { measurePath } from "@towtruck/common";
import { groupBy, leastBy, pointOf } from "../shapes.js";
import { isCarriageway, isFast, isLink, namesOf, refsOf, valuesOf } from "./tags.js";

const FURTHEST_EXIT_M = 80_000;

/** "exit 14 (Heath Cross)", or whichever of the two the map has. */
const titleOf = ({ ref, names: [name] }) =>
	ref ? `exit ${ref}${name ? ` (${name})` : ""}` : name;

/** Follows divided roads from exit to exit. They are few enough to keep in memory. */
export const createMotorways = () => {
	const exitsBySlot = new Map();
	const ways = [];

	const addExit = ({ tags, pair, slots }) => {
		const exit = {
			...pointOf(pair),
			ref: valuesOf(tags.ref).join("/") || undefined,
			names: namesOf(tags),
			roads: [],
			slipRoads: [],
		};
		if (titleOf(exit)) exitsBySlot.set(slots[0][0], exit);
	};

	/** Notes the exits along a way. Gives a carriageway's number, for `exitsAround`. */
	const addWay = (tags, line, slots) => {
		if (!isFast(tags)) return undefined;
		const roadNames = [...refsOf(tags), ...namesOf(tags)];
		const { marks, length } = measurePath(line);
		const exits = slots.flatMap((slot, at) => {
			const exit = exitsBySlot.get(slot);
			exit?.[isLink(tags) ? "slipRoads" : "roads"].push(...roadNames);
			return exit ? [{ title: titleOf(exit), along: marks[at] }] : [];
		});
		if (!isCarriageway(tags)) return undefined;
		const [from, to] = [slots[0], slots.at(-1)];
		return ways.push({ road: roadNames[0], from, to, length, exits }) - 1;
	};

	/** Gives `exitsAround(way, from, to)`: those between two distances along it, and one either side. */
	const link = () => {
		const [byStart, byEnd] = [
			groupBy(ways, way => way.from),
			groupBy(ways, way => way.to),
		];
		const sameRoad = (way, others = []) =>
			leastBy(others, other => Number(other.road !== way.road));

		const exitBeyond = (start, mark, isForward) => {
			let [way, offset] = [start, 0];
			while (way && Math.abs(offset) < FURTHEST_EXIT_M) {
				const placed = way.exits.map(({ title, along }) => [along + offset, title]);
				const found = isForward
					? placed.find(([along]) => along > mark)
					: placed.findLast(([along]) => along < mark);
				if (found) return [found];
				const next = sameRoad(way, isForward ? byStart.get(way.to) : byEnd.get(way.from));
				// Coming round to the start again means a ring road with no exits.
				if (!next || next === start) break;
				offset += isForward ? way.length : -next.length;
				way = next;
			}
			return [];
		};

		return (number, from, to) => {
			const way = ways[number];
			const within = way.exits
				.filter(({ along }) => along >= from && along <= to)
				.map(({ title, along }) => [along, title]);
			return [
				...exitBeyond(way, from, false),
				...within,
				...exitBeyond(way, to, true),
			].map(([along, title]) => [Math.round(along - from), title]);
		};
	};

	const listExits = () =>
		Array.from(exitsBySlot.values(), ({ roads, slipRoads, ...exit }) => ({
			...exit,
			title: titleOf(exit),
			roads: [...new Set(roads.length > 0 ? roads : slipRoads)],
		}));

	return { addExit, addWay, link, listExits };
};
