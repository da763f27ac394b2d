import * as Notifications from "expo-notifications";

const CHANNEL = "jobs";

/** Asks for permission, and says whether alerts can be shown. */
export const enableAlerts = async () => {
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	await Notifications.setNotificationChannelAsync(CHANNEL, {
		name: "Offers, job updates and messages",
		importance: Notifications.AndroidImportance.MAX,
	});
	return (await Notifications.requestPermissionsAsync()).granted;
};

export const showAlert = ({ id, title, body }) =>
	Notifications.scheduleNotificationAsync({
		identifier: id,
		content: { title, body, sound: true },
		trigger: { channelId: CHANNEL },
	});
