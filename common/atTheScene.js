import { metresBetween } from "./geometry.js";
import { MINUTE_MS } from "./limits.js";
import { dropOffOf, pickupOf } from "./services.js";

/** Further than this from a place, a truck is not at it. */
export const AT_PLACE_M = 300;

/** How long a driver waits at the pickup, after warning the customer, before they may leave. */
export const NO_SHOW_WAIT_MS = 10 * MINUTE_MS;

/** Why a driver hands a job back. */
export const DRIVER_CANCEL_REASONS = {
	truck_fault: "Trouble with my truck",
	wrong_equipment: "My truck cannot do it",
	cannot_reach: "I cannot get there",
	unsafe: "It is not safe",
	other: "Something else",
};

/** How far `point` is from where a status is meant to be tapped, or null if that is anywhere. */
export const metresFromPlaceOf = (job, status, point) => {
	const place = { arrived: pickupOf(job), completed: dropOffOf(job) }[status];
	return place && point?.lat != null ? Math.round(metresBetween(place, point)) : null;
};

/** "40 m", "850 m", "5.2 km". */
export const formatMetres = metres =>
	metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${(metres / 1000).toFixed(1)} km`;
