import { measureFrom, metresBetween } from "@towtruck/common";
import { listed, whereabouts } from "../labels.js";
import { phrasesUnder } from "../languages/index.js";
import { nearestRoad } from "../nearRoads.js";
import { leastBy, pointOf, unpackLine } from "../shapes.js";
import { resultOf, rounded } from "./answers.js";

const JOINERS = new Set(phrasesUnder("crossings"));
const MOST_SPLITS = 2;
const STREETS_PER_SIDE = 10;
const WORST_LAG = 0.75;
/** Streets meet at a roundabout, or by a slip road, without sharing a point. */
const JOIN = { widestM: 120, degrees: 0.002, touchM: 1 };
const JOINER_GAIN = 0.25;

/** The ways to read tokens as two streets: either side of a sign such as "&", or of a word. */
const splitsOf = tokens =>
	tokens
		.flatMap(({ word, gap, kind }, at) => {
			if (at === 0) return [];
			const isFraction = kind === "number" && tokens[at - 1].kind === "number";
			if (/[&+×@\\]/.test(gap) || (gap.includes("/") && !isFraction)) return [[at, at]];
			return JOINERS.has(word) && at < tokens.length - 1 ? [[at, at + 1]] : [];
		})
		.slice(0, MOST_SPLITS)
		.map(([end, start]) => [tokens.slice(0, end), tokens.slice(start)]);

/** A street's points that lie in or near another's box. */
const pointsNear = (book, street, [west, south, east, north]) =>
	book.streets
		.get(street.id)
		.lines.flatMap(unpackLine)
		.filter(
			([lat, lng]) =>
				Math.max(south - lat, lat - north, west - lng, lng - east) < JOIN.degrees,
		)
		.map(pointOf);

const isNearBox = (a, b) =>
	[0, 1].every(
		axis => Math.max(a[axis] - b[axis + 2], b[axis] - a[axis + 2]) < JOIN.degrees,
	);

/** Where two streets meet. Of two such places, the one nearer to the searcher. */
const meetingOf = (book, a, b, near) => {
	if (a.name === b.name || !isNearBox(a.box, b.box)) return null;
	const others = pointsNear(book, b, a.box);
	const pairs = pointsNear(book, a, b.box).flatMap(point => {
		const metresTo = measureFrom(point);
		const other = leastBy(others, metresTo);
		return other && metresTo(other) < JOIN.widestM
			? { point, other, gap: metresTo(other) }
			: [];
	});
	const isOnJoin = point =>
		nearestRoad(book.roads, point, {
			withinM: JOIN.touchM,
			where: ({ isJoin }) => isJoin,
		});
	return pairs
		.sort(
			(x, y) =>
				x.gap - y.gap || metresBetween(x.point, near) - metresBetween(y.point, near),
		)
		.slice(0, STREETS_PER_SIDE)
		.find(({ point, other, gap }) => gap < JOIN.touchM || [point, other].every(isOnJoin))
		?.point;
};

/** "A Street & B Road": where a street that fits one half meets one that fits the other. */
export const rankCrossings = ({ book }, tokens, near, rank) => {
	const streetsIn = (half, focus) =>
		rank(half, focus, { isStreetOnly: true })
			.filter(({ entry }) => entry?.kind === "street" && entry.box)
			.filter(({ score }, _, [best]) => score > best.score - WORST_LAG)
			.slice(0, STREETS_PER_SIDE);

	return splitsOf(tokens).flatMap(([left, right]) => {
		// The town, if one is given, comes with the second street and says where to look.
		const seconds = streetsIn(right, near);
		const firsts = seconds.length > 0 ? streetsIn(left, seconds[0].entry) : [];
		return firsts.flatMap(first =>
			seconds.flatMap(second => {
				const [a, b] = [first.entry, second.entry];
				const point = meetingOf(book, a, b, near);
				if (!point) return [];
				const town = whereabouts(b, book.entries.get(b.town));
				return {
					score: rounded(first.score + second.score + JOINER_GAIN),
					metres: metresBetween(point, near),
					unread: [...first.unread, ...second.unread],
					results: [resultOf("junction", listed(`${a.name} & ${b.name}`, town), point)],
				};
			}),
		);
	});
};
