// The app's state and its timers, after React Native's AppStateModule and JavaTimerManager.
import { isAndroid, phone } from "./state";

const ANSWER_MS = 1000;

const listeners = new Set();
const overdue = new Map();
let runningTasks = 0;

/** The system's own timers, which never stop. */
export const os = {};

const areTimersStopped = () =>
	isAndroid() && phone.appState !== "active" && runningTasks === 0;

const runOverdue = () => {
	for (const [id, callback] of overdue) {
		if (areTimersStopped()) return;
		overdue.delete(id);
		callback();
	}
};

/** Puts the app's timers under the phone's control. Call it once the test has chosen its clock. */
export const takeOverTimers = () => {
	overdue.clear();
	runningTasks = 0;
	for (const kind of ["Timeout", "Interval"]) {
		const [set, clear] = [globalThis[`set${kind}`], globalThis[`clear${kind}`]];
		Object.assign(os, { [`set${kind}`]: set, [`clear${kind}`]: clear });
		const setForApp = (callback, ms, ...values) => {
			const run = () => callback(...values);
			const id = set(() => (areTimersStopped() ? overdue.set(id, run) : run()), ms);
			return id;
		};
		const clearForApp = id => {
			overdue.delete(id);
			clear(id);
		};
		globalThis[`set${kind}`] = Object.assign(setForApp, set);
		globalThis[`clear${kind}`] = Object.assign(clearForApp, clear);
	}
};

export const wait = ms => ms > 0 && new Promise(resolve => os.setTimeout(resolve, ms));

/** While a task runs, so do the timers. */
export const runAsTask = async work => {
	runningTasks += 1;
	runOverdue();
	await work();
	runningTasks -= 1;
};

const nativeListeners = new Set();

/** Hears a change before the app does, as a native module would. */
export const onNativeStateChange = listener => nativeListeners.add(listener);

export const setAppState = state => {
	if (state === phone.appState) return;
	phone.appState = state;
	[...nativeListeners, ...listeners].forEach(listener => listener(state));
	runOverdue();
};

/** Takes the front from the app until the user has answered. */
export const showDialog = async (kind, answer) => {
	phone.dialogs.push(kind);
	setAppState(isAndroid() ? "background" : "inactive");
	await wait(ANSWER_MS);
	answer();
	setAppState("active");
};

export const appState = {
	get currentState() {
		return phone.appState;
	},
	addEventListener: (event, listener) => {
		const heard = state => listener(state);
		if (event === "change") listeners.add(heard);
		return { remove: () => listeners.delete(heard) };
	},
};
