import { ACTIVE_STATUSES, UNSERVED_SHOWN_MS } from "@towtruck/common";
import { Op } from "sequelize";
import { PURGE_AFTER_MS } from "../accounts/deletion.js";
import { wholeList } from "../support/pick.js";
import { after } from "../support/time.js";
import { namePage } from "./names.js";

export const createOverview = ({ db, clock }, { fleet, jobRecords }) => ({
	/** Open jobs, and those that lately found no driver. */
	async listLiveJobs(operator) {
		const lately = { [Op.gt]: after(clock.now(), -UNSERVED_SHOWN_MS) };
		const jobs = await db.Job.rows({
			[Op.or]: [{ status: ACTIVE_STATUSES }, { status: "no_driver", ended_at: lately }],
		});
		return wholeList(jobs.map(job => jobRecords.view(job, operator)));
	},

	async countWaiting() {
		const [drivers, disputes] = await Promise.all([
			db.DriverAccount.count({ where: { verification: "pending" } }),
			db.Dispute.count({ where: { status: "open" } }),
		]);
		return { drivers, disputes };
	},

	listDeletions: async paging =>
		namePage(db, await db.DeletionRequest.page({}, paging), "profile_id", request => ({
			purge_at: after(request.requested_at, PURGE_AFTER_MS),
		})),

	listActions: async ({ cursor, limit, ...filters }) =>
		namePage(db, await db.OperatorAction.page(filters, { cursor, limit }), "operator_id"),

	/** Every truck that is online or on a job. */
	async listTrucks() {
		await fleet.refresh();
		return wholeList(
			Array.from(fleet.trucks.values(), ({ job, at, last_seen, ...truck }) => ({
				...truck,
				last_seen: new Date(last_seen),
			})),
		);
	},
});
