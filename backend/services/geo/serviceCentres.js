// Places to tow a vehicle to, and whether they will be open when it gets there.
import {
	SAME_PLACE_M,
	SECOND_MS,
	dropOffOf,
	metresBetween,
	roundedKm,
} from "@towtruck/common";
import { wholeList } from "../support/pick.js";
import { orIfRefused } from "../support/refusals.js";
import { after } from "../support/time.js";
import * as travel from "../travel/travel.js";
import { assertCovered } from "./geo.js";
import { isClosedAt } from "./openingHours.js";

const SHOPS_ROUTED = 16;
const SHOPS_LISTED = 10;
const NEAR_TYRE_SHOP_M = 5000;
const KINDS = ["repair", "tyres", "charger"];

// Stands in for the truck's ETA until a quote has one.
const USUAL_WAIT_S = 20 * 60;

/** When a tow would end: after the wait for its truck and the loading, unless those are over. */
const arrivalOf = (world, tow) => {
	const untilLoaded =
		(tow.eta_s ?? USUAL_WAIT_S) + travel.workSeconds(world, tow).at_pickup_s;
	const seconds = (tow.status === "in_progress" ? 0 : untilLoaded) + tow.duration_s;
	return after(world.clock.now(), seconds * SECOND_MS);
};

/** Tyre shops are few, so where none is near, the garages that are nearer stand in. */
const shopsNear = (places, from, kind) => {
	const shops = places.nearby(from, kind, SHOPS_ROUTED);
	const nearestM = Math.min(...shops.map(shop => metresBetween(from, shop)));
	if (kind !== "tyres" || nearestM <= NEAR_TYRE_SHOP_M) return shops;
	const garages = places
		.nearby(from, "repair", SHOPS_LISTED / 2)
		.filter(garage => metresBetween(from, garage) < nearestM)
		.map(garage => ({ ...garage, is_stand_in: true }));
	return [...garages, ...shops].slice(0, SHOPS_ROUTED);
};

/** Nearest by road first. With `is_loaded` the truck sets off now. */
export const list = async (world, { kind, is_loaded, ...from }) => {
	const { roads, places } = world.region;
	assertCovered(places, from);
	const routed = await Promise.all(
		shopsNear(places, from, kind).map(async shop => {
			const trip = { from, to: shop, truckType: "flatbed" };
			const found = await orIfRefused(roads.route(trip), null);
			if (!found) return null;
			const tow = {
				service: "transport",
				status: is_loaded ? "in_progress" : "quoted",
				drop_lat: shop.lat,
				duration_s: travel.driveSeconds(world, found),
			};
			return {
				is_stand_in: false,
				...shop,
				distance_km: roundedKm(found.distance_m),
				is_closed_on_arrival: await isClosedAt(shop, arrivalOf(world, tow)),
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
	return {
		drop_opening_hours: shop?.opening_hours ?? null,
		is_closed_on_arrival:
			Boolean(shop) && (await isClosedAt(shop, arrivalOf(world, job))),
	};
};
