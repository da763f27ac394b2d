const NAME = "Tow Truck";
const APP_ID = process.env.APP_ID ?? "org.example.towtruck";
const MAPS_KEY = process.env.GOOGLE_MAPS_KEY;

const CAMERA_TEXT = `${NAME} takes photos of the vehicle and of a driver's documents.`;

export default {
	name: NAME,
	slug: "towtruck",
	scheme: "towtruck",
	version: "0.1.0",
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	ios: { bundleIdentifier: APP_ID },
	android: { package: APP_ID, blockedPermissions: ["android.permission.RECORD_AUDIO"] },
	web: { output: "single", lang: "en" },
	experiments: { baseUrl: "/app" },
	extra: { hasMapsKey: Boolean(MAPS_KEY) },
	plugins: [
		"expo-font",
		"expo-image",
		"expo-notifications",
		"expo-web-browser",
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-location",
			{
				locationWhenInUsePermission: `${NAME} uses your location to bring the nearest truck to you. A driver's location is shared while they are online.`,
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				isIosBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
			},
		],
		[
			"expo-camera",
			{
				cameraPermission: CAMERA_TEXT,
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-image-picker",
			{
				photosPermission: `${NAME} attaches the photos that you choose.`,
				cameraPermission: CAMERA_TEXT,
				microphonePermission: false,
			},
		],
		[
			"react-native-maps",
			{ androidGoogleMapsApiKey: MAPS_KEY, iosGoogleMapsApiKey: MAPS_KEY },
		],
	],
};
