// Finds the trucks that arrive first without routing them all; see docs/matching.md.
import { roundedKm } from "@towtruck/common";
import { createBounds, paceOf } from "./rankingBounds.js";
import { createRankingMemory } from "./rankingMemory.js";
import { surveyFleet } from "./rankingSurvey.js";

/** A gain too small to be worth looking for. */
const TIE_S = 4;
const ROUTES_AT_ONCE = 3;
/** A search outward takes about as long as a route, so it pays from this many trucks on. */
const WORTH_A_SEARCH = 2;
/** The first search looks for 12 trucks, and stops at the third. Each later one goes further. */
const SEARCH = { sought: 12, stopAt: 3, growth: 3, mostSought: 200 };
/** A drive usually takes up to this many times the least that it could. */
const USUAL_DETOUR = 3;
const CONSIDERED_COUNT = 10;

const delayOf = ({ wait_s = 0, handicap_s = 0 }) => wait_s + handicap_s;

/** Gives a truck's `route`, `eta_s` and `score`: null if it has no route, undefined until asked. */
const createTrips = (memory, { secondsFor, usualSecondsFor = secondsFor }) => {
	const trips = new Map();
	return truck => {
		const route = memory.routeOf(truck);
		if (route && !trips.has(truck)) {
			const drive_s = secondsFor(route);
			let usual_s;
			trips.set(truck, {
				truck,
				route,
				eta_s: Math.round((truck.wait_s ?? 0) + drive_s),
				score: delayOf(truck) + drive_s,
				// The town and the hour slow its rivals too, but a jam learnt on its own road does not.
				sharedSlowdown: () =>
					Math.min(drive_s, (usual_s ??= usualSecondsFor(route))) / route.duration_s || 1,
			});
		}
		return route && trips.get(truck);
	};
};

const leadersOf = ({ fleet, tripOf, count }) =>
	fleet
		.seen()
		.map(tripOf)
		.filter(Boolean)
		.sort((a, b) => a.score - b.score)
		.slice(0, count);

/** The trucks not yet routed that could still be among the leaders, likeliest first. */
const findChallengers = contest => {
	const { fleet, boundsOf, tripOf, count } = contest;
	const seen = fleet.seen();
	const leaders = leadersOf(contest);
	const last = leaders[count - 1];
	const pace = paceOf(last);
	const toBeatS = last ? last.score - TIE_S : Infinity;
	const hopesOf = trucks =>
		trucks
			.filter(truck => tripOf(truck) === undefined)
			.map(truck => {
				const drive = boundsOf(truck, pace);
				const leastS = delayOf(truck) + drive.leastS;
				return { ...drive, truck, leastS, likelyS: Math.max(leastS, drive.likelyS) };
			})
			.sort((a, b) => a.leastS - b.leastS);

	// With no time to beat yet, the nearest trucks suggest what it will be.
	const known = seen.filter(truck => tripOf(truck) !== undefined).length;
	const hopeS = last ? null : (hopesOf(fleet.nearest(known + count)).at(-1)?.leastS ?? 0);
	const near = last
		? fleet.nearest(0, pace.crowMetresIn(toBeatS))
		: fleet.nearest(
				known + count + ROUTES_AT_ONCE,
				pace.crowMetresIn(USUAL_DETOUR * hopeS),
			);
	// Looking further out may have turned up a truck that is remembered to be faster.
	if (seen !== fleet.seen()) return findChallengers(contest);
	// A search may have shown that a truck further out is quicker than a straight line allows.
	const hopes = hopesOf(last ? seen : near);
	const limitS = last
		? toBeatS
		: hopes.reduce(
				(least, { likelyS }) => Math.min(least, likelyS),
				USUAL_DETOUR * hopeS,
			) + TIE_S;
	return {
		challengers: hopes.filter(({ leastS }) => leastS < limitS),
		vacancies: count - leaders.length,
		/** The time to beat, as on empty roads. */
		emptyRoadS: toBeatS / pace.luckiestSlowdown,
	};
};

const trucksOf = challengers => challengers.map(({ truck }) => truck);

/** The `earlier` searches of this ranking decide how far this one goes. Gives whom it sought. */
const searchOutward = async (memory, unsure, { vacancies, emptyRoadS, earlier }) => {
	const growth = SEARCH.growth ** earlier;
	const batch = unsure.slice(0, Math.min(SEARCH.sought * growth, SEARCH.mostSought));
	const count = Math.min(SEARCH.stopAt * growth, Math.ceil(batch.length / 2) + vacancies);
	const usualS = earlier === 0 ? USUAL_DETOUR * batch.at(-1).leastS : Infinity;
	const seconds = Math.min(emptyRoadS, usualS);
	await memory.learnApproaches(trucksOf(batch), { count, seconds });
	return trucksOf(batch);
};

/**
 * Each turn learns the cheapest thing that could settle the likeliest challengers: a few routes,
 * or one search outward for many.
 */
const settle = async contest => {
	const { memory, boundsOf } = contest;
	const route = challengers => Promise.all(trucksOf(challengers).map(memory.learnRoute));
	const soughtInVain = new Set();

	for (let earlier = 0; ;) {
		const { challengers, ...race } = findChallengers(contest);
		if (challengers.length === 0) return;
		const next = challengers.slice(0, ROUTES_AT_ONCE);
		const unsure = challengers.filter(
			({ truck, isTimed }) => !isTimed && !soughtInVain.has(truck),
		);
		if (unsure.length < WORTH_A_SEARCH + race.vacancies) {
			await route(next);
		} else if (next[0].isTimed) {
			await route(next.filter(({ isTimed }) => isTimed));
		} else {
			const isFirst = earlier === 0;
			const [sought] = await Promise.all([
				searchOutward(memory, unsure, { ...race, earlier: earlier++ }),
				// The likeliest usually wins, so it is routed meanwhile.
				isFirst && race.vacancies > 0 && route([next[0]]),
			]);
			if (isFirst || sought.some(truck => boundsOf(truck).isTimed)) continue;
			for (const truck of sought) soughtInVain.add(truck);
		}
	}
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
		const contest = {
			fleet,
			count,
			memory,
			boundsOf: createBounds(memory, { metresTo: fleet.metresTo, secondsFor }),
			tripOf: createTrips(memory, { secondsFor, usualSecondsFor }),
		};
		await settle(contest);
		const trips = leadersOf(contest);
		return { trips, explain: chosen => explain(contest, chosen, trips[0]?.truck) };
	};

	return { findFastest };
};
