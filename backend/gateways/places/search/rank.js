import { metresBetween } from "@towtruck/common";
import { hasHan, isNumber, maskOf, wordsOf } from "../words.js";
import { readNumbers } from "./houseNumber.js";
import { createMatcher } from "./nameIndex.js";
import { isFiller } from "./spellings.js";

// A score counts the typed words that a place explains: about 1 for each.
const UNTYPED_NAME_COST = 0.7;
const BROKEN_NAME_COST = 0.02;
const INTERRUPTION_COST = 0.3;
const HOUSE_BONUS = 0.05;
const SAME_SPELLING_BONUS = 0.03;
const KIND_BONUS = { town: 0.02, street: 0.01, junction: 0.005, business: 0 };
const SETTLEMENT_BONUS = 0.02;
const WIDER_TOWN_QUALITY = 0.7;
const NEXT_TOWN = { quality: 0.5, metres: 2500 };
const SETTING_QUALITY = 0.7;
const LEAST_COVER = { town: 0.3, area: 0.6 };
const LEAST_SHARE = 0.45;
const SHORTLIST = 150;
const MOST_TOWNS = 12;

const weightOf = word => {
	if (isFiller(word)) return 0.25;
	if (isNumber(word)) return 1;
	return hasHan(word) || word.length < 3 ? 0.5 : 1;
};

const sumOver = (mask, values, offset = 0) => {
	let sum = 0;
	for (let rest = mask, at = offset; rest; rest >>= 1, at += 1)
		if (rest & 1) sum += values[at];
	return sum;
};

/** The clear bits between a mask's lowest and highest set bits. */
const gapsIn = mask => maskOf(0, 32 - Math.clz32(mask)) & -(mask & -mask) & ~mask;

/** Takes the best hits on a name that use no word twice, on either side. */
const fitName = (name, hits, weights, used = 0) => {
	let [typed, named, gain, pieces] = [0, 0, 0, 0];
	for (const hit of hits) {
		if (hit.typed & (typed | used) || hit.named & named) continue;
		typed |= hit.typed;
		named |= hit.named;
		gain += hit.quality * sumOver(hit.typed, weights);
		pieces += 1;
	}
	const cover = sumOver(named, name, 1) / sumOver(maskOf(0, name.length - 1), name, 1);

	const score =
		gain -
		UNTYPED_NAME_COST * (1 - cover) -
		BROKEN_NAME_COST * (pieces - 1) -
		INTERRUPTION_COST * sumOver(gapsIn(typed), weights);
	return { typed, gain, cover, score };
};

const plainly = text => text.normalize("NFKC").toLowerCase();

/** Gives `rank(text, near)`: the places that explain the text, best and then nearest first. */
export const createRanker = ({ entries, towns, names: { names, terms } }) => {
	const match = createMatcher(names, terms);

	const matchNames = (words, weights) => {
		const worth = hit => hit.quality ** 4 * sumOver(hit.typed, weights);
		return Array.from(match(words), ([nameIndex, hits]) => {
			const name = names[nameIndex];
			if (hits.length > 1) hits.sort((a, b) => worth(b) - worth(a) || a.typed - b.typed);
			return {
				index: name[0],
				entry: entries[name[0]],
				name,
				hits,
				fit: fitName(name, hits, weights),
			};
		});
	};

	return (text, near) => {
		const words = wordsOf(text);
		const weights = words.map(weightOf);
		const matches = matchNames(words, weights);
		const byScore = (a, b) => b.fit.score - a.fit.score;
		const namedTowns = matches
			.filter(({ index, fit }) => index < towns.length && fit.cover >= LEAST_COVER.town)
			.sort(byScore);
		const townsByIndex = new Map(namedTowns.toReversed().map(town => [town.index, town]));
		const surelyNamed = namedTowns
			.filter(({ fit }) => fit.cover === 1)
			.slice(0, MOST_TOWNS);
		const areas = matches
			.filter(({ entry, fit }) => entry.kind === "area" && fit.cover >= LEAST_COVER.area)
			.sort(byScore)
			.slice(0, MOST_TOWNS);

		/** The place's own town, or failing that one next to it, among the words not `used`. */
		const fitTown = (entry, used) => {
			const own = townsByIndex.get(entry.town);
			const fit = own && fitName(own.name, own.hits, weights, used);
			if (fit?.cover >= LEAST_COVER.town) return { typed: fit.typed, gain: fit.score };
			const next = surelyNamed.find(
				town =>
					!(town.fit.typed & used) &&
					town.entry !== entry &&
					metresBetween(town.entry, entry) < town.entry.reachM + NEXT_TOWN.metres,
			);
			if (!next) return { typed: 0, gain: 0 };
			const isWithin = metresBetween(next.entry, entry) < next.entry.reachM;
			const quality = isWithin ? WIDER_TOWN_QUALITY : NEXT_TOWN.quality;
			return { typed: next.fit.typed, gain: next.fit.gain * quality };
		};

		/** Words after the town that name the country, or the street that a business is on. */
		const settingGain = (entry, used) => {
			let [typed, gain] = [used, 0];
			for (const { name, hits } of areas) {
				const fit = fitName(name, hits, weights, typed);
				if (fit.cover < LEAST_COVER.area) continue;
				typed |= fit.typed;
				gain += fit.gain;
			}
			for (const word of entry.street ? wordsOf(entry.street) : []) {
				const at = words.indexOf(word);
				if (at >= 0 && !(typed & (1 << at))) gain += weights[at];
			}
			return gain * SETTING_QUALITY;
		};

		const explain = (entry, fit, town) => {
			if (!fit.typed) return { score: -Infinity };
			const used = fit.typed | town.typed;
			const { mask, ...numbers } = readNumbers(words, used, fit.typed, entry);

			const besides =
				town.gain + sumOver(mask, weights) + settingGain(entry, used | mask);
			const score = fit.score + besides + (numbers.house ? HOUSE_BONUS : 0);
			return { ...numbers, score, gain: fit.gain + besides };
		};

		const spelled = plainly(text);
		const judge = ({ entry, name, hits, fit, metres }) => {
			// A word may fit both the name and the town, so each gets first pick in turn.
			const town = fitTown(entry, 0);
			const readings = [explain(entry, fit, fitTown(entry, fit.typed))];
			if (town.typed & fit.typed) {
				readings.push(explain(entry, fitName(name, hits, weights, town.typed), town));
			}
			const best = readings.reduce((a, b) => (b.score > a.score ? b : a));
			const bonus =
				KIND_BONUS[entry.kind] +
				(entry.reachM ? SETTLEMENT_BONUS : 0) +
				(entry.kind !== "business" && spelled.includes(plainly(entry.name))
					? SAME_SPELLING_BONUS
					: 0);
			return {
				...best,
				entry,
				metres,
				score: Math.round((best.score + bonus) * 1000) / 1000,
			};
		};

		const promising = matches.filter(({ entry }) => entry.kind !== "area");
		for (const each of promising) {
			const town = townsByIndex.get(each.entry.town)?.fit;
			const townGain = town && town.typed !== each.fit.typed ? town.score : 0;
			each.promise = each.fit.score + townGain + KIND_BONUS[each.entry.kind];
			each.metres = metresBetween(each.entry, near);
		}
		const needed = LEAST_SHARE * sumOver(maskOf(0, words.length), weights);
		return promising
			.sort((a, b) => b.promise - a.promise || a.metres - b.metres)
			.slice(0, SHORTLIST)
			.map(judge)
			.filter(({ gain }) => gain >= needed)
			.sort((a, b) => b.score - a.score || a.metres - b.metres);
	};
};
