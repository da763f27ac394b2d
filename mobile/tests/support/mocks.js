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
jest.mock("expo-location", () => require("./phone/location").location);
jest.mock("expo-task-manager", () => require("./phone/location").taskManager);
jest.mock("expo-notifications", () => require("./phone/alerts").notifications);
jest.mock("expo-audio", () => require("./phone/alerts").audio);
jest.mock("expo-keep-awake", () => require("./phone/alerts").keepAwake);
jest.mock("react-native/Libraries/Vibration/Vibration", () => ({
	default: require("./phone/alerts").vibration,
}));
jest.mock("react-native/Libraries/AppState/AppState", () => ({
	default: require("./phone/lifecycle").appState,
}));
jest.mock("react-native/Libraries/Linking/Linking", () => ({
	default: {
		...jest.requireActual("@react-native/jest-preset/jest/mocks/Linking").default,
		openSettings: async () => void (require("./phone/state").phone.settingsOpened += 1),
	},
}));
jest.mock("react-native/Libraries/Modal/Modal", () => ({
	default: require("./phone/modal").Modal,
}));
jest.mock("expo-constants", () => ({
	get expoConfig() {
		return { extra: { hasMapsKey: require("./phone/state").phone.hasMapsKey } };
	},
}));
jest.mock("expo-haptics", () => ({
	impactAsync: async () => {},
	ImpactFeedbackStyle: {},
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("socket.io-client", () => ({
	__esModule: true,
	io: require("./fakeSocket").io,
}));
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");

jest.mock("react-native-maps", () => {
	const { MapView, Marker, Shape } = require("./phone/maps");
	return { __esModule: true, default: MapView, Marker, Polyline: Shape, Polygon: Shape };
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
