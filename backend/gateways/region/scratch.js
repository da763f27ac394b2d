import { rmSync } from "node:fs";
import { mkdir, mkdtemp, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { DAY_MS } from "@towtruck/common";
import onExit from "signal-exit";

const SCRATCH_PREFIX = ".building-";

/** The folders in `dir` whose names start with `prefix`, newest first. */
export const listFolders = async (dir, prefix) => {
	const names = (await readdir(dir)).filter(name => name.startsWith(prefix));
	const folders = await Promise.all(
		names.map(async name => {
			const folder = path.join(dir, name);
			// Another process may remove it at any moment.
			const stats = await stat(folder).catch(() => null);
			return stats ? [{ folder, changedAt: stats.mtimeMs }] : [];
		}),
	);
	return folders.flat().sort((a, b) => b.changedAt - a.changedAt);
};

export const removeFolders = folders =>
	Promise.all(folders.map(({ folder }) => rm(folder, { recursive: true, force: true })));

/**
 * Runs `work(scratch, signal)` in a temporary folder inside `parent`. However the work
 * ends, Ctrl-C included, the signal fires and the folder goes.
 */
export const inScratch = async (parent, work) => {
	await mkdir(parent, { recursive: true });
	// Only a power cut or `kill -9` leaves one of these behind.
	const others = await listFolders(parent, SCRATCH_PREFIX);
	await removeFolders(others.filter(({ changedAt }) => Date.now() - changedAt > DAY_MS));

	const scratch = await mkdtemp(path.join(parent, SCRATCH_PREFIX));
	const controller = new AbortController();
	const cleanUp = () => {
		controller.abort();
		rmSync(scratch, { recursive: true, force: true, maxRetries: 3 });
	};
	const forget = onExit(cleanUp);
	try {
		return await work(scratch, controller.signal);
	} finally {
		forget();
		cleanUp();
	}
};

/** Moves a finished folder into place, unless another process got there first. */
export const publish = (folder, destination) =>
	rename(folder, destination).catch(error => {
		if (error.code !== "ENOTEMPTY" && error.code !== "EEXIST") throw error;
	});
