// Stand-ins for what needs a phone.
jest.mock("react-native-worklets", () =>
	require("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	useReducedMotion: () => true,
}));
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("./fakePhone").netInfo);
jest.mock("expo-secure-store", () => require("./fakePhone").secureStore);
jest.mock("expo-location", () => require("./fakePhone").location);
jest.mock("expo-task-manager", () => require("./fakePhone").taskManager);
jest.mock("expo-notifications", () => require("./fakePhone").notifications);
jest.mock("expo-haptics", () => ({
	impactAsync: async () => {},
	ImpactFeedbackStyle: {},
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("socket.io-client", () => ({ io: require("./fakeSocket").io }));
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

jest.mock("react-native-maps", () => {
	const { useEffect, useEffectEvent } = require("react");
	const { View } = require("react-native");
	const MapView = ({ onMapReady, onPress, children }) => {
		const handleReady = useEffectEvent(onMapReady);
		useEffect(() => void handleReady(), []);
		return (
			<View testID="map" onPress={onPress}>
				{children}
			</View>
		);
	};
	return {
		__esModule: true,
		default: MapView,
		Marker: View,
		Polyline: View,
		Polygon: View,
	};
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
	const box = height => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
		measureParentSize: box(844),
		measureFirstChildLayout: box(844),
		measureItemLayout: box(80),
	};
});
