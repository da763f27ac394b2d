// This process's copy of what has been learnt. A pace is a ratio to the first guess. Where little
// is known of a road it leans on its area, and an area on all the areas of its kind.
import {
	LEVELS,
	areaKey,
	areaPeriodKey,
	cellKey,
	hourKey,
	kindOf,
	levelOf,
	variantOf,
} from "./keys.js";
import { SLOT_COUNT, blendSlots } from "./week.js";

export const MOST_PACES = 300_000;

// The seconds of driving at which a key's own samples count for half.
const HALF_AT = { cell: 35, area: 400, areaPeriod: 300, hour: 3000 };
/** One slow road says little about the others: it takes so many areas to count for half. */
const HALF_AT_AREAS = 10;

export const createPaces = () => ({
	byKey: new Map(),
	kinds: [],
	hours: [[], []],
	revision: 0,
});

/** A pace's ratio, drawn towards `otherwise` while it has little weight. */
export const lean = (pace, halfAt, otherwise) =>
	pace
		? (pace.ratio * pace.weight + otherwise * halfAt) / (pace.weight + halfAt)
		: otherwise;

const pool = paces => {
	const weight = paces.reduce((sum, pace) => sum + pace.weight, 0);
	const total = paces.reduce((sum, pace) => sum + pace.ratio * pace.weight, 0);
	return weight > 0 ? { ratio: total / weight, weight } : undefined;
};

const countArea = ({ kinds }, key, pace, sign) => {
	if (!pace || levelOf(key) !== LEVELS.area) return;
	const kind = (kinds[variantOf(key)] ??= { total: 0, weight: 0, ratio: 1 });
	const share = (sign * pace.weight) / (pace.weight + HALF_AT.area);
	kind.total += pace.ratio * share;
	kind.weight += share;
	kind.ratio = kind.total / kind.weight || 1;
};

/** How each hour of the week compares with the rest, for streets and for fast roads. */
const compareHours = ({ byKey, kinds }, isFast) => {
	const hours = Array.from({ length: SLOT_COUNT }, (_, slot) =>
		byKey.get(hourKey(isFast, slot)),
	);
	const overall = pool(hours.filter(Boolean))?.ratio ?? 1;
	const areas = pool(kinds.filter(Boolean))?.weight ?? 0;
	const breadth = areas / (areas + HALF_AT_AREAS);
	return hours.map(pace => (lean(pace, HALF_AT.hour, overall) / overall) ** breadth);
};

const forget = (paces, key) => {
	countArea(paces, key, paces.byKey.get(key), -1);
	paces.byKey.delete(key);
};

/** Takes in rows, oldest first. Past the limit, those that have gone longest unchanged give way. */
export const absorb = (paces, rows) => {
	for (const { key, ratio, weight } of rows) {
		forget(paces, key);
		paces.byKey.set(key, { ratio, weight });
		countArea(paces, key, { ratio, weight }, 1);
	}
	for (const key of paces.byKey.keys()) {
		if (paces.byKey.size <= MOST_PACES) break;
		forget(paces, key);
	}
	paces.hours = [false, true].map(isFast => compareHours(paces, isFast));
};

/** Gives `paceOf(link)` for one hour of the week. */
export const pacesAt = ({ byKey, kinds, hours }, hour) => {
	if (byKey.size === 0) return () => 1;
	const ofHour = hours.map(slots => blendSlots(hour, slot => slots[slot]));
	return link => {
		const ofKind = lean(kinds[kindOf(link)], HALF_AT_AREAS, 1);
		const ofArea = lean(byKey.get(areaKey(link)), HALF_AT.area, ofKind);
		const ofCell = lean(byKey.get(cellKey(link)), HALF_AT.cell, ofArea);
		const usual = ofArea * ofHour[Number(link.isFast)];
		const now = lean(byKey.get(areaPeriodKey(link, hour)), HALF_AT.areaPeriod, usual);
		return (ofCell * now) / ofArea;
	};
};
