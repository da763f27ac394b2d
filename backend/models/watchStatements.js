// What is read to watch the drivers who have yet to arrive.
import { columnsOf } from "./columns.js";
import { Job } from "./jobs.js";

// The bounds are written as those of the due searches are, so that one plan lasts.
const WATCHED_JOBS = `SELECT ${columnsOf(Job)} FROM jobs WHERE watch_at BETWEEN '-infinity' AND (SELECT $1::timestamptz)`;

export const listWatchedJobs = (db, now) => db.read(WATCHED_JOBS, [now]);

const TRAIL = `
	SELECT lat, lng, at FROM location_pings
	WHERE job_id = $1 AND driver_id = $2 AND at >= $3 ORDER BY at`;

/** The positions that the job's driver has reported since their last move. */
export const listTrail = (db, { id, driver_id, last_move }) =>
	db.read(TRAIL, [id, driver_id, last_move.at]);
