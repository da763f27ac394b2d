import { useContext, useEffect, useEffectEvent, useRef } from "react";
import { MapContext } from "./MapContext";
import { boundsOf, squareAround } from "./shapes";

const MARGIN = 40;

// However much covers the map, this share of its height is left to show the points in.
const LEAST_VIEW = 0.2;

/**
 * Keeps `points` in view, at least `spanM` across and clear of `padding` (`top`, `bottom`).
 * It moves when they change or, given a `moveKey`, only when that or the padding does.
 */
export const MapCamera = ({ points, spanM = 400, padding = {}, moveKey }) => {
	const { fit, height } = useContext(MapContext);
	const hasMoved = useRef(false);
	const known = points.filter(Boolean);
	const { top = 0, bottom = 0 } = padding;

	const move = useEffectEvent(() => {
		const [west, south, east, north] = boundsOf(known);
		const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
		const scale = Math.min(1, (height * (1 - LEAST_VIEW)) / (top + bottom + 2 * MARGIN));
		const edges = {
			top: Math.round((top + MARGIN) * scale),
			bottom: Math.round((bottom + MARGIN) * scale),
			left: MARGIN,
			right: MARGIN,
		};
		fit(
			boundsOf([...known, ...squareAround(centre, spanM / 2)]),
			edges,
			hasMoved.current,
		);
		hasMoved.current = true;
	});

	const target = known.length > 0 && height > 0 && String(moveKey ?? boundsOf(known));
	useEffect(() => {
		if (target) move();
	}, [target, top, bottom, height]);
	return null;
};
