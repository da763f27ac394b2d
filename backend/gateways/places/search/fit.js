import { isNumber, isStockWord, maskOf, maskWhere, termsOf } from "../words.js";
import { qualityOf } from "./query.js";

// A score counts the typed words that a place explains: about 1 for each.
export const UNTYPED_NAME_COST = 0.7;
const BROKEN_NAME_COST = 0.02;
const INTERRUPTION_COST = 0.3;

export const NO_FIT = { typed: 0, gain: 0, cover: 0, score: -Infinity };

export const sumOver = (mask, values) => {
	let sum = 0;
	for (let rest = mask, at = 0; rest; rest >>= 1, at += 1)
		if (rest & 1) sum += values[at];
	return sum;
};

/** The clear bits between a mask's lowest and highest set bits. */
const gapsIn = mask => maskOf(0, 32 - Math.clz32(mask)) & -(mask & -mask) & ~mask;

/** Takes the best hits on a name that use no word twice, on either side. */
const fitHits = ({ hits, ownWords }, weights, used) => {
	let [typed, named, gain, cover, pieces] = [0, 0, 0, 0, 0];
	for (const hit of hits) {
		if (hit.typed & (typed | used) || hit.named & named) continue;
		typed |= hit.typed;
		named |= hit.named;
		gain += hit.quality * sumOver(hit.typed, weights);
		cover += hit.share;
		pieces += 1;
	}
	// "Avenue" alone does not make "Edore Avenue" into "93rd Avenue".
	const isTelling = !ownWords || named & ownWords || typed === maskOf(0, weights.length);
	if (!typed || !isTelling) return NO_FIT;
	const score =
		gain -
		UNTYPED_NAME_COST * (1 - cover) -
		BROKEN_NAME_COST * (pieces - 1) -
		INTERRUPTION_COST * sumOver(gapsIn(typed), weights);
	return { typed, gain, cover, score };
};

/**
 * Gives `fit(spellings, used)`: how well the best of a place's names explains the tokens
 * that are not yet `used`. `typed` is a mask of those, and `cover` the share of the name.
 */
export const createFitter = ({ runs, weights }) => {
	const hitsBySpelling = new Map();
	const allTyped = maskOf(0, weights.length);

	const findHits = spelling => {
		const words = spelling.split(" ");
		// The 8 of "North Quay A8" means nothing without its letter, and may be a house.
		const roadNumbers = maskWhere(
			words,
			(word, at) => isNumber(word) && /^[a-z]$/.test(words[at - 1] ?? ""),
		);
		const splitsRoadNumber = named =>
			(named & roadNumbers) === named || (named << 1) & roadNumbers & ~named;
		const hits = [];
		for (const { term, mask: named, share, lead } of termsOf(words)) {
			if (splitsRoadNumber(named)) continue;
			for (const run of runs) {
				const quality = qualityOf(run, term, lead);
				if (quality === 0) continue;
				const worth = quality ** 4 * sumOver(run.mask, weights);
				// In "83-23 83rd Street", the street's number is the later of the two.
				const order = isNumber(term) ? -run.mask : run.mask;
				hits.push({ typed: run.mask, named, share, quality, worth, order });
			}
		}
		hits.sort((a, b) => b.worth - a.worth || a.order - b.order);
		return { hits, ownWords: maskWhere(words, word => !isStockWord(word)) };
	};

	return (spellings, used = 0) => {
		let best = NO_FIT;
		if (used === allTyped) return best;
		for (const spelling of spellings) {
			if (!hitsBySpelling.has(spelling)) hitsBySpelling.set(spelling, findHits(spelling));
			const fit = fitHits(hitsBySpelling.get(spelling), weights, used);
			if (fit.score > best.score) best = fit;
		}
		return best;
	};
};
