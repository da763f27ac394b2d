// Exports the web build to the folder in the first argument, or to mobile/dist.
import { copyFileSync, cpSync, rmSync } from "node:fs";
import path from "node:path";
import { PROJECT, expoExport, resolve } from "./expoExport.js";

const WORKER = "maplibre-gl-worker.mjs";
const target = path.resolve(process.argv[2] ?? path.join(PROJECT, "dist"));

expoExport(["--platform", "web"], exported => {
	copyFileSync(resolve(`maplibre-gl/dist/${WORKER}`), path.join(exported, WORKER));
	rmSync(path.join(target, "_expo"), { recursive: true, force: true });
	cpSync(exported, target, { recursive: true });
});
