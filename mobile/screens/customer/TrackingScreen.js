import { canMove, chargeLinesOf, formatMoney, meansName } from "@towtruck/common";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
	Button,
	Divider,
	Fact,
	IconButton,
	Inline,
	OfflineNotice,
	Screen,
	Sheet,
	TopOverlay,
} from "../../components";
import { HelpButton } from "../account/Company";
import { CancelButton } from "./job/CancelButton";
import { DriverSummary } from "./job/DriverSummary";
import { AnotherDriver } from "./tracking/AnotherDriver";
import { JobActions } from "./tracking/JobActions";
import { SceneNotices } from "./tracking/SceneNotices";
import { StatusCard } from "./tracking/StatusCard";
import { TrackingMap } from "./tracking/TrackingMap";

/** A ping renders the marker and the status card, and never this screen. */
export const TrackingScreen = ({ job, navigation }) => {
	const [sheetHeight, setSheetHeight] = useState(0);
	const money = amount => formatMoney(amount, job.currency);
	return (
		<Screen body="full">
			<TrackingMap job={job} bottomInset={sheetHeight} />
			<TopOverlay>
				<Inline gap="sm" style={styles.top}>
					<IconButton
						isFloating
						icon="chevron-back"
						label="Back"
						onPress={() => navigation.goBack()}
					/>
					<StatusCard job={job} />
				</Inline>
				<OfflineNotice message="This is where the truck was last seen." />
			</TopOverlay>
			<Sheet label="Your driver" maxShare={0.5} onHeightChange={setSheetHeight}>
				<SceneNotices job={job} />
				<AnotherDriver job={job} />
				<DriverSummary driver={job.driver} />
				<JobActions job={job} onOpenChat={() => navigation.navigate("Chat")} />
				<Divider />
				<Fact label={`Fixed price, by ${meansName(job)}`} value={money(job.price)} />
				{job.amount_owed > 0 && (
					<>
						<Fact label="Owed from an earlier job" value={money(job.amount_owed)} />
						<Fact isTotal label="To pay" value={money(chargeLinesOf(job).total)} />
					</>
				)}
				<Inline gap="sm" isWrapping style={styles.links}>
					<Button
						label="Change details"
						kind="link"
						isCompact
						onPress={() => navigation.navigate("Correction")}
					/>
					{canMove(job.status, "cancelled", "customer") && (
						<CancelButton job={job} label="Cancel job" kind="link" isCompact />
					)}
				</Inline>
				<HelpButton isCompact />
			</Sheet>
		</Screen>
	);
};

const styles = StyleSheet.create({
	top: { alignItems: "flex-start" },
	links: { justifyContent: "center" },
});
