/**
 * Lets one run of `work` happen at a time. Calls made during a run share the next one,
 * so every caller gets a run that began after it asked.
 */
export const serialise = work => {
	let latest = Promise.resolve();
	let isQueued = false;
	const start = () => {
		isQueued = false;
		return work();
	};
	const run = () => {
		if (!isQueued) {
			isQueued = true;
			latest = latest.then(start, start);
		}
		return latest;
	};
	/** Resolves when no run is under way or waiting. */
	run.settled = async () => {
		for (let seen; seen !== latest;) {
			seen = latest;
			await Promise.allSettled([seen]);
		}
	};
	return run;
};
