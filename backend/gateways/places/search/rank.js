import { bestFirst, isWhole, tokensOutside } from "./answers.js";
import { answerByName } from "./byName.js";
import { answerByPostcode } from "./byPostcode.js";
import { setScene } from "./scene.js";

/** How much of what was typed an answer must explain. */
const LEAST_SHARE = 0.45;
/** `lead` is about what a house that exists is worth over a number that does not. */
const NAMESAKE = { nearM: 5000, farM: 25_000, lead: 0.4 };

/**
 * A country has the same street many times over. If no town was typed, the one by the searcher
 * is meant, even though the map has that number only in one far away.
 */
const withoutFarNamesakes = answers => {
	const nearby = answers.filter(
		({ missing, metres }) => missing && metres < NAMESAKE.nearM,
	);
	const isFarNamesake = ({ entry, hasHouse, metres, score }) =>
		hasHouse &&
		metres > NAMESAKE.farM &&
		nearby.some(
			near =>
				entry && near.entry?.name === entry.name && score - near.score < NAMESAKE.lead,
		);
	return answers.filter(answer => !isFarNamesake(answer));
};

/**
 * The named places and postcodes that explain some tokens, as answers, best and then nearest
 * first. With `isStreetOnly`, numbers are read only as parts of names.
 */
export const rankPlaces = (sources, tokens, near, options = {}) => {
	const scene = setScene(sources, tokens, near, options);
	// Half of "tyre shop" is not enough, or any shop would do.
	const isOnlyTrade =
		scene.trade && tokensOutside(tokens, scene.trade.typed).length === 0;
	const answers = [
		...scene.places.flatMap(entry => answerByName(scene, entry)),
		...scene.postcodes.flatMap(postcode => answerByPostcode(scene, postcode)),
	].filter(
		answer =>
			answer.gain >= LEAST_SHARE * scene.total && (!isOnlyTrade || isWhole(answer)),
	);
	return withoutFarNamesakes(answers).sort(bestFirst);
};
