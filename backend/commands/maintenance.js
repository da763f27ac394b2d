import { readSettings } from "../config/settings.js";
import { prepareRegion } from "../gateways/region/index.js";
import { regionOptions } from "./runtime.js";
import { prepareDataDir, readStorageSettings } from "./storage.js";
import { runTask } from "./tasks.js";

export const addOperator = async contact => {
	const { name } = await runTask(readStorageSettings(), "addOperator", contact);
	console.log(`${name} can sign in to the console.`);
};

export const removeOperator = async contact => {
	await runTask(readStorageSettings(), "removeOperator", contact);
	console.log(`${contact} is no longer an operator.`);
};

export const buildRegion = async (source, { refresh }) => {
	const settings = readSettings(
		"serve",
		{ ...process.env, REGION: source ?? process.env.REGION },
		["DATA_DIR", "REGION"],
	);
	await prepareDataDir(settings);
	const dir = await prepareRegion({
		...regionOptions(settings),
		source: settings.region,
		refresh,
	});
	console.log(`The region is ready in ${dir}.`);
};
