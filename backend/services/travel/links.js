import { townOf } from "./firstGuess.js";

const METRES_PER_DEGREE = 111_195;
const FAST_METRES_PER_SECOND = 19.5;

const TOWNS = Array.from({ length: 16 }, (_, density) => townOf(density));

/** A course's links: where each is, which `quarter` it heads for, and its `seconds` when empty. */
export const linksOf = ({ pairs, seconds, turnSeconds, densities }) => {
	const withTurns = 1 + (turnSeconds / seconds.reduce((a, b) => a + b, 0) || 0);
	const squeeze = Math.cos((pairs[0][0] * Math.PI) / 180);
	return seconds.map((running, index) => {
		const [from, to] = [pairs[index], pairs[index + 1]];
		const north = to[0] - from[0];
		const east = (to[1] - from[1]) * squeeze;
		const metres = Math.sqrt(north * north + east * east) * METRES_PER_DEGREE;
		return {
			lat: (from[0] + to[0]) / 2,
			lng: (from[1] + to[1]) / 2,
			quarter: (north > east ? 0 : 1) + (north > -east ? 0 : 2),
			metres,
			seconds: running && running * withTurns,
			isFast: metres > running * FAST_METRES_PER_SECOND,
			town: TOWNS[densities[index]],
		};
	});
};
