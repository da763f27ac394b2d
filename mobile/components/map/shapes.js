import { decode } from "@googlemaps/polyline-codec";

export const MARKER_SIZE = 60;

const METRES_PER_DEGREE = 111_195;
const RING_POINTS = 72;

const shifted = ({ lat, lng }, north, east) => ({
	lat: lat + north / METRES_PER_DEGREE,
	lng: lng + east / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

export const pointsOf = polyline =>
	polyline ? decode(polyline).map(([lat, lng]) => ({ lat, lng })) : [];

/** Two opposite corners of the square that holds a circle. */
export const squareAround = (centre, radiusM) => [
	shifted(centre, -radiusM, -radiusM),
	shifted(centre, radiusM, radiusM),
];

export const ringAround = (centre, radiusM) =>
	Array.from({ length: RING_POINTS + 1 }, (_, index) => {
		const angle = (2 * Math.PI * index) / RING_POINTS;
		return shifted(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
	});

/** West, south, east and north. */
export const boundsOf = points =>
	points.reduce(
		([west, south, east, north], { lat, lng }) => [
			Math.min(west, lng),
			Math.min(south, lat),
			Math.max(east, lng),
			Math.max(north, lat),
		],
		[Infinity, Infinity, -Infinity, -Infinity],
	);

const mercator = lat => Math.asinh(Math.tan((lat * Math.PI) / 180));

/** Where a flat, north-up map of `region` shows a point, from 0 at its top left to 1. */
export const shareOfRegion = (region, { lat, lng }) => {
	const north = mercator(region.latitude + region.latitudeDelta / 2);
	const south = mercator(region.latitude - region.latitudeDelta / 2);
	return {
		across: 0.5 + (lng - region.longitude) / region.longitudeDelta,
		down: (north - mercator(lat)) / (north - south),
	};
};

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
export const fromCoordinate = ({ latitude, longitude }) => ({
	lat: latitude,
	lng: longitude,
});
