// All writes to a driver's row but an offer's, so that the fleet and the driver's app always hear.
import { EVENTS, notFound } from "@towtruck/common";
import { literal } from "sequelize";
import {
	freeDriver,
	noteDriverAnswered,
	promoteNextJob,
	touchDriver,
} from "../../models/driverStatements.js";
import { lockJob } from "../../models/jobStatements.js";
import { pick } from "../support/pick.js";
import { wakeMatching } from "../support/signals.js";
import * as fleet from "./fleet.js";

export const view = account =>
	pick(account, [
		"profile_id",
		"version",
		"verification",
		"verification_reason",
		"licence_number",
		"truck_type",
		"truck_plate",
		"truck_model",
		"payload_kg",
		"seats",
		"has_winch",
		"services_offered",
		"portrait_url",
		"doc_photo_urls",
		"rating_avg",
		"rating_count",
		"online",
		"takes_next_jobs",
		"offline_reason",
		"last_lat",
		"last_lng",
		"last_seen",
	]);

const announce = ({ db, events }, account) =>
	db.afterCommit(() => {
		events.toUser(account.profile_id, EVENTS.driverAccount, view(account));
		events.toOperators(EVENTS.driverAccount, view(account));
	});

export const read = async ({ db }, driverId) => {
	const account = await db.DriverAccount.row(driverId);
	if (!account) throw notFound("driver account");
	return account;
};

export const create = async (world, values) => {
	const account = await world.db.DriverAccount.insert(values);
	announce(world, account);
	return account;
};

/** For what only matching cares about. */
export const changeQuietly = async (world, driverId, changes) => {
	const account = await world.db.DriverAccount.patch(driverId, changes);
	fleet.noteChange(world);
	if (account.online && !account.job_id) wakeMatching(world);
	return account;
};

/** For what the driver sees. */
export const change = async (world, driverId, changes) => {
	const version = literal("version + 1");
	const account = await changeQuietly(world, driverId, { ...changes, version });
	announce(world, account);
	return account;
};

/** Touches the driver's row, which is how each process's fleet learns that their job moved. */
export const noteJobMoved = (tx, driverId) => {
	fleet.noteChange(tx);
	touchDriver(tx.db, driverId);
};

/** Ends a run of missed offers, and gives what an accept needs to know of the driver. */
export const noteAnswer = (tx, driverId) => {
	fleet.noteChange(tx);
	return noteDriverAnswered(tx.db, driverId);
};

/**
 * Lets go of a driver whom a locked job held. If another was waiting behind it, that one comes
 * into hand, and is given as `nextJob`, locked, with the driver's `position`.
 */
export const free = async (tx, driverId, jobId) => {
	fleet.noteChange(tx);
	wakeMatching(tx);
	if (await freeDriver(tx.db, driverId, jobId)) return {};
	const { nextJob } = await lockWithJob(tx, driverId);
	const saved = await promoteNextJob(tx.db, driverId);
	return { nextJob, position: fleet.find(tx, driverId) ?? saved };
};

/**
 * Locks a driver together with the jobs that hold them. The job in hand is always locked first,
 * then the next, then the driver, so if either changes meanwhile, this lets go and starts over.
 */
export const lockWithJob = async ({ db }, driverId) => {
	await db.query("SAVEPOINT before_locks");
	for (;;) {
		const seen = await db.DriverAccount.row(driverId);
		const job = seen?.job_id ? await lockJob(db, seen.job_id) : null;
		const nextJob = seen?.next_job_id ? await lockJob(db, seen.next_job_id) : null;
		const account = await db.DriverAccount.lock(driverId);
		const isAsSeen = column => account?.[column] === seen?.[column];
		if (isAsSeen("job_id") && isAsSeen("next_job_id")) return { account, job, nextJob };
		await db.query("ROLLBACK TO before_locks");
	}
};
