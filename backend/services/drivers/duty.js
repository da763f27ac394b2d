import {
	NOT_APPROVED_REASONS,
	Refusal,
	canMove,
	hasDriver,
	notFound,
} from "@towtruck/common";
import * as searches from "../matching/searches.js";
import * as audit from "../operator/audit.js";
import { inTransaction } from "../support/transaction.js";
import * as driverRecords from "./driverRecords.js";
import * as fixFilter from "./fixFilter.js";

/** Takes a driver offline, and withdraws any offer. Gives the `jobs` that they still have. */
export const standDown = async (tx, driverId, changes) => {
	const { account, job, nextJob } = await driverRecords.lockWithJob(tx, driverId);
	if (!account) return {};
	const offline = await driverRecords.change(tx, driverId, { ...changes, online: false });
	await searches.moveOn(tx, nextJob ?? job);
	// The next job comes first, since the end of the other would bring it into hand.
	return {
		account: offline,
		jobs: [nextJob, job].filter(each => each && hasDriver(each)),
	};
};

const goOnline = async (tx, driver, { lat, lng, heading = null, accuracy_m }) => {
	const account = await tx.db.DriverAccount.lock(driver.id);
	if (account?.verification !== "approved") {
		const reason = NOT_APPROVED_REASONS[account?.verification ?? "pending"];
		throw new Refusal("not_approved", reason, { status: 403 });
	}
	fixFilter.startAfresh(tx, driver.id, { accuracy_m });
	return driverRecords.change(tx, driver.id, {
		online: true,
		session_id: driver.session_id,
		offline_reason: null,
		missed_offers: 0,
		last_lat: lat,
		last_lng: lng,
		last_heading: heading,
		last_ping_at: tx.clock.now(),
		last_seen: tx.clock.now(),
	});
};

export const setOnline = (world, driver, { online, ...position }) =>
	inTransaction(world, async tx => {
		const account = online
			? await goOnline(tx, driver, position)
			: (await standDown(tx, driver.id)).account;
		if (!account) throw notFound("driver account");
		return driverRecords.view(account);
	});

export const setNextJobs = async (world, driver, { takes_next_jobs }) => {
	await driverRecords.read(world, driver.id);
	return driverRecords.view(
		await driverRecords.change(world, driver.id, { takes_next_jobs }),
	);
};

/** One phone reports for a driver: the one that last signed in or went online. */
export const noteSignIn = async (world, accountId, session_id) => {
	if (!(await world.db.DriverAccount.row(accountId))) return;
	await driverRecords.changeQuietly(world, accountId, { session_id });
};

/** Ends the shift, so that nobody waits on an offer to no phone, unless another one has it. */
export const noteSignOut = async (tx, { id, account_id }) => {
	const account = await tx.db.DriverAccount.row(account_id);
	if ((account?.session_id ?? id) === id)
		await standDown(tx, account_id, { session_id: null });
};

export const setVerification = (world, operator, driverId, { verification, reason }) =>
	inTransaction(world, async tx => {
		await driverRecords.read(tx, driverId);
		await audit.record(tx, operator, "verification", driverId, { verification }, reason);
		if (verification === "approved") {
			const approval = { verification, verification_reason: null };
			return driverRecords.view(await driverRecords.change(tx, driverId, approval));
		}
		const changes = { verification, verification_reason: reason ?? null };
		const { account, jobs } = await standDown(tx, driverId, changes);
		for (const job of jobs) {
			if (canMove(job.status, "searching", "operator")) {
				await searches.restart(tx, job, operator);
			}
		}
		return driverRecords.view(account);
	});
