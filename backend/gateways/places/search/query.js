import { hasHan, withoutDigraphs } from "../fold.js";
import {
	isBuildingPart,
	isFiller,
	isNumber,
	isStockWord,
	joinWords,
	maskWhere,
	runsOf,
	spellingsOf,
} from "../words.js";

/** The share of one word that each way of missing its spelling loses. */
const LOSS = {
	respelled: 0.02,
	begun: 0.2,
	swapped: 0.23,
	slip: 0.25,
	cutShort: 0.3,
	twoSlips: 0.45,
};
const MOST_RESPELLINGS = 48;
const MOST_SLIP_SEARCHES = 10;
const LEAST_LETTERS = { slip: 4, twoSlips: 8, begun: 2, cutShort: 4 };
const MOST_LETTERS_WITH_SLIPS = 32;

const weightOf = ({ word }) => {
	if (isFiller(word)) return 0.25;
	if (/\d/.test(word)) return 1;
	return hasHan(word) || word.length < 3 ? 0.5 : 1;
};

/** Whether `b` is `a` with at most so many letters added, dropped, changed or swapped. */
export const isWithinSlips = (a, b, slips) => {
	if (Math.abs(a.length - b.length) > slips) return false;
	if (a === b || slips === 0) return a === b;
	let at = 0;
	while (a[at] === b[at]) at += 1;
	const after = (inA, inB) =>
		isWithinSlips(a.slice(at + inA), b.slice(at + inB), slips - 1);
	const isSwap = a[at] === b[at + 1] && a[at + 1] === b[at];
	return after(1, 1) || after(1, 0) || after(0, 1) || (isSwap && after(2, 2));
};

const isShuffled = (a, b) => String([...a].sort()) === String([...b].sort());

const respellingsOf = tokens =>
	tokens
		.map(spellingsOf)
		.reduce(
			(runs, spellings) =>
				runs
					.flatMap(sofar => spellings.map(each => [...sofar, each]))
					.slice(0, MOST_RESPELLINGS),
			[[]],
		)
		.map(joinWords);

const slipsAllowedIn = (words, term, start) => {
	const isLetters = words.length <= 2 && words.every(word => /^[a-z]{3,}$/.test(word));
	if (!isLetters || start >= MOST_SLIP_SEARCHES || term.length > MOST_LETTERS_WITH_SLIPS)
		return 0;
	return words.length === 1 && term.length >= LEAST_LETTERS.twoSlips ? 2 : 1;
};

/** Works out the terms that each run of typed tokens may stand for. */
export const readQuery = tokens => {
	const words = tokens.map(({ word }) => word);
	// The "str" of "7, str. 10" is a building, and no part of a street's name.
	const isInNumber = (word, at) =>
		isBuildingPart(word) &&
		word.length > 2 &&
		[at - 1, at + 1].every(each => isNumber(words[each] ?? ""));
	const unusable = maskWhere(words, isInNumber);
	const usable = runsOf(tokens).filter(({ mask }) => !(mask & unusable));
	const runs = usable.map(({ run, mask, start }) => {
		const spellings = respellingsOf(run);
		// A contraction such as "б-р" is one word.
		if (run.length === 2 && run[1].gap === "-")
			spellings.push(...spellingsOf({ word: spellings[0] }));
		const [term] = spellings;
		const end = start + run.length;
		// A house number may follow a name that is still half typed.
		const isLast = words.slice(end).every(isNumber);
		const least = words.length === 1 ? 1 : LEAST_LETTERS[isLast ? "begun" : "cutShort"];
		const mayBeBegun = /^[a-z]+$/.test(words[end - 1]) && term.length >= least;
		return {
			mask,
			size: run.length,
			isBareNumber:
				run.every(({ kind }) => kind === "number") && tokens[end]?.kind !== "word",
			term,
			spellings,
			prefixes: mayBeBegun ? [...new Set([term, withoutDigraphs(term)])] : [],
			prefixLoss: isLast ? LOSS.begun : LOSS.cutShort,
			slips: slipsAllowedIn(words.slice(start, end), term, start),
		};
	});
	return { tokens, words, weights: tokens.map(weightOf), runs };
};

const lossOf = (run, term, lead) => {
	if (run.term === term) return 0;
	if (run.spellings.includes(term)) return LOSS.respelled;
	// What was typed must reach the last word of a term to count for it.
	const isBegun = run.prefixes.some(each => each.length > lead && term.startsWith(each));
	if (isBegun && run.prefixLoss < LOSS.swapped) return run.prefixLoss;
	if (run.slips > 0 && isWithinSlips(run.term, term, 1) && !/\d/.test(term)) {
		if (isShuffled(run.term, term)) return LOSS.swapped;
		if (
			run.term.length >= LEAST_LETTERS.slip ||
			(isStockWord(term) && term.length > run.term.length)
		)
			return LOSS.slip;
	}
	if (isBegun) return run.prefixLoss;
	const mayHaveTwo = run.slips > 1 && !run.isKnown;
	return mayHaveTwo && isWithinSlips(run.term, term, 2) ? LOSS.twoSlips : null;
};

/**
 * How well a typed run stands for a term, from 1 down, or 0 if it does not. `lead` is the
 * term's length before its last word.
 */
export const qualityOf = (run, term, lead = 0) => {
	const loss = lossOf(run, term, lead);
	return loss === null ? 0 : 1 - loss / run.size;
};
