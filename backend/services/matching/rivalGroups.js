// Shares trucks out among searches that want the same ones. It does no I/O.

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

/**
 * `bids` are in order of urgency, each with its `trips`, best first. Each takes the best truck that
 * is left, beginning with any that `goesFirst`. Gives a Map from a bid to its trip, if it has one.
 */
export const shareOut = bids => {
	const takenIds = new Set();
	const take = bid => {
		const trip = bid.trips.find(({ truck }) => !takenIds.has(truck.id));
		takenIds.add(trip?.truck.id);
		return [bid, trip];
	};
	return new Map(bids.toSorted((a, b) => b.goesFirst - a.goesFirst).map(take));
};
