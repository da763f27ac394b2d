import { Marker } from "react-native-maps";
import { fromCoordinate, toCoordinate } from "./shapes";

const CENTRE = { x: 0.5, y: 0.5 };

/** Centres its child view on `point`. It can be dragged when it has `onDragEnd`. */
export const MapMarker = ({ point, label, layer = 0, onDragEnd, children }) => (
	<Marker
		coordinate={toCoordinate(point)}
		accessibilityLabel={label}
		anchor={CENTRE}
		zIndex={layer}
		draggable={Boolean(onDragEnd)}
		onDragEnd={({ nativeEvent }) => onDragEnd(fromCoordinate(nativeEvent.coordinate))}
	>
		{children}
	</Marker>
);
