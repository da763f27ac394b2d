// How much longer than on empty roads a drive takes, before anything has been learnt.
import { blendSlots } from "./week.js";

// How busy a town is in each hour, from midnight.
// prettier-ignore
const BUSYNESS = [
	// Monday to Friday
	0, 0, 0, 0, 0, 0, 0.2, 0.55, 1, 1, 0.95, 0.95, 0.9, 0.9, 0.9, 0.95, 1, 1.1, 1.1, 0.8, 0.5, 0.3, 0.2, 0.1,
	// Saturday and Sunday
	0.1, 0.1, 0, 0, 0, 0, 0, 0.1, 0.2, 0.35, 0.5, 0.6, 0.6, 0.55, 0.5, 0.55, 0.6, 0.6, 0.55, 0.45, 0.3, 0.2, 0.15, 0.1,
];

/** Road densities, on the engine's scale, of open country and of a city's centre. */
const COUNTRY = 4;
const CITY = 12;

// The share that a city's centre adds: for lights and junctions always, and for traffic when busy.
const STREET = { always: 0.2, whenBusy: 0.65 };
const FAST_ROAD = { always: 0, whenBusy: 0.25 };

/** Pulling out and finding somewhere to stop, in a city's centre. */
export const ENDS_S = 25;

/** From 0 in open country to 1 in a city's centre. */
export const townOf = density =>
	Math.max(0, Math.min(1, (density - COUNTRY) / (CITY - COUNTRY))) ** 1.5;

export const busynessAt = hour => blendSlots(hour, slot => BUSYNESS[slot]);

export const guessSeconds = ({ seconds, town, isFast }, busyness) => {
	const { always, whenBusy } = isFast ? FAST_ROAD : STREET;
	return seconds * (1 + town * (always + whenBusy * busyness));
};
