import { metresBetween } from "@towtruck/common";
import { wordsOf } from "../words.js";
import { fitName } from "./fit.js";

const WIDER_TOWN_QUALITY = 0.7;
const NEXT_TOWN = { quality: 0.5, metres: 2500 };
const SETTING_QUALITY = 0.7;
const LEAST_COVER = { town: 0.3, area: 0.6 };
const MOST_TOWNS = 12;

const byFit = (a, b) => b.fit.score - a.fit.score;

/** Reads the typed words that say where a place is, as opposed to what it is called. */
export const readSurroundings = ({ words, weights, matches, towns }) => {
	const namedTowns = matches
		.filter(({ index, fit }) => index < towns.length && fit.cover >= LEAST_COVER.town)
		.sort(byFit);
	const townsByIndex = new Map(namedTowns.toReversed().map(town => [town.index, town]));
	const surelyNamed = namedTowns
		.filter(({ fit }) => fit.cover === 1)
		.slice(0, MOST_TOWNS);
	const areas = matches
		.filter(({ entry, fit }) => entry.kind === "area" && fit.cover >= LEAST_COVER.area)
		.sort(byFit)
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

	return { townsByIndex, fitTown, settingGain };
};
