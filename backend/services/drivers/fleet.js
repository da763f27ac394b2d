import { serialise } from "../support/serialise.js";
import { createTruckGrid } from "./truckGrid.js";

const BEFORE_ANYTHING = "1:1:";

// The rows that the last read's snapshot could not see, so nothing slips between two reads.
// The upper bound lets PostgreSQL keep one plan, which uses the index.
const CHANGES = `
	SELECT snapshot::text, d.profile_id AS id, d.online, d.truck_type, d.services_offered, d.job_id,
		d.last_lat AS lat, d.last_lng AS lng, d.last_heading AS heading,
		d.last_ping_at AS at, d.last_seen,
		(
			SELECT json_build_object(
				'id', j.id, 'status', j.status, 'customer_id', j.customer_id,
				'pickup_lat', j.pickup_lat, 'pickup_lng', j.pickup_lng,
				'pickup_heading', j.pickup_heading, 'drop_lat', j.drop_lat, 'drop_lng', j.drop_lng
			) FROM jobs j WHERE j.id = d.job_id AND j.driver_id = d.profile_id
		) AS job
	FROM pg_current_snapshot() AS snapshot
	LEFT JOIN driver_accounts d ON d.changed_xid
		BETWEEN pg_snapshot_xmin($1::pg_snapshot) AND pg_snapshot_xmax(pg_current_snapshot())
		AND NOT pg_visible_in_snapshot(d.changed_xid, $1::pg_snapshot)`;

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
export const createFleet = ({ db, events, signals }) => {
	const trucks = new Map();
	const grid = createTruckGrid();
	let snapshot = BEFORE_ANYTHING;
	let changesMade = 1;
	let changesRead = 0;

	const add = truck => {
		trucks.set(truck.id, truck);
		grid.place(truck);
		return truck;
	};

	const move = (truck, position) => grid.place(Object.assign(truck, position));

	const absorb = ({
		snapshot: _snapshot,
		lat,
		lng,
		heading,
		at,
		last_seen,
		...state
	}) => {
		if (!state.online && !state.job_id) {
			grid.remove(trucks.get(state.id));
			trucks.delete(state.id);
			return;
		}
		const position = { lat, lng, heading, at: at.getTime() };
		const truck = trucks.get(state.id) ?? add(newTruck(state.id, position));
		Object.assign(truck, state);
		truck.last_seen = Math.max(truck.last_seen, last_seen.getTime());
		if (position.at <= truck.at) return;
		move(truck, position);
		signals.emit("movedElsewhere", truck);
	};

	const sync = serialise(async () => {
		const changes = changesMade;
		const rows = await db.query(CHANGES, [snapshot]);
		for (const row of rows) if (row.id) absorb(row);
		snapshot = rows[0].snapshot;
		changesRead = changes;
	});

	/** Takes in what this process has changed. */
	const catchUp = () => (changesRead < changesMade ? sync() : undefined);

	return {
		trucks,
		around: grid.around,
		move,
		catchUp,

		/** Takes in what any process has changed. */
		refresh: () => (events.isAlone() ? catchUp() : sync()),

		/** Every write to a driver's row calls this. */
		noteChange: () =>
			db.afterCommit(() => {
				changesMade += 1;
			}),
	};
};
