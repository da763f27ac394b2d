import { NOT_APPROVED_REASONS } from "@towtruck/common";
import { StyleSheet } from "react-native";
import { Card, ErrorNotice, ToggleRow, useAction } from "../../../components";
import { useConfig } from "../../../stores/config";
import { setOnline } from "../../../stores/duty";
import { useLocationAccess } from "../../../stores/locationAccess";
import { SPACE } from "../../../theme";
import { LocationNotice } from "../LocationNotice";

const LACKING = ["denied", "approximate", "switched_off"];

const describe = ({ isOnline, isBusyOnJob }) => {
	if (!isOnline) return "You are offline. Switch on to get offers.";
	return isBusyOnJob ? "Offers resume when this job ends." : "Waiting for offers.";
};

export const OnlineCard = ({ account, isBusyOnJob }) => {
	const switching = useAction(setOnline);
	const isOnline = Boolean(account?.online);
	const access = useLocationAccess(({ state }) => state);
	// The demo simulates a position for a driver who gives none.
	const lacksLocation = !useConfig()?.demo && LACKING.includes(access) && !isOnline;
	const isSettled = switching.error?.code === "location_denied" && access === "granted";
	const notApproved = NOT_APPROVED_REASONS[account?.verification ?? "pending"];
	const obstacle =
		notApproved ?? (lacksLocation ? "You can go online with precise location." : null);
	const progress = switching.isBusy && (isOnline ? "Going offline…" : "Going online…");

	return (
		<>
			<Card tone={isOnline ? "green" : undefined} style={styles.card}>
				<ToggleRow
					icon={isOnline ? "radio-outline" : "power-outline"}
					tone={isOnline ? "green" : "blue"}
					title={isOnline ? "Online" : "Go online"}
					detail={obstacle || progress || describe({ isOnline, isBusyOnJob })}
					value={isOnline}
					isDisabled={Boolean(obstacle) || switching.isBusy}
					onChange={switching.run}
					style={styles.toggle}
				/>
			</Card>
			{lacksLocation && !notApproved ? (
				<LocationNotice access={access} />
			) : (
				!isSettled && <ErrorNotice error={switching.error} />
			)}
		</>
	);
};

const styles = StyleSheet.create({
	card: { padding: 0 },
	toggle: { paddingVertical: SPACE.xl },
});
