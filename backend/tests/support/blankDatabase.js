// An embedded database with no tables. Making one takes seconds, so one archive of it is kept.
import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import * as tar from "tar";
import { createPglite } from "../../gateways/database/embedded.js";

const ARCHIVE = path.join(os.tmpdir(), `towtruck-test-blank-${os.userInfo().uid}.tar`);

const keepArchive = async () => {
	if (existsSync(ARCHIVE)) return;
	const pglite = await createPglite();
	const dump = await pglite.dumpDataDir("none");
	await pglite.close();
	await writeFile(`${ARCHIVE}.${process.pid}`, dump.stream());
	await rename(`${ARCHIVE}.${process.pid}`, ARCHIVE);
};

/** A PGlite in memory. */
export const openBlankDatabase = async () => {
	await keepArchive();
	return createPglite({ loadDataDir: new Blob([await readFile(ARCHIVE)]) });
};

/** A folder for a server to open. */
export const copyBlankDatabase = async dir => {
	await keepArchive();
	await mkdir(dir, { mode: 0o700 });
	await tar.extract({ file: ARCHIVE, cwd: dir, preserveOwner: false });
};
