import { enableAlerts, readAlertAccess } from "../services/localAlerts";
import { openSettings } from "./settingsPage";
import { createDeviceStore } from "./createStore";
import { setPreferences, usePreferences } from "./preferences";

export { onAlertTap } from "../services/localAlerts";

/** What the system allows, whatever the user chose in the app. It is hopeful until first read. */
export const useAlertAccess = createDeviceStore({
	isAllowed: true,
	canAsk: false,
	isOfferMuted: false,
});

export const checkAlerts = async () =>
	useAlertAccess.setState(
		await readAlertAccess().catch(() => ({ isAllowed: false, canAsk: false })),
	);

/** Whether a notification would really be shown. */
export const useAlertsAreOn = () => {
	const isWanted = usePreferences(state => state.wantsNotifications);
	return useAlertAccess(state => state.isAllowed) && isWanted;
};

/** For a tap. Where the system has no dialog to show, only its settings can help. */
export const turnAlertsOn = async () => {
	const { isAllowed, canAsk } = useAlertAccess.getState();
	if (canAsk) await enableAlerts();
	else if (!isAllowed) await openSettings();
	setPreferences({ wantsNotifications: true });
	await checkAlerts();
};
