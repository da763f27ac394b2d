import { NOT_APPROVED_REASONS } from "@towtruck/common";
import { StyleSheet } from "react-native";
import { Card, ErrorNotice, ToggleRow, useAction } from "../../../components";
import { useConfig } from "../../../stores/config";
import { useIsCutOff } from "../../../stores/connection";
import { setOnline } from "../../../stores/duty";
import { useLocationAccess } from "../../../stores/locationAccess";
import { SPACE } from "../../../theme";
import { LocationNotice } from "../LocationNotice";

const LACKING = ["denied", "approximate", "switched_off"];

const lookOf = (isOnline, isCutOff) => {
	if (!isOnline) return ["power-outline", "blue", "Go online"];
	return isCutOff
		? ["cloud-offline-outline", "amber", "Online, but not connected"]
		: ["radio-outline", "green", "Online"];
};

const describe = ({ isOnline, isCutOff, isBusyOnJob }) => {
	if (!isOnline) return "You are offline. Switch on to get offers.";
	if (isCutOff) return "No offer can reach you just now.";
	return isBusyOnJob ? "Offers resume when this job ends." : "Waiting for offers.";
};

export const OnlineCard = ({ account, isBusyOnJob }) => {
	const switching = useAction(setOnline);
	const isOnline = Boolean(account?.online);
	const isCutOff = useIsCutOff();
	const [icon, tone, title] = lookOf(isOnline, isCutOff);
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
			<Card tone={isOnline ? tone : undefined} style={styles.card}>
				<ToggleRow
					icon={icon}
					tone={tone}
					title={title}
					detail={obstacle || progress || describe({ isOnline, isCutOff, isBusyOnJob })}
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
