import SearchableMap from "minisearch/SearchableMap";
import { forEachRun, hasHan, isNumber, joinWords, romanised, wordsOf } from "../words.js";
import { spellingsOf, swapsOf } from "./spellings.js";

const QUALITY = {
	exact: 1,
	respelled: 0.97,
	begun: 0.8,
	cutShort: 0.7,
	slip: 0.75,
	slips: 0.55,
};
const MOST_SLIP_SEARCHES = 8;
const POSTING_SIZE = 3;

/**
 * Lists every name as `[entry, ...word lengths]`, and every run of its words as a term.
 * A term's postings are triples: the name, a mask of the words that the run covers, and
 * the length of the run before its last word.
 */
export const indexNames = entries => {
	const names = [];
	const terms = new Map();
	entries.forEach((entry, entryIndex) => {
		const spellings = [...entry.names, ...entry.names.filter(hasHan).map(romanised)];
		const distinct = new Map(
			spellings.map(wordsOf).map(words => [words.join(" "), words]),
		);
		for (const words of distinct.values()) {
			forEachRun(words, (run, mask) => {
				const term = joinWords(run);
				if (!terms.has(term)) terms.set(term, []);
				terms.get(term).push(names.length, mask, term.length - run.at(-1).length);
			});
			names.push([entryIndex, ...words.map(word => word.length)]);
		}
	});
	return { names, terms: [...terms] };
};

const respellings = run =>
	run
		.reduce(
			(runs, word) =>
				runs.flatMap(sofar => spellingsOf(word).map(each => [...sofar, each])),
			[[]],
		)
		.map(joinWords);

/**
 * Gives `match(words)`: for each name that shares something with the typed words, its
 * hits as `{ typed, named, quality }`, where `typed` and `named` are masks of words.
 */
export const createMatcher = terms => {
	const tree = SearchableMap.from(terms);

	return words => {
		const hitsByName = new Map();
		let slipSearches = 0;

		forEachRun(words, (run, typed, start) => {
			const seen = new Set();
			const note = (postings, quality, typedLength = Infinity) => {
				if (!postings || seen.has(postings)) return;
				seen.add(postings);
				for (let at = 0; at < postings.length; at += POSTING_SIZE) {
					// What was typed must reach the last word of a run to count for it.
					if (typedLength <= postings[at + 2]) continue;
					const hit = { typed, named: postings[at + 1], quality };
					const hits = hitsByName.get(postings[at]);
					if (hits) hits.push(hit);
					else hitsByName.set(postings[at], [hit]);
				}
			};

			const [term, ...others] = respellings(run);
			const exact = tree.get(term);
			note(exact, QUALITY.exact);
			for (const other of others) note(tree.get(other), QUALITY.respelled);
			if (isNumber(run.at(-1)) || hasHan(term)) return;

			// A house number may follow a name that is still half typed.
			const isLast = words.slice(start + run.length).every(isNumber);
			if (term.length >= (isLast && words.length === 1 ? 1 : isLast ? 2 : 4)) {
				for (const postings of tree.atPrefix(term).values()) {
					note(postings, isLast ? QUALITY.begun : QUALITY.cutShort, term.length);
				}
			}
			if (term.length < 3 || run.some(isNumber)) return;
			for (const swapped of swapsOf(term)) {
				note(tree.get(joinWords(wordsOf(swapped))), QUALITY.slip + 0.02);
			}
			if (term.length < 4 || run.length > 1 || (slipSearches += 1) > MOST_SLIP_SEARCHES)
				return;
			const allowed = term.length >= 8 && !exact ? 2 : 1;
			for (const [found, [postings, slips]] of tree.fuzzyGet(term, allowed)) {
				if (/\d/.test(found)) continue;
				note(postings, slips === 1 ? QUALITY.slip : QUALITY.slips, term.length);
			}
		});
		return hitsByName;
	};
};
