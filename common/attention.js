import { MINUTE_MS, PING_STALE_MS, SEARCH_LIFE_MS, WIDEN_AFTER_MS } from "./limits.js";
import { hasDriver, isActive } from "./statuses.js";

/** How long a job that found no driver stays before the operator. */
export const UNSERVED_SHOWN_MS = 30 * MINUTE_MS;

export const isOnLiveBoard = (job, now) =>
	isActive(job) ||
	(job.status === "no_driver" &&
		!job.is_dismissed &&
		now - new Date(job.ended_at) < UNSERVED_SHOWN_MS);

/** Leaves out a job that found no driver once its customer has confirmed another. */
export const withoutServed = jobs => {
	const latest = new Map();
	for (const { customer_id, confirmed_at } of jobs) {
		latest.set(
			customer_id,
			Math.max(latest.get(customer_id) ?? 0, new Date(confirmed_at)),
		);
	}
	return jobs.filter(
		job =>
			job.status !== "no_driver" || latest.get(job.customer_id) < new Date(job.ended_at),
	);
};

export const isPositionDelayed = (truck, now) =>
	now - new Date(truck.last_seen) >= PING_STALE_MS;

/** What names the trouble for which a job calls an operator at once; null while it has none. */
export const alarmOf = job =>
	job.has_nobody_to_ask ? `nobody until ${job.search_ends_at}` : (job.stalled_at ?? null);

// The most pressing first.
const CONCERNS = [
	{
		label: "Unsafe location",
		tone: "red",
		icon: "warning-outline",
		applies: ({ job }) => job.unsafe_location && job.status !== "in_progress",
	},
	{
		label: "Nobody to ask",
		tone: "red",
		icon: "alert-circle-outline",
		applies: ({ job }) => job.has_nobody_to_ask,
	},
	{
		label: "Driver stalled",
		tone: "red",
		icon: "warning-outline",
		applies: ({ job }) => Boolean(job.stalled_at),
	},
	{
		label: "Nobody came",
		tone: "red",
		icon: "alert-circle-outline",
		applies: ({ job }) => job.status === "no_driver",
	},
	{
		label: "Long search",
		tone: "amber",
		icon: "time-outline",
		applies: ({ job, now }) =>
			job.status === "searching" &&
			new Date(job.search_ends_at) - now <= SEARCH_LIFE_MS - WIDEN_AFTER_MS,
	},
	{
		label: "Position delayed",
		tone: "amber",
		icon: "cloud-offline-outline",
		applies: ({ job, truck, now }) =>
			hasDriver(job) && truck && isPositionDelayed(truck, now),
	},
];

/** Each job with its `concerns`: those that need a person first, then the longest wait. */
export const triage = (jobs, trucksById, now) =>
	jobs
		.map(job => {
			const truck = trucksById.get(job.driver_id);
			const concerns = CONCERNS.filter(({ applies }) => applies({ job, truck, now }));
			const rank = concerns.length > 0 ? CONCERNS.indexOf(concerns[0]) : CONCERNS.length;
			return { job, concerns, rank, since: Date.parse(job.confirmed_at) };
		})
		.sort((a, b) => a.rank - b.rank || a.since - b.since);
