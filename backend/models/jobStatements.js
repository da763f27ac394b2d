// The statements that every job runs. Sequelize takes longer to write one than to run it.
import { ACTIVE_STATUSES } from "@towtruck/common";
import { Job, Offer } from "./jobs.js";
import { inserterFor, rowsAsJson, valuesAsJson, writerFor } from "./wideRows.js";

const JOB = rowsAsJson(Job);
const OFFER = rowsAsJson(Offer);

export const insertJob = inserterFor(Job);

const HAS_ACTIVE_JOB = `
	SELECT id FROM jobs WHERE customer_id = $1 AND status IN ('${ACTIVE_STATUSES.join("', '")}')`;

export const hasActiveJob = async (db, customerId) =>
	Boolean(await db.readOne(HAS_ACTIVE_JOB, [customerId]));

const LOCK_JOB = `SELECT ${JOB.json} FROM jobs WHERE id = $1 FOR NO KEY UPDATE OF jobs`;

export const lockJob = (db, id) => {
	db.assertInTransaction();
	return db.queryOne(LOCK_JOB, [id]).then(JOB.read);
};

/** Gives the job as it now is. The transaction fails if `job` was out of date. */
export const saveJob = (db, job, changes) => {
	const { values, names, select } = valuesAsJson(Job, {
		...changes,
		version: job.version + 1,
	});
	// An outdated job selects nothing, and the table refuses the null version that it then gets.
	const sql = `UPDATE jobs SET (${names}) = (${select} WHERE jobs.version = $3) WHERE id = $2`;
	db.write(sql, [JSON.stringify(values), job.id, job.version]);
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
	(await db.read(DUE_SEARCHES, [now])).map(found => ({
		job: JOB.read(found),
		pastOffers: found.offers.map(offer => ({
			...offer,
			expires_at: new Date(offer.expires_at),
		})),
	}));

export const insertOffer = writerFor(Offer);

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
