import {
	EVENTS,
	describeCorrection,
	formatMoney,
	hasDriver,
	SERVICES,
} from "@towtruck/common";

const CUSTOMER_NEWS = {
	assigned: "A driver has taken your job",
	arrived: "Your driver has arrived",
	completed: "Your job is complete",
	no_driver: "No driver was found",
};

/** What a wait for the truck is worth saying, and what tells that moment from the others. */
const waitNewsOf = (job, profileId) => {
	if (job.driver_id === profileId) {
		return job.stall_answer_by && ["Are you still coming?", job.stall_answer_by];
	}
	if (job.stalled_at) return ["Your driver has not moved for a while", job.stalled_at];
	return (
		job.driver_is_finishing && [
			"A driver will come after their current job",
			job.assigned_at,
		]
	);
};

const newsOf = (job, profileId) => {
	if (job.status === "cancelled") {
		const role = job.customer_id === profileId ? "customer" : "driver";
		const by = job.is_no_show ? "driver" : job.cancelled_by;
		return by !== role && "The job was cancelled";
	}
	if (job.customer_id === profileId) return CUSTOMER_NEWS[job.status];
	return job.driver_id !== profileId && "This job is no longer yours";
};

/** What the other side has done within a status, as `[title, when]`. */
const hitchOf = (job, profileId) => {
	// The question to a stalled driver matters more than an old correction.
	if (!hasDriver(job) || job.stall_answer_by) return null;
	if (job.customer_id === profileId) {
		if (job.no_show_from) return ["Your driver cannot find you", job.no_show_from];
		return job.drop_closed_at && ["The drop-off is closed", job.drop_closed_at];
	}
	if (job.onward) return ["The customer wants to go on", job.onward.drop_address];
	return job.correction && [describeCorrection(job.correction), job.correction.at];
};

/** No event of the server's: the app tells it from how the driver's account has changed. */
export const SET_OFFLINE = "set_offline";
/** Nor is this: the app finds it out while it watches after a search has ended. */
export const TRUCK_FOUND = "truck_found";

/** For each event, the `{ id, title, body }` that it is worth to a user, or nothing. */
export const PUSH_MESSAGES = {
	[EVENTS.offer]: offer =>
		offer.response === "pending" && {
			id: offer.id,
			title: `${offer.is_next ? "Next job" : "New offer"}: ${SERVICES[offer.service].label}`,
			body: `${formatMoney(offer.payout, offer.currency)}, ${offer.pickup_distance_km} km away`,
		},
	[EVENTS.jobStatus]: (job, profileId) => {
		const [hitch, when] = hitchOf(job, profileId) ?? [];
		if (hitch)
			return {
				id: `${job.id} ${hitch} ${when}`,
				title: hitch,
				body: "Open the job to see it.",
			};
		const [waitTitle, since] = waitNewsOf(job, profileId) || [];
		if (waitTitle)
			return { id: `${job.id} ${since}`, title: waitTitle, body: job.pickup_address };
		const title = newsOf(job, profileId);
		const isTheirs = [job.customer_id, job.driver_id].includes(profileId);
		const moment = isTheirs ? `${job.status} ${job.assigned_at ?? job.ended_at}` : "lost";
		const id = `${job.id} ${moment}`;
		return title && { id, title, body: job.pickup_address };
	},
	[EVENTS.message]: ({ id, sender_id, body }, profileId) =>
		sender_id !== profileId && { id, title: "New message", body },
	[SET_OFFLINE]: ({ version }) => ({
		id: `offline ${version}`,
		title: "You were set offline",
		body: "No offers will come. Open the app to see why.",
	}),
	[TRUCK_FOUND]: ({ id, ended_at }) => ({
		id: `${id} truck ${ended_at}`,
		title: "A truck could come now",
		body: "Open the app and try again.",
	}),
	[EVENTS.rating]: ({ job_id, stars }) => ({
		id: `${job_id} rating`,
		title: "New rating",
		body: `A customer gave you ${stars} out of 5.`,
	}),
};
