import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@towtruck/common";
import { Umzug } from "umzug";

const MIGRATIONS_DIR = path.resolve(import.meta.dirname, "../../migrations");

const BEGIN_MIGRATING = `
	SELECT pg_advisory_xact_lock(${0x746f77});
	CREATE TABLE IF NOT EXISTS migrations (name varchar(255) PRIMARY KEY)`;

/** Umzug's own storage for Sequelize would write outside the transaction. */
const storageIn = db => ({
	executed: async () =>
		(await db.query("SELECT name FROM migrations ORDER BY name")).map(row => row.name),
	logMigration: ({ name }) => db.query("INSERT INTO migrations VALUES ($1)", [name]),
	unlogMigration: ({ name }) =>
		db.query("DELETE FROM migrations WHERE name = $1", [name]),
});

const listNames = async () => (await readdir(MIGRATIONS_DIR)).sort();

const assertKnown = (names, applied) => {
	if (applied.every(name => names.includes(name))) return;
	throw new Refusal(
		"database_too_new",
		"This data was made by a newer towtruck; upgrade before opening it.",
	);
};

/** The migrations that a database has had, found without changing it. */
export const listApplied = async db => {
	const [{ is_new }] = await db.script(
		"SELECT to_regclass('migrations') IS NULL AS is_new",
	);
	const applied = is_new ? [] : await storageIn(db).executed();
	assertKnown(await listNames(), applied);
	return applied;
};

/** Brings the schema up to date, or up to `wanted`: all or nothing, one process at a time. */
export const migrate = (db, wanted) =>
	db.transaction(async tx => {
		const names = await listNames();
		const storage = storageIn(tx);
		await tx.script(BEGIN_MIGRATING);
		assertKnown(names, wanted ?? (await storage.executed()));
		const migrations = names.map(name => ({
			name,
			up: async () => tx.script(await readFile(path.join(MIGRATIONS_DIR, name), "utf8")),
		}));
		await new Umzug({ storage, migrations }).up({ to: wanted?.at(-1) });
	});
