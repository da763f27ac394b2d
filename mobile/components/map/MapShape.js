import { encode } from "@googlemaps/polyline-codec";
import { useMemo } from "react";
import { Polygon, Polyline } from "react-native-maps";
import { toCoordinate } from "./shapes";

/** A line through `points`, or with a `fill` the area that they enclose. */
export const MapShape = ({ points, stroke, width, fill }) => {
	const coordinates = useMemo(() => points.map(toCoordinate), [points]);
	// Android redraws a shape as it first was when its screen returns, so a change is a new one.
	const key = useMemo(() => stroke + encode(points), [stroke, points]);
	const line = { coordinates, strokeColor: stroke, strokeWidth: width };
	return fill ? (
		<Polygon key={key} {...line} fillColor={fill} />
	) : (
		<Polyline key={key} {...line} />
	);
};
