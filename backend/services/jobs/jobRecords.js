// Reads and writes of a job's row. A write needs the row locked, and is announced.
import {
	EVENTS,
	STATUS_BADGES,
	canMove,
	conflict,
	hasDriver,
	isActive,
	isAwaitingDriver,
	notFound,
} from "@towtruck/common";
import { LOCK_WAIT_MS } from "../../gateways/database/index.js";
import { lockJob, saveJob } from "../../models/jobStatements.js";
import * as driverRecords from "../drivers/driverRecords.js";
import * as watching from "../matching/watching.js";
import { signalJobChanged } from "../support/signals.js";
import { inTransaction } from "../support/transaction.js";
import { endedJobView } from "./endedJobView.js";
import { jobView, lostJobView } from "./jobView.js";

export const SYSTEM = { role: "system" };

// Long enough for one ahead to wait for the lock, and to use it.
const LONGEST_QUEUE_MS = 1.5 * LOCK_WAIT_MS;

/** The columns that the jobs which a user may see have in common. */
export const visibleTo = user =>
	["operator", "system"].includes(user.role) ? {} : { [`${user.role}_id`]: user.id };

export const wrongStatus = job =>
	conflict(
		"wrong_status",
		`That cannot be done while the job is "${STATUS_BADGES[job.status].label}".`,
		{ job_status: job.status },
	);

const seenBy = (user, job) => {
	const isVisible =
		job && Object.entries(visibleTo(user)).every(([column, id]) => job[column] === id);
	if (!isVisible) throw notFound("job");
	return job;
};

export const view = (world, job, { role }) => {
	const whole = jobView(job, role, world.clock.now());
	return role === "driver" && job.ended_at ? endedJobView(world, job, whole) : whole;
};

export const read = async ({ db }, user, id) => seenBy(user, await db.Job.row(id));

/**
 * Callers queue for a job here and not in the database, so one that is stuck can tie up one
 * connection and no more.
 */
export const inTurn = (world, id, work) => {
	const askedAt = performance.now();
	return world.background.inTurn(`job ${id}`, () => {
		if (performance.now() - askedAt > LONGEST_QUEUE_MS) {
			throw new Error(`Job ${id} stayed locked for too long.`);
		}
		return work();
	});
};

/** Runs `work(tx, job)` in a new transaction that holds the job's lock. */
export const withLock = (world, user, id, work) =>
	inTurn(world, id, () =>
		inTransaction(world, async tx => work(tx, seenBy(user, await lockJob(tx.db, id)))),
	);

/** Tells everyone who may see a job that it has changed from how it was `before`. */
export const announce = (world, before, job) => {
	world.db.afterCommit(() => {
		const { events } = world;
		const viewFor = role => view(world, job, { role });
		const tell = (id, payload) => events.toUser(id, EVENTS.jobStatus, payload);
		tell(job.customer_id, viewFor("customer"));
		if (job.driver_id) tell(job.driver_id, viewFor("driver"));
		else if (before.driver_id) tell(before.driver_id, lostJobView(job));
		if (job.confirmed_at && events.mayHaveOperators()) {
			events.toOperators(EVENTS.jobStatus, viewFor("operator"));
		}
	});
	signalJobChanged(world, before, job);
};

/** For what only matching cares about. */
export const changeQuietly = (tx, job, changes) => saveJob(tx.db, job, changes);

export const change = (tx, job, changes) => {
	const changed = changeQuietly(tx, job, changes);
	announce(tx, job, changed);
	return changed;
};

const updateDriver = async (tx, { id, driver_id }, status) => {
	if (hasDriver({ status })) return driverRecords.noteJobMoved(tx, driver_id);
	const { nextJob, position } = await driverRecords.free(tx, driver_id, id);
	if (!nextJob?.driver_is_finishing) return;
	change(tx, nextJob, watching.settingOff(position, tx.clock.now()));
};

/** The only way that a status changes. `remarks` go into the timeline. */
export const move = async (tx, job, status, actor, changes = {}, remarks = {}) => {
	if (!canMove(job.status, status, actor.role)) throw wrongStatus(job);
	if (job.driver_is_finishing && hasDriver({ status })) {
		throw conflict("finish_first", "Finish the job in hand before you start the next.");
	}
	const now = tx.clock.now();
	const moved = change(tx, job, {
		...(isAwaitingDriver({ status }) ? {} : watching.UNWATCHED),
		has_nobody_to_ask: false,
		...changes,
		status,
		timeline: [...job.timeline, { status, at: now, by: actor.role, ...remarks }],
		due_at: status === "searching" ? now : null,
		ended_at: isActive({ status }) ? null : now,
	});
	if (job.driver_id) await updateDriver(tx, job, status);
	return moved;
};
