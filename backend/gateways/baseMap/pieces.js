import { clipPolygon } from "lineclip";
import { boxOf } from "../places/shapes.js";

/** No tile should have to unpack a whole coast or lake to draw a corner of it. */
const MOST_POINTS = 1500;
const MOST_CUTS = 24;
/** Pieces overlap by this share of their width, so that no seam shows between them. */
const OVERLAP = 0.002;

/** Drops the points that lie within `tolerance` degrees of the last one kept. */
export const thinned = (line, tolerance) => {
	let last = line[0];
	return line.filter((pair, at) => {
		const gap = Math.max(Math.abs(pair[0] - last[0]), Math.abs(pair[1] - last[1]));
		const isKept = at === 0 || at === line.length - 1 || gap >= tolerance;
		if (isKept) last = pair;
		return isKept;
	});
};

export const linePieces = line => {
	const pieces = [];
	for (let start = 0; start < line.length - 1; start += MOST_POINTS)
		pieces.push(line.slice(start, start + MOST_POINTS + 1));
	return pieces;
};

const clipped = (ring, window) => {
	const inside = clipPolygon(ring, window);
	return inside.length > 2 ? [...inside, inside[0]] : [];
};

/** Halves a polygon (an outer ring, then its holes) until each piece has few points. */
export const polygonPieces = (rings, cuts = 0) => {
	const points = rings.reduce((sum, ring) => sum + ring.length, 0);
	if (points <= MOST_POINTS || cuts === MOST_CUTS) return [rings];
	// Pairs are [lat, lng], so the clipping window starts with the south.
	const [west, south, east, north] = boxOf(rings[0]);
	const whole = [south, west, north, east];
	const axis = north - south > east - west ? 0 : 1;
	const [low, high] = [whole[axis], whole[axis + 2]];
	const [middle, overlap] = [(low + high) / 2, (high - low) * OVERLAP];
	return [
		whole.with(axis + 2, middle + overlap),
		whole.with(axis, middle - overlap),
	].flatMap(window => {
		const [outer, ...holes] = rings.map(ring => clipped(ring, window));
		const left = [outer, ...holes.filter(hole => hole.length > 0)];
		return outer.length > 0 ? polygonPieces(left, cuts + 1) : [];
	});
};
