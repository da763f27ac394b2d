import { measureFrom } from "@towtruck/common";

const FIRST_RANGE_M = 750;

/** A fleet seen from a pickup, looking no further out than it has been asked about. */
export const surveyFleet = ({ pickup, limitM, trucksWithin }) => {
	const metresTo = measureFrom(pickup);
	let rangeM = 0;
	let seen = [];

	return {
		metresTo,
		seen: () => seen,

		/** The `count` nearest trucks and any others within `radiusM`, nearest first. */
		nearest(count, radiusM = 0) {
			while (rangeM < limitM && (seen.length < count || rangeM < radiusM)) {
				rangeM = Math.min(Math.max(FIRST_RANGE_M, rangeM * 2, radiusM), limitM);
				seen = trucksWithin(rangeM).toSorted((a, b) => metresTo(a) - metresTo(b));
			}
			return seen.filter((truck, place) => place < count || metresTo(truck) <= radiusM);
		},
	};
};
