import assert from "node:assert/strict";
import { openDatabase } from "../../commands/storage.js";
import { findUnsettledMoney } from "../support/invariants.js";

/** Opens a stopped deployment's database, and checks that all acknowledged work is in it. */
export const auditDeployment = async (deployment, { confirms, taps, messages }) => {
	const db = await openDatabase(deployment);
	try {
		const countOf = async (sql, ids) =>
			(await db.query(`SELECT count(*) ${sql}`, [ids]))[0].count;
		const found = {
			completedJobs: await countOf(
				"FROM jobs WHERE id = ANY ($1) AND status = 'completed'",
				confirms,
			),
			captures: await countOf(
				"FROM payments WHERE job_id = ANY ($1) AND status = 'captured'",
				confirms,
			),
			taps: await countOf(
				"FROM jobs, jsonb_array_elements(timeline) move WHERE move ->> 'tap_id' = ANY ($1)",
				taps,
			),
			messages: await countOf("FROM messages WHERE id = ANY ($1)", messages),
		};
		assert.deepEqual(found, {
			completedJobs: confirms.length,
			captures: confirms.length,
			taps: taps.length,
			messages: messages.length,
		});
		assert.deepEqual(await findUnsettledMoney(db), []);
		return found;
	} finally {
		await db.close();
	}
};
