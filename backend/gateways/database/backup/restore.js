import { Refusal } from "@towtruck/common";
import { migrate } from "../migrate.js";
import { readBackupFile } from "./file.js";
import { BATCH_BYTES, readTables } from "./tables.js";

/** Runs of one table's rows, each about BATCH_BYTES long at most. */
async function* inBatches(rows) {
	let batch = null;
	for await (const [table, json] of rows) {
		if (batch && (batch.table !== table || batch.bytes >= BATCH_BYTES)) {
			yield batch;
			batch = null;
		}
		batch ??= { table, rows: [], bytes: 0 };
		batch.rows.push(json);
		batch.bytes += json.length;
	}
	if (batch) yield batch;
}

const loadRows = async (tx, tables, allRows) => {
	let count = 0;
	for await (const { table, rows } of inBatches(allRows)) {
		const columns = tables.get(table);
		if (!columns) throw new Refusal("bad_backup", "The backup has an unknown table.");
		await tx.query(
			`INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE
			SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
			[`[${rows}]`],
		);
		count += rows.length;
	}
	return count;
};

/**
 * Runs `load` with no triggers, and checks the references only afterwards, so that rows
 * can come in any order and refer to each other in circles.
 */
const withRulesLifted = async (tx, tables, load) => {
	const references = await tx.script(
		`SELECT conrelid::regclass::text AS table, quote_ident(conname) AS name,
			pg_get_constraintdef(oid) AS rule
		FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema()::regnamespace`,
	);
	const switchTriggers = async state => {
		for (const table of tables.keys())
			await tx.script(`ALTER TABLE ${table} ${state} TRIGGER USER`);
	};

	await switchTriggers("DISABLE");
	for (const { table, name } of references) {
		await tx.script(`ALTER TABLE ${table} DROP CONSTRAINT ${name}`);
	}
	const result = await load();
	for (const { table, name, rule } of references) {
		await tx.script(`ALTER TABLE ${table} ADD CONSTRAINT ${name} ${rule}`);
	}
	await switchTriggers("ENABLE");
	return result;
};

const resumeSequences = async (tx, tables) => {
	const counters = await tx.query(
		`SELECT attrelid::regclass::text AS table, quote_ident(attname) AS column, sequence
		FROM pg_attribute, pg_get_serial_sequence(attrelid::regclass::text, attname) AS sequence
		WHERE attrelid = ANY ($1::regclass[]) AND NOT attisdropped AND sequence IS NOT NULL`,
		[[...tables.keys()]],
	);
	for (const { table, column, sequence } of counters) {
		await tx.query(`SELECT setval($1, max(${column})) FROM ${table}`, [sequence]);
	}
};

/** Fills a database that has no tables, all or nothing, and gives the number of rows. */
export const restoreBackup = (db, file) =>
	db.transaction(async tx => {
		if ((await readTables(tx)).size > 0) {
			throw new Refusal(
				"not_empty",
				"Restore needs a new DATA_DIR or an empty database, so that it overwrites nothing.",
			);
		}
		const { migrations, rows } = await readBackupFile(file);
		// The rows go into the schema that they came from, which is then brought up to date.
		await migrate(tx, migrations);
		const tables = await readTables(tx);
		const count = await withRulesLifted(tx, tables, async () => {
			// The backup has its own copy of any row that a migration adds.
			for (const table of tables.keys()) await tx.script(`DELETE FROM ${table}`);
			return loadRows(tx, tables, rows);
		});
		await resumeSequences(tx, tables);
		await migrate(tx);
		return count;
	});
