import { measureFrom } from "@towtruck/common";

/**
 * A fleet seen from a pickup. It is rebuilt on every call for up to thousands of trucks,
 * so it measures on a flat map, and sorts only the few trucks that are asked for.
 */
export const surveyFleet = (pickup, trucks, nearestCount) => {
	const metresTo = measureFrom(pickup);

	const nearest = [];
	let cutoff = Infinity;
	for (const truck of trucks) {
		const metres = metresTo(truck);
		if (metres >= cutoff) continue;
		const place = nearest.findLastIndex(other => other.metres <= metres) + 1;
		nearest.splice(place, 0, { truck, metres });
		if (nearest.length > nearestCount) cutoff = nearest.pop().metres;
	}
	const nearestTrucks = nearest.map(({ truck }) => truck);

	return {
		metresTo,
		nearest: nearestTrucks,
		/** The nearest trucks, and any others within `radius` metres. */
		shortlist: radius =>
			radius < cutoff ? nearestTrucks : trucks.filter(truck => metresTo(truck) <= radius),
	};
};
