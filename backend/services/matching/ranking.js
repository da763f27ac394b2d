// Finds the trucks that arrive first without routing them all; see docs/matching.md.
import { roundedKm } from "@towtruck/common";
import { createBounds, paceOf } from "./rankingBounds.js";
import { createRankingMemory } from "./rankingMemory.js";
import { settle } from "./rankingSteps.js";
import { surveyFleet } from "./rankingSurvey.js";

/** A gain too small to be worth looking for. */
const TIE_S = 4;
/** A drive usually takes up to this many times the least that it could. */
const USUAL_DETOUR = 3;
const CONSIDERED_COUNT = 10;

const delayOf = ({ wait_s = 0, handicap_s = 0 }) => wait_s + handicap_s;

/** Gives a truck's `route`, `eta_s` and `score`: null if it has no route, undefined until asked. */
const createTrips = (routeOf, { secondsFor, usualSecondsFor = secondsFor }) => {
	const trips = new Map();
	return truck => {
		const route = routeOf(truck);
		if (route && !trips.has(truck)) {
			const drive_s = secondsFor(route);
			let usual_s;
			trips.set(truck, {
				truck,
				route,
				drive_s,
				eta_s: Math.round((truck.wait_s ?? 0) + drive_s),
				score: delayOf(truck) + drive_s,
				// The town and the hour slow its rivals too, but a jam learnt on its own road does not.
				sharedSlowdown: () =>
					route.duration_s > 0
						? Math.min(drive_s, (usual_s ??= usualSecondsFor(route))) /
								route.duration_s || 1
						: 1,
			});
		}
		return route && trips.get(truck);
	};
};

const leadersOf = ({ fleet, count }, tripOf) =>
	fleet
		.seen()
		.map(tripOf)
		.filter(Boolean)
		.sort((a, b) => a.score - b.score)
		.slice(0, count);

/**
 * The trucks not yet routed that could still be among the leaders, likeliest first; how many
 * leaders are still wanted; and the time to beat, as on empty roads.
 */
const findChallengers = contest => {
	const { fleet, boundsOf, tripOf, formerTripOf, count } = contest;
	const seen = fleet.seen();
	const isUnrouted = truck => tripOf(truck) === undefined;
	const leaders = leadersOf(contest, tripOf);
	// Until the leaders are routed, their routes from before they drove on say what to expect.
	const likelyTripOf = truck => (isUnrouted(truck) ? formerTripOf(truck) : tripOf(truck));
	const last = leaders[count - 1] ?? leadersOf(contest, likelyTripOf)[count - 1];
	const pace = paceOf(last);
	const vacancies = count - leaders.length;
	const hopes = seen
		.filter(isUnrouted)
		.map(truck => {
			const drive = boundsOf(truck, pace);
			return { ...drive, truck, leastS: delayOf(truck) + drive.leastS };
		})
		.sort((a, b) => a.leastS - b.leastS);

	// With no time to beat, the best hopes suggest what it will be.
	const hopeS = hopes.slice(0, vacancies).at(-1)?.leastS ?? 0;
	const limitS =
		vacancies > 0
			? Math.max(hopeS, last?.score ?? USUAL_DETOUR * hopeS) + TIE_S
			: last.score - TIE_S;
	// Looking further out may turn up a truck that is remembered to be faster.
	fleet.nearest(seen.length - hopes.length + vacancies, pace.crowMetresIn(limitS));
	if (seen !== fleet.seen()) return findChallengers(contest);
	return {
		challengers: hopes.filter(({ leastS }) => leastS < limitS),
		vacancies,
		emptyRoadS: vacancies > 0 ? Infinity : limitS / pace.luckiestSlowdown,
	};
};

/** The chosen truck, the fastest, then the nearest of the others, for the operator to read. */
const explain = ({ fleet, boundsOf, tripOf }, chosen, fastest) => {
	const outcomeOf = truck => {
		if (truck === fastest) return "fastest";
		if (truck === chosen) return "best_on_balance";
		if (tripOf(truck)) return "slower";
		const isCutOff = tripOf(truck) === null || boundsOf(truck).leastS === Infinity;
		return isCutOff ? "no_route" : "too_far";
	};
	return [...new Set([chosen, fastest, ...fleet.nearest(CONSIDERED_COUNT)])]
		.filter(Boolean)
		.slice(0, CONSIDERED_COUNT)
		.map(truck => ({
			id: truck.id,
			straight_km: roundedKm(fleet.metresTo(truck)),
			eta_s: tripOf(truck)?.eta_s ?? null,
			outcome: outcomeOf(truck),
			...(truck.is_next && { is_next: true }),
		}));
};

export const createRanking = ({ roads }) => {
	const memoryOf = createRankingMemory(roads);

	/**
	 * The trips of the `count` soonest trucks that `trucksWithin(metres)` gives, up to `limitM`
	 * away. A truck may have a `wait_s` before it can set off, and a `handicap_s` that counts only
	 * towards its `score`. `secondsFor(route)` says how long a route takes in today's traffic,
	 * and `usualSecondsFor(route)` the same by the town and the hour alone.
	 */
	const findFastest = async ({
		pickup,
		limitM,
		trucksWithin,
		count = 1,
		secondsFor = route => route.duration_s,
		usualSecondsFor,
	}) => {
		const fleet = surveyFleet({ pickup, limitM, trucksWithin });
		const memory = memoryOf(pickup);
		const timing = { secondsFor, usualSecondsFor };
		const formerTripOf = createTrips(
			truck => memory.formerRouteOf(truck)?.answer,
			timing,
		);
		const contest = {
			fleet,
			count,
			memory,
			boundsOf: createBounds(memory, { metresTo: fleet.metresTo, formerTripOf }),
			tripOf: createTrips(memory.routeOf, timing),
			formerTripOf,
		};
		await settle(contest, () => findChallengers(contest));
		const trips = leadersOf(contest, contest.tripOf);
		return { trips, explain: chosen => explain(contest, chosen, trips[0]?.truck) };
	};

	return { findFastest };
};
