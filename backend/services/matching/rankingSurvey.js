import { measureFrom } from "@towtruck/common";

const FIRST_RANGE_M = 750;

/** A fleet seen from a pickup, looking no further out than it has been asked about. */
export const surveyFleet = ({ pickup, limitM, trucksWithin }) => {
	const metresTo = measureFrom(pickup);
	let rangeM = 0;
	let seen = [];
	let distances = [];

	return {
		metresTo,
		seen: () => seen,

		/** The `count` nearest trucks and any others within `radiusM`, nearest first. */
		nearest(count, radiusM = 0) {
			while (rangeM < limitM && (seen.length < count || rangeM < radiusM)) {
				rangeM = Math.min(Math.max(FIRST_RANGE_M, rangeM * 2, radiusM), limitM);
				const outward = trucksWithin(rangeM)
					.map(truck => ({ truck, metres: metresTo(truck) }))
					.sort((a, b) => a.metres - b.metres);
				seen = outward.map(({ truck }) => truck);
				distances = outward.map(({ metres }) => metres);
			}
			return seen.filter((_, place) => place < count || distances[place] <= radiusM);
		},
	};
};
