import { HOUR_MS, Refusal } from "@towtruck/common";
import { Op } from "sequelize";
import { timeZoneAt } from "../geo/timeZones.js";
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

export const listEntries = async ({ db, settings: { currency } }, driverId, paging) =>
	mapPage(
		await db.LedgerEntry.page({ driver_id: driverId }, paging),
		({ seq, driver_id, ...entry }) => ({ ...entry, currency }),
	);
