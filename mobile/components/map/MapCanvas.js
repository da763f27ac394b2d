import { useContext, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView from "react-native-maps";
import { useTheme } from "../../theme";
import { ScrollLock } from "../ScrollLock";
import { FloatingMarkers, createFloating } from "./FloatingMarkers";
import { canDrawMap, mapProvider } from "./provider";
import { fromCoordinate } from "./shapes";

const regionOf = ([west, south, east, north]) => ({
	latitude: (south + north) / 2,
	longitude: (west + east) / 2,
	latitudeDelta: north - south,
	longitudeDelta: east - west,
});

const NativeMap = ({
	bounds,
	isStatic,
	bottomInset,
	onPress,
	onMoved,
	onReady,
	children,
}) => {
	const map = useRef(null);
	const { scheme } = useTheme();
	const lockScroll = useContext(ScrollLock);
	const [floating] = useState(createFloating);
	const [isReady, setIsReady] = useState(false);
	// Apple's map does not say whether a finger moved it.
	const isByHand = useRef(false);

	// The map already keeps `mapPadding` clear, for its logo.
	const inset = useRef(bottomInset);
	inset.current = bottomInset;
	const fit = ([west, south, east, north], edges, animated) => {
		isByHand.current = false;
		map.current?.fitToCoordinates(
			[
				{ latitude: south, longitude: west },
				{ latitude: north, longitude: east },
			],
			{
				edgePadding: { ...edges, bottom: Math.max(0, edges.bottom - inset.current) },
				animated,
			},
		);
	};

	const handleReady = () => {
		setIsReady(true);
		onReady({ fit, floating });
	};

	const handleTouch = ({ nativeEvent: { touches } }) => {
		isByHand.current ||= touches.length > 0;
		lockScroll(touches.length > 0);
	};

	const handleRest = region => {
		floating.setState({ region });
		if (isByHand.current) onMoved?.(fromCoordinate(region));
	};

	return (
		<View
			onLayout={({ nativeEvent: { layout } }) => floating.setState(layout)}
			onTouchStart={handleTouch}
			onTouchEnd={handleTouch}
			onTouchCancel={() => lockScroll(false)}
			style={[StyleSheet.absoluteFill, isStatic && styles.still]}
		>
			<MapView
				ref={map}
				provider={mapProvider()}
				initialRegion={bounds && regionOf(bounds)}
				userInterfaceStyle={scheme}
				// Android has no map to pad until it is ready.
				mapPadding={{ top: 0, left: 0, right: 0, bottom: isReady ? bottomInset : 0 }}
				scrollEnabled={!isStatic}
				zoomEnabled={!isStatic}
				scrollDuringRotateOrZoomEnabled={!onMoved}
				rotateEnabled={false}
				pitchEnabled={false}
				toolbarEnabled={false}
				moveOnMarkerPress={false}
				onMapReady={handleReady}
				onRegionChange={region => floating.setState({ region })}
				onRegionChangeComplete={handleRest}
				onPress={({ nativeEvent }) => onPress?.(fromCoordinate(nativeEvent.coordinate))}
				style={StyleSheet.absoluteFill}
			>
				{children}
			</MapView>
			<FloatingMarkers floating={floating} bottomInset={bottomInset} />
		</View>
	);
};

const NoMap = ({ onFailure }) => {
	useEffect(() => onFailure(true), [onFailure]);
	return null;
};

export const MapCanvas = props =>
	canDrawMap() ? <NativeMap {...props} /> : <NoMap {...props} />;

const styles = StyleSheet.create({ still: { pointerEvents: "none" } });
