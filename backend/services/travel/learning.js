// Stores lessons, and keeps this process's paces in step with the database.
import {
	keepNewest,
	listPacesSince,
	readSamples,
	savePaces,
	takeRevision,
} from "../../models/paceStatements.js";
import { inTransaction } from "../support/transaction.js";
import { MOST_PACES, absorb } from "./paces.js";
import { revise } from "./samples.js";

const MOST_DRIVES_REMEMBERED = 500_000;

export const load = world =>
	world.background.afresh("paces", async () => {
		const { paces } = world.memory;
		const rows = await listPacesSince(world.db, paces.revision);
		if (rows.length === 0) return;
		absorb(paces, rows);
		paces.revision = rows.at(-1).revision;
	});

/** Takes in what other processes have learnt. */
export const catchUp = async world => world.db.isShared && load(world);

/**
 * Learns from each source, `{ id, lessons }`, at most once: `claim(db, ids, revision)` gives the
 * ids that are new. Resolves to those when their lessons are in use.
 */
export const learn = async (world, sources, claim) => {
	const claimed = await inTransaction(world, async ({ db }) => {
		const revision = await takeRevision(db);
		const ids = await claim(
			db,
			sources.map(({ id }) => id),
			revision,
		);
		const lessons = sources.filter(({ id }) => ids.has(id)).flatMap(each => each.lessons);
		const kept = await readSamples(db, [...new Set(lessons.map(([key]) => key))]);
		await savePaces(db, revise(kept, lessons), revision);
		return ids;
	});
	await load(world);
	return claimed;
};

export const prune = async ({ db }) => {
	await keepNewest(db, "paces", MOST_PACES);
	await keepNewest(db, "learnt_drives", MOST_DRIVES_REMEMBERED);
};
