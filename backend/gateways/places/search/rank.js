import { metresBetween } from "@towtruck/common";
import { addressLine, listed, roadTitle, whereabouts } from "../labels.js";
import { leastBy } from "../shapes.js";
import { asTyped } from "../tokens.js";
import { maskOf, spellingOf } from "../words.js";
import { bestFirst, isWhole, resultOf, rounded, tokensOutside } from "./answers.js";
import { findTrade } from "./byTrade.js";
import { findCandidates } from "./candidates.js";
import { createFitter, sumOver } from "./fit.js";
import { letteredBeside, readHouse } from "./houseNumber.js";
import { readQuery } from "./query.js";
import { findPostcodes, NOTHING, readSurroundings } from "./surroundings.js";

// Bonuses only break ties: together they are worth less than one slip of the thumb.
const HOUSE_BONUS = 0.05;
const SAME_SPELLING_BONUS = 0.03;
const KIND_BONUS = { town: 0.02, street: 0.01, junction: 0.005, address: 0, business: 0 };
const SETTLEMENT_BONUS = 0.02;
const POSTCODE_BONUS = 0.08;
/** A number that the street lacks is read, but counts for less than a postcode that fits. */
const MISSING_NUMBER_QUALITY = 0.75;
const FRONTAGE = { quality: 0.8, leastCover: 0.5 };
/** How much of what was typed an answer must explain. */
const LEAST_SHARE = 0.45;
/** A house that is mapped with no postcode, or another, may still lie among those that have it. */
const SAME_POSTCODE_M = 50;
const MOST_POSTCODES = 2;

const plainly = text => text.normalize("NFKC").toLowerCase();

const together = (...parts) => ({
	typed: parts.reduce((mask, { typed }) => mask | typed, 0),
	gain: parts.reduce((sum, { gain }) => sum + gain, 0),
});

const bestOf = readings => leastBy(readings, ({ score }) => -score);

/**
 * The named places and postcodes that explain some tokens, as answers, best and then nearest
 * first. With `isStreetOnly`, numbers are read only as parts of names.
 */
export const rankPlaces = ({ book, index }, tokens, near, { isStreetOnly } = {}) => {
	const query = readQuery(tokens);
	const { weights } = query;
	const postcodes = findPostcodes(book, query);
	const hints = postcodes
		.slice(0, MOST_POSTCODES)
		.map(({ areas, typed, gain }) => ({ ...areas[0], typed, promise: gain }));
	const candidates = findCandidates(index, query, near, hints);
	const fit = createFitter(query);
	const around = readSurroundings({ book, fit, candidates, postcodes });
	const trade = findTrade(query);
	const mayHaveHouse =
		!isStreetOnly && tokens.some(({ kind }) => kind === "number" || kind === "unit");
	const total = sumOver(maskOf(0, tokens.length), weights);
	const typedText = plainly(asTyped(tokens));

	const townOf = place => book.entries.get(place.town);

	const fitHouse = (id, used, nameMask) => {
		const { mask, ...found } = readHouse(tokens, used, nameMask, book.streets.get(id));
		const quality = found.house ? 1 : MISSING_NUMBER_QUALITY;
		return { ...found, typed: mask, gain: sumOver(mask, weights) * quality };
	};

	/** A business may be given with its trade, its street and its number. */
	const fitPremises = ({ street, number, trades = [] }, used) => {
		const addresses = street ? [street, `${number ?? ""} ${street}`] : [];
		const { typed, gain, cover } = fit(addresses.map(spellingOf), used);
		const frontage = cover >= FRONTAGE.leastCover && {
			typed,
			gain: gain * FRONTAGE.quality,
		};
		const isOfTrade = trades.includes(trade?.name) && !(trade.typed & (used | typed));
		return together(frontage || NOTHING, isOfTrade ? trade : NOTHING);
	};

	const fitDetail = (entry, used, nameMask) => {
		if (entry.kind !== "street") return fitPremises(entry, used);
		return mayHaveHouse ? fitHouse(entry.id, used, nameMask) : NOTHING;
	};

	/** Everything that the tokens beside a name add. A number may be a postcode or a house. */
	const readingsAround = (entry, name, town) => {
		const used = name.typed | town.typed;
		return [NOTHING, ...around.fitPostcodes(entry, used)].map(postcode => {
			const detail = fitDetail(entry, used | postcode.typed, name.typed);
			const sofar = together(town, postcode, detail);
			const rest = together(
				sofar,
				around.fitWider(entry, used | sofar.typed, town.typed),
			);
			const score = name.score + rest.gain + (detail.house ? HOUSE_BONUS : 0);
			return { ...detail, ...together(name, rest), score, cover: name.cover };
		});
	};

	const resultsFor = (entry, { house, neighbour }) => {
		if (!house) {
			const label = listed(roadTitle(entry), whereabouts(entry, townOf(entry)));
			return [resultOf(entry.kind, label, neighbour ?? entry)];
		}
		return [house, ...letteredBeside(book.streets.get(entry.id), house)].map(each =>
			resultOf(
				"address",
				listed(addressLine(entry.name, each.number), townOf(entry)?.name),
				each,
			),
		);
	};

	const answerOf = (reading, bonus, results) => ({
		score: rounded(reading.score + bonus),
		gain: reading.gain,
		cover: reading.cover,
		metres: metresBetween(results[0], near),
		isExact: reading.gain >= total,
		hasHouse: Boolean(reading.house),
		missing: reading.missingNumber && `number ${reading.missingNumber}`,
		unread: tokensOutside(tokens, reading.typed),
		results,
	});

	const judgeName = entry => {
		const name = fit(entry.spellings);
		if (!name.typed) return [];
		const readings = readingsAround(entry, name, around.fitTown(entry, name.typed));
		// A word may fit both the name and the town, so each gets first pick in turn.
		const town = around.fitTown(entry, 0);
		const lesserName = town.typed & name.typed && fit(entry.spellings, town.typed);
		if (lesserName?.typed) readings.push(...readingsAround(entry, lesserName, town));
		const best = bestOf(readings);
		const isSpelledSo =
			entry.kind !== "business" && typedText.includes(plainly(entry.name));
		const bonus =
			KIND_BONUS[entry.kind] +
			(entry.population ? SETTLEMENT_BONUS : 0) +
			(isSpelledSo ? SAME_SPELLING_BONUS : 0);
		return { ...answerOf(best, bonus, resultsFor(entry, best)), entry };
	};

	/** A postcode alone, or with the number of a house that has it. */
	const judgePostcode = ({ key, typed, gain, areas: [largest, ...others] }) => {
		const town = around.fitTown(largest, typed);
		const used = typed | town.typed;
		const readingWith = detail => {
			const sofar = together({ typed, gain }, town, detail);
			const all = together(sofar, around.fitWider(largest, sofar.typed, town.typed));
			return { ...detail, ...all, score: all.gain, cover: 1 };
		};
		const streetIds = mayHaveHouse
			? [largest, ...others].flatMap(area => area.streetIds)
			: [];
		const tries = streetIds.map(id => ({ id, ...fitHouse(id, used, typed) }));
		const isInside = house =>
			metresBetween(house, largest) <= largest.reachM + SAME_POSTCODE_M;
		const houses = tries.filter(
			({ house }) => house && (house.postcode === key || isInside(house)),
		);
		if (houses.length > 0) {
			return houses.map(found =>
				answerOf(
					readingWith(found),
					found.house.postcode === key ? HOUSE_BONUS : 0,
					resultsFor(book.entries.get(found.id), found),
				),
			);
		}
		const { name, street, isWholeTown } = largest;
		const label = listed(name, street, townOf(largest)?.name);
		const bonus = isWholeTown ? 0 : POSTCODE_BONUS;
		const reading = readingWith(tries.find(each => each.missingNumber) ?? NOTHING);
		return answerOf(reading, bonus, [
			resultOf(street ? "street" : "town", label, largest),
		]);
	};

	// Half of "tyre shop" is not enough, or any shop would do.
	const isOnlyTrade = trade && tokensOutside(tokens, trade.typed).length === 0;
	return [
		...candidates.places.map(book.entries.get).flatMap(judgeName),
		...postcodes.flatMap(judgePostcode),
	]
		.filter(
			answer => answer.gain >= LEAST_SHARE * total && (!isOnlyTrade || isWhole(answer)),
		)
		.sort(bestFirst);
};
