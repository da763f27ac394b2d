import { PALETTES, PING_ON_JOB_MS, SECOND_MS } from "@towtruck/common";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Platform } from "react-native";
import { isStreaming, stopStream, streamFixes } from "./fixStream";
import { FIX_OPTIONS, fixOf } from "./location";

const TASK = "towtruck.driverLocation";
const isAndroid = Platform.OS === "android";

// Behind another app, Android's task only watches over the stream: rarely, to spare its
// ration, yet often enough to keep the driver fresh if the stream has failed.
const WATCH_OVER_MS = 20 * SECOND_MS;

// Android runs timers in the background only during a task. This is enough for the overdue.
const TIMERS_TURN_MS = 50;

const OPTIONS = {
	...FIX_OPTIONS,
	timeInterval: PING_ON_JOB_MS,
	distanceInterval: 0,
	deferredUpdatesInterval: isAndroid ? WATCH_OVER_MS : 0,
	// By default iOS stops the updates, and with them the app, once the truck is parked.
	pausesUpdatesAutomatically: false,
	showsBackgroundLocationIndicator: true,
	// As a foreground service it needs no background location permission.
	foregroundService: {
		notificationTitle: "You are on duty",
		notificationBody: "Your position is shared until you go offline.",
		notificationColor: PALETTES.light.action,
	},
};

let handleFix;
let following = null;

const needsStream = () => isAndroid && AppState.currentState !== "active";

const followAppState = () => (needsStream() ? streamFixes(handleFix) : stopStream());

const runTask = ({ data }) => {
	if (isStreaming()) return new Promise(resolve => setTimeout(resolve, TIMERS_TURN_MS));
	followAppState();
	const newest = data?.locations.at(-1);
	return handleFix(newest && fixOf(newest));
};

/**
 * Must be called as the bundle loads: a task that is undefined when the OS wakes the app is
 * unregistered. `handle` gets each newest fix, if any.
 */
export const defineLocationTask = handle => {
	handleFix = handle;
	TaskManager.defineTask(TASK, runTask);
};

/** Safe to repeat. Android refuses unless the app is in front. */
export const startLocationTask = async () => {
	if (needsStream() && following) return;
	await Location.startLocationUpdatesAsync(TASK, OPTIONS);
	following ??= AppState.addEventListener("change", followAppState);
};

export const stopLocationTask = async () => {
	following?.remove();
	following = null;
	stopStream();
	if (await TaskManager.isTaskRegisteredAsync(TASK)) {
		await Location.stopLocationUpdatesAsync(TASK);
	}
};
