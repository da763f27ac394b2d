import { LRUCache } from "lru-cache";
import { createWorker } from "../places/store/worker.js";
import { ZOOMS } from "./files.js";
import { mapStyle } from "./style.js";

const CACHE_BYTES = 32 * 1024 * 1024;
const ENTRY_BYTES = 256;
const NOTHING = Buffer.alloc(0);

const isTile = (z, x, y) =>
	[z, x, y].every(value => Number.isInteger(value) && value >= 0) &&
	z <= ZOOMS.most &&
	Math.max(x, y) < 2 ** z;

/** The base map that `buildPlaces` wrote into `dir`. */
export const openBaseMap = dir => {
	const cutter = createWorker(new URL("./cutTile.js", import.meta.url), "cutTile");
	const cache = new LRUCache({
		maxSize: CACHE_BYTES,
		sizeCalculation: bytes => bytes.length + ENTRY_BYTES,
		ignoreFetchAbort: true,
		fetchMethod: async (_key, _stale, { context }) =>
			Buffer.from((await cutter.run(context)) ?? NOTHING),
	});

	return {
		/** A gzipped vector tile, or null where there is nothing to draw. */
		tile: async (z, x, y) => {
			if (!isTile(z, x, y)) return null;
			const bytes = await cache.fetch(`${z}/${x}/${y}`, { context: { dir, z, x, y } });
			return bytes.length > 0 ? bytes : null;
		},
		style: mapStyle,
		close: cutter.close,
	};
};
