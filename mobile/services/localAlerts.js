import { OFFER_LIFE_MS, SECOND_MS } from "@towtruck/common";
import * as Notifications from "expo-notifications";
import { buzzFor } from "./buzz";

const OFFER_SOUND = "offer.wav";

// Android's interruption filter when Do Not Disturb is off.
const LETS_ALL_THROUGH = 1;

// Android keeps a channel as it was first made, so a change needs a new id.
const makeChannels = async () => {
	await Notifications.setNotificationChannelAsync("jobs", {
		name: "Job updates and messages",
		importance: Notifications.AndroidImportance.MAX,
	});
	return Notifications.setNotificationChannelAsync("offers", {
		name: "Offers",
		importance: Notifications.AndroidImportance.MAX,
		sound: OFFER_SOUND,
		audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
		enableVibrate: true,
		vibrationPattern: buzzFor(OFFER_LIFE_MS),
	});
};

/**
 * Raises no dialog. `isAllowed` is the permission, `canAsk` says whether a dialog could change
 * that, and `isOfferMuted` that Android would still keep an offer quiet.
 */
export const readAlertAccess = async () => {
	const offers = await makeChannels();
	const { status, canAskAgain, android } = await Notifications.getPermissionsAsync();
	const isAllowed = status === "granted";
	const isHeldBack = android?.interruptionFilter > LETS_ALL_THROUGH && !offers?.bypassDnd;
	return {
		isAllowed,
		canAsk: !isAllowed && canAskAgain,
		isOfferMuted:
			isHeldBack || offers?.importance < Notifications.AndroidImportance.DEFAULT,
	};
};

/** Asks for permission if it can, and says whether alerts can be shown. */
export const enableAlerts = async () => {
	Notifications.setNotificationHandler({
		// This is for the app in front, where an offer has its sheet and rings by itself.
		handleNotification: async ({ request }) => ({
			shouldShowBanner: !request.content.data?.isOffer,
			shouldShowList: true,
			shouldPlaySound: !request.content.data?.isOffer,
			shouldSetBadge: false,
		}),
	});
	if ((await readAlertAccess()).canAsk) await Notifications.requestPermissionsAsync();
	return (await readAlertAccess()).isAllowed;
};

/** A tap hands `data` back. With `afterMs`, the system shows it later, even if the app has ended. */
export const showAlert = ({ id, title, body, data = {}, afterMs }) =>
	Notifications.scheduleNotificationAsync({
		identifier: id,
		content: {
			title,
			body,
			data,
			sound: data.isOffer ? OFFER_SOUND : true,
			// A driver at the wheel has the Driving Focus on, and so may a motorist.
			interruptionLevel: data.canWait ? "active" : "timeSensitive",
		},
		trigger: {
			channelId: data.isOffer ? "offers" : "jobs",
			...(afterMs && { type: "timeInterval", seconds: afterMs / SECOND_MS }),
		},
	});

/** Takes an alert back, whether it has been shown or is still to come. Never rejects. */
export const withdrawAlert = id =>
	Promise.allSettled([
		Notifications.cancelScheduledNotificationAsync(id),
		Notifications.dismissNotificationAsync(id),
	]);

export const withdrawAllAlerts = () =>
	Notifications.dismissAllNotificationsAsync().catch(() => {});

/** Hears the `data` of each alert that is tapped, and of the one that opened the app. */
export const onAlertTap = listener => {
	const handle = response => {
		if (!response) return;
		Notifications.clearLastNotificationResponse();
		listener(response.notification.request.content.data ?? {});
	};
	handle(Notifications.getLastNotificationResponse());
	const subscription = Notifications.addNotificationResponseReceivedListener(handle);
	return () => subscription.remove();
};
