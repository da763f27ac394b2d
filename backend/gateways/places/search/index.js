import { metresBetween } from "@towtruck/common";
import {
	addressLabel,
	coordinatesLabel,
	listed,
	roadTitle,
	whereabouts,
} from "../labels.js";
import { pointOf } from "../shapes.js";
import { isLink, readCoordinates } from "./coordinates.js";
import { bestFirst, createRanker } from "./rank.js";

const MOST_RESULTS = 8;
const LONGEST_TEXT = 160;
const WORST_LAG = 0.95;
const SAME_RESULT_M = 1500;
const STREETS_PER_SIDE = 30;
const CROSSING =
	/^(?:(?:corner|junction) of )?(.+?)(?:[&+×与和]|\/(?=\D{3})| (?:and|at|x|und|ecke|og|angolo) )(.+?)(?:交叉口|交口|路口)?$/is;

const isSameResult = (a, b) => a.label === b.label && metresBetween(a, b) < SAME_RESULT_M;

/** Gives `search(text, near)`. */
export const createSearch = ({ entries, towns, names, crossings, start }) => {
	const rank = createRanker({ entries, towns, names });

	const addressResult = (street, [, number, lat, lng]) => ({
		label: addressLabel(street, number, towns),
		lat,
		lng,
		kind: "address",
	});

	const resultsOf = ({ entry, house, unknownNumber, point = entry }) => {
		if (house) {
			const lettered = entry.houses.filter(
				([key]) => key.replace(/[a-z]$/, "") === house[0],
			);
			return [house, ...lettered.sort()].map(each => addressResult(entry, each));
		}
		const label = listed(roadTitle(entry), whereabouts(entry, towns));
		return {
			label: unknownNumber ? `${label} (number ${unknownNumber} not found)` : label,
			lat: point.lat,
			lng: point.lng,
			kind: entry.kind,
		};
	};

	/** "A Street & B Road": where a street that fits one half meets one that fits the other. */
	const rankCrossings = (text, near) => {
		const halves = CROSSING.exec(text)?.slice(1);
		if (!halves) return [];
		const [firsts, seconds] = halves.map(half =>
			rank(half, near)
				.filter(({ entry }) => entry.crossings)
				.slice(0, STREETS_PER_SIDE),
		);
		return firsts.flatMap(first =>
			seconds.flatMap(second => {
				const [a, b] = [first.entry, second.entry];
				const point = crossings[a.crossings.find(index => b.crossings.includes(index))];
				if (!point || a.name === b.name) return [];
				return {
					entry: { ...b, kind: "junction", ref: null, name: `${a.name} & ${b.name}` },
					point,
					score: first.score + second.score,
					metres: metresBetween(point, near),
				};
			}),
		);
	};

	return (query, from) => {
		const near = [from?.lat, from?.lng].every(Number.isFinite) ? from : start;
		const point = readCoordinates(query);
		if (point) {
			const { lat, lng } = pointOf([point.lat, point.lng]);
			return [{ label: coordinatesLabel(point), lat, lng, kind: "coordinates" }];
		}
		if (isLink(query)) return [];

		const text = query.replace(/\s+/g, " ").trim().slice(0, LONGEST_TEXT);
		const ranked = [...rankCrossings(text, near), ...rank(text, near)].sort(bestFirst);
		const [best] = ranked;
		const results = [];
		for (const each of ranked) {
			if (results.length >= MOST_RESULTS || each.score < best.score - WORST_LAG) break;
			// A truck sent to the same number in another street is worse than no house at all.
			if (best.unknownNumber && each.house) continue;
			for (const result of [resultsOf(each)].flat()) {
				if (!results.some(other => isSameResult(other, result))) results.push(result);
			}
		}
		return results.slice(0, MOST_RESULTS);
	};
};
