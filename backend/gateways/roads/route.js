import polylineCodec from "@googlemaps/polyline-codec";
import { costingFor, NO_ROAD_NEARBY, NO_ROUTE, toLocation } from "./engine.js";

const drive = async (ask, ends, truckType) => {
	try {
		const { trip } = await ask("route", {
			...costingFor(truckType),
			directions_type: "none",
			locations: ends.map(end => toLocation(end)),
		});
		return {
			distance_m: Math.round(trip.summary.length * 1000),
			duration_s: Math.round(trip.summary.time),
			polyline: polylineCodec.encode(polylineCodec.decode(trip.legs[0].shape, 6), 5),
		};
	} catch (error) {
		if (error.code === NO_ROUTE || error.code === NO_ROAD_NEARBY) return null;
		throw error;
	}
};

/** The quickest route between two points, or null when there is none. */
export const findRoute = async ({ ask, snap }, ends, truckType) => {
	if (ends.every(end => end.heading == null)) return drive(ask, ends, truckType);

	const snapped = await snap(ends);
	if (snapped.includes(null)) return null;
	const route = await drive(ask, snapped, truckType);
	const wasMoved = snapped.some(spot => spot.isMoved);
	return !route && wasMoved ? drive(ask, ends, truckType) : route;
};
