import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

// Slow chores stay out of the start-up, yet run even in a process that restarts often.
const LONGEST_FIRST_WAIT_MS = 60_000;

/** Repeats each chore until the returned function is called. A failure only skips a turn. */
export const startChores = (chores, world) => {
	const stopping = new AbortController();
	setMaxListeners(chores.length, stopping.signal);
	const pause = ms => sleep(ms, null, { signal: stopping.signal }).catch(() => {});
	const repeat = async ({ name, everyMs, run }) => {
		await pause(Math.min(everyMs, LONGEST_FIRST_WAIT_MS));
		while (!stopping.signal.aborted) {
			try {
				await run(world);
			} catch (err) {
				world.log.error({ err, chore: name }, "a chore failed");
			}
			await pause(everyMs);
		}
	};
	const running = chores.map(repeat);
	return async () => {
		stopping.abort();
		await Promise.all(running);
	};
};
