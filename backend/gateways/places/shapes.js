import polyline from "@googlemaps/polyline-codec";
import Flatbush from "flatbush";

// Shapes are lists of `[lat, lng]` pairs, and are stored as polylines.
const STORED_DIGITS = 6;
const EDGES_PER_BAND = 32;
export const METRES_PER_DEGREE = 111_195;

export const packLine = pairs => polyline.encode(pairs, STORED_DIGITS);
export const unpackLine = text => polyline.decode(text, STORED_DIGITS);

const rounded = degrees =>
	Math.round(degrees * 10 ** STORED_DIGITS) / 10 ** STORED_DIGITS;

export const pointOf = ([lat, lng]) => ({ lat: rounded(lat), lng: rounded(lng) });

/** Just the position of anything that has one. */
export const spotOf = ({ lat, lng }) => pointOf([lat, lng]);

/** `[west, south, east, north]`. A `box` that is given is widened to hold the pairs. */
export const boxOf = (pairs, box = [Infinity, Infinity, -Infinity, -Infinity]) => {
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

const crossesEastOf = ({ lat, lng }, from, to) =>
	from[0] > lat !== to[0] > lat &&
	lng < from[1] + ((lat - from[0]) / (to[0] - from[0])) * (to[1] - from[1]);

/** Gives `holds(point)`. The ring's edges are sorted into bands, so a long one costs no more. */
export const ringTester = ring => {
	const [west, south, east, north] = boxOf(ring);
	const bands = Array.from({ length: Math.ceil(ring.length / EDGES_PER_BAND) }, () => []);
	const bandOf = lat =>
		Math.min(
			bands.length - 1,
			Math.floor(((lat - south) / (north - south || 1)) * bands.length),
		);
	for (let end = 1; end < ring.length; end += 1) {
		const [one, other] = [bandOf(ring[end - 1][0]), bandOf(ring[end][0])];
		for (let band = Math.min(one, other); band <= Math.max(one, other); band += 1)
			bands[band].push(end);
	}
	return point =>
		isInBox(point, [west, south, east, north]) &&
		bands[bandOf(point.lat)].reduce(
			(isInside, end) => isInside !== crossesEastOf(point, ring[end - 1], ring[end]),
			false,
		);
};

export const isInBox = ({ lat, lng }, [west, south, east, north]) =>
	lat >= south && lat <= north && lng >= west && lng <= east;

/** The length of a box's diagonal. */
export const metresAcross = ([west, south, east, north]) =>
	Math.hypot(north - south, (east - west) * squeezeAt(south)) * METRES_PER_DEGREE;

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
	const group = groups.get(key);
	if (group) group.push(item);
	else groups.set(key, [item]);
};

export const groupBy = (items, keyOf) => {
	const groups = new Map();
	for (const item of items) addTo(groups, keyOf(item), item);
	return groups;
};
