import { formatWait, pickupOf } from "@towtruck/common";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import {
	Stops,
	Badge,
	IconButton,
	Inline,
	OfflineNotice,
	Screen,
	Sheet,
	Text,
	TopOverlay,
	formatCountdown,
} from "../../components";
import {
	MapCamera,
	PickupMarker,
	RadiusCircle,
	RegionMap,
	squareAround,
} from "../../components/map";
import { useCountdown } from "../../stores/clock";
import { useTheme } from "../../theme";
import { CancelButton } from "./job/CancelButton";
import { OperatorMessage } from "./job/OperatorMessage";

const TimeLeft = ({ until }) => (
	<Badge
		tone="amber"
		icon="hourglass-outline"
		label={`${formatCountdown(useCountdown(until))} left`}
	/>
);

export const MatchingScreen = ({ job, navigation }) => {
	const { colours } = useTheme();
	const [sheetHeight, setSheetHeight] = useState(0);
	const pickup = pickupOf(job);
	const radiusM = job.search_radius_km * 1000;

	return (
		<Screen body="full">
			<RegionMap label="Map of the search" bottomInset={sheetHeight}>
				<MapCamera
					points={squareAround(pickup, radiusM)}
					padding={{ bottom: sheetHeight }}
				/>
				<RadiusCircle centre={pickup} radiusM={radiusM} />
				<PickupMarker point={pickup} />
			</RegionMap>
			<TopOverlay>
				<IconButton
					isFloating
					icon="chevron-back"
					label="Back"
					onPress={() => navigation.goBack()}
				/>
			</TopOverlay>
			<Sheet label="Search" onHeightChange={setSheetHeight}>
				<Inline>
					<ActivityIndicator size="large" color={colours.action} aria-label="Searching" />
					<View style={styles.words}>
						<Text variant="heading" role="heading">
							Finding your driver
						</Text>
						<Text colour="quiet">
							{job.has_lost_driver
								? "Your driver could not come. We are asking the next one, at the same price."
								: "We are asking the truck that can reach you first."}
						</Text>
					</View>
				</Inline>
				<Inline gap="sm" isWrapping>
					<Badge
						tone="blue"
						icon="radio-outline"
						label={`Within ${job.search_radius_km} km`}
					/>
					<TimeLeft until={job.search_ends_at} />
					{job.eta_s !== null && !job.has_lost_driver && (
						<Badge
							tone="green"
							icon="time-outline"
							label={`Truck in ${formatWait(job)}`}
						/>
					)}
				</Inline>
				<OperatorMessage />
				<Stops work={job} />
				<OfflineNotice message="The search goes on without you." />
				<CancelButton job={job} label="Cancel for free" />
			</Sheet>
		</Screen>
	);
};

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
