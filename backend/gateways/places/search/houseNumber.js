import { houseKeyOf, isNumber, joinWords, maskOf } from "../words.js";
import { isCompassLetter } from "./spellings.js";

const looksLikePostcode = word => /^\d{5}/.test(word);

/** The runs of up to two free words from `start`, longest first. */
const runsFrom = (words, start, used) =>
	[2, 1]
		.filter(size => start + size <= words.length && !(used & maskOf(start, size)))
		.map(size => ({
			key: joinWords(words.slice(start, start + size)),
			mask: maskOf(start, size),
			last: words[start + size - 1],
		}));

const findPostcode = (words, used, postcodes = []) =>
	postcodes.length === 0
		? undefined
		: words
				.flatMap((_, start) => runsFrom(words, start, used))
				.findLast(({ key }) => postcodes.includes(key));

/** Of several numbers, the house's is the one that touches the street's name. */
const findNumber = (words, used, nameMask) => {
	const starts = [...words.keys()].filter(
		at => isNumber(words[at]) && !(used & (1 << at)),
	);
	const isShort = at => !looksLikePostcode(words[at]);
	return (
		starts.find(at => isShort(at) && nameMask & ((1 << at) >> 1)) ??
		starts.find(at => nameMask & (2 << at)) ??
		starts[0]
	);
};

const readHouse = (words, used, nameMask, street) => {
	const start = findNumber(words, used, nameMask);
	if (start === undefined) return { mask: 0 };
	const runs = runsFrom(words, start, used);
	const [longest] = runs;
	// "23 B" is not 23, but "23 N" may be 23 with a compass point after it.
	const hasLetter = /^\d+[a-z]$/.test(longest.key) && !isCompassLetter(longest.last);
	const readings = hasLetter ? [longest] : runs;
	// In "4-10 Main Street", the number starts a word earlier.
	const range = start > 0 ? runsFrom(words, start - 1, used).slice(0, -1) : [];
	for (const { key, mask } of [...range, ...readings]) {
		const wanted = houseKeyOf(key);
		const house = street.houses.find(([each]) => each === wanted);
		if (house) return { mask, house };
	}
	const { key, mask } = readings.at(-1);
	const isBeforeName = nameMask >> start > 0;
	return looksLikePostcode(key) && !isBeforeName
		? { mask: 0 }
		: { mask, unknownNumber: key };
};

/**
 * Reads a postcode and a house number out of the words that are not yet `used`. Gives
 * the `mask` of words explained, and the `house` or else the `unknownNumber`.
 */
export const readNumbers = (words, used, nameMask, entry) => {
	const postcode = findPostcode(words, used, entry.postcodes)?.mask ?? 0;
	if (!entry.houses) return { mask: postcode };
	const reading = readHouse(words, used | postcode, nameMask, entry);
	if (reading.mask || !postcode) return { ...reading, mask: reading.mask | postcode };
	// The only number is the postcode, unless a house has it too.
	const { house } = readHouse(words, used, nameMask, entry);
	return { mask: postcode, house };
};
