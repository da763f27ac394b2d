import anyAscii from "any-ascii";

// Matches are kept as bit masks over words, so there is a limit to how many count.
const MOST_WORDS = 24;
/** Up to this many words may be typed as one, or one as this many. */
const LONGEST_RUN = 3;

const HAN = /\p{Script=Han}/u;
export const hasHan = text => HAN.test(text);
export const isNumber = word => /^\d/.test(word);

/** Lower case without accents, so that ø, ö and Ó are all "o". */
const fold = text =>
	text
		.normalize("NFKC")
		.replace(/\p{Extended_Pictographic}|[°º]/gu, " ")
		.replace(/[^\p{ASCII}\p{Script=Han}]+/gu, anyAscii)
		.toLowerCase()
		.replace(/['`]/g, "");

/** People without the key for ü type "ue" as often as "u", and likewise for ö, æ and å. */
export const withoutDigraphs = word => word.replace(/([aou])e|(a)a/g, "$1$2");

/** Chinese has no spaces, so each of its characters counts as a word. */
export const wordsOf = text =>
	(fold(text).match(/[a-z]+|\d+(?:[a-z](?![a-z]))?|\p{Script=Han}/gu) ?? []).slice(
		0,
		MOST_WORDS,
	);

/** Words run together, which makes "Land strasse" and "Landstrasse" the same. */
export const joinWords = words =>
	words.reduce(
		(run, word) => run + (/\d$/.test(run) && isNumber(word) ? "-" : "") + word,
		"",
	);

export const keyOf = text => joinWords(wordsOf(text));

export const houseKeyOf = number =>
	keyOf(number)
		.replace(/号$/, "")
		.replace(/^0+(?=\d)/, "");

/** A Chinese name in pinyin, a syllable to a word. */
export const romanised = name => [...name].map(anyAscii).join(" ");

export const maskOf = (start, size) => ((1 << size) - 1) << start;

/** Calls `visit(run, mask, start)` for each run of neighbouring words. */
export const forEachRun = (words, visit) => {
	for (let start = 0; start < words.length; start += 1) {
		const longest = Math.min(LONGEST_RUN, words.length - start);
		for (let size = 1; size <= longest; size += 1) {
			visit(words.slice(start, start + size), maskOf(start, size), start);
		}
	}
};
