import { leastBy } from "../shapes.js";
import { asTyped } from "../tokens.js";
import {
	houseKeyOfWords,
	isBuildingPart,
	isCompassLetter,
	isNumberWord,
	maskOf,
} from "../words.js";

const LONGEST_NUMBER = 7;
const WIDEST_RANGE = 20;
const NEIGHBOURING_NUMBERS = 12;

const tables = new WeakMap();

/** Other keys that lead to a house, unless another house has them. */
const aliasesOf = (key, isBlockNumbered) => {
	const [, first, second] = /^(\d+)-(\d+)$/.exec(key)?.map(Number) ?? [];
	// Russian "4с1" is as often typed with a Latin c.
	if (first === undefined) return [key.replace(/s(?=\d)/, "c")];
	if (isBlockNumbered) return [first + String(second).padStart(2, "0")];
	const steps = (second - first) / 2;
	if (!Number.isInteger(steps) || steps < 1 || second - first > WIDEST_RANGE) return [];
	return Array.from({ length: steps + 1 }, (_, step) => String(first + 2 * step));
};

/** A street's houses by key. Where most are like 80-50, that is a block and a house, not a range. */
const tableOf = street => {
	if (tables.has(street)) return tables.get(street);
	const houses = street.houses.map(([key, number, lat, lng, postcode]) => ({
		key,
		number,
		lat,
		lng,
		postcode,
	}));
	const isBlockNumbered =
		houses.filter(({ number }) => /^\d+-\d\d\b/.test(number)).length * 2 > houses.length;
	const byKey = new Map();
	for (const house of houses) if (!byKey.has(house.key)) byKey.set(house.key, house);
	for (const house of houses) {
		for (const alias of aliasesOf(house.key, isBlockNumbered))
			if (!byKey.has(alias)) byKey.set(alias, house);
	}
	tables.set(street, { houses, byKey, isBlockNumbered });
	return tables.get(street);
};

/** 23a and 23b, which are offered along with 23. */
export const letteredBeside = (street, house) =>
	tableOf(street)
		.houses.filter(
			({ key }) => key !== house.key && key.replace(/[a-z]$/, "") === house.key,
		)
		.sort((a, b) => a.key.localeCompare(b.key));

/** Where a missing number would be: by the closest that is mapped, on its side if possible. */
const neighbourOf = ({ houses, isBlockNumbered }, key) => {
	const valueOf = text =>
		parseInt((isBlockNumbered && aliasesOf(text, true)[0]) || text, 10);
	return leastBy(houses, house => {
		const gap = Math.abs(valueOf(house.key) - valueOf(key));
		return gap <= NEIGHBOURING_NUMBERS ? gap + (gap % 2) * 4 : Infinity;
	});
};

/** Whether the token at `at` goes on with the house number before it. */
const continuesNumber = (tokens, at, isFree) => {
	const { kind, word, gap } = tokens[at];
	const isNumberNext = isFree(at + 1) && tokens[at + 1].kind === "number";
	if (isBuildingPart(word) && (isNumberNext || word.length > 2)) return true;
	if (gap.includes(",")) return false;
	if (kind === "number") return gap.trim() !== "" || !/^\d{4}/.test(word);
	// "23 B" is not 23, but "23 N" may be 23 with a compass point after it.
	const isLetter = /^[a-z]$/.test(word) && !isCompassLetter(word);
	return kind === "word" && (gap === "" || isLetter);
};

/** Each stretch of free tokens that reads as one house number, as `[start, end)`. */
const numberSpansIn = (tokens, isFree) => {
	const spans = [];
	for (let at = 0; at < tokens.length; at += 1) {
		if (!isFree(at) || tokens[at].kind !== "number") continue;
		const before = isFree(at - 1) && tokens[at - 1].word;
		const start =
			before && (isNumberWord(before) || isBuildingPart(before)) ? at - 1 : at;
		while (isFree(at + 1) && continuesNumber(tokens, at + 1, isFree)) at += 1;
		spans.push([start, at + 1]);
	}
	return spans;
};

/**
 * The spans that a typed number may be, likeliest first. The map's own number may hold words
 * ("15 Brewery Wharf"), and the typed one a flat on its far side from the street's name.
 */
const readingsOf = ([start, end], tokens, isFree, isBeforeName) => {
	const readings = [];
	for (
		let from = start;
		from === start || (isFree(from) && from >= start - 2);
		from -= 1
	) {
		for (let to = end; to - from <= LONGEST_NUMBER && isFree(to - 1); to += 1)
			readings.push([from, to]);
	}
	readings.sort(([a, b], [c, d]) => d - c - (b - a));
	const cuts = Array.from(
		{ length: end - start - 1 },
		(_, more) => start + more + 1,
	).filter(at => tokens[at].kind === "number" && tokens[at - 1].kind === "number");
	return readings.concat(
		isBeforeName ? cuts.map(at => [at, end]) : cuts.reverse().map(at => [start, at]),
	);
};

/** A door that the map numbers as "Unit 5", or one typed as "#12" with no other number. */
const readUnit = (tokens, isFree, byKey) => {
	for (const [at, { kind, word, value, typed }] of tokens.entries()) {
		if (kind !== "unit" || !isFree(at)) continue;
		const house =
			byKey.get(word) ?? (typed.startsWith("#") ? byKey.get(value) : undefined);
		if (house) return { mask: 1 << at, house };
	}
	return { mask: 0 };
};

/**
 * Reads a house number on a `street` from the tokens that are not yet `used`. Gives the `mask`
 * of tokens explained, and the `house`, or else the `missingNumber` and its `neighbour`.
 * `unmatched` masks the part of the typed number that no house has.
 */
export const readHouse = (tokens, used, nameMask, street) => {
	const isFree = at => at >= 0 && at < tokens.length && !(used & (1 << at));
	const table = tableOf(street);
	const spans = numberSpansIn(tokens, isFree);
	if (spans.length === 0) return readUnit(tokens, isFree, table.byKey);

	const maskOfSpan = ([from, to]) => maskOf(from, to - from);
	const keyOfSpan = span =>
		houseKeyOfWords(tokens.slice(...span).map(({ word }) => word));
	const isLong = ([from]) => /^\d{5}/.test(tokens[from].word);
	// Of several numbers, the house's is the one that touches the street's name.
	const span =
		spans.find(each => !isLong(each) && nameMask & ((1 << each[0]) >> 1)) ??
		spans.find(([, to]) => nameMask & (1 << to)) ??
		spans[0];
	const isBeforeName = nameMask >> span[1] > 0;

	for (const reading of readingsOf(span, tokens, isFree, isBeforeName)) {
		const house = table.byKey.get(keyOfSpan(reading));
		if (!house) continue;
		const hasFlat = tokens
			.slice(span[0] + 1, span[1])
			.some(({ gap }) => gap.includes("/"));
		const mask = maskOfSpan(reading) | (hasFlat ? maskOfSpan(span) : 0);
		return { mask, house, unmatched: maskOfSpan(span) & ~mask };
	}
	// A long number after the name is a postcode that the map lacks.
	if (isLong(span) && !isBeforeName) return { mask: 0 };
	const number = tokens.slice(...span).filter(({ word }) => !isNumberWord(word));
	return {
		mask: maskOfSpan(span),
		unmatched: maskOfSpan(span),
		missingNumber: asTyped(number).replace(/ (?=\p{L}$)/u, ""),
		neighbour: neighbourOf(table, keyOfSpan(span)),
	};
};
