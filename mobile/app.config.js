import { PALETTES } from "@towtruck/common";
import { readBuildSettings } from "./buildSettings.js";
import firebaseFiles from "./firebaseFiles.cjs";
import manifest from "./package.json" with { type: "json" };

const { APP_NAME, APP_ID, BUILD_NUMBER, GOOGLE_MAPS_KEY } = readBuildSettings(
	process.env,
);

const CAMERA_TEXT = `${APP_NAME} takes photos of the vehicle and of a driver's documents.`;

// The App Store wants a text for each interface that a library links, even one never called.
const MICROPHONE_TEXT = `${APP_NAME} plays a sound for a driver's offers, and never records.`;
const MOTION_TEXT = `${APP_NAME} finds you by your location alone, and never reads motion data.`;

const MARK = "./assets/mark.png";
const BLUE = PALETTES.light.action;

const FIREBASE_PLUGINS = [
	"@react-native-firebase/app",
	"@react-native-firebase/crashlytics",
];

export default {
	name: APP_NAME,
	slug: "towtruck",
	scheme: "towtruck",
	version: manifest.version,
	orientation: "portrait",
	userInterfaceStyle: "automatic",
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APP_ID,
		buildNumber: String(BUILD_NUMBER),
		googleServicesFile: firebaseFiles?.ios,
		config: { usesNonExemptEncryption: false },
		// Lets an offer through a Focus mode.
		entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
	},
	android: {
		package: APP_ID,
		versionCode: BUILD_NUMBER,
		adaptiveIcon: { foregroundImage: MARK, backgroundColor: BLUE },
		googleServicesFile: firebaseFiles?.android,
		// A backup would carry one phone's unsent taps and position to another.
		allowBackup: false,
		blockedPermissions: [
			"android.permission.RECORD_AUDIO",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
	},
	web: { output: "single", lang: "en", favicon: "./assets/icon.png" },
	experiments: { baseUrl: "/app" },
	extra: { hasMapsKey: Boolean(GOOGLE_MAPS_KEY) },
	plugins: [
		"./plugins/withoutUnusedCapabilities.cjs",
		"expo-font",
		"expo-image",
		["expo-notifications", { icon: MARK, color: BLUE, sounds: ["./assets/offer.wav"] }],
		["expo-splash-screen", { image: MARK, imageWidth: 220, backgroundColor: BLUE }],
		...(firebaseFiles ? FIREBASE_PLUGINS : []),
		[
			"expo-build-properties",
			{
				ios: {
					// Built with Xcode 27, an app without scenes is stopped at launch.
					enableSceneSupport: true,
					...(firebaseFiles && { useFrameworks: "dynamic" }),
				},
			},
		],
		"expo-web-browser",
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-location",
			{
				locationWhenInUsePermission: `${APP_NAME} uses your location to bring the nearest truck to you. A driver's location is shared while they are online.`,
				locationAlwaysAndWhenInUsePermission: false,
				locationAlwaysPermission: false,
				motionUsagePermission: MOTION_TEXT,
				isIosBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
			},
		],
		[
			"expo-audio",
			{
				microphonePermission: MICROPHONE_TEXT,
				recordAudioAndroid: false,
				enableBackgroundPlayback: false,
			},
		],
		[
			"expo-camera",
			{
				cameraPermission: CAMERA_TEXT,
				microphonePermission: MICROPHONE_TEXT,
				recordAudioAndroid: false,
			},
		],
		[
			"expo-image-picker",
			{
				photosPermission: `${APP_NAME} attaches the photos that you choose.`,
				cameraPermission: CAMERA_TEXT,
				microphonePermission: MICROPHONE_TEXT,
			},
		],
		[
			"react-native-maps",
			{ androidGoogleMapsApiKey: GOOGLE_MAPS_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_KEY },
		],
	],
};
