import { PALETTES } from "@towtruck/common";
import firebaseFiles from "./firebaseFiles.cjs";

const NAME = "Tow Truck";
const APP_ID = process.env.APP_ID ?? "org.example.towtruck";
const MAPS_KEY = process.env.GOOGLE_MAPS_KEY;

const CAMERA_TEXT = `${NAME} takes photos of the vehicle and of a driver's documents.`;

const MARK = "./assets/mark.png";
const BLUE = PALETTES.light.action;

const FIREBASE_PLUGINS = [
	"@react-native-firebase/app",
	"@react-native-firebase/crashlytics",
	["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

export default {
	name: NAME,
	slug: "towtruck",
	scheme: "towtruck",
	version: "0.1.0",
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: { bundleIdentifier: APP_ID, googleServicesFile: firebaseFiles?.ios },
	android: {
		package: APP_ID,
		adaptiveIcon: { foregroundImage: MARK, backgroundColor: BLUE },
		googleServicesFile: firebaseFiles?.android,
		blockedPermissions: ["android.permission.RECORD_AUDIO"],
	},
	web: { output: "single", lang: "en", favicon: "./assets/icon.png" },
	experiments: { baseUrl: "/app" },
	extra: { hasMapsKey: Boolean(MAPS_KEY) },
	plugins: [
		"expo-font",
		"expo-image",
		["expo-notifications", { icon: MARK, color: BLUE }],
		["expo-splash-screen", { image: MARK, imageWidth: 220, backgroundColor: BLUE }],
		...(firebaseFiles ? FIREBASE_PLUGINS : []),
		"expo-web-browser",
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-location",
			{
				locationWhenInUsePermission: `${NAME} uses your location to bring the nearest truck to you. A driver's location is shared while they are online.`,
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: false,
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
