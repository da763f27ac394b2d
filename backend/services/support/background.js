/** Work that outlives the call that asked for it. Each `key` has one run at a time. */
export const createBackground = log => {
	const lanes = new Map();

	/** Runs `work` once all that was asked for under `key` has ended. */
	const inTurn = (key, work) => {
		const run = (lanes.get(key)?.ended ?? Promise.resolve()).then(work);
		const leave = () => lanes.get(key) === lane && lanes.delete(key);
		const lane = { ended: run.then(leave, leave), shared: null };
		lanes.set(key, lane);
		return run;
	};

	return {
		inTurn,

		/** Calls made during a run share the next, so each gets one that began after it asked. */
		afresh(key, work) {
			const waiting = lanes.get(key)?.shared;
			if (waiting) return waiting;
			const run = inTurn(key, () => {
				lane.shared = null;
				return work();
			});
			const lane = lanes.get(key);
			lane.shared = run;
			return run;
		},

		/** One item of many: skipped while its last run lasts, and a failure is only logged. */
		isolate: (key, work) =>
			lanes.has(key)
				? Promise.resolve()
				: inTurn(key, work).catch(err =>
						log.error(
							{ err, item: key },
							"background work failed and will be tried again",
						),
					),

		isRunning: key => lanes.has(key),

		/** Resolves when nothing is under way or waiting. */
		async settled() {
			while (lanes.size > 0)
				await Promise.all([...lanes.values()].map(lane => lane.ended));
		},
	};
};
