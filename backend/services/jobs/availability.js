import * as fleet from "../drivers/fleet.js";
import * as candidates from "../matching/candidates.js";
import * as travel from "../travel/travel.js";
import * as jobRecords from "./jobRecords.js";

/** How soon a truck could come to a job that found no driver, leaving out those just asked. */
export const read = async (world, customer, jobId) => {
	const job = await jobRecords.read(world, customer, jobId);
	if (job.status !== "no_driver") throw jobRecords.wrongStatus(job);
	const [pastOffers] = await Promise.all([
		world.db.Offer.rows({ job_id: jobId, search_number: job.search_number }),
		fleet.refresh(world),
	]);
	const { trips } = await candidates.rank(world, { job, pastOffers });
	return travel.waitFor(world, trips[0]?.eta_s);
};
