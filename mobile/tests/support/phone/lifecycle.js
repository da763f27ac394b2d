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

const takeOver = (setName, clearName) => {
	const originals = {
		[setName]: globalThis[setName],
		[clearName]: globalThis[clearName],
	};
	const [set, clear] = Object.values(originals);
	const started = [];
	os[clearName] = clear;
	os[setName] = (callback, ms) => {
		started.push(set(callback, ms));
		return started.at(-1);
	};
	const setForApp = (callback, ms, ...values) => {
		const run = () => callback(...values);
		const id = os[setName](() => (areTimersStopped() ? overdue.set(id, run) : run()), ms);
		return id;
	};
	const clearForApp = id => {
		overdue.delete(id);
		clear(id);
	};
	// The test library knows a fake clock by the properties of these functions.
	globalThis[setName] = Object.assign(setForApp, set);
	globalThis[clearName] = Object.assign(clearForApp, clear);
	return () => {
		started.forEach(id => clear(id));
		Object.assign(globalThis, originals);
	};
};

/** Puts the present clock's timers under the phone's control. What it gives stops them all. */
export const takeOverTimers = () => {
	overdue.clear();
	runningTasks = 0;
	const undos = [
		takeOver("setTimeout", "clearTimeout"),
		takeOver("setInterval", "clearInterval"),
	];
	return () => undos.forEach(undo => undo());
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
