// After expo-notifications, expo-audio and expo-keep-awake.
import { os, showDialog } from "./lifecycle";
import { isAndroid, phone } from "./state";

// Android's interruption filters.
const [EVERYTHING, PRIORITY_ONLY] = [1, 2];

const scheduled = new Map();
const tapListeners = new Set();

const permission = async () => {
	if (!phone.allowsNotifications) throw new Error("Notifications are unavailable.");
	const status = phone.alertPermission;
	const interruptionFilter = phone.isDoNotDisturbOn ? PRIORITY_ONLY : EVERYTHING;
	return {
		// Android calls it denied before it has ever asked.
		status: isAndroid() && status === "undetermined" ? "denied" : status,
		granted: status === "granted",
		canAskAgain: status !== "denied",
		...(isAndroid() && { android: { interruptionFilter } }),
	};
};

export const notifications = {
	AndroidImportance: { DEFAULT: 5, MAX: 7 },
	AndroidAudioUsage: { ALARM: 4 },
	setNotificationHandler: () => {},
	// Once a channel exists, only the user can change it.
	setNotificationChannelAsync: async (id, channel) =>
		isAndroid() ? (phone.channels[id] ??= { ...channel, bypassDnd: false }) : null,
	getPermissionsAsync: permission,
	requestPermissionsAsync: async () => {
		if (phone.alertPermission === "undetermined") {
			await showDialog(
				"notifications",
				() => (phone.alertPermission = phone.alertAnswer),
			);
		}
		return permission();
	},
	scheduleNotificationAsync: async ({ identifier, content, trigger }) => {
		if (phone.alertPermission !== "granted") return;
		const alert = { ...content, channel: phone.channels[trigger.channelId] };
		const show = () => {
			phone.alerts.push(alert);
			phone.tray.set(identifier, alert);
		};
		if (trigger.seconds)
			scheduled.set(identifier, os.setTimeout(show, trigger.seconds * 1000));
		else show();
	},
	cancelScheduledNotificationAsync: async id => os.clearTimeout(scheduled.get(id)),
	dismissNotificationAsync: async id => void phone.tray.delete(id),
	dismissAllNotificationsAsync: async () => phone.tray.clear(),
	getLastNotificationResponse: () => phone.lastTappedAlert,
	clearLastNotificationResponse: () => void (phone.lastTappedAlert = null),
	addNotificationResponseReceivedListener: listener => {
		tapListeners.add(listener);
		return { remove: () => tapListeners.delete(listener) };
	},
};

export const reportAlertTap = content => {
	const response = { notification: { request: { content } } };
	phone.lastTappedAlert = response;
	tapListeners.forEach(listener => listener(response));
};

export const audio = {
	setAudioModeAsync: async () => {},
	createAudioPlayer: () => ({
		play: () => (phone.isRinging = true),
		pause: () => (phone.isRinging = false),
		release: () => {},
	}),
};

export const vibration = {
	vibrate: pattern =>
		(phone.vibratesUntil = pattern.reduce((sum, ms) => sum + ms, Date.now())),
	cancel: () => (phone.vibratesUntil = 0),
};

export const keepAwake = {
	activateKeepAwakeAsync: async tag => void phone.awakeTags.add(tag),
	deactivateKeepAwake: async tag => void phone.awakeTags.delete(tag),
};
