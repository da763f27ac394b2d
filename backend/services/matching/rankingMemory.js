import { SECOND_MS, degreesBetween, metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { orIfRefused } from "../support/refusals.js";

// Weights are roughly in kilobytes.
const MOST_WEIGHT = 30_000;
const WEIGHTS = { pickup: 1, route: 4, approach: 0.3 };
const JITTER = { metres: 10, degrees: 20 };
/** Any more of a turn may mean the other side of a divided road, or a road that was mistaken. */
const DRIVING_ON_DEGREES = 120;
/** The most that a drive can have taken off an ETA, for each second and each metre of it. */
const MOST_GAIN = { perSecond: 2, perMetre: 0.3 };

const isFacingAlike = (then, now, degrees) =>
	then.truck_type === now.truck_type &&
	(then.heading === null || now.heading === null
		? then.heading === now.heading
		: degreesBetween(then.heading, now.heading) <= degrees);

const isUnmoved = (then, now) =>
	isFacingAlike(then, now, JITTER.degrees) && metresBetween(then, now) <= JITTER.metres;

/** A finishing truck is ranked from where its job ends, which it has yet to drive to. */
const hasDrivenOn = (then, now) =>
	!then.is_next && !now.is_next && isFacingAlike(then, now, DRIVING_ON_DEGREES);

const mostGainS = (then, now) =>
	Math.max(
		MOST_GAIN.perMetre * metresBetween(then, now),
		MOST_GAIN.perSecond * (Math.abs(now.at - then.at) / SECOND_MS || 0),
	);

const positionOf = ({ truck_type, lat, lng, heading = null, at, is_next }) => ({
	truck_type,
	lat,
	lng,
	heading,
	at,
	is_next,
});

/**
 * What the road engine has found for each recent pickup: a truck's route, or its approach in a
 * search outward. Each holds while the truck stands where it stood, and afterwards still says
 * roughly how far away it is.
 */
export const createRankingMemory = roads => {
	const pickups = new LRUCache({ maxSize: MOST_WEIGHT });

	return pickup => {
		const key = `${pickup.lat},${pickup.lng},${pickup.heading ?? null}`;
		const known = pickups.get(key) ?? { routes: new Map(), approaches: new Map() };
		// A ranking keeps what it learns, even if the truck moves before it has finished.
		const learnt = { routes: new Map(), approaches: new Map() };

		const keep = () => {
			const weight =
				WEIGHTS.route * known.routes.size + WEIGHTS.approach * known.approaches.size;
			// The cache weighs an entry only when it is added.
			pickups.delete(key);
			const size = Math.min(WEIGHTS.pickup + Math.ceil(weight), MOST_WEIGHT);
			pickups.set(key, known, { size });
		};

		const note = (kind, truck, from, answer) => {
			learnt[kind].set(truck, answer);
			known[kind].set(truck.id, { from, answer });
		};

		const recall = (kind, truck) => {
			if (learnt[kind].has(truck)) return learnt[kind].get(truck);
			const entry = known[kind].get(truck.id);
			return entry && isUnmoved(entry.from, truck) ? entry.answer : undefined;
		};

		/** The answer for a truck that has since driven on, and the most that it can have gained. */
		const recallFormer = (kind, truck) => {
			const entry = known[kind].get(truck.id);
			return entry?.answer && hasDrivenOn(entry.from, truck)
				? { answer: entry.answer, gainS: mostGainS(entry.from, truck) }
				: null;
		};

		return {
			/** A truck's route: null if it has none, undefined if nobody has asked. */
			routeOf: truck => recall("routes", truck),

			formerRouteOf: truck => recallFormer("routes", truck),

			approachOf: truck => recall("approaches", truck),

			formerApproachOf: truck => recallFormer("approaches", truck),

			async learnRoute(truck) {
				const from = positionOf(truck);
				const trip = { from, to: pickup, truckType: from.truck_type };
				note("routes", truck, from, await orIfRefused(roads.route(trip), null));
				keep();
			},

			/** `limits` are those of `roads.approaches`. */
			async learnApproaches(trucks, limits) {
				const from = trucks.map(positionOf);
				const approaches = await roads.approaches({ from, to: pickup, ...limits });
				trucks.forEach((truck, at) =>
					note("approaches", truck, from[at], approaches[at]),
				);
				keep();
			},
		};
	};
};
