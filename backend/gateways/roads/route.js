import polylineCodec from "@googlemaps/polyline-codec";
import { costingFor, NO_ROAD_NEARBY, NO_ROUTE, toLocation } from "./engine.js";

const askRoute = async (ask, ends, truckType, each) => {
	try {
		const { trip } = await ask("route", {
			...costingFor(truckType),
			directions_type: "none",
			locations: ends.map(end => toLocation(end, each)),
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

const drive = async ({ ask, rejoining }, [from, to], truckType) => {
	const [route] = await rejoining([from], to, async ([start], end, each) => [
		await askRoute(ask, [start, end], truckType, each),
	]);
	return route;
};

/** The quickest route between two points, or null when there is none. */
export const findRoute = async (engine, ends, truckType) => {
	if (ends.every(end => end.heading == null)) return drive(engine, ends, truckType);

	const snapped = await engine.snap(ends);
	if (snapped.includes(null)) return null;
	const route = await drive(engine, snapped, truckType);
	const wasMoved = snapped.some(spot => spot.isMoved);
	return !route && wasMoved ? drive(engine, ends, truckType) : route;
};
