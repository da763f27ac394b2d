// Places to tow a vehicle to, and whether they will be open when it gets there.
import {
	MINUTE_MS,
	SAME_PLACE_M,
	SECOND_MS,
	dropOffOf,
	metresBetween,
	roundedKm,
} from "@towtruck/common";
import { wholeList } from "../support/pick.js";
import { after } from "../support/time.js";
import * as travel from "../travel/travel.js";
import { assertCovered, orIfRefused } from "./geo.js";
import { isClosedAt } from "./openingHours.js";

const SHOPS_ROUTED = 16;
const SHOPS_LISTED = 10;
const KINDS = ["repair", "tyres", "charger"];

const LOADING_MS = 10 * MINUTE_MS;
// Stands in for the truck's ETA until a quote has one.
const USUAL_WAIT_MS = 20 * MINUTE_MS;

const arrivalAfter = ({ clock }, waitMs, duration_s) =>
	after(clock.now(), waitMs + duration_s * SECOND_MS);

/** Nearest by road first. With `is_loaded` the truck sets off now. */
export const list = async (world, { kind, is_loaded, ...from }) => {
	const { roads, places } = world.region;
	assertCovered(places, from);
	const waitMs = is_loaded ? 0 : USUAL_WAIT_MS + LOADING_MS;
	const routed = await Promise.all(
		places.nearby(from, kind, SHOPS_ROUTED).map(async shop => {
			const trip = { from, to: shop, truckType: "flatbed" };
			const found = await orIfRefused(roads.route(trip), null);
			if (!found) return null;
			return {
				...shop,
				distance_km: roundedKm(found.distance_m),
				is_closed_on_arrival: await isClosedAt(
					shop,
					arrivalAfter(world, waitMs, travel.driveSeconds(world, found)),
				),
			};
		}),
	);
	const byRoad = routed.filter(Boolean).sort((a, b) => a.distance_km - b.distance_km);
	return wholeList(byRoad.slice(0, SHOPS_LISTED));
};

/** A job's `drop_opening_hours` and `is_closed_on_arrival`, if it ends at a mapped place. */
export const hoursAtDropOff = async (world, job) => {
	const drop = dropOffOf(job);
	const [shop] = (drop ? KINDS : [])
		.flatMap(kind => world.region.places.nearby(drop, kind, 1))
		.filter(place => metresBetween(place, drop) <= SAME_PLACE_M)
		.sort((a, b) => metresBetween(a, drop) - metresBetween(b, drop));
	const waitMs = (job.eta_s == null ? USUAL_WAIT_MS : job.eta_s * SECOND_MS) + LOADING_MS;
	const arrival = arrivalAfter(
		world,
		job.status === "in_progress" ? 0 : waitMs,
		job.duration_s,
	);
	return {
		drop_opening_hours: shop?.opening_hours ?? null,
		is_closed_on_arrival: Boolean(shop) && (await isClosedAt(shop, arrival)),
	};
};
