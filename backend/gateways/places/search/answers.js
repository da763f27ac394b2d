import { fitted } from "../labels.js";
import { asTyped } from "../tokens.js";
import { isFiller } from "../words.js";

// An answer is one reading of a query: `{ score, metres, results, unread, missing }`.
// `unread` lists the tokens that it cannot explain, and `missing` what the map lacks.

const LONGEST_QUOTE = 40;

export const bestFirst = (a, b) => b.score - a.score || a.metres - b.metres;

/** Scores that differ only by rounding must tie, so that distance decides. */
export const rounded = score => Math.round(score * 1000) / 1000;

export const isWhole = ({ unread, missing }) => unread.length === 0 && !missing;

export const tokensOutside = (tokens, mask) =>
	tokens.filter(({ word }, at) => !(mask & (1 << at)) && !isFiller(word));

const isRoadNumber = ({ kind }) => kind === "exit" || kind === "marker";

/** What a result does not account for, as it is added to the label. */
export const cautionOf = ({ unread, missing }) => {
	const words = asTyped(unread.filter(token => !isRoadNumber(token))).replaceAll(",", "");
	const notes = [
		missing && `${missing} not found`,
		...unread
			.filter(isRoadNumber)
			.slice(0, 1)
			.map(
				({ kind, value }) => `${kind} ${value.toUpperCase().replace(",", ".")} not found`,
			),
		words && `“${[...words].slice(0, LONGEST_QUOTE).join("")}” not understood`,
	].filter(Boolean);
	return notes.length > 0 ? ` (${notes.join("; ")})` : "";
};

export const resultOf = (kind, label, { lat, lng }) => ({ label, lat, lng, kind });

export const resultsOf = answer =>
	answer.results.map(result => ({
		...result,
		label: fitted(result.label, cautionOf(answer)),
	}));
