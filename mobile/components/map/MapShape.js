import { useMemo } from "react";
import { Polygon, Polyline } from "react-native-maps";
import { toCoordinate } from "./shapes";

/** A line through `points`, or with a `fill` the area that they enclose. */
export const MapShape = ({ points, stroke, width, fill }) => {
	const coordinates = useMemo(() => points.map(toCoordinate), [points]);
	const line = { coordinates, strokeColor: stroke, strokeWidth: width };
	return fill ? <Polygon {...line} fillColor={fill} /> : <Polyline {...line} />;
};
