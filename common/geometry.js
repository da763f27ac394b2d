const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Great-circle distance between two `{ lat, lng }` points. */
export const metresBetween = (a, b) => {
	const halfChord =
		Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
		Math.cos(a.lat * RADIANS) *
			Math.cos(b.lat * RADIANS) *
			Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
	return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, halfChord)));
};

/** Compass heading from `a` to `b`, in whole degrees from 0 to 359. */
export const headingBetween = (a, b) => {
	const east = (b.lng - a.lng) * Math.cos(((a.lat + b.lat) / 2) * RADIANS);
	return (Math.round(Math.atan2(east, b.lat - a.lat) / RADIANS) + 360) % 360;
};

/** Distance as it is shown and priced: kilometres to one decimal. */
export const roundedKm = metres => Math.round(metres / 100) / 10;

const between = (a, b, share) => ({
	lat: a.lat + (b.lat - a.lat) * share,
	lng: a.lng + (b.lng - a.lng) * share,
});

/** A line of `[lat, lng]` pairs, as a polyline decodes, measured for walking along. */
export const measurePath = pairs => {
	const points = pairs.map(([lat, lng]) => ({ lat, lng }));
	const marks = [0];
	for (let i = 1; i < points.length; i += 1) {
		marks.push(marks[i - 1] + metresBetween(points[i - 1], points[i]));
	}
	return { points, marks, length: marks.at(-1) };
};

/** The position and heading reached after `metres` along a measured path. */
export const pointAlong = ({ points, marks, length }, metres) => {
	if (length === 0) return { ...points[0], heading: 0 };
	const target = Math.max(0, Math.min(metres, length));
	const end = marks.findIndex(mark => mark > 0 && mark >= target);
	const share = (target - marks[end - 1]) / (marks[end] - marks[end - 1]);
	return {
		...between(points[end - 1], points[end], share),
		heading: headingBetween(points[end - 1], points[end]),
	};
};

/** How far `along` a measured path its nearest point to `point` lies, and the `gap` to it. */
export const projectOnPath = ({ points, marks }, point) => {
	const squeeze = Math.cos(point.lat * RADIANS);
	let nearest = { offset: Infinity, index: 0, share: 0 };
	for (let index = 0; index < points.length - 1; index += 1) {
		const x = (point.lng - points[index].lng) * squeeze;
		const y = point.lat - points[index].lat;
		const dx = (points[index + 1].lng - points[index].lng) * squeeze;
		const dy = points[index + 1].lat - points[index].lat;
		const share = Math.max(0, Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy) || 0));
		const offset = (x - share * dx) ** 2 + (y - share * dy) ** 2;
		if (offset < nearest.offset) nearest = { offset, index, share };
	}
	const { index, share } = nearest;
	const next = Math.min(index + 1, points.length - 1);
	return {
		along: marks[index] + share * (marks[next] - marks[index]),
		gap: metresBetween(point, between(points[index], points[next], share)),
	};
};

/** A quick `metresTo(point)` for many points within some tens of kilometres of `origin`. */
export const measureFrom = origin => {
	const perDegree = EARTH_RADIUS_M * RADIANS;
	const squeeze = Math.cos(origin.lat * RADIANS);
	const squeezePerDegree = (Math.sin(origin.lat * RADIANS) * RADIANS) / 2;
	return ({ lat, lng }) => {
		const north = lat - origin.lat;
		const east = (lng - origin.lng) * (squeeze - north * squeezePerDegree);
		return perDegree * Math.sqrt(north * north + east * east);
	};
};

/** The smaller angle between two headings. */
export const degreesBetween = (a, b) => 180 - Math.abs(Math.abs(a - b) - 180);

const REGION_MARGIN_M = 1000;

/** Whether a point lies in a region's `[west, south, east, north]`, or just beyond. */
export const isInRegion = ([west, south, east, north], { lat, lng }) => {
	const nearest = {
		lat: Math.max(south, Math.min(lat, north)),
		lng: Math.max(west, Math.min(lng, east)),
	};
	return metresBetween(nearest, { lat, lng }) <= REGION_MARGIN_M;
};
