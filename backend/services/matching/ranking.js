// Finds the truck that arrives first without routing them all; see docs/matching.md.
import { Refusal, roundedKm } from "@towtruck/common";
import { createRankingMemory } from "./rankingMemory.js";
import { surveyFleet } from "./rankingShortlist.js";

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
const FIRST_RANGE_M = 750;
const LARGEST_ROUND = 192;
const CONSIDERED_COUNT = 10;

const byLeast = measure => (a, b) => measure(a) - measure(b);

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
	[...new Set(winner ? [winner, ...fleet.nearest] : fleet.nearest)]
		.slice(0, CONSIDERED_COUNT)
		.map(truck => ({
			id: truck.id,
			straight_km: roundedKm(fleet.metresTo(truck)),
			eta_s: tripOf(truck)?.duration_s ?? null,
			outcome: truck === winner ? "fastest" : outcomeOf(tripOf(truck)),
		}));

export const createRanking = ({ roads }) => {
	const memoryOf = createRankingMemory();

	const findFastest = async ({ pickup, trucks }) => {
		const fleet = surveyFleet(pickup, trucks, NEAREST_COUNT);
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
			if (!leader) return surveyFleet(pickup, trucks, MOST_WITHOUT_ROUTE).nearest;
			const furthest = (leader.duration_s - TIE_S) * roads.topSpeedMps;
			return fleet
				.shortlist(leader.distance_m * REACH)
				.filter(truck => fleet.metresTo(truck) < furthest);
		};

		// The nearest truck usually wins, and its route rules most of the others out.
		if (trucks.length > 0 && tripOf(fleet.nearest[0]) === undefined) {
			await route(fleet.nearest[0]);
		}
		for (let size = NEAREST_COUNT; ; size = Math.min(size * 2, LARGEST_ROUND)) {
			const leader = leaderOf(trucks, tripOf);
			const challengers = challengersTo(leader);
			const round = challengers
				.filter(isUntried)
				.sort(byLeast(fleet.metresTo))
				.slice(0, size);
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

	/** Looks ever further out, until the trucks beyond could not be in the running. */
	const findFastestWithin = async ({ pickup, limitM, trucksWithin }) => {
		for (let rangeM = FIRST_RANGE_M; ; rangeM = Math.min(rangeM * 2, limitM)) {
			const trucks = trucksWithin(rangeM);
			if (trucks.length < NEAREST_COUNT && rangeM < limitM) continue;
			const result = await findFastest({ pickup, trucks });
			const isSettled = result.best
				? result.best.distance_m * REACH <= rangeM
				: trucks.length >= MOST_WITHOUT_ROUTE;
			if (isSettled || rangeM === limitM) return result;
		}
	};

	return { findFastest, findFastestWithin };
};
