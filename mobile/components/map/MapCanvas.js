import Constants from "expo-constants";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import MapView from "react-native-maps";
import { useTheme } from "../../theme";
import { fromCoordinate } from "./shapes";

// Without a key, an iPhone falls back to its own maps.
const PROVIDER = Constants.expoConfig?.extra?.hasMapsKey ? "google" : undefined;

const regionOf = ([west, south, east, north]) => ({
	latitude: (south + north) / 2,
	longitude: (west + east) / 2,
	latitudeDelta: north - south,
	longitudeDelta: east - west,
});

export const MapCanvas = ({
	bounds,
	isStatic,
	bottomInset,
	onPress,
	onReady,
	children,
}) => {
	const view = useRef(null);
	const { scheme } = useTheme();

	// The map already keeps `mapPadding` clear, for its logo.
	const inset = useRef(bottomInset);
	inset.current = bottomInset;
	const fit = ([west, south, east, north], edges, animated) =>
		view.current?.fitToCoordinates(
			[
				{ latitude: south, longitude: west },
				{ latitude: north, longitude: east },
			],
			{
				edgePadding: { ...edges, bottom: Math.max(0, edges.bottom - inset.current) },
				animated,
			},
		);

	return (
		<MapView
			ref={view}
			provider={PROVIDER}
			initialRegion={bounds && regionOf(bounds)}
			userInterfaceStyle={scheme}
			mapPadding={{ top: 0, left: 0, right: 0, bottom: bottomInset }}
			scrollEnabled={!isStatic}
			zoomEnabled={!isStatic}
			rotateEnabled={false}
			pitchEnabled={false}
			toolbarEnabled={false}
			moveOnMarkerPress={false}
			onMapReady={() => onReady({ fit })}
			onPress={({ nativeEvent }) => onPress?.(fromCoordinate(nativeEvent.coordinate))}
			style={StyleSheet.absoluteFill}
		>
			{children}
		</MapView>
	);
};
