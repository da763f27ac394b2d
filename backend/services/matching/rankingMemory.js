import { degreesBetween, metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";

// Weights are roughly in kilobytes.
const MOST_WEIGHT = 30_000;
const WEIGHTS = { pickup: 1, trip: 4, edge: 0.06 };
const JITTER = { metres: 10, degrees: 20 };

const isHeadingAlike = (then, now) =>
	then === null || now === null
		? then === now
		: degreesBetween(then, now) <= JITTER.degrees;

const isUnmoved = (then, now) =>
	then.truck_type === now.truck_type &&
	isHeadingAlike(then.heading, now.heading) &&
	metresBetween(then, now) <= JITTER.metres;

/**
 * What the road engine has found for each recent pickup: its `approaches`, which hold wherever
 * the trucks go, and each truck's route, which holds while the truck stands where it stood.
 */
export const createRankingMemory = roads => {
	const pickups = new LRUCache({ maxSize: MOST_WEIGHT });

	return pickup => {
		const key = `${pickup.lat},${pickup.lng},${pickup.heading ?? null}`;
		const known = pickups.get(key) ?? {
			trips: new Map(),
			approaches: null,
			search: null,
		};
		// A ranking keeps what it learns, even if the truck moves before it has finished.
		const learnt = new Map();

		const keep = () => {
			const edgeCount = known.approaches?.edgeCount ?? 0;
			const weight = WEIGHTS.trip * known.trips.size + WEIGHTS.edge * edgeCount;
			// The cache weighs an entry only when it is added.
			pickups.delete(key);
			const size = Math.min(WEIGHTS.pickup + Math.ceil(weight), MOST_WEIGHT);
			pickups.set(key, known, { size });
		};

		return {
			approaches: () => known.approaches,

			/** A truck's route: null if it has none, undefined if nobody has asked. */
			routeOf(truck) {
				if (learnt.has(truck)) return learnt.get(truck);
				const trip = known.trips.get(truck.id);
				return trip && isUnmoved(trip.from, truck) ? trip.route : undefined;
			},

			/** Asks `findRoute` about the truck where it stands now, and keeps the answer. */
			async learnRoute(truck, findRoute) {
				const { truck_type, lat, lng, heading = null } = truck;
				const from = { truck_type, lat, lng, heading };
				const route = await findRoute(from);
				learnt.set(truck, route);
				known.trips.set(truck.id, { from, route });
				keep();
			},

			/** Searches `seconds` outward, or waits for the search that is already under way. */
			async learnApproaches(seconds) {
				known.search ??= roads
					.approaches({ to: pickup, seconds })
					.finally(() => (known.search = null));
				keep();
				known.approaches = await known.search;
				keep();
			},
		};
	};
};
