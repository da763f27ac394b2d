// Finds the truck that arrives first without routing them all; see docs/matching.md.
import { Refusal, roundedKm } from "@towtruck/common";
import { createRankingMemory } from "./rankingMemory.js";
import { surveyFleet } from "./rankingSurvey.js";

/** So many of the nearest trucks are always in the running. */
const NEAREST_COUNT = 16;
/** Beyond those, a truck must lie within this multiple of the leader's road distance. */
const REACH = 1.15;
/** A gain too small to be worth looking for. */
const TIE_S = 4;
/** On drives longer than this, estimates can be minutes too high. */
const LONG_DRIVE_S = 600;
/** When so many of the nearest have no route, it is the pickup that is cut off. */
const MOST_WITHOUT_ROUTE = 256;
const LARGEST_ROUND = 192;
const CONSIDERED_COUNT = 10;

const leaderOf = (trucks, tripOf) => {
	let leader = null;
	for (const truck of trucks) {
		const trip = tripOf(truck);
		if (trip && (!leader || trip.duration_s < leader.duration_s))
			leader = { truck, ...trip };
	}
	return leader;
};

const outcomeOf = trip => {
	if (trip === undefined) return "too_far";
	return trip === null ? "no_route" : "slower";
};

/** The winner, then the nearest of the trucks that it beat, for the operator to read. */
const explain = (winner, fleet, tripOf) =>
	[...new Set([winner, ...fleet.nearest(CONSIDERED_COUNT)])]
		.filter(Boolean)
		.slice(0, CONSIDERED_COUNT)
		.map(truck => ({
			id: truck.id,
			straight_km: roundedKm(fleet.metresTo(truck)),
			eta_s: tripOf(truck)?.duration_s ?? null,
			outcome: truck === winner ? "fastest" : outcomeOf(tripOf(truck)),
		}));

export const createRanking = ({ roads }) => {
	const memoryOf = createRankingMemory();

	/** `trucksWithin(metres)` gives the trucks that may be asked, up to `limitM` away. */
	const findFastest = async ({ pickup, limitM, trucksWithin }) => {
		const fleet = surveyFleet({ pickup, limitM, trucksWithin });
		const { tripOf, learn } = memoryOf(pickup);

		const route = truck =>
			learn([truck], async ([from]) => {
				try {
					return [await roads.route({ from, to: pickup, truckType: from.truck_type })];
				} catch (error) {
					if (error instanceof Refusal) return [null];
					throw error;
				}
			});

		const estimate = round =>
			learn(round, standing => roads.estimate({ trucks: standing, to: pickup }));

		const isUntried = truck => tripOf(truck) === undefined;
		const isOnlyEstimated = truck =>
			Boolean(tripOf(truck)) && tripOf(truck).polyline === undefined;

		const challengersTo = leader => {
			if (!leader) return fleet.nearest(MOST_WITHOUT_ROUTE);
			const furthest = (leader.duration_s - TIE_S) * roads.topSpeedMps;
			return fleet
				.nearest(NEAREST_COUNT, leader.distance_m * REACH)
				.filter(truck => fleet.metresTo(truck) < furthest);
		};

		const standings = () => {
			const seen = fleet.seen();
			const leader = leaderOf(seen, tripOf);
			const challengers = challengersTo(leader);
			// Looking further out may have turned up a truck that is remembered to be faster.
			return seen === fleet.seen() ? { leader, challengers } : standings();
		};

		// The nearest truck often wins, and its route rules most of the others out.
		await Promise.all(fleet.nearest(1).filter(isUntried).map(route));
		for (let size = NEAREST_COUNT; ; size = Math.min(size * 2, LARGEST_ROUND)) {
			const { leader, challengers } = standings();
			const round = challengers.filter(isUntried).slice(0, size);
			const doubtful =
				leader?.duration_s > LONG_DRIVE_S ? challengers.filter(isOnlyEstimated) : [];
			if (round.length > 0) {
				await estimate(round);
			} else if (leader && leader.polyline === undefined) {
				// An estimate wins only once a full route has confirmed it.
				await route(leader.truck);
			} else if (doubtful.length > 0) {
				await Promise.all(doubtful.map(route));
			} else {
				const { truck, duration_s, ...line } = leader ?? {};
				return {
					best: leader && { id: truck.id, eta_s: duration_s, ...line },
					considered: explain(truck, fleet, tripOf),
				};
			}
		}
	};

	return { findFastest };
};
