// Learning reads and writes thousands of rows at a time.

const LEARNING_LOCK = 7_007;

/** Holds off other learners until the transaction ends, so revisions commit in order. */
export const takeRevision = async db => {
	db.assertInTransaction();
	await db.query("SELECT pg_advisory_xact_lock($1)", [LEARNING_LOCK]);
	const { last } = await db.queryOne("SELECT max(revision) AS last FROM paces");
	return Number(last) + 1;
};

const PACES_SINCE = `
	SELECT key::float8, ratio, weight, revision::float8 FROM paces
	WHERE revision > $1 ORDER BY paces.revision`;

export const listPacesSince = (db, revision) => db.query(PACES_SINCE, [revision]);

const SAMPLES = "SELECT key::float8, samples FROM paces WHERE key = ANY ($1::bigint[])";

export const readSamples = async (db, keys) =>
	new Map((await db.query(SAMPLES, [keys])).map(({ key, samples }) => [key, samples]));

const SAVE_PACES = `
	INSERT INTO paces (key, samples, ratio, weight, revision)
	SELECT key, samples, ratio, weight, $2 FROM json_to_recordset($1::json)
		AS p (key bigint, samples jsonb, ratio float8, weight float8)
	ON CONFLICT (key) DO UPDATE SET (samples, ratio, weight, revision) =
		(excluded.samples, excluded.ratio, excluded.weight, excluded.revision)`;

export const savePaces = (db, paces, revision) =>
	db.query(SAVE_PACES, [JSON.stringify(paces), revision]);

const KNOWN_DRIVES = "SELECT fingerprint FROM learnt_drives WHERE fingerprint = ANY ($1)";

const fingerprintsIn = rows => new Set(rows.map(row => row.fingerprint));

export const findKnownDrives = async (db, fingerprints) =>
	fingerprintsIn(await db.query(KNOWN_DRIVES, [fingerprints]));

const CLAIM_DRIVES = `
	INSERT INTO learnt_drives SELECT unnest($1::text[]), $2
	ON CONFLICT DO NOTHING RETURNING fingerprint`;

/** Gives the fingerprints that were new. */
export const claimDrives = async (db, fingerprints, revision) =>
	fingerprintsIn(await db.query(CLAIM_DRIVES, [fingerprints, revision]));

/** Keeps the newest rows of `table`, which is "paces" or "learnt_drives". */
export const keepNewest = (db, table, count) =>
	db.query(
		`DELETE FROM ${table} WHERE revision < (
			SELECT revision FROM ${table} ORDER BY revision DESC OFFSET $1 LIMIT 1
		)`,
		[count],
	);

const UNLEARNT_JOBS = `
	SELECT j.id, j.service, j.drop_lat, j.drop_lng, j.driver_id, j.timeline, o.offered_at, o.was_next_job
	FROM jobs j LEFT JOIN LATERAL (
		SELECT sent_at AS offered_at, is_next AS was_next_job FROM offers
		WHERE job_id = j.id AND response = 'accepted' ORDER BY answered_at DESC LIMIT 1
	) o ON true
	WHERE j.status = 'completed' AND NOT j.is_learnt AND j.ended_at <= $1
	ORDER BY j.ended_at LIMIT $2`;

export const listUnlearntJobs = (db, endedBy, limit) =>
	db.query(UNLEARNT_JOBS, [endedBy, limit]);

const TRAIL = `
	SELECT lat, lng, at, is_simulated FROM location_pings
	WHERE job_id = $1 AND driver_id = $2 ORDER BY at`;

export const readTrail = (db, { id, driver_id }) => db.query(TRAIL, [id, driver_id]);

const CLAIM_JOBS = `
	UPDATE jobs SET is_learnt = true WHERE id IN (
		SELECT id FROM jobs WHERE id = ANY ($1) AND NOT is_learnt FOR NO KEY UPDATE SKIP LOCKED
	) RETURNING id`;

/** Gives the ids of the jobs that nobody had learnt from. */
export const claimJobs = async (db, ids) =>
	new Set((await db.query(CLAIM_JOBS, [ids])).map(row => row.id));
