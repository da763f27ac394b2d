const UNITS_PER_DEGREE = 1e7;
const PAGE_BITS = 16;
const PAGE_SIZE = 2 ** PAGE_BITS;

/** The last index in `values[0..size)` that holds at most `wanted`, or 0. */
const lastAtMost = (values, size, wanted) => {
	let [low, high] = [0, size - 1];
	while (low < high) {
		const middle = (low + high + 1) >>> 1;
		if (values[middle] <= wanted) low = middle;
		else high = middle - 1;
	}
	return low;
};

/**
 * Every node's position, at 16 bytes each and outside the JavaScript heap. Nodes must be
 * added in order of id. A node's `slot` is its place in that order.
 */
export const createNodeTable = () => {
	const pages = [];
	const firstIds = [];
	let size = 0;
	let lastSlot = 0;

	const idAt = slot => pages[slot >>> PAGE_BITS]?.ids[slot % PAGE_SIZE];

	return {
		add: ({ id, lat, lon }) => {
			const at = size % PAGE_SIZE;
			if (at === 0) {
				const ids = new Float64Array(PAGE_SIZE).fill(Infinity);
				pages.push({ ids, units: new Int32Array(PAGE_SIZE * 2) });
				firstIds.push(id);
			}
			const { ids, units } = pages.at(-1);
			ids[at] = id;
			units[at * 2] = Math.round(lat * UNITS_PER_DEGREE);
			units[at * 2 + 1] = Math.round(lon * UNITS_PER_DEGREE);
			return size++;
		},
		/** Gives -1 for a node that the extract lacks. */
		slotOf: id => {
			// A way's nodes were mostly drawn one after another.
			if (idAt(lastSlot + 1) === id) return ++lastSlot;
			if (size === 0) return -1;
			const page = lastAtMost(firstIds, firstIds.length, id);
			lastSlot = page * PAGE_SIZE + lastAtMost(pages[page].ids, PAGE_SIZE, id);
			return idAt(lastSlot) === id ? lastSlot : -1;
		},
		pairAt: slot => {
			const { units } = pages[slot >>> PAGE_BITS];
			const at = (slot % PAGE_SIZE) * 2;
			return [units[at] / UNITS_PER_DEGREE, units[at + 1] / UNITS_PER_DEGREE];
		},
	};
};
