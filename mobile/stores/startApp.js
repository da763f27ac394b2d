import { focusManager, onlineManager } from "@tanstack/react-query";
import { onSessionEnd } from "../services/api";
import { identifyForCrashes } from "../services/crashReports";
import { watchForeground, watchNetwork } from "../services/network";
import { PushGateway } from "../services/pushGateway";
import { closeSocket, reconnectSocket } from "../services/socket";
import { loadConfig } from "./config";
import { useConnection } from "./connection";
import { clearUserData, createDeviceStore, storesRestored } from "./createStore";
import { followDuty } from "./duty";
import { catchUp, goLiveAs } from "./live";
import { usePreferences } from "./preferences";
import { restoreSession, useSession } from "./session";
import { showToast } from "./toast";

export { reportCrash } from "../services/crashReports";

export const useStartUp = createDeviceStore({ isRestored: false });

const profileId = () => useSession.getState().profile?.id;

/** Calls `react` with what `read` gives, now and whenever one of the stores changes it. */
const follow = (stores, read, react) => {
	let value = read();
	react(value);
	const check = () => read() !== value && react((value = read()));
	return stores.map(store => store.subscribe(check));
};

const handleNetwork = isOnline => {
	if (isOnline === useConnection.getState().isOnline) return;
	useConnection.setState({ isOnline });
	onlineManager.setOnline(isOnline);
	// A socket from before the change may look open and carry nothing.
	reconnectSocket();
	if (isOnline) loadConfig();
};

const handleForeground = () => {
	focusManager.onFocus();
	if (useConnection.getState().isLive) catchUp();
	else reconnectSocket();
};

const handleSessionEnd = () => {
	clearUserData();
	showToast("You were signed out. Sign in again.", "amber");
};

const connectStores = () => [
	onSessionEnd(handleSessionEnd),
	watchNetwork(handleNetwork),
	watchForeground(handleForeground),
	...follow([useSession], profileId, goLiveAs),
	...follow([useSession], profileId, identifyForCrashes),
	...follow(
		[useSession, usePreferences],
		() => usePreferences.getState().wantsNotifications && profileId(),
		id => (id ? PushGateway.register(id) : PushGateway.unregister()),
	),
	followDuty(),
	closeSocket,
];

/** Restores what was saved and starts listening. Returns the function that stops it all. */
export const startApp = () => {
	const started = storesRestored()
		.then(restoreSession)
		.then(() => {
			loadConfig();
			useStartUp.setState({ isRestored: true });
			return connectStores();
		});
	return () => void started.then(stops => stops.forEach(stop => stop()));
};
