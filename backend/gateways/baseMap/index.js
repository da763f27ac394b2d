import { LRUCache } from "lru-cache";
import Tinypool from "tinypool";
import { ZOOMS } from "./files.js";
import { mapStyle } from "./style.js";

const CACHE_BYTES = 32 * 1024 * 1024;
const ENTRY_BYTES = 256;
const IDLE_WORKER_MS = 5 * 60_000;
// V8 would otherwise keep 48 MB for short-lived objects.
const WORKER_YOUNG_HEAP_MB = 12;
const NOTHING = Buffer.alloc(0);

const isTile = (z, x, y) =>
	[z, x, y].every(value => Number.isInteger(value) && value >= 0) &&
	z <= ZOOMS.most &&
	Math.max(x, y) < 2 ** z;

/** The base map that `buildPlaces` wrote into `dir`. It loads when a tile is first asked for. */
export const openBaseMap = dir => {
	let pool;
	const cache = new LRUCache({
		maxSize: CACHE_BYTES,
		sizeCalculation: bytes => bytes.length + ENTRY_BYTES,
		ignoreFetchAbort: true,
		fetchMethod: async (_key, _stale, { context }) => {
			pool ??= new Tinypool({
				filename: new URL("./cutTile.js", import.meta.url).href,
				name: "cutTile",
				minThreads: 0,
				maxThreads: 1,
				idleTimeout: IDLE_WORKER_MS,
				resourceLimits: { maxYoungGenerationSizeMb: WORKER_YOUNG_HEAP_MB },
			});
			return Buffer.from((await pool.run(context)) ?? NOTHING);
		},
	});

	return {
		/** A gzipped vector tile, or null where there is nothing to draw. */
		tile: async (z, x, y) => {
			if (!isTile(z, x, y)) return null;
			const bytes = await cache.fetch(`${z}/${x}/${y}`, { context: { dir, z, x, y } });
			return bytes.length > 0 ? bytes : null;
		},
		style: mapStyle,
		close: async () => {
			await pool?.destroy();
		},
	};
};
