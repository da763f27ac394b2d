import { LRUCache } from "lru-cache";
import { withoutDigraphs } from "./fold.js";
import { phrasesUnder, rowsUnder } from "./languages/index.js";
import { addTo } from "./shapes.js";
import { wordsOf } from "./tokens.js";

/** Up to this many words may be typed as one, or one as this many. */
const LONGEST_RUN = 3;

const ORDINALS = phrasesUnder("ordinals");
const ENDINGS = rowsUnder("endings");
const COMPASS = rowsUnder("compass");
const NUMBER_WORDS = new Set(phrasesUnder("numberWords"));
const NUMBER_ENDINGS = new Set(phrasesUnder("numberEndings"));
const BUILDING_PARTS = new Map(
	rowsUnder("buildingParts").flatMap(row => row.map(word => [word, row[1]])),
);

const rowsByWord = new Map();
for (const row of [...COMPASS, ...rowsUnder("spellings")]) {
	for (const word of row) addTo(rowsByWord, word, row);
}

const STOCK_WORDS = new Set(
	[...rowsByWord.keys()].flatMap(word => [word, withoutDigraphs(word)]),
);

const FILLERS = new Set([
	...COMPASS.flat(),
	...NUMBER_WORDS,
	...NUMBER_ENDINGS,
	...["fillers", "crossings", "crossingPhrases"].flatMap(key => phrasesUnder(key)),
]);

/** Words that people add to an address, and that a result need not have. */
export const isFiller = word => FILLERS.has(word) || /^(unit|heading)#/.test(word);
/** "Street", "North" or "San": words so usual in names that they have short forms. */
export const isStockWord = word => STOCK_WORDS.has(word);
export const isNumber = word => /^\d/.test(word);
export const isNumberWord = word => NUMBER_WORDS.has(word);
export const isBuildingPart = word => BUILDING_PARTS.has(word);
export const isCompassLetter = word => /^[nsew]$/.test(word);

/** Words run together, which makes "Land strasse" and "Landstrasse" the same. */
export const joinWords = words =>
	words.reduce(
		(run, word) => run + (/\d$/.test(run) && isNumber(word) ? "-" : "") + word,
		"",
	);

/** A country repeats the same few names and numbers millions of times. */
const remembered = work => {
	const cache = new LRUCache({ max: 50_000, memoMethod: work });
	return text => cache.memo(text);
};

/** A name's words, as the index keeps them. */
export const spellingOf = remembered(text => wordsOf(text).join(" "));

export const keyOf = remembered(text => joinWords(wordsOf(text)));

export const postcodeKeyOf = remembered(text => wordsOf(text).join(""));

/** The same for "д. 4, стр. 1" and "4с1", and for "220-02" and "220 2". */
export const houseKeyOfWords = words =>
	joinWords(
		words
			.filter(
				(word, at) => !(NUMBER_ENDINGS.has(word) || (at === 0 && isNumberWord(word))),
			)
			.map(word => BUILDING_PARTS.get(word) ?? word.replace(/^0+(?=\d)/, "")),
	);

export const houseKeyOf = remembered(number => houseKeyOfWords(wordsOf(number)));

/** A token's word, then what it may be short or long for. */
export const spellingsOf = ({ word, kind }) => [
	...new Set(
		[
			word,
			withoutDigraphs(word),
			...(rowsByWord.get(word) ?? []).flatMap(row => (row[0] === word ? row : row[0])),
			...ENDINGS.filter(
				([, short]) => word.length > short.length + 2 && word.endsWith(short),
			).map(([full, short]) => word.slice(0, -short.length) + full),
			kind === "ordinal" && ORDINALS[word - 1],
			ORDINALS.includes(word) && String(ORDINALS.indexOf(word) + 1),
		].filter(Boolean),
	),
];

const shortFormOf = word => {
	const row = rowsByWord.get(word)?.find(([full]) => full === word);
	return row?.[1] ?? word.replace(/strasse$/, "str");
};

/** The same for "St. Martins Str." and "Sankt Martinsstrasse", which are one street. */
export const streetKeyOf = remembered(name => joinWords(wordsOf(name).map(shortFormOf)));

export const maskOf = (start, size) => ((1 << size) - 1) << start;

export const maskWhere = (items, test) =>
	items.reduce((mask, item, at) => (test(item, at) ? mask | (1 << at) : mask), 0);

/** Each run of neighbouring items, as `{ run, mask, start }`. */
export const runsOf = (items, longest = LONGEST_RUN) =>
	items.flatMap((_, start) =>
		Array.from({ length: Math.min(longest, items.length - start) }, (__, more) => ({
			run: items.slice(start, start + more + 1),
			mask: maskOf(start, more + 1),
			start,
		})),
	);

const lettersIn = words => words.reduce((sum, word) => sum + word.length, 0);

/**
 * What a name can be found by: each run of its words, and the whole. `share` is the part
 * of the name that a term covers, and `lead` is the term's length before its last word.
 */
export const termsOf = words => {
	const runs = runsOf(words);
	if (words.length > LONGEST_RUN)
		runs.push({ run: words, mask: maskOf(0, words.length) });
	return runs.map(({ run, mask }) => {
		const term = joinWords(run);
		const share = lettersIn(run) / lettersIn(words);
		return { term, mask, share, lead: term.length - run.at(-1).length };
	});
};
