import { createReadStream, createWriteStream } from "node:fs";
import { link, rm } from "node:fs/promises";
import { createInterface } from "node:readline";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { Refusal } from "@towtruck/common";
import { migrate } from "./migrate.js";

// A backup is gzipped lines: this header, then a table's name, a tab and a row as JSON.
const FORMAT = "towtruck backup 1";
const NOT_KEPT = ["migrations", "socket_io_attachments", "rate_limits"];
// Rows can be photos, so few are held at once.
const ROWS_AT_ONCE = 100;

/**
 * Each table's columns, less those that the database works out itself. Tables come oldest
 * first, which puts each after those that it refers to.
 */
const readTables = async db => {
	const tables = await db.query(
		`SELECT relname AS name, array_agg(attname::text ORDER BY attnum) AS columns
		FROM pg_class c JOIN pg_attribute ON attrelid = c.oid
		WHERE relkind = 'r' AND relnamespace = current_schema()::regnamespace
			AND attnum > 0 AND NOT attisdropped AND attgenerated = '' AND atttypid <> 'xid8'::regtype
		GROUP BY c.oid, relname ORDER BY c.oid`,
	);
	return new Map(
		tables
			.filter(({ name }) => !NOT_KEPT.includes(name))
			.map(({ name, columns }) => [name, columns]),
	);
};

/** Every stored row, as `[table, json]`. It needs a transaction around it. */
export async function* readRows(db) {
	for (const [table, columns] of await readTables(db)) {
		await db.script(
			`DECLARE backup CURSOR FOR SELECT to_jsonb(t)::text AS json FROM (SELECT ${columns} FROM ${table}) t`,
		);
		for (
			let rows;
			(rows = await db.script(`FETCH ${ROWS_AT_ONCE} FROM backup`)).length > 0;
		) {
			for (const { json } of rows) yield [table, json];
		}
		await db.script("CLOSE backup");
	}
}

/** Writes one moment of the database to a new file, and gives the number of rows. */
export const writeBackup = async (db, file) => {
	const draft = `${file}.partial`;
	let count = 0;
	const lines = async function* (tx) {
		const migrations = (await tx.query("SELECT name FROM migrations ORDER BY name")).map(
			({ name }) => name,
		);
		yield `${JSON.stringify({ format: FORMAT, migrations })}\n`;
		for await (const row of readRows(tx)) {
			count += 1;
			yield `${row.join("\t")}\n`;
		}
	};
	try {
		await db.transaction(async tx => {
			await tx.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ");
			await pipeline(
				lines(tx),
				createGzip(),
				createWriteStream(draft, { mode: 0o600, flush: true }),
			);
		});
		// Unlike a rename, a link never replaces an earlier backup.
		await link(draft, file);
		return count;
	} catch (error) {
		if (!error.syscall) throw error;
		const cause =
			error.code === "EEXIST" ? "already exists" : `cannot be written (${error.code})`;
		throw new Refusal("backup_failed", `${file} ${cause}.`);
	} finally {
		await rm(draft, { force: true });
	}
};

/** A backup's lines. A damaged or cut file throws before its end. */
export async function* readBackupLines(file) {
	const text = new PassThrough();
	const lines = createInterface({ input: text });
	pipeline(createReadStream(file), createGunzip(), text).catch(() => {});
	try {
		yield* lines;
	} catch (error) {
		const cause = error.syscall
			? `cannot be read (${error.code})`
			: "is not a whole towtruck backup";
		throw new Refusal("bad_backup", `${file} ${cause}.`);
	}
}

const loadRows = async (db, lines) => {
	const tables = await readTables(db);
	let batch = { rows: [] };
	let count = 0;
	const flush = async ({ table, rows }) => {
		if (rows.length === 0) return;
		if (!tables.has(table))
			throw new Refusal("bad_backup", "The backup has an unknown table.");
		await db.query(
			`INSERT INTO ${table} (${tables.get(table)}) SELECT ${tables.get(table)} FROM jsonb_populate_recordset(NULL::${table}, $1)`,
			[`[${rows}]`],
		);
		count += rows.length;
	};
	for await (const line of lines) {
		const [table, json] = line.split("\t");
		if (table !== batch.table || batch.rows.length === ROWS_AT_ONCE) {
			await flush(batch);
			batch = { table, rows: [] };
		}
		batch.rows.push(json);
	}
	await flush(batch);
	return count;
};

const resumeSequences = async db => {
	for (const [name, columns] of await readTables(db)) {
		if (!columns.includes("seq")) continue;
		await db.query(
			`SELECT setval(pg_get_serial_sequence('${name}', 'seq'), max(seq)) FROM ${name}`,
		);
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
		const lines = readBackupLines(file);
		const { value: header } = await lines.next();
		if (!header?.startsWith(`{"format":"${FORMAT}"`)) {
			throw new Refusal("bad_backup", `${file} is not a whole towtruck backup.`);
		}
		// The rows go into the schema that they came from, which is then brought up to date.
		await migrate(tx, JSON.parse(header).migrations);
		const count = await loadRows(tx, lines);
		await resumeSequences(tx);
		await migrate(tx);
		return count;
	});
