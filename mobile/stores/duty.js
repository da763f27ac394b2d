// Keeps a driver reachable from going online until going offline with no job.
import { SECOND_MS } from "@towtruck/common";
import { api } from "../services/api";
import {
	defineLocationTask,
	startLocationTask,
	stopLocationTask,
} from "../services/locationTask";
import { allowOfferSound } from "../services/offerSound";
import { PushGateway } from "../services/pushGateway";
import { keepScreenAwake } from "../services/screenAwake";
import { createDeviceStore, restoreStores } from "./createStore";
import { useCurrentJob } from "./currentJob";
import { receiveDriverAccount, useDriverAccount } from "./driverAccount";
import {
	keepPositionFresh,
	locateTruck,
	moveTruck,
	useDriverPosition,
} from "./driverPosition";
import { onCatchUp } from "./live";
import { checkLocation, seekLocation, useLocationAccess } from "./locationAccess";
import { updateOfferAlarm } from "./offerAlarm";
import { usePreferences } from "./preferences";
import { useReporting, isWorking, reportIn } from "./reporting";
import { useSession } from "./session";
import { expectSilence, noteAwake } from "./silence";
import { driveOn } from "./simulatedDrive";
import { tappedJob } from "./tapQueue";

/** `isForegroundOnly` means that the phone refused to run the location task. */
export const useDuty = createDeviceStore({ isForegroundOnly: false });

const isDriver = () => useSession.getState().profile?.role === "driver";

const isSimulated = () => useDriverPosition.getState().isSimulated;

export const isOnDuty = () =>
	isDriver() &&
	(Boolean(useDriverAccount.getState().account?.online) ||
		isWorking(useCurrentJob.getState().job));

export const setOnline = async online => {
	const position = online ? await locateTruck({ isTap: true }) : null;
	receiveDriverAccount(await api.put("/driver/online", { online, ...position }));
	useReporting.setState({ isOtherPhone: false });
};

const takeTurn = () => {
	if (isSimulated()) driveOn(tappedJob());
	else noteAwake();
	keepPositionFresh();
	updateOfferAlarm();
	return reportIn();
};

const startTask = async () => {
	// A shift that began on another phone has no position on this one yet.
	if (!useDriverPosition.getState().position) await locateTruck();
	if (isSimulated()) return;
	if ((await seekLocation()) === "granted" && isOnDuty()) await startLocationTask();
};

const stopTask = () => {
	expectSilence();
	return stopLocationTask();
};

let changing = Promise.resolve();

/** One change at a time, so that a quick online and offline cannot leave the task running. */
const syncTask = () =>
	(changing = changing
		.then(() => (isOnDuty() ? startTask() : stopTask()))
		.then(
			() => useDuty.setState({ isForegroundOnly: false }),
			() => useDuty.setState({ isForegroundOnly: isOnDuty() }),
		));

let hasAlerts = false;

// The OS may have started the app for this alone, with no screen and no socket.
const handleFix = async fix => {
	await restoreStores();
	if (!isOnDuty()) return syncTask();
	if (!hasAlerts && usePreferences.getState().wantsNotifications) {
		PushGateway.register(useSession.getState().profile.id);
	}
	hasAlerts = true;
	// Blurred fixes agree with one another, so the server would come to believe them.
	const isBlurred = useLocationAccess.getState().state === "approximate";
	if (fix && !isSimulated() && !isBlurred) moveTruck(fix);
	await takeTurn();
};

export const defineDutyTask = () => defineLocationTask(handleFix);

/** Follows the driver's duty while the app is open. Stopping this leaves the task running. */
export const followDuty = () => {
	let wasOnDuty;
	let timer;
	const check = () => {
		if (isOnDuty() === wasOnDuty) return;
		wasOnDuty = isOnDuty();
		clearInterval(timer);
		if (wasOnDuty) timer = setInterval(takeTurn, SECOND_MS);
		keepScreenAwake(wasOnDuty);
		syncTask();
	};
	// The permission can change while the app is away, and Android starts a task only in front.
	const recheck = () => {
		if (!isDriver()) return;
		checkLocation();
		keepScreenAwake(isOnDuty());
		syncTask();
	};
	hasAlerts = true;
	check();
	recheck();
	return [
		onCatchUp(recheck),
		...[useSession, useDriverAccount, useCurrentJob].map(store => store.subscribe(check)),
		useLocationAccess.subscribe(
			(now, before) => now.state !== before.state && syncTask(),
		),
		allowOfferSound(),
		() => clearInterval(timer),
		() => keepScreenAwake(false),
	];
};
