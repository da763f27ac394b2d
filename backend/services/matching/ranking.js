// Finds the truck that arrives first without routing them all; see docs/matching.md.
import { Refusal, roundedKm, TRUCKS } from "@towtruck/common";
import { createRankingMemory } from "./rankingMemory.js";
import { surveyFleet } from "./rankingShortlist.js";

/** So many of the nearest trucks are always in the running. */
export const NEAREST_COUNT = 16;
/** Beyond those, a truck must lie within this multiple of the leader's road distance. */
export const REACH = 1.15;
/** A gain too small to be worth looking for. */
const TIE_S = 4;
/** On drives longer than this, estimates can be minutes too high. */
const LONG_DRIVE_S = 600;
const LARGEST_ROUND = 192;
const ENGINE_CALLS_PER_ROUND = 3;
const SMALLEST_CALL = 12;
const CONSIDERED_COUNT = 10;

const byLeast = measure => (a, b) => measure(a) - measure(b);

/** Splits a round into calls that run side by side, each for trucks of one size. */
const splitRound = trucks => {
	const most = Math.max(SMALLEST_CALL, Math.ceil(trucks.length / ENGINE_CALLS_PER_ROUND));
	const open = new Map();
	const calls = [];
	for (const truck of trucks) {
		const { height_m, weight_t } = TRUCKS[truck.truck_type];
		const size = `${height_m},${weight_t}`;
		if (!(open.get(size)?.length < most)) {
			calls.push([]);
			open.set(size, calls.at(-1));
		}
		open.get(size).push(truck);
	}
	return calls;
};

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

		const estimate = call =>
			learn(call, from =>
				roads.estimate({ from, to: pickup, truckType: from[0].truck_type }),
			);

		const isUntried = truck => tripOf(truck) === undefined;
		const isOnlyEstimated = truck =>
			Boolean(tripOf(truck)) && tripOf(truck).polyline === undefined;

		const challengersTo = leader => {
			if (!leader) return trucks;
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
				await Promise.all(splitRound(round).map(estimate));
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
