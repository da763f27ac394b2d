import { serialise } from "../support/serialise.js";

// A search with no open offer stays due, so every pass looks for a driver for it.
const DUE_SEARCHES = `
	SELECT id, version, service, vehicle, wheels_roll, pickup_lat, pickup_lng, pickup_heading,
		drop_lat, search_started_at, search_radius_km, barred_driver_ids,
		(
			SELECT json_agg(json_build_object(
				'driver_id', driver_id, 'response', response, 'expires_at', expires_at
			))
			FROM offers WHERE job_id = j.id AND search_number = j.search_number
		) AS offers
	FROM jobs j WHERE due_at <= $1
	ORDER BY unsafe_location DESC, confirmed_at, seq`;

const searchOf = ({ offers, ...job }) => ({
	job,
	pastOffers: (offers ?? []).map(offer => ({
		...offer,
		expires_at: new Date(offer.expires_at),
	})),
});

export const createMatching = ({ db, clock, signals, log }, { fleet, step }) => {
	const report = err => log.error({ err }, "a matching step failed and will be retried");

	/**
	 * Searches choose their drivers in order of urgency, and then write side by side. A pass
	 * also takes in other processes' positions, which is how their pings get relayed here.
	 */
	const runDue = serialise(async () => {
		const [due] = await Promise.all([
			db.query(DUE_SEARCHES, [clock.now()]),
			fleet.refresh(),
		]);
		const taken = new Set();
		const writes = [];
		for (const row of due) {
			const write = await step(searchOf(row), taken).catch(report);
			if (write) writes.push(write().catch(report));
		}
		await Promise.all(writes);
	});

	signals.on("match", () => runDue().catch(report));

	return { runDue };
};
