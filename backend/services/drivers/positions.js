import { serialise } from "../support/serialise.js";

const SAVE_POSITIONS = `
	UPDATE driver_accounts d SET last_lat = p.lat, last_lng = p.lng, last_heading = p.heading,
		last_ping_at = to_timestamp(p.at / 1000),
		last_seen = greatest(d.last_seen, to_timestamp(p.last_seen / 1000))
	FROM json_to_recordset($1::json)
		AS p (id uuid, lat float8, lng float8, heading int, at float8, last_seen float8)
	WHERE d.profile_id = p.id AND d.last_ping_at <= to_timestamp(p.at / 1000)`;

const SAVE_TRAIL = `
	INSERT INTO location_pings (job_id, driver_id, lat, lng, heading, at)
	SELECT job_id, id, lat, lng, heading, to_timestamp(at / 1000)
	FROM json_to_recordset($1::json)
		AS p (job_id uuid, id uuid, lat float8, lng float8, heading int, at float8)`;

/** Pings are relayed from memory, and written in batches. */
export const createPositions = ({ db, clock }, { fleet, tracking }) => {
	const unsavedTrucks = new Set();
	const unsavedTrail = [];

	const save = (sql, rows) => rows.length > 0 && db.query(sql, [JSON.stringify(rows)]);

	return {
		async report(driver, { lat, lng, heading = null, at }) {
			// An unknown driver may have gone online through another process a moment ago.
			const reading = fleet.trucks.has(driver.id) ? fleet.catchUp() : fleet.refresh();
			if (reading) await reading;
			const truck = fleet.trucks.get(driver.id);
			if (!truck) return;
			const now = clock.now().getTime();
			const position = { lat, lng, heading, at: Math.min(Date.parse(at), now) };
			truck.last_seen = now;
			unsavedTrucks.add(truck);
			if (position.at < truck.at) return;
			const from = { lat: truck.lat, lng: truck.lng };
			fleet.move(truck, position);
			if (!truck.job) return;
			unsavedTrail.push({ job_id: truck.job.id, id: truck.id, ...position });
			await tracking.follow(truck, from);
		},

		// A failed batch is dropped: the next pings replace it within seconds.
		flush: serialise(async () => {
			const latest = [...unsavedTrucks].map(
				({ id, lat, lng, heading, at, last_seen }) => ({
					id,
					lat,
					lng,
					heading,
					at,
					last_seen,
				}),
			);
			const trail = unsavedTrail.splice(0);
			unsavedTrucks.clear();
			await save(SAVE_POSITIONS, latest);
			await save(SAVE_TRAIL, trail);
		}),
	};
};
