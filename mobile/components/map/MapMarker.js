import { View } from "react-native";
import { Marker } from "react-native-maps";
import { FloatingMarker } from "./FloatingMarkers";
import { hasFloatingMarkers } from "./provider";
import { toCoordinate } from "./shapes";

const CENTRE = { x: 0.5, y: 0.5 };

const NativeMarker = ({ point, label, layer, children }) => (
	<Marker
		coordinate={toCoordinate(point)}
		accessibilityLabel={label}
		anchor={CENTRE}
		zIndex={layer}
	>
		{/* A marker is cropped to its first real view, and one with only a layout is not real. */}
		<View collapsable={false}>{children}</View>
	</Marker>
);

/** Centres its child, which is MARKER_SIZE across, on `point`. */
export const MapMarker = ({ layer = 0, ...props }) => {
	const Kind = hasFloatingMarkers() ? FloatingMarker : NativeMarker;
	return <Kind layer={layer} {...props} />;
};
