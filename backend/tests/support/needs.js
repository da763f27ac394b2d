import { appendFileSync, existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "vitest";

/**
 * A suite that needs something from outside, and is skipped aloud without it. With
 * REQUIRE_PROGRAMS set, a missing program fails instead; missing data never does.
 */
export const describeNeeding =
	(need, isPresent, { isData = false } = {}) =>
	(name, suite) => {
		if (isPresent) return describe(name, suite);
		return describe(name, () => {
			test(`needs ${need}`, ({ skip }) => {
				const { REQUIRE_PROGRAMS, SKIPPED_LIST } = process.env;
				if (REQUIRE_PROGRAMS && !isData) throw new Error(`This run requires ${need}.`);
				const line = `Skipped "${name}": it needs ${need}.`;
				if (SKIPPED_LIST) appendFileSync(SKIPPED_LIST, `${line}\n`);
				else console.warn(line);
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
	{ isData: true },
);

export const describeOnPostgres = describeNeeding(
	"a PostgreSQL server in TEST_DATABASE_URL",
	Boolean(process.env.TEST_DATABASE_URL),
);
