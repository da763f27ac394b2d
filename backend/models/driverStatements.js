// The statements that every answer, move and batch of pings runs.

const FREE = `
	UPDATE driver_accounts SET job_id = nullif(job_id, $2), next_job_id = NULL
	WHERE profile_id = $1 AND coalesce(next_job_id, $2) = $2 RETURNING profile_id`;

/** Whether the job has let go of the driver. It does not while another waits behind it. */
export const freeDriver = async (db, driverId, jobId) =>
	Boolean(await db.queryOne(FREE, [driverId, jobId]));

const PROMOTE = `
	UPDATE driver_accounts SET job_id = next_job_id, next_job_id = NULL
	WHERE profile_id = $1 RETURNING last_lat AS lat, last_lng AS lng`;

export const promoteNextJob = (db, driverId) => db.queryOne(PROMOTE, [driverId]);

const TOUCH = "UPDATE driver_accounts SET job_id = job_id WHERE profile_id = $1";

export const touchDriver = (db, driverId) => db.write(TOUCH, [driverId]);

const NOTE_ANSWER = `
	UPDATE driver_accounts SET missed_offers = 0 FROM profiles
	WHERE profile_id = $1 AND id = profile_id
	RETURNING name, phone, portrait_url, rating_avg, rating_count,
		truck_type, truck_model, truck_plate, seats, next_job_id, last_lat, last_lng`;

/** Ends a run of missed offers, and gives what an accept needs to know of the driver. */
export const noteDriverAnswered = (db, driverId) => db.queryOne(NOTE_ANSWER, [driverId]);

const lastMovedTo = status =>
	`jsonb_path_query_array(j.timeline, '$[*] ? (@.status == "${status}").at') -> -1`;

// With two bounds that it cannot see, PostgreSQL keeps one plan, which uses the index.
const CHANGED_TRUCKS = `
	SELECT snapshot::text, d.profile_id AS id, d.online, d.truck_type, d.services_offered, d.job_id,
		d.payload_kg, d.has_winch, d.held_for, d.held_until, d.next_job_id, d.takes_next_jobs,
		(SELECT name FROM profiles WHERE id = d.profile_id), d.truck_plate,
		d.session_id, d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading,
		d.last_ping_at AS at, d.last_seen,
		(
			SELECT json_build_object(
				'id', j.id, 'status', j.status, 'customer_id', j.customer_id,
				'service', j.service, 'duration_s', j.duration_s,
				'arrived_at', ${lastMovedTo("arrived")}, 'loaded_at', ${lastMovedTo("in_progress")},
				'pickup_lat', j.pickup_lat, 'pickup_lng', j.pickup_lng,
				'pickup_heading', j.pickup_heading, 'drop_lat', j.drop_lat, 'drop_lng', j.drop_lng
			) FROM jobs j WHERE j.id = d.job_id AND j.driver_id = d.profile_id
		) AS job
	FROM pg_current_snapshot() AS snapshot
	LEFT JOIN driver_accounts d ON d.changed_xid
		BETWEEN (SELECT pg_snapshot_xmin($1::pg_snapshot)) AND pg_snapshot_xmax(pg_current_snapshot())
		AND NOT pg_visible_in_snapshot(d.changed_xid, $1::pg_snapshot)`;

/** The drivers that the snapshot `since` could not see, so nothing slips between two reads. */
export const listChangedTrucks = async (db, since = "1:1:") => {
	const rows = await db.read(CHANGED_TRUCKS, [since]);
	return {
		snapshot: rows[0].snapshot,
		changed: rows.filter(row => row.id).map(({ snapshot, ...truck }) => truck),
	};
};

const SAVE_POSITIONS = `
	WITH sent AS (
		SELECT * FROM json_to_recordset($1::json)
			AS p (id uuid, lat float8, lng float8, heading int, at float8, last_seen float8)
	), free AS (
		SELECT sent.* FROM sent JOIN driver_accounts ON profile_id = id
		FOR NO KEY UPDATE OF driver_accounts SKIP LOCKED
	), saved AS (
		UPDATE driver_accounts d SET last_lat = p.lat, last_lng = p.lng, last_heading = p.heading,
			last_ping_at = to_timestamp(p.at / 1000),
			last_seen = least($2, greatest(d.last_seen, to_timestamp(p.last_seen / 1000)))
		FROM free p WHERE d.profile_id = p.id
			AND (d.last_ping_at <= to_timestamp(p.at / 1000) OR d.last_ping_at > $2)
	)
	SELECT id FROM sent EXCEPT SELECT id FROM free`;

/** Waits for no locked row. Gives the ids of the drivers that it passed over. */
export const savePositions = async (db, trucks, now) => {
	const positions = trucks.map(({ id, lat, lng, heading, at, last_seen }) => ({
		id,
		lat,
		lng,
		heading,
		at,
		last_seen,
	}));
	return (await db.query(SAVE_POSITIONS, [JSON.stringify(positions), now])).map(
		row => row.id,
	);
};

const SAVE_TRAIL = `
	INSERT INTO location_pings (job_id, driver_id, lat, lng, heading, at, is_simulated)
	SELECT job_id, id, lat, lng, heading, to_timestamp(at / 1000), is_simulated
	FROM json_to_recordset($1::json)
		AS p (job_id uuid, id uuid, lat float8, lng float8, heading int, at float8, is_simulated bool)`;

export const saveTrail = (db, pings) => db.query(SAVE_TRAIL, [JSON.stringify(pings)]);
