import { constants, existsSync } from "node:fs";
import { access, chmod, mkdir, readdir, stat } from "node:fs/promises";
import path from "node:path";
import { Refusal } from "@towtruck/common";
import { readSettings } from "../config/settings.js";
import { openEmbedded } from "../gateways/database/embedded.js";
import { isFolderLocked } from "../gateways/database/folderLock.js";
import { connectEmbedded, connectPostgres } from "../gateways/database/index.js";

const OUR_ENTRIES = /^(database(\.\w+)?|regions|hotline\.json)$/;

export const embeddedDir = ({ dataDir }) => path.join(dataDir, "database");

export const readStorageSettings = () =>
	readSettings("serve", process.env, ["DATA_DIR", "DATABASE_URL", "COUNTRY"]);

/** Makes DATA_DIR, for its owner alone. One that also holds other things keeps its mode. */
export const prepareDataDir = async ({ dataDir }) => {
	await mkdir(dataDir, { recursive: true, mode: 0o700 })
		.then(() => access(dataDir, constants.W_OK))
		.catch(({ code }) => {
			throw new Refusal(
				"bad_settings",
				`DATA_DIR cannot be made or written to (${code}).`,
			);
		});
	const isMine = (await stat(dataDir)).uid === process.geteuid();
	if (isMine && (await readdir(dataDir)).every(name => OUR_ENTRIES.test(name))) {
		await chmod(dataDir, 0o700);
	}
};

/** With `isBare`, it is neither given its tables nor brought up to date. */
export const openDatabase = async (settings, options) => {
	if (settings.databaseUrl) return connectPostgres(settings.databaseUrl, options);
	await prepareDataDir(settings);
	return connectEmbedded(await openEmbedded(embeddedDir(settings)), options);
};

export const hasDatabase = settings =>
	Boolean(settings.databaseUrl) || existsSync(embeddedDir(settings));

/** Whether the database is an embedded one that another process has open. */
export const isTaken = async settings =>
	!settings.databaseUrl && hasDatabase(settings) && isFolderLocked(embeddedDir(settings));

// Files that root added, as under sudo, would be closed to the server.
const assertOwner = async settings => {
	if (settings.databaseUrl || !hasDatabase(settings)) return;
	const dir = embeddedDir(settings);
	if ((await stat(dir)).uid === process.geteuid()) return;
	throw new Refusal("wrong_user", `Run this as the user who owns ${dir}.`);
};

/** Opens the database for one command's `work(db)`. */
export const withDatabase = async (settings, work, options) => {
	await assertOwner(settings);
	const db = await openDatabase(settings, { isPatient: true, ...options });
	try {
		return await work(db);
	} finally {
		await db.close();
	}
};
