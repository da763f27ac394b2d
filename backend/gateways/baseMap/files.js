import path from "node:path";

export const featuresPath = dir => path.join(dir, "map.json");

/** Tiles are cut for these zooms, and the map enlarges the last. */
export const ZOOMS = { least: 0, most: 15 };
