import { serialise } from "../support/serialise.js";

// Every transaction below the horizon has ended, so nothing can slip between two reads.
const CHANGES = `
	SELECT horizon, d.profile_id AS id, d.online, d.truck_type, d.services_offered, d.job_id,
		d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading,
		d.last_ping_at AS at, d.last_seen,
		(
			SELECT json_build_object(
				'id', j.id, 'status', j.status, 'customer_id', j.customer_id,
				'pickup_lat', j.pickup_lat, 'pickup_lng', j.pickup_lng,
				'pickup_heading', j.pickup_heading, 'drop_lat', j.drop_lat, 'drop_lng', j.drop_lng
			) FROM jobs j WHERE j.id = d.job_id AND j.driver_id = d.profile_id
		) AS job
	FROM pg_snapshot_xmin(pg_current_snapshot()) AS horizon
	LEFT JOIN driver_accounts d ON d.changed_xid >= $1::xid8`;

// One literal gives every truck the same shape, which makes scanning thousands much quicker.
const newTruck = (id, { lat, lng, heading, at }) => ({
	id,
	online: false,
	truck_type: null,
	services_offered: [],
	job_id: null,
	job: null,
	lat,
	lng,
	heading,
	at,
	last_seen: at,
});

/**
 * This process's copy of the drivers who are online or on a job, so that matching and
 * pings need no query. It only proposes: the database has the last word on every offer.
 * A truck's `job_id` is set from the offer onwards, and its `job` from the accept.
 */
export const createFleet = ({ db, signals }) => {
	const trucks = new Map();
	let horizon = "0";
	let changesMade = 1;
	let changesRead = 0;

	const absorb = ({ horizon: _horizon, lat, lng, heading, at, last_seen, ...state }) => {
		if (!state.online && !state.job_id) {
			trucks.delete(state.id);
			return;
		}
		const position = { lat, lng, heading, at: at.getTime() };
		if (!trucks.has(state.id)) trucks.set(state.id, newTruck(state.id, position));
		const truck = trucks.get(state.id);
		Object.assign(truck, state);
		truck.last_seen = Math.max(truck.last_seen, last_seen.getTime());
		if (position.at > truck.at)
			signals.emit("movedElsewhere", Object.assign(truck, position));
	};

	const sync = serialise(async () => {
		const changes = changesMade;
		const rows = await db.query(CHANGES, [horizon]);
		for (const row of rows) if (row.id) absorb(row);
		horizon = rows[0].horizon;
		changesRead = changes;
	});

	/** Takes in what this process has changed. */
	const catchUp = () => (changesRead < changesMade ? sync() : undefined);

	return {
		trucks,
		catchUp,

		/** Takes in what any process has changed. */
		refresh: () => (db.isShared ? sync() : catchUp()),

		/** Every write to a driver's row calls this. */
		noteChange: () =>
			db.afterCommit(() => {
				changesMade += 1;
			}),
	};
};
