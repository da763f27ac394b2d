import { Refusal, roundedKm } from "@towtruck/common";
import { wholeList } from "../support/pick.js";

const SHOPS_ROUTED = 16;
const SHOPS_LISTED = 10;
const COMPASS = ["Northbound", "Eastbound", "Southbound", "Westbound"];

/** Turns "the roads say no" into `fallback`, and lets real failures through. */
export const orIfRefused = (promise, fallback) =>
	promise.catch(error => {
		if (error instanceof Refusal) return fallback;
		throw error;
	});

const labelCarriageway = (places, side) => {
	const bound = COMPASS[Math.round(side.heading / 90) % 4];
	const town = places.townAhead(side, side.heading);
	return { ...side, label: town ? `${bound}, towards ${town}` : bound };
};

const assertCovered = (places, point) => {
	if (!places.covers(point)) {
		throw new Refusal("outside_region", "That place is outside the area that we serve.");
	}
};

export const search = async ({ region: { places } }, { q, lat, lng }) =>
	wholeList(
		await places.search(q, lat == null || lng == null ? undefined : { lat, lng }),
	);

export const describe = async ({ region: { roads, places } }, point) => {
	assertCovered(places, point);
	const { carriageways } = await orIfRefused(roads.locate(point), { carriageways: [] });
	return {
		label: places.describe(point),
		carriageways: carriageways.map(side => labelCarriageway(places, side)),
	};
};

export const route = async ({ region: { roads } }, { from, to, truck_type }) => {
	const { distance_m, ...found } = await roads.route({ from, to, truckType: truck_type });
	return { distance_km: roundedKm(distance_m), ...found };
};

export const listServiceCentres = async ({ region: { roads, places } }, from) => {
	assertCovered(places, from);
	const routed = await Promise.all(
		places.nearby(from, "repair", SHOPS_ROUTED).map(async shop => {
			const trip = { from, to: shop, truckType: "flatbed" };
			const found = await orIfRefused(roads.route(trip), null);
			return found && { ...shop, distance_km: roundedKm(found.distance_m) };
		}),
	);
	const byRoad = routed.filter(Boolean).sort((a, b) => a.distance_km - b.distance_km);
	return wholeList(byRoad.slice(0, SHOPS_LISTED));
};

export const mapStyle = ({ region }, options) => region.baseMap.style(options);

export const mapTile = ({ region }, { z, x, y }) => region.baseMap.tile(z, x, y);
