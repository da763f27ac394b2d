import { NOT_APPROVED_REASONS } from "@towtruck/common";
import { StyleSheet } from "react-native";
import { Card, ErrorNotice, ToggleRow, useAction } from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { useConfig } from "../../../stores/config";
import { useIsCutOff } from "../../../stores/connection";
import { setOnline } from "../../../stores/duty";
import { useLocationAccess } from "../../../stores/locationAccess";
import { isWorking } from "../../../stores/reporting";
import { SPACE } from "../../../theme";
import { LocationNotice } from "../LocationNotice";

const LACKING = ["denied", "approximate", "switched_off"];

const lookOf = (isOnline, isCutOff) => {
	if (!isOnline) return ["power-outline", "blue", "Go online"];
	return isCutOff
		? ["cloud-offline-outline", "amber", "Online, but not connected"]
		: ["radio-outline", "green", "Online"];
};

const describe = (account, { isCutOff, isBusyOnJob, isWaitingForTow }) => {
	if (!account?.online) return "You are offline. Switch on to get offers.";
	if (isCutOff) return "No offer can reach you just now.";
	if (isWaitingForTow) return "Waiting for your customer's tow.";
	if (!isBusyOnJob) return "Waiting for offers.";
	return account.takes_next_jobs
		? "You may be offered a next job once you have arrived."
		: "Offers resume when this job ends.";
};

export const OnlineCard = ({ account, job }) => {
	const switching = useAction(setOnline);
	const isOnline = Boolean(account?.online);
	const isCutOff = useIsCutOff();
	const isWaitingForTow = useCountdown(job?.truck_waits_until) > 0;
	const situation = { isCutOff, isBusyOnJob: isWorking(job), isWaitingForTow };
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
					detail={obstacle || progress || describe(account, situation)}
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
