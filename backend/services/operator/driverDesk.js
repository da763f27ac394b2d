import { DRIVING_STATUSES, conflict } from "@towtruck/common";
import { Op, literal } from "sequelize";
import * as driverRecords from "../drivers/driverRecords.js";
import * as duty from "../drivers/duty.js";
import { mapPage, pick } from "../support/pick.js";
import { inTransaction } from "../support/transaction.js";
import * as audit from "./audit.js";
import { namePage, nameRows } from "./names.js";
import { searchPage } from "./search.js";
import * as transfers from "./transfers.js";

const DRIVER_TEXT = `searchable(concat_ws('|', truck_plate, licence_number,
	(SELECT concat_ws('|', name, phone) FROM profiles WHERE id = profile_id)))`;

// Someone who has asked to be erased no longer waits for anything.
export const WAITING = {
	verification: "pending",
	profile_id: { [Op.notIn]: literal("(SELECT profile_id FROM deletion_requests)") },
};

export const search = async ({ db }, query) => {
	const filters = query.verification === "pending" ? { ...query, ...WAITING } : query;
	const page = await searchPage(db.DriverAccount, { text: DRIVER_TEXT }, filters);
	return namePage(db, mapPage(page, driverRecords.view), "profile_id");
};

const isLeaving = async ({ db }, profile_id) =>
	Boolean(await db.DeletionRequest.row({ profile_id }));

const listOpenJobs = ({ db }, driver_id) =>
	db.Job.rows({ driver_id, status: DRIVING_STATUSES }, { order: ["assigned_at"] });

export const read = async (world, driverId) => {
	const account = driverRecords.view(await driverRecords.read(world, driverId));
	const [driver] = await nameRows(world.db, [account], "profile_id");
	const jobs = await listOpenJobs(world, driverId);
	return {
		...driver,
		...(await transfers.balanceOf(world, driverId)),
		is_deleted: await isLeaving(world, driverId),
		jobs: jobs.map(job => pick(job, ["id", "service", "status"])),
	};
};

/** With the `version` that the operator read, papers sent in since are not approved unseen. */
export const review = (world, operator, driverId, { version, ...decision }) =>
	inTransaction(world, async tx => {
		const { account } = await driverRecords.lockWithJob(tx, driverId);
		if (await isLeaving(tx, driverId)) {
			throw conflict("account_deleted", "This driver has deleted their account.");
		}
		if (account && version && version !== account.version) {
			throw conflict(
				"driver_changed",
				"This driver's details have changed. Look at them again.",
			);
		}
		const held = await listOpenJobs(tx, driverId);
		const reviewed = await duty.setVerification(tx, operator, driverId, decision);
		const lost = await tx.db.Job.rows({ id: held.map(job => job.id), driver_id: null });
		for (const job of lost) {
			const details = { driver_id: driverId, verification: decision.verification };
			await audit.record(tx, operator, "reassign", job.id, details, decision.reason);
		}
		return reviewed;
	});
