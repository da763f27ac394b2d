// Shares trucks out among searches that want the same ones. It does no I/O.
import { munkres } from "munkres";

// Far above any ETA in seconds, so that each outweighs all that comes after it.
const COST = { unserved: 1e9, overdue: 1e5 };
/** Of two jobs that a truck would reach equally soon, the earlier in the queue gets it. */
const SECONDS_PER_PLACE = 0.01;

/** Splits `items` into groups that share no key, each in the order given. */
export const groupByKeys = (items, keysOf) => {
	const groupOfKey = new Map();
	const groups = new Set();
	items.forEach((item, place) => {
		const group = { places: [place], keys: keysOf(item) };
		for (const other of new Set(group.keys.map(key => groupOfKey.get(key)))) {
			if (!groups.delete(other)) continue;
			group.places.push(...other.places);
			group.keys = [...new Set([...group.keys, ...other.keys])];
		}
		for (const key of group.keys) groupOfKey.set(key, group);
		groups.add(group);
	});
	return [...groups].map(({ places }) =>
		places.sort((a, b) => a - b).map(place => items[place]),
	);
};

/** As many served as can be, the overdue ones in their order, and then the least total wait. */
const pairForLeastWait = bids => {
	const truckIds = [
		...new Set(bids.flatMap(bid => bid.trips.map(trip => trip.truck.id))),
	];
	const tripOf = (bid, column) =>
		bid.trips.find(trip => trip.truck.id === truckIds[column]);
	const costs = bids.map((bid, place) => {
		const claim = bid.isOverdue ? COST.overdue * (bids.length - place) : 0;
		return truckIds.map((_, column) => {
			const trip = tripOf(bid, column);
			return trip ? trip.score + place * SECONDS_PER_PLACE - claim : COST.unserved;
		});
	});
	const pairs = truckIds.length > 0 ? munkres(costs) : [];
	return pairs.map(([place, column]) => [bids[place].id, tripOf(bids[place], column)]);
};

/**
 * `bids` are in order of urgency, each with an `id` and its `trips`, best first. One that
 * `goesFirst` takes its best truck outright. Gives a Map from an id to its trip, if it has one.
 */
export const pair = bids => {
	const chosen = new Map();
	const takenIds = new Set();
	const tripsLeft = ({ trips }) => trips.filter(({ truck }) => !takenIds.has(truck.id));
	for (const bid of bids.filter(({ goesFirst }) => goesFirst)) {
		const [trip] = tripsLeft(bid);
		chosen.set(bid.id, trip);
		takenIds.add(trip?.truck.id);
	}
	const others = bids
		.filter(({ goesFirst }) => !goesFirst)
		.map(bid => ({ ...bid, trips: tripsLeft(bid) }));
	return new Map([...chosen, ...pairForLeastWait(others)]);
};
