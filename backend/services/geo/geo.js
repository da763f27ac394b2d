import { Refusal, roundedKm } from "@towtruck/common";
import { wholeList } from "../support/pick.js";
import { orIfRefused } from "../support/refusals.js";
import * as travel from "../travel/travel.js";

const COMPASS = ["Northbound", "Eastbound", "Southbound", "Westbound"];
const LEVELS = {
	street: "On the street",
	bridge: "On the bridge",
	motorway: "On the motorway",
	tunnel: "In the tunnel",
};

const pointOn = ({ lat, lng, heading }) => ({ lat, lng, heading });

const labelCarriageway = (places, pin, side) => {
	const bound = COMPASS[Math.round(side.heading / 90) % 4];
	const town = places.townAhead(side, side.heading);
	return {
		...pointOn(side),
		label: town ? `${bound}, towards ${town}` : bound,
		address: places.describe(pin, side),
	};
};

const labelLevel = ({ level, names: [name], ...road }) => ({
	...pointOn(road),
	level,
	label: name ? `${LEVELS[level]} (${name})` : LEVELS[level],
});

/** Words for a pin, which name the road that its price and ETA use. */
export const labelOf = async ({ region: { roads, places } }, point) =>
	places.describe(point, await orIfRefused(roads.roadOf(point), null));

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
	const road = await orIfRefused(roads.locate(point), null);
	return {
		label: places.describe(point, road),
		carriageways:
			road?.carriageways.map(side => labelCarriageway(places, point, side)) ?? [],
		levels: road?.levels.map(labelLevel) ?? [],
	};
};

export const route = async (world, { from, to, truck_type, depart_at }) => {
	const found = await world.region.roads.route({ from, to, truckType: truck_type });
	const duration_s = travel.driveSeconds(
		world,
		found,
		depart_at ? new Date(depart_at) : undefined,
	);
	return {
		distance_km: roundedKm(found.distance_m),
		duration_s,
		duration_latest_s: travel.latestOf(world, duration_s),
		polyline: found.polyline,
	};
};

export const mapStyle = ({ region }, options) => region.baseMap.style(options);

export const mapTile = ({ region }, { z, x, y }) => region.baseMap.tile(z, x, y);
