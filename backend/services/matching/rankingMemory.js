import { SECOND_MS, degreesBetween, metresBetween } from "@towtruck/common";
import { LRUCache } from "lru-cache";

// Weights are roughly in kilobytes.
const MOST_WEIGHT = 30_000;
const WEIGHTS = { pickup: 1, trip: 4, edge: 0.06 };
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

/**
 * What the road engine has found for each recent pickup: its `approaches`, which hold wherever
 * the trucks go, and each truck's route, which holds while the truck stands where it stood, and
 * afterwards still says roughly how far away it is.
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

			/** The `route` of a truck that has since driven on, and the most that it can have gained. */
			formerOf(truck) {
				const trip = known.trips.get(truck.id);
				return trip?.route && hasDrivenOn(trip.from, truck)
					? { route: trip.route, gainS: mostGainS(trip.from, truck) }
					: null;
			},

			/** Asks `findRoute` about the truck where it stands now, and keeps the answer. */
			async learnRoute(truck, findRoute) {
				const { truck_type, lat, lng, heading = null, at, is_next } = truck;
				const from = { truck_type, lat, lng, heading, at, is_next };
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
