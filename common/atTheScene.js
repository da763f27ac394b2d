import { metresBetween } from "./geometry.js";
import { dropOffOf, pickupOf } from "./services.js";

/** Further than this from a place, a truck is not at it. */
export const AT_PLACE_M = 300;

/** How far `point` is from where a status is meant to be tapped, or null if that is anywhere. */
export const metresFromPlaceOf = (job, status, point) => {
	const place = { arrived: pickupOf(job), completed: dropOffOf(job) }[status];
	return place && point?.lat != null ? Math.round(metresBetween(place, point)) : null;
};

/** "40 m", "850 m", "5.2 km". */
export const formatMetres = metres =>
	metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${(metres / 1000).toFixed(1)} km`;
