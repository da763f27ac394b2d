import { useMemo } from "react";
import { useTheme } from "../../theme";
import { MapShape } from "./MapShape";
import { pointsOf, ringAround } from "./shapes";

/** An encoded `polyline`, or a list of `points`. */
export const RouteLine = ({ polyline, points, colour = "action" }) => {
	const { ink } = useTheme();
	const line = useMemo(() => points ?? pointsOf(polyline), [points, polyline]);
	return line.length > 1 && <MapShape points={line} stroke={ink(colour)} width={4} />;
};

export const RadiusCircle = ({ centre: { lat, lng }, radiusM }) => {
	const { ink, fill } = useTheme().colours.tones.blue;
	const ring = useMemo(() => ringAround({ lat, lng }, radiusM), [lat, lng, radiusM]);
	return <MapShape points={ring} stroke={ink} width={2} fill={fill} />;
};
