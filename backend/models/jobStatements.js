// The statements that every job runs. Sequelize takes longer to write one than to run it.
import { ACTIVE_STATUSES } from "@towtruck/common";
import { Job, Offer } from "./jobs.js";
import { inserterFor, rowsAsJson, valuesAsJson } from "./wideRows.js";

const JOB = rowsAsJson(Job);
const OFFER = rowsAsJson(Offer);

export const insertJob = inserterFor(Job);

const HAS_ACTIVE_JOB = `
	SELECT id FROM jobs WHERE customer_id = $1 AND status IN ('${ACTIVE_STATUSES.join("', '")}')`;

export const hasActiveJob = async (db, customerId) =>
	Boolean(await db.queryOne(HAS_ACTIVE_JOB, [customerId]));

const LOCK_JOB = `SELECT ${JOB.json} FROM jobs WHERE id = $1 FOR NO KEY UPDATE OF jobs`;

export const lockJob = (db, id) => {
	db.assertInTransaction();
	return db.queryOne(LOCK_JOB, [id]).then(JOB.read);
};

/** Gives the job as it now is. It throws if `job` was out of date. */
export const saveJob = async (db, job, changes) => {
	db.assertInTransaction();
	const { values, names, select } = valuesAsJson(Job, {
		...changes,
		version: job.version + 1,
	});
	const sql = `UPDATE jobs SET (${names}) = (${select}) WHERE id = $2 AND version = $3 RETURNING id`;
	if (!(await db.queryOne(sql, [JSON.stringify(values), job.id, job.version]))) {
		throw new Error(`Job ${job.id} has changed since it was read.`);
	}
	return { ...job, ...values };
};

// With only one bound, a plan made while the table is small would scan it all.
const DUE_SEARCHES = `
	SELECT ${JOB.json}, (
		SELECT coalesce(json_agg(json_build_object(
			'driver_id', driver_id, 'response', response, 'expires_at', expires_at,
			'is_next', is_next
		)), '[]')
		FROM offers WHERE job_id = j.id AND search_number = j.search_number
	) AS offers
	FROM jobs j WHERE due_at BETWEEN '-infinity' AND $1
	ORDER BY unsafe_location DESC, confirmed_at, seq`;

/** Each search that needs a step, with the offers that it has made; most urgent first. */
export const listDueSearches = async (db, now) =>
	(await db.query(DUE_SEARCHES, [now])).map(found => ({
		job: JOB.read(found),
		pastOffers: found.offers.map(offer => ({
			...offer,
			expires_at: new Date(offer.expires_at),
		})),
	}));

export const insertOffer = inserterFor(Offer);

const FIND_OFFER = `SELECT ${OFFER.json} FROM offers WHERE id = $1 AND driver_id = $2`;

export const findOffer = (db, id, driverId) =>
	db.queryOne(FIND_OFFER, [id, driverId]).then(OFFER.read);

const ANSWER_OFFER = `
	UPDATE offers SET response = $2, is_withdrawn = $3, answered_at = $4
	WHERE job_id = $1 AND response = 'pending' RETURNING ${OFFER.json}`;

/** Gives the offer that was pending, or null. */
export const closePendingOffer = (db, jobId, { response, isWithdrawn = false, at }) =>
	db.queryOne(ANSWER_OFFER, [jobId, response, isWithdrawn, at]).then(OFFER.read);
