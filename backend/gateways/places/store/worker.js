import Tinypool from "tinypool";

const IDLE_WORKER_MS = 5 * 60_000;
// V8 would otherwise keep 48 MB for short-lived objects.
const YOUNG_HEAP_MB = 12;

/**
 * Runs a module's export in one thread, which starts when first needed. Unless it `isKept`,
 * it stops when idle.
 */
export const createWorker = (moduleUrl, name, { isKept } = {}) => {
	const running = new Set();
	let pool;
	return {
		run: task => {
			pool ??= new Tinypool({
				filename: moduleUrl.href,
				name,
				minThreads: isKept ? 1 : 0,
				maxThreads: 1,
				idleTimeout: IDLE_WORKER_MS,
				resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
			});
			const result = pool.run(task).finally(() => running.delete(result));
			running.add(result);
			return result;
		},
		// Stopping a thread in the middle of an SQLite call aborts the whole process.
		close: async () => {
			while (running.size > 0) await Promise.allSettled(running);
			await pool?.destroy();
		},
	};
};
