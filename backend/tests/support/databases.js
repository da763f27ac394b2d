import { existsSync } from "node:fs";
import { readFile, rename, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { describe } from "vitest";
import { createPglite } from "../../gateways/database/embedded.js";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
import { describeOnPostgres } from "./needs.js";
import { createScratchPostgres } from "./scratchPostgres.js";

const SNAPSHOT = path.join(os.tmpdir(), `towtruck-test-blank-${os.userInfo().uid}.tar`);

const WIPE = `
	ROLLBACK;
	DROP SCHEMA IF EXISTS public, sandbox CASCADE;
	CREATE SCHEMA public`;

/** Making a database takes longer than loading one, so one blank copy is kept. */
const loadSnapshot = async () => {
	if (!existsSync(SNAPSHOT)) {
		const pglite = await createPglite();
		const dump = await pglite.dumpDataDir("none");
		await pglite.close();
		await writeFile(`${SNAPSHOT}.${process.pid}`, dump.stream());
		await rename(`${SNAPSHOT}.${process.pid}`, SNAPSHOT);
	}
	return new Blob([await readFile(SNAPSHOT)]);
};

// Starting PGlite takes seconds, so a suite wipes its own and leaves it for the next.
const spares = [];

const ENGINES = {
	async embedded() {
		const pglite =
			spares.pop() ?? (await createPglite({ loadDataDir: await loadSnapshot() }));
		return {
			connect: options => connectEmbedded({ pglite }, options),
			async drop() {
				// An open one would keep a script from ending.
				if (!process.env.VITEST) return pglite.close();
				await pglite.exec(WIPE);
				spares.push(pglite);
			},
		};
	},

	async postgres() {
		const database = await createScratchPostgres(process.env.TEST_DATABASE_URL);
		return { ...database, connect: options => connectPostgres(database.url, options) };
	},
};

/** An empty database: `{ connect, drop }`, and on PostgreSQL its `url`. */
export const createTestDatabase = engine => ENGINES[engine]();

/** Runs `suite(engine)` on the embedded database, and again on PostgreSQL. */
export const describeOnEachDatabase = (name, suite) => {
	describe(`${name} (embedded)`, () => suite("embedded"));
	describeOnPostgres(`${name} (PostgreSQL)`, () => suite("postgres"));
};
