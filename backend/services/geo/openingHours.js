import { timeZoneAt } from "./timeZones.js";

// The parser knows the holidays of some countries only, so every day counts as an ordinary one.
const withoutHolidays = hours =>
	hours
		.replace(/(?<=Mo|Tu|We|Th|Fr|Sa|Su),\s*[PS]H\b|\b[PS]H\s*,/g, "")
		.split(/;|,\s*(?=[PS]H\b)/)
		.filter(rule => !/\b[PS]H\b/.test(rule))
		.join(";");

// It also reads a date in this process's time zone.
const asWallClock = (at, timeZone) => new Date(at.toLocaleString("en-US", { timeZone }));

/** Whether a place's mapped `opening_hours` say that it is closed. Unclear hours say nothing. */
export const isClosedAt = async (place, at) => {
	if (!place.opening_hours) return false;
	const { default: OpeningHours } = await import("opening_hours");
	const time = asWallClock(at, timeZoneAt(place));
	try {
		const hours = new OpeningHours(withoutHolidays(place.opening_hours));
		return !hours.getState(time) && !hours.getUnknown(time);
	} catch {
		return false;
	}
};
