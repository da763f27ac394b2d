import { setTimeout as sleep } from "node:timers/promises";

/** Repeats each chore until the returned function is called. A failure only skips a turn. */
export const startChores = (chores, log) => {
	const stopping = new AbortController();
	const repeat = async ({ name, everyMs, run }) => {
		while (!stopping.signal.aborted) {
			try {
				await run();
			} catch (err) {
				log.error({ err, chore: name }, "a chore failed");
			}
			await sleep(everyMs, null, { signal: stopping.signal }).catch(() => {});
		}
	};
	const running = chores.map(repeat);
	return async () => {
		stopping.abort();
		await Promise.all(running);
	};
};
