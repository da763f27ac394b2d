import {
	EVENTS,
	STATUS_BADGES,
	canMove,
	conflict,
	hasDriver,
	isActive,
	notFound,
} from "@towtruck/common";
import { jobView, lostJobView } from "./jobView.js";

export const SYSTEM = { role: "system" };

/** The jobs that a user may see. */
export const jobsOf = user =>
	user.role === "operator" ? {} : { [`${user.role}_id`]: user.id };

export const wrongStatus = job =>
	conflict(
		"wrong_status",
		`That cannot be done while the job is "${STATUS_BADGES[job.status].label}".`,
		{ job_status: job.status },
	);

const found = job => {
	if (!job) throw notFound("job");
	return job;
};

/** Reads and writes of a job's row. A write needs the row locked, and is announced. */
export const createJobRecords = ({ db, clock, events }, { driverRecords }) => {
	const view = (job, user) => jobView(job, user.role, clock.now());

	const announce = (job, formerDriverId) =>
		db.afterCommit(() => {
			const now = clock.now();
			const tell = (id, payload) => events.toUser(id, EVENTS.jobStatus, payload);
			tell(job.customer_id, jobView(job, "customer", now));
			if (job.driver_id) tell(job.driver_id, jobView(job, "driver", now));
			else if (formerDriverId) tell(formerDriverId, lostJobView(job));
			if (job.confirmed_at) {
				events.toOperators(EVENTS.jobStatus, jobView(job, "operator", now));
			}
		});

	/** For what only matching cares about. */
	const changeQuietly = (job, changes) =>
		db.Job.amend(job, { ...changes, version: job.version + 1 });

	const change = (job, changes) => {
		const changed = changeQuietly(job, changes);
		announce(changed, job.driver_id);
		return changed;
	};

	return {
		view,
		announce,
		change,
		changeQuietly,
		read: async (user, id) => found(await db.Job.row({ id, ...jobsOf(user) })),
		lock: async (user, id) => found(await db.Job.lock({ id, ...jobsOf(user) })),

		/** The only way that a status changes. `remarks` go into the timeline. */
		move(job, status, actor, changes = {}, remarks = {}) {
			if (!canMove(job.status, status, actor.role)) throw wrongStatus(job);
			const now = clock.now();
			const moved = change(job, {
				...changes,
				status,
				timeline: [...job.timeline, { status, at: now, by: actor.role, ...remarks }],
				due_at: status === "searching" ? now : null,
				ended_at: isActive({ status }) ? null : now,
			});
			if (job.driver_id) {
				driverRecords.tieToJob(job.driver_id, hasDriver(moved) ? job.id : null);
			}
			return moved;
		},
	};
};
