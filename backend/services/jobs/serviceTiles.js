import * as vehicles from "../accounts/vehicles.js";
import * as fleet from "../drivers/fleet.js";
import * as candidates from "../matching/candidates.js";
import { wholeList } from "../support/pick.js";
import * as travel from "../travel/travel.js";
import * as pricing from "./pricing.js";
import * as tariffs from "./tariffs.js";

/** What Home's tiles show: each service's lowest price, and its nearest truck. */
export const list = async (world, customer, { lat, lng, vehicle_id }) => {
	const { places } = world.region;
	const isPlaced = lat != null && lng != null && places.covers({ lat, lng });
	const vehicle = vehicle_id && (await vehicles.own(world, customer, vehicle_id));
	const [offered] = await Promise.all([tariffs.list(world), fleet.refresh(world)]);
	const jobs = offered.map(({ service }) => ({
		service,
		pickup_lat: lat,
		pickup_lng: lng,
		vehicle,
	}));
	const etas = isPlaced ? await candidates.etasFor(world, jobs) : [];
	const items = offered.map((tariff, index) => ({
		service: tariff.service,
		from_price: pricing.lowestPrice(
			world,
			tariff,
			isPlaced ? { lat, lng } : places.start,
		),
		currency: tariff.currency,
		...travel.waitFor(world, etas[index]),
	}));
	return wholeList(items);
};
