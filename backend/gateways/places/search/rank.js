import { metresBetween } from "@towtruck/common";
import { maskOf, wordsOf } from "../words.js";
import { fitName, sumOver, weightOf } from "./fit.js";
import { readNumbers } from "./houseNumber.js";
import { createMatcher } from "./nameIndex.js";
import { readSurroundings } from "./surroundings.js";

// Bonuses only break ties: together they are worth less than one slip of the thumb.
const HOUSE_BONUS = 0.05;
const SAME_SPELLING_BONUS = 0.03;
const KIND_BONUS = { town: 0.02, street: 0.01, junction: 0.005, business: 0 };
const SETTLEMENT_BONUS = 0.02;
/** How much of what was typed a result must explain. */
const LEAST_SHARE = 0.45;
const SHORTLIST = 150;

export const bestFirst = (a, b) => b.score - a.score || a.metres - b.metres;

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
		const { townsByIndex, fitTown, settingGain } = readSurroundings({
			words,
			weights,
			matches,
			towns,
		});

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
			.sort(bestFirst);
	};
};
