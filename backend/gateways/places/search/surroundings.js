import { metresBetween } from "@towtruck/common";
import { isInBox } from "../shapes.js";
import { runsOf } from "../words.js";
import { sumOver } from "./fit.js";

/** Where addresses name no town, ours is a guess, and the one next door may be as right. */
const GUESSED_TOWN_QUALITY = 0.92;
const WIDER_TOWN_QUALITY = 0.7;
const NEXT_TOWN = { quality: 0.5, metres: 2500 };
const NEXT_POSTCODE = { quality: 0.8, metres: 1500 };
export const AREA_QUALITY = 0.7;
const LEAST_COVER = { ownTown: 0.3, otherTown: 0.5, area: 0.6 };
const POSTCODE = /^(?=.*\d)[a-z\d]{3,10}$/;
const MOST_POSTCODE_TOKENS = 4;

export const NOTHING = { typed: 0, gain: 0 };

/** The runs of tokens that are a postcode on the map, each with its `areas`, largest first. */
export const findPostcodes = (book, { words, weights }) =>
	runsOf(words, MOST_POSTCODE_TOKENS)
		.map(({ run, mask }) => ({ key: run.join(""), typed: mask }))
		.filter(({ key }) => POSTCODE.test(key))
		.map(({ key, typed }) => ({
			key,
			typed,
			gain: sumOver(typed, weights),
			areas: book.postcodes.list(key).toSorted((a, b) => b.size - a.size),
		}))
		.filter(({ areas }) => areas.length > 0)
		.sort((a, b) => b.gain - a.gain || b.typed - a.typed);

/** Reads the typed words that say where a place is, as opposed to what it is called. */
export const readSurroundings = ({ book, fit, candidates, postcodes }) => {
	const towns = candidates.towns.map(book.entries.get);
	const areas = candidates.areas.map(book.entries.get);

	/** The place's own town, or failing that one that it lies in or beside. */
	const fitTown = (place, used) => {
		const own = book.entries.get(place.town);
		const ownFit = own && fit(own.spellings, used);
		if (ownFit?.cover >= LEAST_COVER.ownTown)
			return { typed: ownFit.typed, gain: ownFit.score };
		return fitOtherTown(place, used);
	};

	const fitOtherTown = (place, used) => {
		let best = NOTHING;
		for (const town of towns.filter(({ id }) => id !== place.id)) {
			const beyondM = metresBetween(town, place) - town.reachM;
			const { typed, cover, score } = fit(town.spellings, used);
			if (beyondM > NEXT_TOWN.metres || cover < LEAST_COVER.otherTown) continue;
			const quality = beyondM < 0 ? WIDER_TOWN_QUALITY : NEXT_TOWN.quality;
			const gain = score * (place.isTownGuessed ? GUESSED_TOWN_QUALITY : quality);
			if (gain > best.gain) best = { typed, gain };
		}
		return best;
	};

	/** The typed postcodes that the place has, or lies close to. */
	const fitPostcodes = (place, used) =>
		postcodes.flatMap(({ typed, gain, areas: parts }) => {
			if (typed & used) return [];
			const isOwn = ({ streetIds, town }) =>
				town === place.id || streetIds.includes(place.id);
			if (parts.some(isOwn)) return { typed, gain };
			const isClose = part =>
				metresBetween(part, place) < part.reachM + NEXT_POSTCODE.metres;
			return parts.some(isClose) ? { typed, gain: gain * NEXT_POSTCODE.quality } : [];
		});

	/** What else people add: a district as well as the town, the province and the country. */
	const fitWider = (place, used, hasTown) => {
		let { typed, gain } = hasTown ? fitOtherTown(place, used) : NOTHING;
		for (const { spellings, box } of areas) {
			// An address may name one twice, as in "New York, NY".
			for (let more; (more = fit(spellings, used | typed)).cover >= LEAST_COVER.area;) {
				if (box && !isInBox(place, box)) break;
				typed |= more.typed;
				gain += more.gain * AREA_QUALITY;
			}
		}
		return { typed, gain };
	};

	return { fitTown, fitPostcodes, fitWider };
};
