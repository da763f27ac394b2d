import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "vitest";

/** A suite that needs something from outside: skipped aloud without it, or failed in CI. */
export const describeNeeding = (need, isPresent) => (name, suite) => {
	if (isPresent) return describe(name, suite);
	return describe(name, () => {
		test(`needs ${need}`, ({ skip }) => {
			if (process.env.CI) throw new Error(`CI must provide ${need}.`);
			console.warn(`Skipped "${name}": it needs ${need}.`);
			skip();
		});
	});
};

const REFERENCE_DIR = path.resolve(import.meta.dirname, "../../../../shared");

export const extractPath = name => path.join(REFERENCE_DIR, "roads", `${name}.osm.pbf`);

export const readCases = name =>
	JSON.parse(readFileSync(path.join(REFERENCE_DIR, "cases", `${name}.json`), "utf8"));

export const describeOnRealRoads = describeNeeding(
	"the real extracts in ../shared",
	existsSync(extractPath("faroe-islands")),
);

export const describeOnPostgres = describeNeeding(
	"a PostgreSQL server in TEST_DATABASE_URL",
	Boolean(process.env.TEST_DATABASE_URL),
);
