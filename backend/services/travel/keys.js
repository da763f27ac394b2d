// What is learnt is filed by position, not by road, so it outlives a refreshed region.
// Each key is one number: a square, a variant within it, and a level. Stored rows rely on these.
import { SLOT_COUNT, slotOf } from "./week.js";

export const LEVELS = { cell: 0, area: 1, areaPeriod: 2, hour: 3, task: 4, lateness: 5 };
const LEVEL_COUNT = 8;
const VARIANT_COUNT = 64;

// Squares for each degree north and east: about 55 by 60 m, and 550 by 850 m, at latitude 40.
const CELL = [2000, 1400];
const AREA = [200, 100];

/** Streets and fast roads, each in the country, the suburbs and the city. */
const KIND_COUNT = 6;

// Night, morning, day, evening and late; then the weekend's night and day.
const PERIOD_STARTS = [
	[0, 0],
	[7, 1],
	[10, 2],
	[16, 3],
	[20, 4],
	[24, 5],
	[33, 6],
	[45, 5],
];
const PERIODS = Array.from(
	{ length: SLOT_COUNT },
	(_, slot) => PERIOD_STARTS.findLast(([start]) => start <= slot)[1],
);

const keyOf = (level, variant, square = 0) =>
	(square * VARIANT_COUNT + variant) * LEVEL_COUNT + level;

export const levelOf = key => key % LEVEL_COUNT;
export const variantOf = key => Math.floor(key / LEVEL_COUNT) % VARIANT_COUNT;

const squareOf = ({ lat, lng }, [rows, columns]) =>
	Math.floor((lat + 90) * rows) * 360 * columns + Math.floor((lng + 180) * columns);

export const kindOf = ({ town, isFast }) =>
	Math.round(town * 2) + (isFast ? KIND_COUNT / 2 : 0);

/** One direction of one road, near enough. */
export const cellKey = link =>
	keyOf(LEVELS.cell, link.quarter + (link.isFast ? 4 : 0), squareOf(link, CELL));

export const areaKey = link => keyOf(LEVELS.area, kindOf(link), squareOf(link, AREA));

export const areaPeriodKey = (link, hour) =>
	keyOf(
		LEVELS.areaPeriod,
		PERIODS[slotOf(hour)] * KIND_COUNT + kindOf(link),
		squareOf(link, AREA),
	);

/** All streets, or all fast roads, in one hour of the week. */
export const hourKey = (isFast, slot) => keyOf(LEVELS.hour, slot, Number(isFast));

/** Add only to the end of this list. */
const TASKS = [
	"answer",
	"set_off",
	"roadside",
	"breakdown",
	"breakdown loading",
	"breakdown unloading",
	"accident_tow loading",
	"accident_tow unloading",
	"transport loading",
	"transport unloading",
	"intercity loading",
	"intercity unloading",
];

export const taskKey = task => keyOf(LEVELS.task, TASKS.indexOf(task));

export const LATENESS_KEY = keyOf(LEVELS.lateness, 0);
