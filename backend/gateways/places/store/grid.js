import { measureFrom } from "@towtruck/common";
import { METRES_PER_DEGREE, squeezeAt } from "../shapes.js";

/** Up to this many cells are tried one by one; beyond it the index says which are filled. */
const FEW_CELLS = 9;
const WIDENING = 3;

/** Items with a `lat` and `lng`, on shelves called `name`, in square cells of `degrees`. */
export const gridOn = (shelves, name, degrees) => {
	const cellOf = angle => Math.floor(angle / degrees);

	/** The items of each cell that touches `[west, south, east, north]`. */
	const cellsIn = ([west, south, east, north]) => {
		const [top, bottom, left, right] = [south, north, west, east].map(cellOf);
		if ((bottom - top + 1) * (right - left + 1) > FEW_CELLS) {
			return shelves
				.filled(name, [top, bottom], [left, right])
				.map(([y, x]) => shelves.read(name, y, x));
		}
		const cells = [];
		for (let y = top; y <= bottom; y += 1) {
			for (let x = left; x <= right; x += 1) cells.push(shelves.read(name, y, x));
		}
		return cells;
	};

	/** Everything within `withinM` that passes `where(item, metres)`, nearest first. */
	const around = (point, withinM, where) => {
		const { lat, lng } = point;
		const up = Math.min(180, withinM / METRES_PER_DEGREE);
		const across = Math.min(360, up / squeezeAt(lat));
		const metresTo = measureFrom(point);
		const found = [];
		for (const items of cellsIn([lng - across, lat - up, lng + across, lat + up])) {
			for (const item of items) {
				if (Math.abs(item.lat - lat) > up || Math.abs(item.lng - lng) > across) continue;
				const metres = metresTo(item);
				if (metres <= withinM && (!where || where(item, metres)))
					found.push({ item, metres });
			}
		}
		return found.sort((a, b) => a.metres - b.metres).map(({ item }) => item);
	};

	return {
		add: item => shelves.add(item, name, cellOf(item.lat), cellOf(item.lng)),
		cellsIn,
		around,

		/** The nearest `count`. It looks further only for as long as it has too few. */
		nearest: (point, { count = 1, withinM, where }) => {
			for (let metres = (degrees * METRES_PER_DEGREE) / 10; ; metres *= WIDENING) {
				const found = around(point, Math.min(metres, withinM), where);
				if (found.length >= count || metres >= withinM) return found.slice(0, count);
			}
		},

		/** Visits every item, neighbours together, so that looking around each stays cheap. */
		forEach: (visit, onProgress) => {
			const cells = shelves.filled(name);
			cells.forEach(([y, x], index) => {
				for (const item of shelves.read(name, y, x)) visit(item);
				onProgress?.((index + 1) / cells.length);
			});
		},
	};
};
