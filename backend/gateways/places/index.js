import {
	degreesBetween,
	headingBetween,
	isInRegion,
	metresBetween,
} from "@towtruck/common";
import { openBook } from "./book.js";
import { anchorAt, describe, townAt } from "./reverse.js";
import { createRoadPoints } from "./roadPoints.js";
import { leastBy } from "./shapes.js";
import { createWorker } from "./store/worker.js";
import { FURTHEST_TRADE_M } from "./trades.js";

const AHEAD = { leastM: 1000, mostM: 60_000, degrees: 50 };

/** The town that a road sign would name: large, near and close to straight ahead. */
const townAhead = (book, point, heading) =>
	leastBy(book.towns.around(point, AHEAD.mostM), town => {
		const metres = metresBetween(point, town);
		const turn = degreesBetween(headingBetween(point, town), heading);
		if (metres < AHEAD.leastM || turn > AHEAD.degrees) return Infinity;
		return ((metres + 5000) * (1 + turn / AHEAD.degrees)) / Math.sqrt(town.population);
	})?.name ?? null;

/**
 * Opens the address book that `buildPlaces` wrote into `dir`. Looking around a point reads
 * a few records and answers at once. Searching can take longer, so a worker does that.
 */
export const openPlaces = dir => {
	const book = openBook(dir);
	const { bounds, start, towns } = book.summary.get(0);
	const searcher = createWorker(new URL("search/index.js", import.meta.url), "searchIn", {
		isKept: true,
	});
	return {
		bounds,
		covers: point => isInRegion(bounds, point),
		towns,
		start: { label: describe(book, start), ...start },
		roadPoints: createRoadPoints(book.roads, start),
		search: (text, near) => searcher.run({ dir, text, near }),
		describe: (point, road) => describe(book, point, road),
		anchorAt: point => anchorAt(book, point),
		townAt: point => townAt(book, point),
		townAhead: (point, heading) => townAhead(book, point, heading),
		/** The nearest of a trade, as `{ label, lat, lng, opening_hours }`. */
		nearby: (point, kind, count) =>
			book
				.trade(kind === "repair" ? "workshop" : kind)
				.nearest(point, { count, withinM: FURTHEST_TRADE_M }),
		close: searcher.close,
	};
};
