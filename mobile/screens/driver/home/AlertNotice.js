import { Notice } from "../../../components";
import {
	turnAlertsOn,
	useAlertAccess,
	useAlertsAreOn,
} from "../../../stores/alertAccess";
import {
	CAN_OPEN_SETTINGS,
	SETTINGS_NAME,
	openSettings,
} from "../../../stores/settingsPage";

/** Says when an offer would pass unnoticed behind another app. */
export const AlertNotice = () => {
	const areOn = useAlertsAreOn();
	const { isAllowed, canAsk, isOfferMuted } = useAlertAccess();
	if (!areOn) {
		const canTurnOn = isAllowed || canAsk || CAN_OPEN_SETTINGS;
		return (
			<Notice
				tone="amber"
				icon="notifications-off-outline"
				title="Notifications are off"
				message={`You may miss offers when this app is not in front.${canTurnOn ? "" : ` Allow notifications in ${SETTINGS_NAME}.`}`}
				action={canTurnOn && { label: "Turn on notifications", onPress: turnAlertsOn }}
			/>
		);
	}
	return (
		isOfferMuted && (
			<Notice
				tone="amber"
				icon="moon-outline"
				title="Offers may be silent"
				message="In the app's notification settings, let Offers make a sound and override Do Not Disturb."
				action={{ label: "Open the notification settings", onPress: openSettings }}
			/>
		)
	);
};
