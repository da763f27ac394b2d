import { ACTIVE_STATUSES, UNSERVED_SHOWN_MS } from "@towtruck/common";
import { Op, literal } from "sequelize";
import { PURGE_AFTER_MS } from "../accounts/deletion.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { wholeList } from "../support/pick.js";
import { after } from "../support/time.js";
import * as driverDesk from "./driverDesk.js";
import { findPeople, namePage } from "./names.js";
import * as paymentDesk from "./paymentDesk.js";

const HAS_NOT_ASKED_AGAIN = literal(`NOT EXISTS (
	SELECT FROM jobs later
	WHERE later.customer_id = "Job".customer_id AND later.confirmed_at >= "Job".ended_at
		AND later.id <> "Job".id
)`);

/** Open jobs, and those that lately found no driver and still need a person. */
export const listLiveJobs = async (world, operator) => {
	const lately = { [Op.gt]: after(world.clock.now(), -UNSERVED_SHOWN_MS) };
	const unserved = {
		status: "no_driver",
		ended_at: lately,
		[Op.and]: HAS_NOT_ASKED_AGAIN,
	};
	const jobs = await world.db.Job.rows({
		[Op.or]: [{ status: ACTIVE_STATUSES }, unserved],
	});
	const views = jobs.map(job => jobRecords.view(world, job, operator));
	return wholeList(views.filter(job => !job.is_dismissed));
};

export const countWaiting = async world => {
	const [drivers, disputes, payments] = await Promise.all([
		world.db.DriverAccount.count(driverDesk.WAITING),
		world.db.Dispute.count({ status: "open" }),
		paymentDesk.countWaiting(world),
	]);
	return { drivers, disputes, payments };
};

// What the company owes each person, which is negative when they owe it.
const BALANCES = `
	SELECT id, (SELECT coalesce(sum(amount), 0) FROM ledger_entries WHERE driver_id = person.id)
		- (SELECT coalesce(sum(amount_unpaid), 0) FROM jobs WHERE customer_id = person.id) AS balance
	FROM unnest($1::uuid[]) AS person (id)`;

export const listDeletions = async ({ db }, paging) => {
	const page = await db.DeletionRequest.page({}, paging);
	const balances = await db.query(BALANCES, [page.items.map(each => each.profile_id)]);
	return namePage(db, page, "profile_id", ({ profile_id, requested_at }) => ({
		purge_at: after(requested_at, PURGE_AFTER_MS),
		balance: balances.find(({ id }) => id === profile_id).balance,
	}));
};

const DRIVER_ACTIONS = ["verification", "payout", "settlement", "reversal"];

const driverIdOf = ({ action, subject_id, details }) =>
	DRIVER_ACTIONS.includes(action) ? subject_id : details.driver_id;

/** Each action names the `driver` that it concerned, and how its refund stands now. */
export const listActions = async ({ db }, { cursor, limit, ...filters }) => {
	const page = await db.OperatorAction.page(filters, { cursor, limit });
	const refundIds = page.items.map(({ details }) => details.refund_id).filter(Boolean);
	const [personOf, refunds] = await Promise.all([
		findPeople(db, page.items.map(driverIdOf)),
		db.Refund.rows({ id: refundIds }),
	]);
	return namePage(db, page, "operator_id", action => ({
		driver: personOf(driverIdOf(action)),
		refund_status:
			refunds.find(({ id }) => id === action.details.refund_id)?.status ?? null,
	}));
};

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
