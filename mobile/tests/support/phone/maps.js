// After react-native-maps 1.29.11, with the faults that its source and its users show.
import {
	createContext,
	useContext,
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useState,
} from "react";
import { View } from "react-native";
import { os } from "./lifecycle";
import { isAndroid, phone } from "./state";

export const MAP_READY_MS = 300;

const Provider = createContext();

const regionAround = ([first, second]) => ({
	latitude: (first.latitude + second.latitude) / 2,
	longitude: (first.longitude + second.longitude) / 2,
	latitudeDelta: Math.abs(second.latitude - first.latitude),
	longitudeDelta: Math.abs(second.longitude - first.longitude),
});

export const MapView = ({ ref, provider, mapPadding, children, ...props }) => {
	const [region, setRegion] = useState(null);
	const [firstPadding] = useState(mapPadding.bottom);
	if (isAndroid() && !phone.hasMapsKey) throw new Error("API key not found.");
	if (isAndroid() && !region && mapPadding.bottom !== firstPadding) {
		throw new Error("The map was padded before it was ready.");
	}

	const moveTo = (next, isGesture = false) => {
		setRegion(next);
		props.onRegionChangeComplete?.(next, {
			isGesture: isGesture && provider === "google",
		});
	};
	useImperativeHandle(ref, () => ({
		fitToCoordinates: corners => os.setTimeout(() => moveTo(regionAround(corners))),
	}));

	const becomeReady = useEffectEvent(() => {
		moveTo(props.initialRegion ?? regionAround([phone.coords, phone.coords]));
		props.onMapReady();
	});
	useEffect(() => {
		const timer = os.setTimeout(becomeReady, MAP_READY_MS);
		return () => os.clearTimeout(timer);
	}, []);

	return (
		<View testID="map" region={region} onPress={props.onPress} onDrag={moveTo}>
			<Provider value={provider}>{region && children}</Provider>
		</View>
	);
};

/** Google's map shows none on iOS. `isWhole` is false if the frame is flattened, and so cropped. */
export const Marker = ({ accessibilityLabel, coordinate, children }) =>
	useContext(Provider) === "google" && !isAndroid() ? null : (
		<View
			accessible
			role="img"
			aria-label={accessibilityLabel}
			coordinate={coordinate}
			isWhole={children.props.collapsable === false}
		>
			{children}
		</View>
	);

/** `restored` is what Android draws when the screen comes back from behind another. */
export const Shape = ({ coordinates }) => {
	const [restored] = useState(coordinates);
	return <View testID="shape" coordinates={coordinates} restored={restored} />;
};
