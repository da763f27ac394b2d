const SMALLEST_NETWORK_M = 5000;

/** Finds which roads can be driven between, by union-find over the slots of their nodes. */
export const createNetworks = () => {
	// A slot's parent is stored plus one, so that untouched memory means "its own".
	let parents = new Int32Array(0);
	const lengths = new Map();

	const rootOf = start => {
		let slot = start;
		while (parents[slot]) {
			const parent = parents[slot] - 1;
			parents[slot] = parents[parent] || parent + 1;
			slot = parent;
		}
		return slot;
	};

	const makeRoom = slot => {
		const larger = new Int32Array(Math.ceil(slot * 1.5) + 1);
		larger.set(parents);
		parents = larger;
	};

	return {
		join: (slots, metres) => {
			const root = rootOf(slots[0]);
			let length = metres + (lengths.get(root) ?? 0);
			for (const slot of slots) {
				const other = rootOf(slot);
				if (other === root) continue;
				if (other >= parents.length) makeRoom(other);
				parents[other] = root + 1;
				length += lengths.get(other) ?? 0;
				lengths.delete(other);
			}
			lengths.set(root, length);
		},
		isEmpty: () => lengths.size === 0,
		/** Gives `networkOf(slot)`: 0 for the largest, and undefined for a scrap of road. */
		number: () => {
			const roots = [...lengths]
				.sort(([, a], [, b]) => b - a)
				.filter(([, length], rank) => rank === 0 || length > SMALLEST_NETWORK_M);
			const numbers = new Map(roots.map(([root], rank) => [root, rank]));
			return slot => numbers.get(rootOf(slot));
		},
	};
};
