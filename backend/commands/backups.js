import path from "node:path";
import { Refusal } from "@towtruck/common";
import { copyLiveFolder } from "../gateways/database/backup/liveCopy.js";
import { restoreBackup } from "../gateways/database/backup/restore.js";
import { dumpDatabase, writeNewFile } from "../gateways/database/backup/write.js";
import { callHotline } from "./hotline.js";
import {
	embeddedDir,
	hasDatabase,
	isTaken,
	readStorageSettings,
	withDatabase,
} from "./storage.js";

// A backup changes nothing, not even the schema of an older release.
const AS_IT_IS = { isBare: true };

/** Copies a running server's database into `dataDir`, and gives the settings that open it. */
const copyFromServer = (settings, dataDir) =>
	callHotline(settings.dataDir, async ask => {
		const copy = { dataDir };
		await ask("keepLog");
		await copyLiveFolder(embeddedDir(settings), embeddedDir(copy));
		// A server that hung up meanwhile may have dropped some of the log.
		await ask("answer");
		return copy;
	});

export const backUp = async file => {
	const settings = readStorageSettings();
	if (!hasDatabase(settings)) {
		throw new Refusal(
			"no_database",
			`There is no database in ${settings.dataDir}; check DATA_DIR.`,
		);
	}
	const count = await writeNewFile(file, async draft => {
		const source = (await isTaken(settings))
			? await copyFromServer(settings, path.dirname(draft))
			: settings;
		return withDatabase(source, db => dumpDatabase(db, draft), AS_IT_IS);
	});
	console.log(`Saved ${count} records to ${file}.`);
};

export const restore = async file => {
	const count = await withDatabase(
		readStorageSettings(),
		db => restoreBackup(db, file),
		AS_IT_IS,
	);
	console.log(`Restored ${count} records.`);
};
