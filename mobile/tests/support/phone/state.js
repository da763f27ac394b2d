import { Platform } from "react-native";

export const isAndroid = () => Platform.OS === "android";

const defaults = () => ({
	isConnected: true,
	hasMapsKey: true,

	// "undetermined", "granted" or "denied", and which of those the user picks in a dialog.
	locationPermission: "granted",
	locationAnswer: "granted",
	isLocationPrecise: true,
	isLocationOn: true,
	agreesToSwitchOn: false,
	// With no `coords`, the GPS never answers.
	coords: { latitude: 62.01, longitude: -6.77, accuracy: 10, heading: -1, speed: 0 },
	fixDelayMs: 0,
	allowsLocationTask: true,
	locationTask: null,
	// How much longer Android 16 lets jobs run in the background.
	jobRationMs: Infinity,

	// False means that the notification library fails altogether.
	allowsNotifications: true,
	alertPermission: "granted",
	alertAnswer: "granted",
	isDoNotDisturbOn: false,
	channels: {},
	// Every notification raised, and those still in the tray.
	alerts: [],
	tray: new Map(),
	lastTappedAlert: null,

	appState: "active",
	// Battery saving has stopped the app, which then gets no fix.
	isStopped: false,
	// An iPhone is showing a Modal, or still taking one away.
	isPresenting: false,
	// What the app has asked the system to show: "location", "switch" or "notifications".
	dialogs: [],
	settingsOpened: 0,
	isRinging: false,
	vibratesUntil: 0,
	awakeTags: new Set(),
});

/** The phone's state, for a test to set and read. */
export const phone = defaults();

export const resetState = () => Object.assign(phone, defaults());
