import { LRUCache } from "lru-cache";

const MOST_FINDINGS = 50_000;
// Each pickup also holds a route's line or two, which weigh about this many findings.
const PICKUP_WEIGHT = 20;

const isUnmoved = (then, now) =>
	then.lat === now.lat &&
	then.lng === now.lng &&
	then.heading === now.heading &&
	then.truck_type === now.truck_type;

/**
 * The trips that the road engine has found, for each recent pickup. A finding holds only
 * while its truck stands exactly where it stood, so none can go stale.
 */
export const createRankingMemory = () => {
	const pickups = new LRUCache({ maxSize: MOST_FINDINGS });

	return pickup => {
		const key = `${pickup.lat},${pickup.lng},${pickup.heading ?? null}`;
		const findings = pickups.get(key) ?? new Map();
		// A ranking keeps what it learns, even if the truck moves before it has finished.
		const learnt = new Map();

		/** A truck's trip: null if it has no route, undefined if nobody has asked. */
		const tripOf = truck => {
			if (learnt.has(truck)) return learnt.get(truck);
			const finding = findings.get(truck.id);
			return finding && isUnmoved(finding.truck, truck) ? finding.trip : undefined;
		};

		/** Asks `findTrips` about the trucks where they stand now, and keeps its answers. */
		const learn = async (trucks, findTrips) => {
			const standing = trucks.map(({ truck_type, lat, lng, heading }) => ({
				truck_type,
				lat,
				lng,
				heading,
			}));
			const trips = await findTrips(standing);
			trips.forEach((trip, index) => {
				learnt.set(trucks[index], trip);
				findings.set(trucks[index].id, { truck: standing[index], trip });
			});
			// The cache weighs an entry only when it is added.
			pickups.delete(key);
			pickups.set(key, findings, { size: PICKUP_WEIGHT + findings.size });
		};

		return { tripOf, learn };
	};
};
