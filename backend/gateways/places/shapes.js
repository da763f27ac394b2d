import polyline from "@googlemaps/polyline-codec";
import Flatbush from "flatbush";

// Shapes are lists of `[lat, lng]` pairs, and are stored as polylines.
const STORED_DIGITS = 6;
export const METRES_PER_DEGREE = 111_195;

export const packLine = pairs => polyline.encode(pairs, STORED_DIGITS);
export const unpackLine = text => polyline.decode(text, STORED_DIGITS);

export const pointOf = ([lat, lng]) => ({
	lat: Number(lat.toFixed(STORED_DIGITS)),
	lng: Number(lng.toFixed(STORED_DIGITS)),
});

/** `[west, south, east, north]` */
export const boxOf = pairs => {
	const box = [Infinity, Infinity, -Infinity, -Infinity];
	for (const [lat, lng] of pairs) {
		box[0] = Math.min(box[0], lng);
		box[1] = Math.min(box[1], lat);
		box[2] = Math.max(box[2], lng);
		box[3] = Math.max(box[3], lat);
	}
	return box;
};

export const centreOf = ([west, south, east, north]) =>
	pointOf([(south + north) / 2, (west + east) / 2]);

/** How much shorter a degree of longitude is than one of latitude. */
export const squeezeAt = lat => Math.cos((lat * Math.PI) / 180);

export const isInRing = ({ lat, lng }, ring) => {
	let isInside = false;
	for (let i = 1; i < ring.length; i += 1) {
		const [from, to] = [ring[i - 1], ring[i]];
		if (from[0] > lat === to[0] > lat) continue;
		const crossing = from[1] + ((lat - from[0]) / (to[0] - from[0])) * (to[1] - from[1]);
		if (lng < crossing) isInside = !isInside;
	}
	return isInside;
};

export const leastBy = (items, measure) => {
	let [least, lowest] = [undefined, Infinity];
	for (const item of items) {
		const value = measure(item);
		if (value < lowest) [least, lowest] = [item, value];
	}
	return least;
};

/** The one of `points` that is nearest their average, so that it is a real place. */
export const middleOf = points => {
	const mean = axis =>
		points.reduce((sum, point) => sum + point[axis], 0) / points.length;
	const [lat, lng] = [mean("lat"), mean("lng")];
	return leastBy(points, point => (point.lat - lat) ** 2 + (point.lng - lng) ** 2);
};

/** Gives `nearest(point, { count, withinM, where })`, which measures to each item's box. */
export const indexByPlace = (items, boxFor = ({ lat, lng }) => [lng, lat, lng, lat]) => {
	if (items.length === 0) return () => [];
	const squeeze = squeezeAt(boxFor(items[0])[1]);
	const tree = new Flatbush(items.length);
	for (const item of items) {
		const [west, south, east, north] = boxFor(item);
		tree.add(west * squeeze, south, east * squeeze, north);
	}
	tree.finish();
	return ({ lat, lng }, { count = Infinity, withinM = Infinity, where } = {}) =>
		tree
			.neighbors(
				lng * squeeze,
				lat,
				count,
				withinM / METRES_PER_DEGREE,
				where && (index => where(items[index])),
			)
			.map(index => items[index]);
};

export const addTo = (groups, key, item) => {
	if (groups.has(key)) groups.get(key).push(item);
	else groups.set(key, [item]);
};

export const groupBy = (items, keyOf) => {
	const groups = new Map();
	for (const item of items) addTo(groups, keyOf(item), item);
	return groups;
};
