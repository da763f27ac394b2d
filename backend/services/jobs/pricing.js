import {
	INTERCITY_MIN_KM,
	MAX_ROAD_GAP_M,
	Refusal,
	SERVICES,
	dropOffOf,
	isNight,
	kmCoveredBy,
	pickupOf,
	priceFor,
	roundedKm,
} from "@towtruck/common";
import { timeZoneAt } from "../geo/timeZones.js";
import { orIfRefused } from "../support/refusals.js";
import * as travel from "../travel/travel.js";

const ON_THE_SPOT = { distance_km: 0, duration_s: 0, polyline: null };

const ROAD_FAULTS = {
	outside_region: place => `The ${place} is outside the area that we serve.`,
	no_road_nearby: place =>
		`The ${place} is more than ${MAX_ROAD_GAP_M} m from a road. Move its pin closer to one.`,
	no_route: () => "No road that a truck can use links the pickup and the drop-off.",
};

const explainRoadFault = (error, { isAtDropOff }) => {
	if (!(error instanceof Refusal)) return error;
	const [place, field] = isAtDropOff
		? ["drop-off", "drop_lat"]
		: ["pickup", "pickup_lat"];
	return new Refusal(error.code, ROAD_FAULTS[error.code](place), { field });
};

const isNightAt = ({ clock }, point) => isNight(clock.now(), timeZoneAt(point));

/** The tow's `distance_km`, `duration_s` and `polyline`. */
export const planTrip = async (world, request) => {
	const { roads } = world.region;
	const [from, to] = [pickupOf(request), dropOffOf(request)];
	try {
		if (!to) return await roads.roadOf(from).then(() => ON_THE_SPOT);
		const truckType = SERVICES[request.service].pricedAs;
		const route = await roads.route({ from, to, truckType });
		return {
			distance_km: roundedKm(route.distance_m),
			duration_s: travel.driveSeconds(world, route),
			polyline: route.polyline,
		};
	} catch (error) {
		throw explainRoadFault(error, { isAtDropOff: to && error.details?.end !== "from" });
	}
};

export const priceTrip = async (world, request, tariff) => {
	const trip = await planTrip(world, request);
	if (request.service === "intercity" && trip.distance_km < INTERCITY_MIN_KM) {
		throw new Refusal(
			"intercity_too_short",
			`Intercity starts at ${INTERCITY_MIN_KM} km by road, and this trip is ${trip.distance_km} km. Choose Transport instead.`,
			{ field: "drop_lat", distance_km: trip.distance_km },
		);
	}
	const isAtNight = isNightAt(world, pickupOf(request));
	const { price, lines } = priceFor({ tariff, distanceKm: trip.distance_km, isAtNight });
	const covered_km = dropOffOf(request) && kmCoveredBy(price, { tariff, isAtNight });
	return { ...trip, price, price_lines: lines, covered_km };
};

const findCheaperIntercity = async (world, request, { distance_km, price }) => {
	if (request.service !== "transport" || distance_km < INTERCITY_MIN_KM) return null;
	const tariff = await world.db.Tariff.row("intercity");
	const asIntercity = { ...request, service: "intercity" };
	const other =
		tariff && (await orIfRefused(priceTrip(world, asIntercity, tariff), null));
	return other?.price < price ? other.price : null;
};

/** The route, the price and the terms that a quote freezes. */
export const termsFor = async (world, request, tariff) => {
	const priced = await priceTrip(world, request, tariff);
	return {
		...priced,
		currency: tariff.currency,
		commission_pct: tariff.commission_pct,
		late_cancel_fee: Math.min(tariff.cancel_fee, priced.price),
		intercity_price: await findCheaperIntercity(world, request, priced),
	};
};

/** The least that a service can cost at this place and hour. */
export const lowestPrice = (world, tariff, point) =>
	priceFor({
		tariff,
		distanceKm: tariff.service === "intercity" ? INTERCITY_MIN_KM : 0,
		isAtNight: isNightAt(world, point),
	}).price;
