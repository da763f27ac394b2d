import { defineConfig } from "vitest/config";
import { BaseSequencer } from "vitest/node";

// These are the slowest, so one that started last would hold up the whole run.
const LONGEST = /resilience|simulation|serve\.test|real|e2e\/(request|shakyJob)/;

class LongestFirst extends BaseSequencer {
	async sort(files) {
		const isLong = ({ moduleId }) => LONGEST.test(moduleId);
		return (await super.sort(files)).sort((a, b) => isLong(b) - isLong(a));
	}
}

export default defineConfig({
	test: {
		// The road engine's addon crashes when two threads of one process load it.
		pool: "forks",
		// A worker keeps its imports, its compiled code and its PGlite from one file to the next.
		isolate: false,
		sequence: { sequencer: LongestFirst },
		testTimeout: 60_000,
		hookTimeout: 180_000,
		projects: [
			{
				extends: true,
				test: { name: "unit", include: ["{common,backend,console}/tests/**/*.test.js"] },
			},
			{
				extends: true,
				test: {
					name: "browser",
					include: ["e2e/**/*.test.js"],
					testTimeout: 180_000,
					expect: { poll: { timeout: 20_000 } },
				},
			},
		],
	},
});
