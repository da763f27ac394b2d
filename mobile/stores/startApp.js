import { focusManager, onlineManager } from "@tanstack/react-query";
import { onFault } from "@towtruck/client";
import { onSessionEnd } from "../services/api";
import { reportCrash, identifyForCrashes } from "../services/crashReports";
import { watchForeground } from "../services/foreground";
import { watchNetwork } from "../services/network";
import { followPushEvents, PushGateway } from "../services/pushGateway";
import { reconnectSocket } from "../services/socket";
import { checkAlerts } from "./alertAccess";
import { followChat } from "./chat";
import { loadConfig } from "./config";
import { useConnection } from "./connection";
import { resetStores, createDeviceStore, restoreStores } from "./createStore";
import { useCurrentJob } from "./currentJob";
import { useDriverAccount } from "./driverAccount";
import { followDuty } from "./duty";
import { followEarnings } from "./earnings";
import { followJobPhotos } from "./jobPhotos";
import { followHistory } from "./jobs";
import { sweepPhotos } from "./keptPhotos";
import { followSocket, catchUp, goLiveAs } from "./live";
import { useNextJob } from "./nextJob";
import { usePendingOffer } from "./offer";
import { followOfferAlarm } from "./offerAlarm";
import { followExpiries } from "./offerResponse";
import { pollWhileSilent } from "./polling";
import { usePreferences } from "./preferences";
import { queryClient } from "./queryClient";
import { useQuote, followQuote } from "./quote";
import { closeSession, restoreSession, useSession } from "./session";
import { followTaps } from "./tapQueue";
import { followTextPreference } from "./textMessages";

export { reportCrash };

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
	checkAlerts();
	if (useConnection.getState().isLive) catchUp();
	else reconnectSocket();
};

/** All that the stores do unasked. Each entry gives a function that stops it, or several. */
const connectStores = () => [
	onFault(reportCrash),
	followSocket(),
	followPushEvents(),
	followQuote(),
	followHistory(),
	followChat(),
	followJobPhotos(),
	followExpiries(),
	followTaps(),
	followEarnings(),
	followTextPreference(),
	onSessionEnd(closeSession),
	watchNetwork(handleNetwork),
	watchForeground(handleForeground),
	follow([useSession], profileId, goLiveAs),
	follow([useSession], profileId, sweepPhotos),
	follow([useSession], profileId, identifyForCrashes),
	follow(
		[useSession, usePreferences],
		() => usePreferences.getState().wantsNotifications && profileId(),
		id => (id ? PushGateway.register(id).then(checkAlerts) : PushGateway.unregister()),
	),
	pollWhileSilent(),
	followDuty(),
	followOfferAlarm(),
];

/** The way out of a screen that cannot be drawn. What is unsent, and the draft, stay. */
export const forgetServerCopies = () => {
	resetStores([useCurrentJob, useNextJob, usePendingOffer, useQuote, useDriverAccount]);
	queryClient.clear();
	loadConfig();
	catchUp();
};

/** Restores what was saved and starts listening. Returns the function that stops it all. */
export const startApp = () => {
	const started = restoreStores()
		.then(restoreSession)
		.then(() => {
			loadConfig();
			checkAlerts();
			useStartUp.setState({ isRestored: true });
			return connectStores();
		});
	return () => void started.then(stops => stops.flat().forEach(stop => stop()));
};
