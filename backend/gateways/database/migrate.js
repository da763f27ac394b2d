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

/** Brings the schema up to date, or up to `wanted`: all or nothing, one process at a time. */
export const migrate = (db, wanted) =>
	db.transaction(async tx => {
		const names = (await readdir(MIGRATIONS_DIR)).sort();
		const storage = storageIn(tx);
		await tx.script(BEGIN_MIGRATING);
		if ((wanted ?? (await storage.executed())).some(name => !names.includes(name))) {
			throw new Refusal(
				"database_too_new",
				"This data was made by a newer towtruck; upgrade before opening it.",
			);
		}
		const migrations = names.map(name => ({
			name,
			up: async () => tx.script(await readFile(path.join(MIGRATIONS_DIR, name), "utf8")),
		}));
		await new Umzug({ storage, migrations }).up({ to: wanted?.at(-1) });
	});
