import { measureFrom } from "@towtruck/common";
import { addTo } from "../shapes.js";
import { isFiller, maskWhere } from "../words.js";
import { sumOver, UNTYPED_NAME_COST } from "./fit.js";
import { qualityOf } from "./query.js";
import { AREA_QUALITY } from "./surroundings.js";
import { areaOf } from "./termIndex.js";

const SHORTLIST = { places: 48, perToken: 4, towns: 16, areas: 12 };
const NEXT_TOWN = { quality: 0.9, halvedAtM: 12_000 };
const WORST_LAG = 0.8;
const MOST_FOCUSES = 4;
/** A bare number, or a word that many names share, says little about which is meant. */
const COMMON_POSTINGS = 40;
const VAGUE_COST = 0.6;
const WHOLE_NAME = 0.95;
const EXACT_QUALITY = 0.95;
const LEAST_TOWN_SHARE = 0.3;
const LEAST_FOCUS_PROMISE = 0.45;

const withALetterLess = word =>
	Array.from(word, (_, at) => word.slice(0, at) + word.slice(at + 1));

const slipVariantsOf = ({ term, slips, isKnown }) => {
	const shorter = withALetterLess(term);
	return [
		term,
		...shorter,
		...(slips > 1 && !isKnown ? shorter.flatMap(withALetterLess) : []),
	];
};

/** A quick guess at an entry's score, from the terms that found it. */
const promiseOf = (finds, weights) => {
	let [typed, telling, gain, doubt, share] = [0, 0, 0, 0, 0];
	if (finds.length > 1) finds.sort((a, b) => b.worth - a.worth || b.share - a.share);
	for (const find of finds) {
		if (find.mask & typed) continue;
		typed |= find.mask;
		const worth = find.quality * sumOver(find.mask, weights);
		gain += worth;
		if (find.isVague) doubt += worth * VAGUE_COST;
		else telling |= find.mask;
		share += find.share;
	}
	const cost = share < WHOLE_NAME ? doubt + UNTYPED_NAME_COST * (1 - share) : 0;
	return { typed, telling, share, promise: gain - cost };
};

/** Sorts the items, and gives the first few. */
const bestOf = (items, count) =>
	items.sort((a, b) => b.promise - a.promise || a.metres - b.metres).slice(0, count);

/** The most promising places, and for each token the best few that it singles out. */
const contendersOf = (places, tokenCount) => {
	const leaders = bestOf(places, SHORTLIST.places).filter(
		({ promise }, _, [best]) => promise > best.promise - WORST_LAG,
	);
	const singledOut = Array.from({ length: tokenCount }, (_, at) =>
		places.filter(({ telling }) => telling & (1 << at)).slice(0, SHORTLIST.perToken),
	);
	return [...new Set([...leaders, ...singledOut.flat()])];
};

/**
 * The numbers of the entries that are worth reading for a query, as `places`, `towns` and
 * `areas`. It looks around `near`, and then around the `hints` and any town that is named.
 */
export const findCandidates = (index, { runs, words, weights }, near, hints) => {
	const findsById = new Map();

	const collect = (focus, termsOf) => {
		const wanted = runs.flatMap(run =>
			[...new Set(termsOf(run))]
				.map(term => ({ run, term, quality: qualityOf(run, term) }))
				.filter(({ quality }) => quality > 0),
		);
		const terms = wanted.map(({ term }) => term);
		index.postingsOf(terms, focus).forEach((postings, at) => {
			const { run, term, quality } = wanted[at];
			if (term === run.term && postings.length > 0) run.isKnown = true;
			const worth = quality ** 4 * sumOver(run.mask, weights);
			const isVague = postings.length > COMMON_POSTINGS || run.isBareNumber;
			for (const posting of postings) {
				const { id, share } = posting;
				addTo(findsById, id, { posting, mask: run.mask, share, quality, worth, isVague });
			}
		});
	};
	const likeWordsOf = run =>
		run.slips > 0 ? (run.likeWords ??= index.wordsLike(slipVariantsOf(run))) : [];
	const likePairsOf = pair => {
		const [first, second] = runs.filter(
			({ size, mask }) => size === 1 && mask & pair.mask,
		);
		return [
			...likeWordsOf(first).map(word => word + second.term),
			...likeWordsOf(second).map(word => first.term + word),
		];
	};
	const guessesAround = (run, focus) => [
		...(run.farCompletions ??= run.prefixes.flatMap(index.farCompletionsOf)),
		...run.prefixes.flatMap(prefix => index.completionsAround(prefix, focus)),
		...likeWordsOf(run),
		// Where both words are common, as in "Duoglas Street", only the pair finds the name.
		...(run.slips > 0 && run.size === 2 ? likePairsOf(run) : []),
	];
	const metresFromNear = measureFrom(near);
	const judged = isWanted =>
		[...findsById.values()]
			.filter(([{ posting }]) => isWanted(posting.kind))
			.map(finds => {
				const { id, town, lat, lng } = finds[0].posting;
				const metres = metresFromNear(finds[0].posting);
				const { typed, telling, share, promise } = promiseOf(finds, weights);
				return { id, town, lat, lng, metres, typed, telling, share, promise };
			});

	// Exact terms come first, since a word that exists is less likely to hold two slips.
	collect(near, run => run.spellings);
	collect(near, run => guessesAround(run, near));
	const namedTowns = judged(kind => kind === "town").filter(
		({ share }) => share >= LEAST_TOWN_SHARE,
	);
	const towns = bestOf(namedTowns, SHORTLIST.towns);

	const seen = new Set([String(areaOf(near))]);
	const isAllTyped = ({ typed }) => typed === 2 ** weights.length - 1;
	const settings = towns.filter(
		town => town.promise > LEAST_FOCUS_PROMISE && !isAllTyped(town),
	);
	// In a country, nearly any word is part of some hamlet's name. There is no need to look
	// there once a place explains every word, by itself or with a town that fits better.
	const nameWords = maskWhere(words, word => !isFiller(word) && !/\d/.test(word));
	const isOutdone = setting =>
		judged(kind => kind !== "area").some(({ typed, share, promise, town }) => {
			if (share < WHOLE_NAME || promise < EXACT_QUALITY * sumOver(typed, weights))
				return false;
			const own = towns.find(each => each.id === town && each.promise > setting.promise);
			return ((typed | (own?.typed ?? 0)) & nameWords) === nameWords;
		});
	for (const focus of [...hints, ...settings]) {
		const area = String(areaOf(focus));
		if (seen.has(area) || seen.size > MOST_FOCUSES) continue;
		if (settings.includes(focus) && isOutdone(focus)) break;
		seen.add(area);
		collect(focus, run =>
			run.mask & focus.typed ? [] : [...run.spellings, ...guessesAround(run, focus)],
		);
	}

	const places = judged(kind => kind !== "area");
	const areas = bestOf(
		judged(kind => kind === "area"),
		SHORTLIST.areas,
	);
	const around = [...hints, ...towns].map(({ id, typed, promise, lat, lng }) => ({
		id,
		typed,
		promise,
		metresTo: measureFrom({ lat, lng }),
	}));
	for (const place of places) {
		let settingPromise = 0;
		for (const { id, typed, promise, metresTo } of around) {
			if (typed & place.typed || promise <= settingPromise) continue;
			const closeness =
				id === place.town
					? 1
					: NEXT_TOWN.quality / (1 + metresTo(place) / NEXT_TOWN.halvedAtM);
			settingPromise = Math.max(settingPromise, promise * closeness);
		}
		const area = areas.find(
			({ typed, share }) => share >= WHOLE_NAME && !(typed & place.typed),
		);
		place.promise += settingPromise + (area?.promise ?? 0) * AREA_QUALITY;
	}
	const idsOf = found => found.map(({ id }) => id);
	return {
		places: idsOf(contendersOf(places, weights.length)),
		towns: idsOf(towns),
		areas: idsOf(areas),
	};
};
