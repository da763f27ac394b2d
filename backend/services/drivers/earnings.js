import { HOUR_MS, Refusal } from "@towtruck/common";
import { Op } from "sequelize";
import { timeZoneAt } from "../geo/timeZones.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { mapPage } from "../support/pick.js";
import { after } from "../support/time.js";

const LONGEST_DAY_MS = 26 * HOUR_MS;

const dayFormatIn = timeZone => {
	try {
		return new Intl.DateTimeFormat("en", { timeZone });
	} catch {
		throw new Refusal("invalid_input", "Time zone must be a name such as Europe/Rome.", {
			status: 400,
			field: "time_zone",
		});
	}
};

export const balanceOf = ({ db }, driver_id) =>
	db.LedgerEntry.sum("amount", { driver_id });

export const summarise = async (world, driver, timeZone) => {
	const { db, clock, settings, region } = world;
	const day = dayFormatIn(timeZone ?? timeZoneAt(region.places.start));
	const now = clock.now();
	const recent = await db.LedgerEntry.rows({
		driver_id: driver.id,
		at: { [Op.gt]: after(now, -LONGEST_DAY_MS) },
	});
	const today = recent.filter(entry => day.format(entry.at) === day.format(now));
	return {
		today: today.reduce((sum, entry) => sum + entry.earned, 0),
		today_jobs: today.filter(entry => entry.kind === "job").length,
		balance: await balanceOf(world, driver.id),
		currency: settings.currency,
	};
};

export const listEntries = async ({ db, settings: { currency } }, driverId, paging) => {
	const page = await db.LedgerEntry.page({ driver_id: driverId }, paging);
	const reversals = await db.LedgerEntry.rows({
		reverses_id: page.items.map(({ id }) => id),
	});
	return mapPage(page, ({ seq, driver_id, ...entry }) => ({
		...entry,
		is_reversed: reversals.some(({ reverses_id }) => reverses_id === entry.id),
		currency,
	}));
};

/** Ended jobs whose money has not come in, and which the ledger therefore lacks. */
export const listUnpaidJobs = async (world, driver, paging) => {
	const unpaid = {
		driver_id: driver.id,
		[Op.or]: [{ status: "completed" }, { cancel_fee: { [Op.gt]: 0 } }],
		amount_charged: 0,
		is_debt_closed: false,
	};
	const page = await world.db.Job.page(unpaid, paging);
	return mapPage(page, job => jobRecords.view(world, job, driver));
};
