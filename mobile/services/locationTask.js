import { PALETTES, PING_ON_JOB_MS } from "@towtruck/common";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { fixOf } from "./location";

const TASK = "towtruck.driverLocation";

const OPTIONS = {
	accuracy: Location.Accuracy.High,
	// Android pauses timers in the background, so these fixes are the app's clock there.
	timeInterval: PING_ON_JOB_MS,
	distanceInterval: 0,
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

/**
 * Must be called as the bundle loads: a task that is undefined when the OS wakes the app is
 * unregistered. `handle` gets the newest fix, if any, and the app stays awake until it settles.
 */
export const defineLocationTask = handle =>
	TaskManager.defineTask(TASK, ({ data }) => {
		const newest = data?.locations.at(-1);
		return handle(newest && fixOf(newest));
	});

/** Safe to repeat. Android refuses unless the app is in front. */
export const startLocationTask = () => Location.startLocationUpdatesAsync(TASK, OPTIONS);

export const stopLocationTask = async () => {
	if (await TaskManager.isTaskRegisteredAsync(TASK)) {
		await Location.stopLocationUpdatesAsync(TASK);
	}
};
