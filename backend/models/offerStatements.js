// The statements that every offer runs.
import { randomUUID } from "node:crypto";
import { Job, Offer } from "./jobs.js";
import { rowsAsJson, valuesAsJson } from "./wideRows.js";

const OFFER = rowsAsJson(Offer);

const RESERVE = `
	SET job_id = job.id, held_for = NULL, held_until = NULL FROM job
	WHERE profile_id = $5 AND online AND job_id IS NULL`;

// Holding the job in hand keeps it from ending unaware of the one behind it.
const RESERVE_NEXT = `
	SET next_job_id = job.id FROM job
	WHERE profile_id = $5 AND online AND takes_next_jobs AND next_job_id IS NULL AND job_id = (
		SELECT id FROM jobs WHERE driver_id = $5 AND status IN ('arrived', 'in_progress') FOR SHARE
	)`;

/**
 * Reserves the offer's driver, adds the offer and changes the job, in one round trip. Gives both
 * rows, or does nothing and gives null if `job` is out of date or the driver is no longer free.
 */
export const openOffer = async (db, job, jobChanges, fields) => {
	const offer = valuesAsJson(Offer, { id: randomUUID(), ...fields });
	const changes = valuesAsJson(Job, { ...jobChanges, version: job.version + 1 }, "$2");
	const sql = `
		WITH job AS (
			SELECT id FROM jobs WHERE id = $3 AND version = $4 FOR NO KEY UPDATE
		), driver AS (
			UPDATE driver_accounts ${fields.is_next ? RESERVE_NEXT : RESERVE} RETURNING profile_id
		), offer AS (
			INSERT INTO offers (${offer.names}) ${offer.select} WHERE EXISTS (SELECT FROM driver)
		)
		UPDATE jobs SET (${changes.names}) = (${changes.select})
		WHERE id = $3 AND EXISTS (SELECT FROM driver) RETURNING id`;
	const rows = [offer, changes].map(({ values }) => JSON.stringify(values));
	const isMade = await db.queryOne(sql, [...rows, job.id, job.version, fields.driver_id]);
	return isMade && { offer: offer.values, job: { ...job, ...changes.values } };
};

const OFFERED_JOB = "SELECT job_id FROM offers WHERE id = $1 AND driver_id = $2";

export const findOfferedJobId = async (db, id, driverId) =>
	(await db.readOne(OFFERED_JOB, [id, driverId]))?.job_id;

const CLOSE_OFFER = `
	UPDATE offers SET response = $2, is_withdrawn = $3, answered_at = $4
	WHERE job_id = $1 AND response = 'pending' AND id = coalesce($5, id) RETURNING ${OFFER.json}`;

/** Gives the offer that was pending, or null. With an `id`, only that offer. */
export const closePendingOffer = (
	db,
	jobId,
	{ response, isWithdrawn = false, at, id = null },
) => db.queryOne(CLOSE_OFFER, [jobId, response, isWithdrawn, at, id]).then(OFFER.read);
