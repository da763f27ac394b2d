// Finds the trucks that arrive first without routing them all; see docs/matching.md.
import { Refusal, roundedKm } from "@towtruck/common";
import { createBounds, paceOf } from "./rankingBounds.js";
import { createRankingMemory } from "./rankingMemory.js";
import { surveyFleet } from "./rankingSurvey.js";

/** A gain too small to be worth looking for. */
const TIE_S = 4;
const ROUTES_AT_ONCE = 3;
const PLACED_AT_ONCE = 12;
/** More routes than this take longer than one search outward from the pickup. */
const MOST_ROUTES = 40;
/** A drive usually takes up to this many times the least that it could. */
const USUAL_DETOUR = 2;
const CONSIDERED_COUNT = 10;

const NEVER_ROUTED = { leastS: 0, likelyS: Infinity };

const delayOf = ({ wait_s = 0, handicap_s = 0 }) => wait_s + handicap_s;

const routeTo = (roads, to) => async from => {
	try {
		return await roads.route({ from, to, truckType: from.truck_type });
	} catch (error) {
		if (error instanceof Refusal) return null;
		throw error;
	}
};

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

/** Gives the `leastS` and the `likelyS` of a truck that was routed before it drove on. */
const createFormerTimes = (memory, secondsFor) => {
	const times = new Map();
	const timeOf = truck => {
		const former = memory.formerOf(truck);
		const likelyS = former && secondsFor(former.route);
		return former ? { leastS: likelyS - former.gainS, likelyS } : NEVER_ROUTED;
	};
	return truck => times.get(truck) ?? times.set(truck, timeOf(truck)).get(truck);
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
	const { fleet, bounds, tripOf, formerTimeOf, count } = contest;
	const seen = fleet.seen();
	const last = leadersOf(contest)[count - 1];
	const pace = paceOf(last);
	const toBeatS = last ? last.score - TIE_S : Infinity;
	const hopesOf = trucks =>
		trucks
			.filter(truck => tripOf(truck) === undefined)
			.map(truck => {
				const former = formerTimeOf(truck);
				const driveS = Math.max(bounds.leastSecondsOf(truck, pace), former.leastS);
				const leastS = delayOf(truck) + driveS;
				return { truck, leastS, likelyS: Math.max(leastS, former.likelyS) };
			})
			.sort((a, b) => a.leastS - b.leastS);

	// With no time to beat yet, the nearest trucks suggest what it will be.
	const known = seen.filter(truck => tripOf(truck) !== undefined).length;
	const hopeS = last ? null : (hopesOf(fleet.nearest(known + count)).at(-1)?.leastS ?? 0);
	const near = last
		? fleet.nearest(0, pace.crowMetresIn(toBeatS))
		: fleet.nearest(known + count + ROUTES_AT_ONCE, pace.crowMetresIn(hopeS));
	// Looking further out may have turned up a truck that is remembered to be faster.
	if (seen !== fleet.seen()) return findChallengers(contest);
	const hopes = hopesOf(near);
	const limitS = last
		? toBeatS
		: hopes.reduce(
				(least, { likelyS }) => Math.min(least, likelyS),
				USUAL_DETOUR * hopeS,
			) + TIE_S;
	const challengers = hopes
		.filter(({ leastS }) => leastS < limitS)
		.map(({ truck }) => truck);
	return { challengers, toBeatS, pace };
};

/** Each turn learns the cheapest thing that could settle the likeliest challengers. */
const settle = async contest => {
	const { bounds, route, count } = contest;
	let routesLeft = MOST_ROUTES + count;
	for (;;) {
		const { challengers, toBeatS, pace } = findChallengers(contest);
		if (challengers.length === 0) return;
		const next = challengers.slice(0, ROUTES_AT_ONCE);
		const untimed = challengers.filter(truck => !bounds.isTimed(truck));
		const isCrowded = untimed[0] === next[0] && untimed.length > routesLeft;
		if (next.some(bounds.needsPlacing)) {
			await bounds.place(
				challengers.filter(bounds.needsPlacing).slice(0, PLACED_AT_ONCE),
			);
		} else if (isCrowded && bounds.canSearchFurther()) {
			await bounds.searchOutward(toBeatS + TIE_S, pace);
		} else {
			// A truck that is known to be close is not kept waiting by one that only might be.
			const trucks = bounds.isTimed(next[0]) ? next.filter(bounds.isTimed) : next;
			routesLeft -= trucks.length;
			await Promise.all(trucks.map(route));
		}
	}
};

/** The chosen truck, the fastest, then the nearest of the others, for the operator to read. */
const explain = ({ fleet, bounds, tripOf }, chosen, fastest) => {
	const outcomeOf = truck => {
		if (truck === fastest) return "fastest";
		if (truck === chosen) return "best_on_balance";
		if (tripOf(truck)) return "slower";
		const isCutOff = tripOf(truck) === null || bounds.leastSecondsOf(truck) === Infinity;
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
			bounds: createBounds(memory, fleet.metresTo),
			tripOf: createTrips(memory, { secondsFor, usualSecondsFor }),
			formerTimeOf: createFormerTimes(memory, secondsFor),
			route: truck => memory.learnRoute(truck, routeTo(roads, pickup)),
		};
		await settle(contest);
		const trips = leadersOf(contest);
		return { trips, explain: chosen => explain(contest, chosen, trips[0]?.truck) };
	};

	return { findFastest };
};
