import { metresBetween } from "@towtruck/common";
import { openBook } from "../book.js";
import { coordinatesLabel } from "../labels.js";
import { spotOf } from "../shapes.js";
import { isLabelledNumber, tokensOf } from "../tokens.js";
import { bestFirst, isWhole, resultOf, resultsOf, tokensOutside } from "./answers.js";
import { rankCrossings } from "./byCrossing.js";
import { rankByMarker } from "./byMarker.js";
import { rankByTrade } from "./byTrade.js";
import { isLink, readCoordinates } from "./coordinates.js";
import { findPlusCode, pointOfPlusCode } from "./plusCodes.js";
import { rankPlaces } from "./rank.js";
import { openTermIndex } from "./termIndex.js";

const MOST_RESULTS = 8;
const LONGEST_TEXT = 160;
const WORST_LAG = 0.95;
const SAME_RESULT_M = { business: 150, other: 1500 };

const isSameResult = (a, b) =>
	a.label === b.label &&
	metresBetween(a, b) < (SAME_RESULT_M[a.kind] ?? SAME_RESULT_M.other);

const tokensIn = (text, options) =>
	tokensOf(text.replace(/\s+/g, " ").trim().slice(0, LONGEST_TEXT), options);

const answerPoint = (point, unread = []) => ({
	unread,
	results: [resultOf("coordinates", coordinatesLabel(point), spotOf(point))],
});

const answerPlusCode = ({ code, locality }, near, rank) => {
	const tokens = tokensIn(locality);
	const [place] = tokens.length > 0 ? rank(tokens, near).filter(isWhole) : [];
	const point = pointOfPlusCode(code, place?.results[0] ?? near);
	return point ? [answerPoint(point, place ? [] : tokensOutside(tokens, 0))] : [];
};

const answerWords = (sources, text, near, rank) => {
	const tokens = tokensIn(text);
	if (tokens.length === 0) return [];
	// "Im Stock 5" is no floor, if the map has that very address.
	if (tokens.some(({ kind }) => isLabelledNumber(kind))) {
		const literal = rank(tokensIn(text, { isLiteral: true }), near).filter(
			answer => answer.hasHouse && answer.isExact && isWhole(answer),
		);
		if (literal.length > 0) return literal;
	}
	const named = rank(tokens, near);
	const answers = [
		...named,
		...rankCrossings(sources, tokens, near, rank),
		...rankByTrade(sources, tokens, near, rank),
		...rankByMarker(sources, named, near),
	].sort(bestFirst);
	const [best] = answers;
	return answers.filter(
		answer =>
			answer.score >= best.score - WORST_LAG &&
			// A truck sent to the same number in another street is worse than no house at all.
			!(best.missing && answer.hasHouse),
	);
};

const answerText = (sources, text, near) => {
	const rank = (...request) => rankPlaces(sources, ...request);
	const point = readCoordinates(text, near);
	if (point) return [answerPoint(point)];
	const plusCode = findPlusCode(text);
	if (plusCode) return answerPlusCode(plusCode, near, rank);
	return isLink(text) ? [] : answerWords(sources, text, near, rank);
};

/** Gives `search(text, near)`: up to 8 results, best first, from the address book in `dir`. */
export const openSearch = dir => {
	const book = openBook(dir);
	const sources = { book, index: openTermIndex(book.db) };
	const { start } = book.summary.get(0);
	return (text, near) => {
		const isPlaced = [near?.lat, near?.lng].every(Number.isFinite);
		const results = [];
		for (const answer of answerText(sources, text, isPlaced ? near : start)) {
			for (const result of resultsOf(answer))
				if (!results.some(other => isSameResult(other, result))) results.push(result);
			if (results.length >= MOST_RESULTS) break;
		}
		return results.slice(0, MOST_RESULTS);
	};
};

let search;

/** What the worker thread runs. */
export const searchIn = ({ dir, text, near }) => (search ??= openSearch(dir))(text, near);
