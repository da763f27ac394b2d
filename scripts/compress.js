import { readFile, readdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";

const COMPRESSORS = {
	".br": promisify(zlib.brotliCompress),
	".gz": bytes => promisify(zlib.gzip)(bytes, { level: 9 }),
};

/** Writes compressed copies beside a built app's files, tighter than a server has time for. */
export const compressFolder = async dir => {
	const names = await readdir(dir, { recursive: true });
	const compressFile = async name => {
		const file = path.join(dir, name);
		const bytes = await readFile(file);
		for (const [ending, compress] of Object.entries(COMPRESSORS)) {
			await writeFile(file + ending, await compress(bytes));
		}
	};
	await Promise.all(
		names.filter(name => /\.(m?js|css|ttf|ico)$/.test(name)).map(compressFile),
	);
};
