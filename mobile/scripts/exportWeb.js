// Exports the web build to the folder in the first argument, or to mobile/dist.
import { spawnSync } from "node:child_process";
import { copyFileSync, cpSync, mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const { resolve } = createRequire(import.meta.url);
const project = path.resolve(import.meta.dirname, "..");
const target = path.resolve(process.argv[2] ?? path.join(project, "dist"));

// Expo exports only inside the project, and a failed export must not spoil the last one.
mkdirSync(path.join(project, ".expo"), { recursive: true });
const staging = mkdtempSync(path.join(project, ".expo", "web-"));

const { status } = spawnSync(
	process.execPath,
	[resolve("expo/bin/cli"), "export", "--platform", "web", "--output-dir", staging],
	{
		cwd: project,
		stdio: "inherit",
		env: {
			...process.env,
			NODE_ENV: "production",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			EXPO_NO_DEPENDENCY_VALIDATION: "1",
			EXPO_NO_TYPESCRIPT_SETUP: "1",
		},
	},
);

if (status === 0) {
	const worker = "maplibre-gl-worker.mjs";
	copyFileSync(resolve(`maplibre-gl/dist/${worker}`), path.join(staging, worker));
	rmSync(path.join(target, "_expo"), { recursive: true, force: true });
	cpSync(staging, target, { recursive: true });
}
rmSync(staging, { recursive: true, force: true });
process.exitCode = status ?? 1;
