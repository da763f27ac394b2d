import { readFileSync } from "node:fs";
import path from "node:path";

// Valhalla's own generator needs Python, so its output is kept here, trimmed to what is used.
// Asking for a costing that has no entry in `service_limits` crashes the process.
const BASE = JSON.parse(readFileSync(new URL("valhalla.json", import.meta.url), "utf8"));

/** Raise this when `writeRoadExtract` gives the engine different roads. */
const ROAD_RULES_VERSION = 1;

/** What shapes a built graph: a change to it means building again. */
export const GRAPH_FORMAT = [BASE.mjolnir, ROAD_RULES_VERSION];

/** One archive of every tile, which the engine maps into memory and so shares between threads. */
export const graphPath = dir => path.join(dir, "graph.tar");

const withGraph = graph => ({ ...BASE, mjolnir: { ...BASE.mjolnir, ...graph } });

export const builderConfig = tileDir => ({
	...withGraph({ tile_dir: tileDir }),
	logging: { type: "std_out" },
});

export const engineConfig = dir => withGraph({ tile_extract: graphPath(dir) });
