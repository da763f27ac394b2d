import { destinationOf, dropOffOf, isTow, pickupOf } from "@towtruck/common";
import { StyleSheet, View } from "react-native";
import { Button, Card, Inline, Stack, Text, formatEta } from "../../../components";
import {
	DropOffMarker,
	MapCamera,
	PickupMarker,
	RegionMap,
	RouteLine,
	TruckMarker,
	pointsOf,
} from "../../../components/map";
import { navigateFor } from "../../../stores/driverJob";
import { useOwnLeg } from "../../../stores/ownLeg";
import { showError } from "../../../stores/toast";
import { SPACE } from "../../../theme";

/** The leg that the truck is driving: to the pickup and, once loaded, to the drop-off. */
export const LegMap = ({ job }) => {
	const { position, polyline, eta_s } = useOwnLeg(job);
	const destination = destinationOf(job);
	const isLoaded = job.status === "in_progress";
	const place = isLoaded ? "drop-off" : "pickup";

	return (
		<Card style={styles.card}>
			<RegionMap label="Route" height={destination ? 210 : 140} isStatic>
				<MapCamera
					points={[position, destination ?? pickupOf(job), ...pointsOf(polyline)]}
					moveKey={`${job.status} ${polyline} ${Boolean(position)}`}
				/>
				<RouteLine polyline={polyline} />
				<PickupMarker point={pickupOf(job)} />
				{isTow(job) && <DropOffMarker point={dropOffOf(job)} />}
				{position && <TruckMarker point={position} />}
			</RegionMap>
			{destination && (
				<Stack gap="sm" style={styles.guide}>
					<Inline>
						<View style={styles.words}>
							<Text variant="label">To the {place}</Text>
							<Text variant="price">{eta_s == null ? "–" : formatEta(eta_s)}</Text>
						</View>
						<Button
							label="Navigate"
							spokenLabel={`Navigate to the ${place}`}
							icon="navigate-outline"
							kind="secondary"
							onPress={() => navigateFor(job).catch(showError)}
						/>
					</Inline>
					<Text>{isLoaded ? job.drop_address : job.pickup_address}</Text>
				</Stack>
			)}
		</Card>
	);
};

const styles = StyleSheet.create({
	card: { padding: 0, gap: 0, overflow: "hidden" },
	guide: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
	words: { flex: 1, gap: 2 },
});
