import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, readdir, rename, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { describe } from "vitest";
import { createPglite } from "../../gateways/database/embedded.js";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
import { describeOnPostgres } from "./needs.js";
import { createScratchPostgres } from "./scratchPostgres.js";

const MIGRATIONS_DIR = path.resolve(import.meta.dirname, "../../migrations");

/** A fresh PGlite takes seconds, so one migrated copy is kept for each schema. */
const loadSnapshot = async () => {
	const hash = createHash("sha256");
	for (const name of await readdir(MIGRATIONS_DIR)) {
		hash.update(await readFile(path.join(MIGRATIONS_DIR, name)));
	}
	const file = path.join(
		os.tmpdir(),
		`towtruck-test-${hash.digest("hex").slice(0, 16)}.tar`,
	);
	if (!existsSync(file)) {
		const pglite = await createPglite();
		const db = await connectEmbedded({ pglite, close: () => pglite.close() });
		const dump = await pglite.dumpDataDir("none");
		await db.close();
		await writeFile(`${file}.${process.pid}`, dump.stream());
		await rename(`${file}.${process.pid}`, file);
	}
	return new Blob([await readFile(file)]);
};

const ENGINES = {
	async embedded() {
		const pglite = await createPglite({ loadDataDir: await loadSnapshot() });
		return { connect: () => connectEmbedded({ pglite }), drop: () => pglite.close() };
	},

	async postgres() {
		const database = await createScratchPostgres(process.env.TEST_DATABASE_URL);
		return { ...database, connect: () => connectPostgres(database.url) };
	},
};

/** An empty database: `{ connect, drop }`, and on PostgreSQL its `url`. */
export const createTestDatabase = engine => ENGINES[engine]();

/** Runs `suite(engine)` on the embedded database, and again on PostgreSQL. */
export const describeOnEachDatabase = (name, suite) => {
	describe(`${name} (embedded)`, () => suite("embedded"));
	describeOnPostgres(`${name} (PostgreSQL)`, () => suite("postgres"));
};
