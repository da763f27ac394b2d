import { describe } from "vitest";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
import { openBlankDatabase } from "./blankDatabase.js";
import { describeOnPostgres } from "./needs.js";
import { createScratchPostgres } from "./scratchPostgres.js";

const WIPE = `
	ROLLBACK;
	DROP SCHEMA IF EXISTS public, sandbox CASCADE;
	CREATE SCHEMA public`;

// Starting PGlite takes seconds, so a suite wipes its own and leaves it for the next.
const spares = [];

const ENGINES = {
	async embedded() {
		const pglite = spares.pop() ?? (await openBlankDatabase());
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
