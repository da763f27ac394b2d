const CELL_DEGREES = 0.005;
const MIN_METRES_PER_DEGREE = 110_000;

const cellOf = degrees => Math.floor(degrees / CELL_DEGREES);
// A row of cells round the Earth is shorter than this.
const keyOf = (row, column) => row * 100_000 + column;

/** Trucks by where they stand, so that a search looks only at those near it. */
export const createTruckGrid = () => {
	const cells = new Map();
	const keys = new Map();

	const remove = truck => {
		const key = keys.get(truck);
		keys.delete(truck);
		if (cells.get(key)?.delete(truck) && cells.get(key).size === 0) cells.delete(key);
	};

	return {
		remove,

		/** Call it whenever a truck has moved. */
		place(truck) {
			const key = keyOf(cellOf(truck.lat), cellOf(truck.lng));
			if (keys.get(truck) === key) return;
			remove(truck);
			keys.set(truck, key);
			cells.set(key, (cells.get(key) ?? new Set()).add(truck));
		},

		/** Every truck within `metres` of a point, and some that are further. */
		around({ lat, lng }, metres) {
			const tall = metres / MIN_METRES_PER_DEGREE;
			const wide = tall / Math.cos((Math.min(89, Math.abs(lat) + tall) * Math.PI) / 180);
			if ((4 * tall * wide) / CELL_DEGREES ** 2 > keys.size) return keys.keys();
			const trucks = [];
			for (let row = cellOf(lat - tall); row <= cellOf(lat + tall); row += 1) {
				for (let column = cellOf(lng - wide); column <= cellOf(lng + wide); column += 1) {
					for (const truck of cells.get(keyOf(row, column)) ?? []) trucks.push(truck);
				}
			}
			return trucks;
		},
	};
};
