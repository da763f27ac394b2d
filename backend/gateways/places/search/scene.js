import { metresBetween } from "@towtruck/common";
import { addressLine, listed } from "../labels.js";
import { maskOf } from "../words.js";
import { resultOf, rounded, tokensOutside } from "./answers.js";
import { findTrade } from "./byTrade.js";
import { findCandidates } from "./candidates.js";
import { createFitter, sumOver } from "./fit.js";
import { letteredBeside, readHouse } from "./houseNumber.js";
import { readQuery } from "./query.js";
import { findPostcodes, NOTHING, readSurroundings } from "./surroundings.js";

/** A number that the street lacks is read, but counts for less than a postcode that fits. */
const MISSING_NUMBER_QUALITY = 0.75;
const MOST_POSTCODE_HINTS = 2;

/** Adds up parts of a reading, each a mask of the tokens that it explains and their worth. */
export const together = (...parts) => ({
	typed: parts.reduce((mask, { typed }) => mask | typed, 0),
	gain: parts.reduce((sum, { gain }) => sum + gain, 0),
});

/** What is known about one run of tokens, and the ways to fit a place to them. */
export const setScene = ({ book, index }, tokens, near, { isStreetOnly }) => {
	const query = readQuery(tokens);
	const postcodes = findPostcodes(book, query);
	const hints = postcodes
		.slice(0, MOST_POSTCODE_HINTS)
		.map(({ areas, typed, gain }) => ({ ...areas[0], typed, promise: gain }));
	const candidates = findCandidates(index, query, near, hints);
	const fit = createFitter(query);
	const total = sumOver(maskOf(0, tokens.length), query.weights);
	const mayHaveHouse =
		!isStreetOnly && tokens.some(({ kind }) => kind === "number" || kind === "unit");
	const townOf = place => book.entries.get(place.town);

	return {
		book,
		tokens,
		weights: query.weights,
		total,
		postcodes,
		trade: findTrade(query),
		places: candidates.places.map(book.entries.get),
		townOf,
		fit,
		...readSurroundings({ book, fit, candidates, postcodes }),

		fitHouse: (streetId, used, nameMask) => {
			if (!mayHaveHouse) return NOTHING;
			const street = book.streets.get(streetId);
			const { mask, unmatched = 0, ...found } = readHouse(tokens, used, nameMask, street);
			const gain =
				sumOver(mask & ~unmatched, query.weights) +
				sumOver(unmatched, query.weights) * MISSING_NUMBER_QUALITY;
			return { typed: mask, gain, ...found };
		},

		houseResults: (street, house) =>
			[house, ...letteredBeside(book.streets.get(street.id), house)].map(each => {
				const label = listed(addressLine(street.name, each.number), townOf(street)?.name);
				return resultOf("address", label, each);
			}),

		answerOf: ({ score, gain, cover, typed, house, missingNumber }, bonus, results) => ({
			score: rounded(score + bonus),
			gain,
			cover,
			metres: metresBetween(results[0], near),
			isExact: gain >= total,
			hasHouse: Boolean(house),
			missing: missingNumber && `number ${missingNumber}`,
			unread: tokensOutside(tokens, typed),
			results,
		}),
	};
};
