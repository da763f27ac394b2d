// After expo-location's LocationModule and LocationTaskConsumer, and expo-task-manager.
import { onNativeStateChange, os, runAsTask, showDialog, wait } from "./lifecycle";
import { isAndroid, phone } from "./state";

const APPROXIMATE = { shift: 0.012, accuracy: 2000 };

// What starting and finishing a job takes from the ration, however little it does.
const JOB_OVERHEAD_MS = 100;

const permission = async () => {
	const status = isAndroid() || phone.isLocationOn ? phone.locationPermission : "denied";
	const granted = status === "granted";
	const fineness = phone.isLocationPrecise ? "fine" : "coarse";
	return {
		status,
		granted,
		canAskAgain: status !== "denied" || (isAndroid() && phone.dialogs.length < 2),
		...(isAndroid()
			? { android: { accuracy: granted ? fineness : "none" } }
			: { ios: { accuracy: phone.isLocationPrecise ? "full" : "reduced" } }),
	};
};

// Android leaves the app for every request, even one that it refuses without a word.
const requestPermission = async () => {
	const { status, canAskAgain } = await permission();
	if (status === "undetermined" || (isAndroid() && status === "denied")) {
		await showDialog("location", () => {
			if (canAskAgain) phone.locationPermission = phone.locationAnswer;
		});
	}
	return permission();
};

const askToSwitchOn = async () => {
	if (phone.isLocationOn) return;
	await showDialog("switch", () => (phone.isLocationOn = phone.agreesToSwitchOn));
	if (!phone.isLocationOn) throw new Error("Location settings are not satisfied.");
};

const requireAccess = async ({ mayShowUserSettingsDialog = true }) => {
	if (!(await permission()).granted) throw new Error("Not authorized.");
	if (isAndroid() && mayShowUserSettingsDialog) await askToSwitchOn();
};

const position = () => {
	const { coords, isLocationOn, isLocationPrecise } = phone;
	if (!coords || !isLocationOn || phone.isStopped) return null;
	if (isLocationPrecise) return { coords };
	const { shift, accuracy } = APPROXIMATE;
	return { coords: { ...coords, latitude: coords.latitude + shift, accuracy } };
};

/** An iPhone reports about once a second, whatever interval was asked for. */
const repeat = ({ timeInterval }, report) =>
	os.setInterval(
		() => position() && report(position()),
		isAndroid() ? timeInterval : 1000,
	);

const watchers = new Set();

onNativeStateChange(state => {
	for (const watcher of watchers) watcher.isPaused = state !== "active";
});

const tasks = new Map();

/** The OS runs the location task with a fix, whether or not the app is open. */
export const wakeLocationTask = () =>
	runAsTask(() =>
		tasks.get(phone.locationTask.name)({ data: { locations: [position()] } }),
	);

const deliverToTask = async () => {
	const task = phone.locationTask;
	const isBehind = phone.appState !== "active";
	const startedAt = Date.now();
	if (isBehind && startedAt - task.ranAt < task.options.deferredUpdatesInterval) return;
	task.ranAt = startedAt;
	if (!isBehind || !isAndroid()) return wakeLocationTask();
	// A job over the ration is refused, and nobody is told.
	if (phone.jobRationMs <= 0) return;
	await wakeLocationTask();
	phone.jobRationMs -= JOB_OVERHEAD_MS + Date.now() - startedAt;
};

const stopTask = async () => {
	os.clearInterval(phone.locationTask?.timer);
	phone.locationTask = null;
};

export const location = {
	Accuracy: { Balanced: 3, High: 4 },
	getForegroundPermissionsAsync: permission,
	requestForegroundPermissionsAsync: requestPermission,
	hasServicesEnabledAsync: async () => phone.isLocationOn,
	enableNetworkProviderAsync: askToSwitchOn,
	getCurrentPositionAsync: async options => {
		await requireAccess(options);
		if (!phone.isLocationOn) throw new Error("Current location is unavailable.");
		await wait(phone.fixDelayMs);
		return position() ?? new Promise(() => {});
	},
	watchPositionAsync: async (options, listener) => {
		await requireAccess(options);
		const watcher = { isPaused: false };
		const timer = repeat(options, fix => watcher.isPaused || listener(fix));
		watchers.add(watcher);
		return { remove: () => watchers.delete(watcher) && os.clearInterval(timer) };
	},
	startLocationUpdatesAsync: async (name, options) => {
		await requireAccess({ mayShowUserSettingsDialog: false });
		if (!phone.allowsLocationTask || (isAndroid() && phone.appState !== "active")) {
			throw new Error("The service cannot start.");
		}
		stopTask();
		const timer = repeat(options, deliverToTask);
		phone.locationTask = { name, options, timer, ranAt: Date.now() };
	},
	stopLocationUpdatesAsync: stopTask,
};

export const taskManager = {
	defineTask: (name, run) => tasks.set(name, run),
	isTaskRegisteredAsync: async name => phone.locationTask?.name === name,
};
