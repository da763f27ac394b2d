import { ACTIVE_STATUSES, UNSERVED_SHOWN_MS } from "@towtruck/common";
import { Op } from "sequelize";
import { PURGE_AFTER_MS } from "../accounts/deletion.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { wholeList } from "../support/pick.js";
import { after } from "../support/time.js";
import { namePage } from "./names.js";

/** Open jobs, and those that lately found no driver. */
export const listLiveJobs = async (world, operator) => {
	const lately = { [Op.gt]: after(world.clock.now(), -UNSERVED_SHOWN_MS) };
	const jobs = await world.db.Job.rows({
		[Op.or]: [{ status: ACTIVE_STATUSES }, { status: "no_driver", ended_at: lately }],
	});
	return wholeList(jobs.map(job => jobRecords.view(world, job, operator)));
};

export const countWaiting = async ({ db }) => {
	const [drivers, disputes] = await Promise.all([
		db.DriverAccount.count({ verification: "pending" }),
		db.Dispute.count({ status: "open" }),
	]);
	return { drivers, disputes };
};

export const listDeletions = async ({ db }, paging) =>
	namePage(db, await db.DeletionRequest.page({}, paging), "profile_id", request => ({
		purge_at: after(request.requested_at, PURGE_AFTER_MS),
	}));

export const listActions = async ({ db }, { cursor, limit, ...filters }) =>
	namePage(db, await db.OperatorAction.page(filters, { cursor, limit }), "operator_id");

/** Every truck that is online or on a job. */
export const listTrucks = async world => {
	await fleet.refresh(world);
	return wholeList(
		fleet.list(world).map(({ job, at, last_seen, ...truck }) => ({
			...truck,
			last_seen: new Date(last_seen),
		})),
	);
};
