import { Refusal, roundedKm } from "@towtruck/common";
import { wholeList } from "../support/pick.js";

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

export const assertCovered = (places, point) => {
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

export const mapStyle = ({ region }, options) => region.baseMap.style(options);

export const mapTile = ({ region }, { z, x, y }) => region.baseMap.tile(z, x, y);
