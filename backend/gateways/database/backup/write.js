import { existsSync } from "node:fs";
import { link } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@towtruck/common";
import { inScratch } from "../../region/scratch.js";
import { listApplied } from "../migrate.js";
import { writeBackupFile } from "./file.js";
import { BATCH_BYTES, readTables } from "./tables.js";

const MOST_ROWS_AT_ONCE = 1000;

const countRowsThatFit = async (tx, table, columns) => {
	const sizes = columns.map(column => `coalesce(pg_column_size(${column}), 0)`);
	const [{ widest }] = await tx.script(
		`SELECT max(${sizes.join("+")}) AS widest FROM ${table}`,
	);
	return Math.min(Math.ceil(BATCH_BYTES / widest), MOST_ROWS_AT_ONCE);
};

/** Every stored row, as `[table, json]`. It needs a transaction. */
export async function* readRows(tx) {
	for (const [table, columns] of await readTables(tx)) {
		const fetchMore = `FETCH ${await countRowsThatFit(tx, table, columns)} FROM backup`;
		await tx.script(
			`DECLARE backup NO SCROLL CURSOR FOR
			SELECT to_json(kept.*)::text AS json FROM (SELECT ${columns} FROM ${table}) kept`,
		);
		for (let rows; (rows = await tx.script(fetchMore)).length > 0;) {
			// A json column keeps the tabs and line ends between its values, which part our lines.
			for (const { json } of rows) yield [table, json.replace(/[\t\n]/g, " ")];
		}
		await tx.script("CLOSE backup");
	}
}

/** Writes one moment of the database to `file`, and gives the number of rows. */
export const dumpDatabase = (db, file) =>
	db.transaction(async tx => {
		await tx.script("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");
		const migrations = await listApplied(tx);
		if (migrations.length === 0) {
			throw new Refusal("no_database", "This database is empty; check the settings.");
		}
		return writeBackupFile(file, { migrations, rows: readRows(tx) });
	});

/**
 * Has `write(draft)` make a file in a temporary folder of its own, and names it `file`
 * once it is whole. An earlier backup is never replaced.
 */
export const writeNewFile = async (file, write) => {
	const refuse = cause => new Refusal("backup_failed", `${file} ${cause}.`);
	if (existsSync(file)) throw refuse("already exists");
	try {
		return await inScratch(path.dirname(file), async scratch => {
			const draft = path.join(scratch, "backup");
			const result = await write(draft);
			await link(draft, file);
			return result;
		});
	} catch (error) {
		throw error.syscall ? refuse(`cannot be written (${error.message})`) : error;
	}
};
