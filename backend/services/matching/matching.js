import { setTimeout as sleep } from "node:timers/promises";
import { serialise } from "../support/serialise.js";
import { freshSearch } from "./searches.js";

/** How long Confirm waits for a ranking, before it leaves the search to the next pass. */
const FIRST_STEP_WITHIN_MS = 50;

const ANY_DUE = "SELECT FROM jobs WHERE due_at <= $1 ORDER BY due_at LIMIT 1";

// A search with no open offer stays due, so every pass looks for a driver for it. With
// only one bound, a plan made while the table is small would scan it all.
const DUE_SEARCHES = `
	SELECT id, version, service, vehicle, wheels_roll, pickup_lat, pickup_lng, pickup_heading,
		drop_lat, search_started_at, search_radius_km, barred_driver_ids,
		(
			SELECT json_agg(json_build_object(
				'driver_id', driver_id, 'response', response, 'expires_at', expires_at
			))
			FROM offers WHERE job_id = j.id AND search_number = j.search_number
		) AS offers
	FROM jobs j WHERE due_at BETWEEN '-infinity' AND $1
	ORDER BY unsafe_location DESC, confirmed_at, seq`;

const searchOf = ({ offers, ...job }) => ({
	job,
	pastOffers: (offers ?? []).map(offer => ({
		...offer,
		expires_at: new Date(offer.expires_at),
	})),
});

export const createMatching = (
	{ db, clock, signals, log },
	{ fleet, step, searches },
) => {
	const report = err => log.error({ err }, "a matching step failed and will be retried");

	/** Whoever changed the job during the ranking wins, and the step is taken again. */
	const writeIfUnchanged = ({ id, version }, write) =>
		db.transaction(async () => {
			const locked = await db.Job.lock({ id, version });
			await (locked ? write(locked) : searches.wakeMatching());
		});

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
			if (write) writes.push(writeIfUnchanged(row, write).catch(report));
		}
		await Promise.all(writes);
	});

	signals.on("match", () => runDue().catch(report));

	return {
		runDue,

		/**
		 * The first step of a search that is about to start, so that one commit holds both.
		 * Gives nothing while other searches wait for a driver, since they may come first.
		 */
		async planFirstStep(customer, jobId) {
			const [job, rivals] = await Promise.all([
				db.Job.row({
					id: jobId,
					customer_id: customer.id,
					status: ["quoted", "no_driver"],
				}),
				db.query(ANY_DUE, [clock.now()]),
				fleet.refresh(),
			]);
			if (!job || rivals.length > 0) return null;
			const search = {
				job: { ...job, ...freshSearch(job, clock.now()) },
				pastOffers: [],
			};
			return Promise.race([
				step(search, new Set()).catch(report),
				sleep(FIRST_STEP_WITHIN_MS, null, { ref: false }),
			]);
		},
	};
};
