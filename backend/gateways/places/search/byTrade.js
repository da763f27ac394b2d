import { metresBetween } from "@towtruck/common";
import { phrasesUnder } from "../languages/index.js";
import { wordsOf } from "../tokens.js";
import { FURTHEST_TRADE_M, TRADES } from "../trades.js";
import { joinWords, runsOf } from "../words.js";
import { isWhole, resultOf, rounded, tokensOutside } from "./answers.js";
import { sumOver } from "./fit.js";
import { isWithinSlips, readQuery } from "./query.js";

const LONGEST_PHRASE = 4;
const SLIP = { leastLetters: 7, quality: 0.8 };
const LISTED = 8;
/** A trade's stand-in comes first when there is none of the trade itself this near. */
const NEAR_ENOUGH_M = 15_000;
/** "Garage" is the nearest garage, but "Station Road" is a street before it is a station. */
const BONUS = { alone: 0.035, besideAPlace: -0.12, standIn: -0.01 };
const LEAST_ANCHOR_COVER = 0.6;

const TRADE_BY_TERM = new Map(
	Object.keys(TRADES).flatMap(name =>
		phrasesUnder("trades", name).map(phrase => [joinWords(wordsOf(phrase)), name]),
	),
);

const TERMS = [...TRADE_BY_TERM.keys()];

const readTerm = words => {
	const term = joinWords(words);
	const name = TRADE_BY_TERM.get(term) ?? TRADE_BY_TERM.get(term.replace(/s$/, ""));
	if (name) return { name, quality: 1 };
	// A stray letter or a number beside the word is no slip.
	if (term.length < SLIP.leastLetters || !words.every(word => /^[a-z]{3,}$/.test(word)))
		return null;
	const like = TERMS.find(each => isWithinSlips(term, each, 1));
	return like ? { name: TRADE_BY_TERM.get(like), quality: SLIP.quality } : null;
};

/** The longest run of tokens that names a trade, as `{ name, typed, gain }`. */
export const findTrade = ({ words, weights }) =>
	runsOf(words, LONGEST_PHRASE)
		.flatMap(({ run, mask }) => {
			const { name, quality } = readTerm(run) ?? {};
			return name ? { name, typed: mask, gain: quality * sumOver(mask, weights) } : [];
		})
		.sort((a, b) => b.gain - a.gain)[0];

/** "Petrol station", or "supermarket near Vaduz": the nearest of a trade to the rest of the query. */
export const rankByTrade = ({ book }, tokens, near, rank) => {
	const query = readQuery(tokens);
	const trade = findTrade(query);
	if (!trade) return [];
	const rest = tokensOutside(tokens, trade.typed);
	const [anchor] = rest.length > 0 ? rank(rest, near) : [];
	if (
		rest.length > 0 &&
		!(anchor && isWhole(anchor) && anchor.cover >= LEAST_ANCHOR_COVER)
	)
		return [];

	const centre = anchor?.results[0] ?? near;
	const fillers = sumOver(~trade.typed & (2 ** tokens.length - 1), query.weights);
	const score =
		trade.gain + (anchor ? anchor.score + BONUS.besideAPlace : fillers + BONUS.alone);
	const nearest = name =>
		name
			? book.trade(name).nearest(centre, { count: LISTED, withinM: FURTHEST_TRADE_M })
			: [];
	const own = nearest(trade.name);
	const isOwnNear = own.length > 0 && metresBetween(own[0], centre) < NEAR_ENOUGH_M;
	const answerOf = bonus => place => ({
		score: rounded(score + bonus),
		metres: metresBetween(place, centre),
		unread: [],
		results: [resultOf("business", place.label, place)],
	});
	const standIns = nearest(TRADES[trade.name].standIn);
	return [
		...own.map(answerOf(0)),
		...standIns.map(answerOf(isOwnNear ? BONUS.standIn : 0)),
	];
};
