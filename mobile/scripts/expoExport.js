import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

export const { resolve } = createRequire(import.meta.url);
export const PROJECT = path.resolve(import.meta.dirname, "..");

export const OFFLINE = {
	EXPO_OFFLINE: "1",
	EXPO_NO_TELEMETRY: "1",
	EXPO_NO_DEPENDENCY_VALIDATION: "1",
	EXPO_NO_TYPESCRIPT_SETUP: "1",
};

/** A new folder inside the project, which is the only place where Expo works. */
export const makeScratch = () => {
	mkdirSync(path.join(PROJECT, ".expo"), { recursive: true });
	return mkdtempSync(path.join(PROJECT, ".expo", "scratch-"));
};

/** Runs `expo export` into a scratch folder, and on success lends that folder to `keep`. */
export const expoExport = (options, keep) => {
	// A failed export must not spoil the last one.
	const staging = makeScratch();
	const { status } = spawnSync(
		process.execPath,
		[resolve("expo/bin/cli"), "export", ...options, "--output-dir", staging],
		{
			cwd: PROJECT,
			stdio: "inherit",
			env: { ...process.env, ...OFFLINE, NODE_ENV: "production" },
		},
	);
	if (status === 0) keep?.(staging);
	rmSync(staging, { recursive: true, force: true });
	process.exitCode = status ?? 1;
};
