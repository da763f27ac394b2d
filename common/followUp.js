import { MINUTE_MS } from "./limits.js";
import { answersIn, carryOver } from "./questions.js";
import { isTow } from "./services.js";

/** How long a truck that can tow waits beside the vehicle for its customer to ask. */
export const TRUCK_WAITS_MS = 5 * MINUTE_MS;

/**
 * The request that follows a Job which ended with `needs_tow`: the tow after failed help on the
 * spot, or the onward trip from a closed drop-off. Only the first still lacks its drop-off.
 */
export const followUpTo = job => {
	const said = { ...carryOver(answersIn(job), job.service), follows_job_id: job.id };
	if (!isTow(job)) {
		const { pickup_lat, pickup_lng, pickup_heading, pickup_address } = job;
		const pickup = { pickup_lat, pickup_lng, pickup_heading, pickup_address };
		return { ...said, ...pickup, service: "breakdown" };
	}
	return {
		...said,
		...job.onward,
		// The way on may be short, and a carrier does transports too.
		service: job.service === "intercity" ? "transport" : job.service,
		situation: "roadside",
		pickup_lat: job.drop_lat,
		pickup_lng: job.drop_lng,
		pickup_address: job.drop_address,
	};
};
