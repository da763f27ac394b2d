import { open, rm, stat } from "node:fs/promises";
import { setTimeout as sleep } from "node:timers/promises";
import { Refusal, SECOND_MS } from "@towtruck/common";
import { tryLock } from "fs-native-extensions";

// Long enough for a server that is being restarted to finish stopping.
const WAIT_MS = 5 * SECOND_MS;
const RETRY_MS = 100;
// Release 0.1.0 locked with a folder of the same name, which it touched every few seconds.
const OLD_LOCK_LAPSES_MS = 10 * SECOND_MS;

const tryLockFolder = async dir => {
	const file = `${dir}.lock`;
	const old = await stat(file).catch(() => null);
	if (old?.isDirectory()) {
		if (Date.now() - old.mtimeMs < OLD_LOCK_LAPSES_MS) return null;
		await rm(file, { recursive: true, force: true });
	}
	const handle = await open(file, "a", 0o600);
	if (tryLock(handle.fd)) return () => handle.close();
	await handle.close();
	return null;
};

export const isFolderLocked = async dir => {
	const unlock = await tryLockFolder(dir);
	await unlock?.();
	return !unlock;
};

/**
 * Two processes on one folder would corrupt it. The system holds this lock for exactly as
 * long as the process lives, paused or not. Gives the function that releases it.
 */
export const lockFolder = async dir => {
	for (let waited = 0; waited <= WAIT_MS; waited += RETRY_MS) {
		const unlock = await tryLockFolder(dir);
		if (unlock) return unlock;
		await sleep(RETRY_MS);
	}
	throw new Refusal(
		"database_in_use",
		`Another towtruck process is using ${dir}; stop it first.`,
	);
};
