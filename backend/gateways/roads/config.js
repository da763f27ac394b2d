import { readFileSync } from "node:fs";
import path from "node:path";

// Valhalla's own generator needs Python, so its output is kept here, trimmed to trucks.
// Asking for a costing that has no entry in `service_limits` crashes the process.
const BASE = JSON.parse(readFileSync(new URL("valhalla.json", import.meta.url), "utf8"));

/** The settings that shape a built graph: a change to them means building again. */
export const GRAPH_FORMAT = BASE.mjolnir;

export const engineConfig = dir => ({
	...BASE,
	mjolnir: {
		...BASE.mjolnir,
		tile_dir: path.join(dir, "graph"),
		admin: path.join(dir, "admins.sqlite"),
	},
});
