import { createReadStream, createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip, constants } from "node:zlib";
import { Refusal } from "@towtruck/common";

// A backup is gzipped lines: this header, then a table's name, a tab and a row as JSON.
const FORMAT = "towtruck backup 1";
const HEADER_START = `{"format":"${FORMAT}"`;

// Most of the bytes are photos, which harder work would not shrink.
const GZIP = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

/** `rows` yields `[table, json]`. Gives their number. */
export const writeBackupFile = async (file, { migrations, rows }) => {
	let count = 0;
	const lines = async function* () {
		yield `${JSON.stringify({ format: FORMAT, migrations })}\n`;
		for await (const row of rows) {
			count += 1;
			yield `${row.join("\t")}\n`;
		}
	};
	await pipeline(
		lines,
		createGzip(GZIP),
		createWriteStream(file, { mode: 0o600, flush: true }),
	);
	return count;
};

const notWhole = file =>
	new Refusal("bad_backup", `${file} is not a whole towtruck backup.`);

// readline would read 1,024 lines ahead, and a line can be a photo.
async function* readLines(file) {
	const text = createGunzip({ chunkSize: GZIP.chunkSize }).setEncoding("utf8");
	pipeline(createReadStream(file), text).catch(() => {});
	let unfinished = "";
	try {
		for await (const chunk of text) {
			const lines = chunk.split("\n");
			lines[0] = unfinished + lines[0];
			unfinished = lines.pop();
			yield* lines;
		}
	} catch (error) {
		if (!error.syscall) throw notWhole(file);
		throw new Refusal("bad_backup", `${file} cannot be read (${error.code}).`);
	}
	if (unfinished) throw notWhole(file);
}

/** What `writeBackupFile` was given. With a damaged or cut file, `rows` throws before its end. */
export const readBackupFile = async file => {
	const lines = readLines(file);
	const { value: header } = await lines.next();
	if (!header?.startsWith(HEADER_START)) {
		await lines.return();
		throw notWhole(file);
	}
	const rows = async function* () {
		for await (const line of lines) yield line.split("\t");
	};
	return { migrations: JSON.parse(header).migrations, rows: rows() };
};
