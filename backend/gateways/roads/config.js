import { readFileSync } from "node:fs";
import path from "node:path";

// Valhalla's own generator needs Python, so its output is kept here, less what may be left out.
// Asking for a costing that has no entry in `service_limits` crashes the process.
const BASE = JSON.parse(readFileSync(new URL("valhalla.json", import.meta.url), "utf8"));

/** Raise this when `writeRoadExtract` gives the engine different roads. */
const ROAD_RULES_VERSION = 1;

/**
 * A long route needs the engine's levels of roads. A search outward from a pickup needs them all
 * on one level: where it changes level, the engine prices the turn from an unrelated road.
 */
export const GRAPHS = {
	layered: { file: "graph.tar", hierarchy: true },
	flat: { file: "flat-graph.tar", hierarchy: false },
};

/** What shapes the built graphs: a change to it means building again. */
export const GRAPH_FORMAT = [BASE.mjolnir, GRAPHS, ROAD_RULES_VERSION];

/** One archive of every tile, which the engine maps into memory and so shares between threads. */
export const graphPath = (dir, { file }) => path.join(dir, file);

const withGraph = graph => ({ ...BASE, mjolnir: { ...BASE.mjolnir, ...graph } });

export const builderConfig = (tileDir, { hierarchy }) => ({
	...withGraph({ tile_dir: tileDir, hierarchy }),
	logging: { type: "std_out" },
});

export const engineConfig = (dir, graph) =>
	withGraph({ tile_extract: graphPath(dir, graph) });
