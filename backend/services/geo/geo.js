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

export const createGeo = ({ region: { roads, places } }) => {
	const labelCarriageway = side => {
		const bound = COMPASS[Math.round(side.heading / 90) % 4];
		const town = places.townAhead(side, side.heading);
		return { ...side, label: town ? `${bound}, towards ${town}` : bound };
	};

	const assertCovered = point => {
		if (!places.covers(point)) {
			throw new Refusal(
				"outside_region",
				"That place is outside the area that we serve.",
			);
		}
	};

	return {
		search: ({ q, lat, lng }) =>
			wholeList(places.search(q, lat == null || lng == null ? undefined : { lat, lng })),

		async describe(point) {
			assertCovered(point);
			const { carriageways } = await orIfRefused(roads.locate(point), {
				carriageways: [],
			});
			return {
				label: places.describe(point),
				carriageways: carriageways.map(labelCarriageway),
			};
		},

		async route({ from, to, truck_type }) {
			const { distance_m, ...route } = await roads.route({
				from,
				to,
				truckType: truck_type,
			});
			return { distance_km: roundedKm(distance_m), ...route };
		},

		async listServiceCentres(from) {
			assertCovered(from);
			const routed = await Promise.all(
				places.repairShopsNear(from, SHOPS_ROUTED).map(async shop => {
					const trip = { from, to: shop, truckType: "flatbed" };
					const route = await orIfRefused(roads.route(trip), null);
					return route && { ...shop, distance_km: roundedKm(route.distance_m) };
				}),
			);
			const byRoad = routed.filter(Boolean).sort((a, b) => a.distance_km - b.distance_km);
			return wholeList(byRoad.slice(0, SHOPS_LISTED));
		},
	};
};
