import { ToggleRow } from "../../../components";
import {
	turnAlertsOn,
	useAlertAccess,
	useAlertsAreOn,
} from "../../../stores/alertAccess";
import { setPreferences } from "../../../stores/preferences";
import { SETTINGS_NAME } from "../../../stores/settingsPage";

export const NotificationsRow = () => {
	const isBlocked = useAlertAccess(({ isAllowed, canAsk }) => !isAllowed && !canAsk);
	return (
		<ToggleRow
			icon="notifications-outline"
			tone="red"
			title="Notifications"
			detail={isBlocked ? `Blocked in ${SETTINGS_NAME}` : undefined}
			value={useAlertsAreOn()}
			onChange={isWanted =>
				isWanted ? turnAlertsOn() : setPreferences({ wantsNotifications: false })
			}
		/>
	);
};
