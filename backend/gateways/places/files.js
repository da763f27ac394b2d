import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

export const writePlaces = (dir, places) =>
	writeFile(path.join(dir, "places.json"), JSON.stringify(places));

export const readPlaces = async dir =>
	JSON.parse(await readFile(path.join(dir, "places.json"), "utf8"));
