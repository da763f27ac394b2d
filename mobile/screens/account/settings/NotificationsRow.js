import { ToggleRow } from "../../../components";
import {
	turnAlertsOn,
	useAlertAccess,
	useAlertsAreOn,
} from "../../../stores/alertAccess";
import { setPreferences, usePreferences } from "../../../stores/preferences";
import { useProfile } from "../../../stores/session";
import { SETTINGS_NAME } from "../../../stores/settingsPage";

export const NotificationsRow = () => {
	const isBlocked = useAlertAccess(({ isAllowed, canAsk }) => !isAllowed && !canAsk);
	const areAlertsOn = useAlertsAreOn();
	const wantsNotifications = usePreferences(state => state.wantsNotifications);
	// A customer is texted whatever the system allows, and must be able to stop that.
	const isTexted = useProfile()?.role === "customer";
	const detail = [
		isTexted && "By text or e-mail while the app is closed",
		isBlocked && `${isTexted ? "Alerts are blocked" : "Blocked"} in ${SETTINGS_NAME}`,
	];
	return (
		<ToggleRow
			icon="notifications-outline"
			tone="red"
			title="Notifications"
			detail={detail.filter(Boolean).join(". ") || undefined}
			value={isTexted ? wantsNotifications : areAlertsOn}
			onChange={isWanted =>
				isWanted ? turnAlertsOn() : setPreferences({ wantsNotifications: false })
			}
		/>
	);
};
