import { hasHan, isNumber, maskOf } from "../words.js";
import { isFiller } from "./spellings.js";

// A score counts the typed words that a place explains: about 1 for each.
const UNTYPED_NAME_COST = 0.7;
const BROKEN_NAME_COST = 0.02;
const INTERRUPTION_COST = 0.3;

export const weightOf = word => {
	if (isFiller(word)) return 0.25;
	if (isNumber(word)) return 1;
	return hasHan(word) || word.length < 3 ? 0.5 : 1;
};

export const sumOver = (mask, values, offset = 0) => {
	let sum = 0;
	for (let rest = mask, at = offset; rest; rest >>= 1, at += 1)
		if (rest & 1) sum += values[at];
	return sum;
};

/** The clear bits between a mask's lowest and highest set bits. */
const gapsIn = mask => maskOf(0, 32 - Math.clz32(mask)) & -(mask & -mask) & ~mask;

/** Takes the best hits on a name that use no word twice, on either side. */
export const fitName = (name, hits, weights, used = 0) => {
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
