import { keepLog, markLog } from "../gateways/database/backup/liveCopy.js";
import { listApplied } from "../gateways/database/migrate.js";
import * as profiles from "../services/accounts/profiles.js";
import { readInstallation } from "../services/installation.js";
import { systemClock } from "../services/support/time.js";
import { callHotline } from "./hotline.js";
import { isTaken, withDatabase } from "./storage.js";

/** What commands need of the database. Each takes the world, one input and `onHangUp`. */
export const TASKS = {
	addOperator: profiles.addOperator,
	removeOperator: profiles.removeOperator,

	async describe(world) {
		if ((await listApplied(world.db)).length === 0) return { operators: [] };
		return {
			...(await readInstallation(world.db)),
			operators: await profiles.listOperatorContacts(world),
		};
	},

	keepLog: async ({ db }, _input, onHangUp) => onHangUp(await keepLog(db)),
	markLog: ({ db }) => markLog(db),
};

/** Does a task in this process, or has it done by the server that holds the database. */
export const runTask = async (settings, name, input, databaseOptions) => {
	if (await isTaken(settings))
		return callHotline(settings.dataDir, ask => ask(name, input));
	// This process has no sockets. Running servers check their operators' by themselves.
	const world = { settings, clock: systemClock, events: { disconnect() {} } };
	return withDatabase(
		settings,
		db => TASKS[name]({ ...world, db }, input),
		databaseOptions,
	);
};
