import path from "node:path";
import { Refusal } from "@towtruck/common";
import {
	assertReplayedTo,
	copyLiveFolder,
} from "../gateways/database/backup/liveCopy.js";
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

/** Copies a running server's database beside the `draft`, and reads the copy. */
const dumpFromServer = async (settings, draft) => {
	const copy = { dataDir: path.dirname(draft) };
	const position = await callHotline(settings.dataDir, async ask => {
		await ask("keepLog");
		return copyLiveFolder(embeddedDir(settings), embeddedDir(copy), () => ask("markLog"));
	});
	const dumpIfWhole = async db => {
		await assertReplayedTo(db, position);
		return dumpDatabase(db, draft);
	};
	return withDatabase(copy, dumpIfWhole, AS_IT_IS);
};

export const backUp = async file => {
	const settings = readStorageSettings();
	if (!hasDatabase(settings)) {
		throw new Refusal(
			"no_database",
			`There is no database in ${settings.dataDir}; check DATA_DIR.`,
		);
	}
	const count = await writeNewFile(file, async draft =>
		(await isTaken(settings))
			? dumpFromServer(settings, draft)
			: withDatabase(settings, db => dumpDatabase(db, draft), AS_IT_IS),
	);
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
