import { defineConfig } from "vitest/config";

export default defineConfig({
	test: {
		// The road engine's addon crashes when two threads of one process load it.
		pool: "forks",
		// A worker keeps its imports, its compiled code and its PGlite from one file to the next.
		isolate: false,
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
