import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { text } from "node:stream/consumers";
import { Refusal } from "@towtruck/common";
import { ExtractFault } from "../region/pbf/read.js";

/** Built regions are cached under this number. Raise it whenever the files change. */
export const PLACES_FORMAT = 6;

const HEAP_MB = 3072;

/** Reads a sorted extract, and writes its address book and base map into `dir`. */
export const buildPlaces = async ({ pbfPath, dir, signal, onProgress }) => {
	await mkdir(dir, { recursive: true });
	const importer = fork(new URL("import/process.js", import.meta.url), [pbfPath, dir], {
		execArgv: [`--max-old-space-size=${HEAP_MB}`, "--max-semi-space-size=64"],
		// SQLite sorts in temporary files, which may not fit in the system's own folder.
		env: { ...process.env, SQLITE_TMPDIR: dir },
		stdio: ["ignore", "ignore", "pipe", "ipc"],
		signal,
		killSignal: "SIGKILL",
	});
	let fault;
	importer.on("message", message => {
		if (message.fault) fault = new ExtractFault(message.fault);
		else onProgress?.(message.share);
	});
	const [complaint, [code, killedBy]] = await Promise.all([
		text(importer.stderr),
		once(importer, "close"),
	]);
	if (fault) throw fault;
	if (code === 0) return;
	const cause = complaint.match(/^.*error.*: .*$/im)?.[0] ?? killedBy ?? code;
	throw new Refusal(
		"region_build_failed",
		`The addresses could not be indexed (${cause}).`,
	);
};
