import { readSettings } from "../config/settings.js";
import { restoreBackup, writeBackup } from "../gateways/database/backup.js";
import { prepareRegion } from "../gateways/region/index.js";
import * as profiles from "../services/accounts/profiles.js";
import { systemClock } from "../services/support/time.js";
import { openDatabase, regionOptions } from "./runtime.js";

const STORAGE = ["DATA_DIR", "DATABASE_URL", "COUNTRY"];

const withDatabase = async (work, options) => {
	const settings = readSettings("serve", process.env, STORAGE);
	const db = await openDatabase(settings, { ...options, isPatient: true });
	try {
		console.log(await work(db, settings));
	} finally {
		await db.close();
	}
};

const withWorld = work =>
	withDatabase((db, settings) => {
		// This process has no sockets. Running servers check their operators' by themselves.
		return work({ db, settings, clock: systemClock, events: { disconnect() {} } });
	});

export const addOperator = contact =>
	withWorld(
		async world =>
			`${(await profiles.addOperator(world, contact)).name} can sign in to the console.`,
	);

export const removeOperator = contact =>
	withWorld(async world => {
		await profiles.removeOperator(world, contact);
		return `${contact} is no longer an operator.`;
	});

export const backUp = file =>
	withDatabase(async db => `Saved ${await writeBackup(db, file)} records to ${file}.`, {
		mustExist: true,
	});

export const restore = file =>
	withDatabase(async db => `Restored ${await restoreBackup(db, file)} records.`, {
		isBare: true,
	});

export const buildRegion = async (source, { refresh }) => {
	const settings = readSettings(
		"serve",
		{ ...process.env, REGION: source ?? process.env.REGION },
		["DATA_DIR", "REGION"],
	);
	const dir = await prepareRegion({
		...regionOptions(settings),
		source: settings.region,
		refresh,
	});
	console.log(`The region is ready in ${dir}.`);
};
