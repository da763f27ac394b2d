import { fold } from "./fold.js";
import { phrasesUnder } from "./languages/index.js";

// Matches are kept as bit masks over tokens, so there is a limit to how many count.
const MOST_TOKENS = 24;

const anyOf = key =>
	`(?:${phrasesUnder(key)
		.sort((a, b) => b.length - a.length)
		.join("|")})`;

const END = "(?![a-z\\d])";
const ORDINAL_MARK = `(?:${anyOf("ordinalEndings")}|-?[.eoy])`;
const DOOR = String.raw`(\d{1,4}[a-z]?|(?<= )[a-z]\d{0,3})`;
const DISTANCE = String.raw`(\d{1,4}(?:[.,]\d{1,3})?)`;
const EXIT_NUMBER = String.raw`(\d{1,3}[a-z]?(?:[/-]\d{1,3}[a-z]?)*)`;
const NO_NUMBER_NEXT = String.raw`(?!\.? ?\d)`;

/**
 * Phrases that count as one token, each with the pattern that captures its value. Without
 * them "2nd floor", "exit 31" and "km 61,5" would all pass for house numbers.
 */
const PHRASES = [
	// The British, Canadian, Dutch and Portuguese shapes, and a ZIP code with four more digits.
	["postcode", String.raw`([a-z]{1,2}\d[a-z\d]? ?\d[abd-hjlnp-uw-z]{2})`],
	["postcode", String.raw`([a-z]\d[a-z] ?\d[a-z]\d|\d{4}[a-z]{2}|\d{4}-\d{3})`],
	["postcode", String.raw`(\d{5})-\d{4}`],
	// A country's letters before a postcode, as in "FL-9490".
	["postcode", String.raw`[a-z]{1,2}-(\d{4,5})`],
	[
		"exit",
		`(?:${anyOf("exits")}[.:]? ?(?:${anyOf("numberWords")}\\.? ?|#)?|j)${EXIT_NUMBER}`,
	],
	["marker", `${anyOf("markers")}[.:]? ?${DISTANCE}`],
	["marker", `${DISTANCE}(?:-?y)? ?${anyOf("markers")}${NO_NUMBER_NEXT}`],
	// A decimal after a road's number, and perhaps its side: "A12 Re 61,5".
	["marker", String.raw`(?<=\b[a-z]{1,2} ?\d{1,3},? (?:[a-z]{2} )?)(\d{1,3}[.,]\d)`],
	["unit", `(\\d{1,2})${ORDINAL_MARK} ?${anyOf("floors")}`],
	["unit", `(?<=\\d[a-z号]?[ ,]+|号)(\\d{1,4}) ?${anyOf("floors")}${NO_NUMBER_NEXT}`],
	["unit", `(?:${anyOf("units")}|${anyOf("floors")})\\.? ?#?${DOOR}`],
	["unit", `(${anyOf("namedFloors")})`],
	["unit", `# ?${DOOR}`],
	["ordinal", `(\\d{1,3})${anyOf("ordinalEndings")}`],
	// "Towards Hilversum" says which way the car faces, and not where it is.
	["heading", `(${anyOf("headings")}|${anyOf("towards")} (?:[a-z]{1,3}[ -])?[a-z]+)`],
	["crossing", `(${anyOf("crossingPhrases")})`],
];

// Chinese has no spaces, so each of its characters counts as a word.
const PLAIN = [
	["number", String.raw`(\d+(?:[a-z](?![a-z]))?)`],
	["word", String.raw`([a-z]+|\p{Script=Han})`],
];

const grammarOf = phrases => ({
	kinds: [...phrases, ...PLAIN].map(([kind]) => kind),
	pattern: new RegExp(
		[
			...phrases.map(([, pattern]) => `(?<![a-z\\d])${pattern}${END}`),
			...PLAIN.map(([, pattern]) => pattern),
		].join("|"),
		"gu",
	),
});

/** Phrases whose word may also end a street's name, as in "Im Stock 5". */
export const isLabelledNumber = kind => ["exit", "marker", "unit"].includes(kind);

const USUAL = grammarOf(PHRASES);
const LITERAL = grammarOf(PHRASES.filter(([kind]) => !isLabelledNumber(kind)));

const wordFor = (kind, value) => {
	if (kind === "postcode") return value.replace(/\W/g, "");
	if (kind === "heading") return "heading#";
	if (isLabelledNumber(kind))
		return `${kind}#${value.replace(/[/-]/g, "-").replace(",", ".")}`;
	return value;
};

const scan = (plain, { kinds, pattern } = USUAL) =>
	Array.from(plain.matchAll(pattern), match => {
		const group = match.findIndex((value, index) => index > 0 && value !== undefined);
		const [kind, value] = [kinds[group - 1], match[group]];
		const [start, end] = [match.index, match.index + match[0].length];
		return { kind, value, word: wordFor(kind, value), start, end };
	}).slice(0, MOST_TOKENS);

/** The words of a name, in the form that the index keeps. */
export const wordsOf = text => scan(fold(text.normalize("NFKC"))).map(({ word }) => word);

/**
 * A query as `{ kind, word, value, typed, gap }`: `typed` is the token as it was written,
 * and `gap` is the punctuation and space before it.
 */
export const tokensOf = (query, { isLiteral } = {}) => {
	const text = query.normalize("NFKC");
	const origins = [];
	let plain = "";
	for (const { 0: letter, index } of text.matchAll(/./gsu)) {
		plain += fold(letter);
		while (origins.length < plain.length) origins.push(index);
	}
	const written = (start, end) => text.slice(origins[start], origins[end]);
	return scan(plain, isLiteral ? LITERAL : USUAL).map(
		({ start, end, ...token }, index, all) => ({
			...token,
			typed: written(start, end),
			gap: written(all[index - 1]?.end ?? 0, start),
		}),
	);
};

/** Neighbouring tokens as they were written. */
export const asTyped = tokens =>
	tokens.map(({ gap, typed }, index) => (index > 0 ? gap : "") + typed).join("");
