import { HOUR_MS } from "@towtruck/common";
import { LRUCache } from "lru-cache";
import { timeZoneAt } from "../geo/timeZones.js";

const HOURS_IN_WEEK = 168;
/** 1 January 1970 was a Thursday. */
const EPOCH_HOUR = 72;
const OFFSET = /GMT([+-])(\d+):(\d+)/;

const offsets = new LRUCache({ max: 2000 });

const readOffsetHours = (timeZone, at) => {
	const text = new Date(at).toLocaleString("en", {
		timeZone,
		timeZoneName: "longOffset",
	});
	const [, sign, hours, minutes] = text.match(OFFSET) ?? [0, "+", 0, 0];
	return Number(`${sign}1`) * (Number(hours) + minutes / 60);
};

/** Hours since Monday began, by the clocks at `[lat, lng]`. */
export const hourOfWeek = ([lat, lng], at) => {
	// Asking is slow, so one answer serves for an hour and some 10 km around.
	const key = `${Math.round(lat * 10)} ${Math.round(lng * 10)} ${Math.floor(at / HOUR_MS)}`;
	if (!offsets.has(key)) offsets.set(key, readOffsetHours(timeZoneAt({ lat, lng }), at));
	const hours = at / HOUR_MS + offsets.get(key) + EPOCH_HOUR;
	return ((hours % HOURS_IN_WEEK) + HOURS_IN_WEEK) % HOURS_IN_WEEK;
};

/** Working days are alike, and so are Saturday and Sunday: 0 to 23, then 24 to 47. */
export const slotOf = hour =>
	(Math.floor(hour) % 24) + (hour % HOURS_IN_WEEK >= 120 ? 24 : 0);

export const SLOT_COUNT = 48;

/** Between the values of two slots, each of which holds at its half hour. */
export const blendSlots = (hour, valueOf) => {
	const earlier = hour + HOURS_IN_WEEK - 0.5;
	const share = earlier % 1;
	return valueOf(slotOf(earlier)) * (1 - share) + valueOf(slotOf(earlier + 1)) * share;
};
