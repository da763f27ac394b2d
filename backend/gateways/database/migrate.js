import { readFile, readdir } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@towtruck/common";
import { SequelizeStorage, Umzug } from "umzug";

const MIGRATIONS_DIR = path.resolve(import.meta.dirname, "../../migrations");
const MIGRATION_LOCK = 0x746f77;

/** Brings the schema up to date, or up to `wanted`: all or nothing, one process at a time. */
export const migrate = async ({ sequelize, transaction }, wanted) => {
	const names = (await readdir(MIGRATIONS_DIR)).sort();
	const storage = new SequelizeStorage({ sequelize, tableName: "migrations" });
	const umzug = new Umzug({
		storage,
		migrations: names.map(name => ({
			name,
			up: async () =>
				sequelize.query(await readFile(path.join(MIGRATIONS_DIR, name), "utf8")),
		})),
	});

	await transaction(async () => {
		await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
		if ((wanted ?? (await storage.executed())).some(name => !names.includes(name))) {
			throw new Refusal(
				"database_too_new",
				"This data was made by a newer towtruck; upgrade before opening it.",
			);
		}
		await umzug.up({ to: wanted?.at(-1) });
	});
};
