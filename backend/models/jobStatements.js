// The statements that every job runs. Sequelize takes longer to write one than to run it.
import { ACTIVE_STATUSES } from "@towtruck/common";
import { Job } from "./jobs.js";
import { inserterFor, rowsAsJson, valuesAsJson } from "./wideRows.js";

const JOB = rowsAsJson(Job);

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

// With only one bound, a plan made while the table is small would scan it all. With the bound
// in sight, PostgreSQL would plan this anew each time.
const DUE_SEARCHES = `
	SELECT ${JOB.json}, (
		SELECT coalesce(json_agg(json_build_object(
			'driver_id', driver_id, 'response', response, 'expires_at', expires_at,
			'is_next', is_next
		)), '[]')
		FROM offers WHERE job_id = j.id AND search_number = j.search_number
	) AS offers
	FROM jobs j WHERE due_at BETWEEN '-infinity' AND (SELECT $1::timestamptz)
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
