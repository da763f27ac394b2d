// Exports the web build to the folder in the first argument, or to mobile/dist.
import { copyFileSync, cpSync, rmSync } from "node:fs";
import path from "node:path";
import { PROJECT, expoExport, resolve } from "./expoExport.js";

// The app loads the worker by itself, and a shared tracking page all three.
const MAP_FILES = ["maplibre-gl-worker.mjs", "maplibre-gl.mjs", "maplibre-gl.css"];
const target = path.resolve(process.argv[2] ?? path.join(PROJECT, "dist"));

expoExport(["--platform", "web"], exported => {
	for (const name of MAP_FILES) {
		copyFileSync(resolve(`maplibre-gl/dist/${name}`), path.join(exported, name));
	}
	rmSync(path.join(target, "_expo"), { recursive: true, force: true });
	cpSync(exported, target, { recursive: true });
});
