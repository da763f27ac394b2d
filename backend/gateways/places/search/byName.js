import { listed, roadTitle, whereabouts } from "../labels.js";
import { phrasesUnder } from "../languages/index.js";
import { leastBy } from "../shapes.js";
import { asTyped } from "../tokens.js";
import { spellingOf } from "../words.js";
import { resultOf } from "./answers.js";
import { together } from "./scene.js";
import { NOTHING } from "./surroundings.js";

// Bonuses only break ties: together they are worth less than one slip of the thumb.
export const HOUSE_BONUS = 0.05;
const SAME_SPELLING_BONUS = 0.03;
const KIND_BONUS = { town: 0.02, street: 0.01, junction: 0.005, address: 0, business: 0 };
const SETTLEMENT_BONUS = 0.02;
const FRONTAGE = { quality: 0.8, leastCover: 0.5 };

const EXIT_WORDS = new Set(phrasesUnder("exits"));

const plainly = text => text.normalize("NFKC").toLowerCase();

/** A business may be given with its trade, its street and its number. */
const fitPremises = ({ fit, trade }, { street, number, trades = [] }, used) => {
	const addresses = street ? [street, `${number ?? ""} ${street}`] : [];
	const { typed, gain, cover } = fit(addresses.map(spellingOf), used);
	const frontage = { typed, gain: gain * FRONTAGE.quality };
	const isOfTrade = trades.includes(trade?.name) && !(trade.typed & (used | typed));
	return together(
		cover >= FRONTAGE.leastCover ? frontage : NOTHING,
		isOfTrade ? trade : NOTHING,
	);
};

/** An exit may be given by its name, as in "exit Heath Cross". */
const fitExitWord = ({ tokens, weights }, used) => {
	const at = tokens.findIndex(
		({ word }, each) => EXIT_WORDS.has(word) && !(used & (1 << each)),
	);
	return at < 0 ? NOTHING : { typed: 1 << at, gain: weights[at] };
};

const fitDetail = (scene, entry, used, nameMask) => {
	if (entry.kind === "street") return scene.fitHouse(entry.id, used, nameMask);
	return entry.kind === "junction"
		? fitExitWord(scene, used)
		: fitPremises(scene, entry, used);
};

/** Everything that the tokens beside a name add. A number may be a postcode or a house. */
const readingsAround = (scene, entry, name, town) => {
	const used = name.typed | town.typed;
	return [NOTHING, ...scene.fitPostcodes(entry, used)].map(postcode => {
		const detail = fitDetail(scene, entry, used | postcode.typed, name.typed);
		const sofar = together(town, postcode, detail);
		const rest = together(sofar, scene.fitWider(entry, used | sofar.typed, town.typed));
		const score = name.score + rest.gain + (detail.house ? HOUSE_BONUS : 0);
		return { score, cover: name.cover, ...detail, ...together(name, rest) };
	});
};

const bonusFor = ({ tokens }, { kind, name, population }) => {
	const isSpelledSo =
		kind !== "business" && plainly(asTyped(tokens)).includes(plainly(name));
	return (
		KIND_BONUS[kind] +
		(population ? SETTLEMENT_BONUS : 0) +
		(isSpelledSo ? SAME_SPELLING_BONUS : 0)
	);
};

/** The best reading of the tokens as one named place: an answer, or none. */
export const answerByName = (scene, entry) => {
	const { fit, fitTown } = scene;
	const name = fit(entry.spellings);
	if (!name.typed) return [];
	const readings = readingsAround(scene, entry, name, fitTown(entry, name.typed));
	// A word may fit both the name and the town, so each gets first pick in turn.
	const town = fitTown(entry, 0);
	const lesserName = town.typed & name.typed && fit(entry.spellings, town.typed);
	if (lesserName?.typed) readings.push(...readingsAround(scene, entry, lesserName, town));

	const best = leastBy(readings, ({ score }) => -score);
	const label = listed(roadTitle(entry), whereabouts(entry, scene.townOf(entry)));
	const results = best.house
		? scene.houseResults(entry, best.house)
		: [resultOf(entry.kind, label, best.neighbour ?? entry)];
	return [{ entry, ...scene.answerOf(best, bonusFor(scene, entry), results) }];
};
