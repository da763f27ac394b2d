// The statements that every job runs. Sequelize takes longer to write one than to run it.
import { columnsOf } from "./columns.js";
import { Job, Offer } from "./jobs.js";
import { assertColumns } from "./Table.js";

const JOB = columnsOf(Job);
const OFFER = columnsOf(Offer);

const LOCK_JOB = `SELECT ${JOB} FROM jobs WHERE id = $1 FOR NO KEY UPDATE`;

export const lockJob = (db, id) => {
	db.assertInTransaction();
	return db.queryOne(LOCK_JOB, [id]);
};

const SAVE_JOB = `
	UPDATE jobs j SET (${JOB}) = (SELECT ${JOB} FROM json_populate_record(j, $3))
	WHERE id = $1 AND version = $2 RETURNING id`;

/** Gives the job as it now is. It throws if `job` was out of date. */
export const saveJob = async (db, job, changes) => {
	db.assertInTransaction();
	assertColumns(Job, changes);
	const given = Object.entries(changes).filter(([, value]) => value !== undefined);
	const values = { ...Object.fromEntries(given), version: job.version + 1 };
	if (!(await db.queryOne(SAVE_JOB, [job.id, job.version, JSON.stringify(values)]))) {
		throw new Error(`Job ${job.id} has changed since it was read.`);
	}
	return { ...job, ...values };
};

// With only one bound, a plan made while the table is small would scan it all.
const DUE_SEARCHES = `
	SELECT ${JOB}, (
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
	(await db.query(DUE_SEARCHES, [now])).map(({ offers, ...job }) => ({
		job,
		pastOffers: offers.map(offer => ({
			...offer,
			expires_at: new Date(offer.expires_at),
		})),
	}));

const FIND_OFFER = `SELECT ${OFFER} FROM offers WHERE id = $1 AND driver_id = $2`;

export const findOffer = (db, id, driverId) => db.queryOne(FIND_OFFER, [id, driverId]);

const ANSWER_OFFER = `
	UPDATE offers SET response = $2, is_withdrawn = $3, answered_at = $4
	WHERE job_id = $1 AND response = 'pending' RETURNING ${OFFER}`;

/** Gives the offer that was pending, or null. */
export const closePendingOffer = (db, jobId, { response, isWithdrawn = false, at }) =>
	db.queryOne(ANSWER_OFFER, [jobId, response, isWithdrawn, at]);
