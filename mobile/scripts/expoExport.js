import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export const { resolve } = createRequire(import.meta.url);
export const PROJECT = path.resolve(import.meta.dirname, "..");

/** Runs `expo export` into a scratch folder, and on success lends that folder to `keep`. */
export const expoExport = (options, keep) => {
	// Expo exports only inside the project, and a failed export must not spoil the last one.
	mkdirSync(path.join(PROJECT, ".expo"), { recursive: true });
	const staging = mkdtempSync(path.join(PROJECT, ".expo", "export-"));
	const { status } = spawnSync(
		process.execPath,
		[resolve("expo/bin/cli"), "export", ...options, "--output-dir", staging],
		{
			cwd: PROJECT,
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
	if (status === 0) keep?.(staging);
	rmSync(staging, { recursive: true, force: true });
	process.exitCode = status ?? 1;
};
