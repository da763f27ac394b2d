import SearchableMap from "minisearch/SearchableMap";
import { addTo } from "../shapes.js";
import {
	forEachRun,
	hasHan,
	isNumber,
	joinWords,
	maskOf,
	romanised,
	withoutDigraphs,
	wordsOf,
} from "../words.js";
import { spellingsOf, swapsOf } from "./spellings.js";

/** The share of one word that each way of missing its spelling loses. */
const LOSS = {
	respelled: 0.02,
	begun: 0.2,
	swapped: 0.23,
	slip: 0.25,
	cutShort: 0.3,
	twoSlips: 0.45,
};
const MOST_SLIP_SEARCHES = 8;
const POSTING_SIZE = 3;
const COMMON = { share: 0.02, names: 200 };

const spellingsOfNames = names => {
	const spellings = [...names, ...names.filter(hasHan).map(romanised)]
		.map(wordsOf)
		.flatMap(words => [words, words.map(withoutDigraphs)])
		.filter(words => words.length > 0);
	return new Map(spellings.map(words => [words.join(" "), words])).values();
};

/**
 * Lists every name as `[entry, ...word lengths]`, and every run of its words as a term.
 * A term's postings are triples: the name, a mask of the words that the run covers, and
 * the length of the run before its last word.
 */
export const indexNames = entries => {
	const names = [];
	const terms = new Map();
	entries.forEach((entry, entryIndex) => {
		for (const words of spellingsOfNames(entry.names)) {
			const runs = new Map([[maskOf(0, words.length), words]]);
			forEachRun(words, (run, mask) => runs.set(mask, run));
			for (const [mask, run] of runs) {
				const term = joinWords(run);
				addTo(terms, term, [names.length, mask, term.length - run.at(-1).length]);
			}
			names.push([entryIndex, ...words.map(word => word.length)]);
		}
	});
	return {
		names,
		terms: Array.from(terms, ([term, postings]) => [term, postings.flat()]),
	};
};

const respellings = run =>
	run
		.reduce(
			(runs, word) =>
				runs.flatMap(sofar => spellingsOf(word).map(each => [...sofar, each])),
			[[]],
		)
		.map(joinWords);

/** Calls `find(postings, loss, typedLength?)` for each term that a typed run may mean, best first. */
const lookUp = (tree, run, { isLast, isOnly, mayHaveSlips }, find) => {
	const [term, ...others] = respellings(run);
	const exact = tree.get(term);
	find(exact, 0);
	for (const other of others) find(tree.get(other), LOSS.respelled);
	if (isNumber(run.at(-1)) || hasHan(term)) return;

	if (isOnly || term.length >= (isLast ? 2 : 4)) {
		for (const prefix of new Set([term, withoutDigraphs(term)])) {
			for (const postings of tree.atPrefix(prefix).values()) {
				find(postings, isLast ? LOSS.begun : LOSS.cutShort, prefix.length);
			}
		}
	}
	if (term.length < 3 || run.some(isNumber)) return;
	for (const swapped of swapsOf(term)) find(tree.get(swapped), LOSS.swapped);
	if (term.length < 4 || run.length > 1 || !mayHaveSlips) return;
	const allowed = term.length >= 8 && !exact ? 2 : 1;
	for (const [found, [postings, slips]] of tree.fuzzyGet(term, allowed)) {
		if (!/\d/.test(found))
			find(postings, slips === 1 ? LOSS.slip : LOSS.twoSlips, term.length);
	}
};

/**
 * Gives `match(words)`: for each name that shares something with the typed words, its
 * hits as `{ typed, named, quality }`, where `typed` and `named` are masks of words.
 */
export const createMatcher = (names, terms) => {
	const tree = SearchableMap.from(terms);
	const commonSize = POSTING_SIZE * Math.max(COMMON.names, COMMON.share * names.length);
	const isCommon = ({ postings }) => postings.length > commonSize;

	return words => {
		const finds = [];
		forEachRun(words, (run, typed, start) => {
			const seen = new Set();
			const place = {
				// A house number may follow a name that is still half typed.
				isLast: words.slice(start + run.length).every(isNumber),
				isOnly: words.length === 1,
				mayHaveSlips: start < MOST_SLIP_SEARCHES,
			};
			lookUp(tree, run, place, (postings, loss, typedLength = Infinity) => {
				if (!postings || seen.has(postings)) return;
				seen.add(postings);
				finds.push({ postings, typed, typedLength, quality: 1 - loss / run.length });
			});
		});

		// A word such as "Via" or "Road" adds to the names found by others, and finds none.
		const hitsByName = new Map();
		for (const find of finds.sort((a, b) => isCommon(a) - isCommon(b))) {
			const { postings, typed, typedLength, quality } = find;
			for (let at = 0; at < postings.length; at += POSTING_SIZE) {
				const [name, named] = [postings[at], postings[at + 1]];
				// What was typed must reach the last word of a run to count for it.
				if (typedLength <= postings[at + 2]) continue;
				const isWanted =
					!isCommon(find) ||
					hitsByName.has(name) ||
					named === maskOf(0, names[name].length - 1);
				if (isWanted) addTo(hitsByName, name, { typed, named, quality });
			}
		}
		return hitsByName;
	};
};
