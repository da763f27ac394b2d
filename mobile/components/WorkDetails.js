import {
	VEHICLE_TYPES,
	alertsOf,
	describeAnswers,
	isPlannedTrip,
} from "@towtruck/common";
import { StyleSheet, View } from "react-native";
import { Badge } from "./Badge";
import { formatKm, vehicleName } from "./format";
import { IconTile } from "./Icon";
import { Inline, Stack } from "./Layout";
import { Notice } from "./Notice";
import { Fact } from "./PriceLines";
import { Text } from "./Text";

// Each part takes a Job or an Offer.

/** Whatever is unusual, and the note: what a driver should read before anything else. */
export const WorkAlerts = ({ work }) => (
	<>
		{work.unsafe_location && (
			<Inline>
				<Badge tone="red" icon="warning-outline" label="Stopped in an unsafe place" />
			</Inline>
		)}
		{alertsOf(work).length > 0 && (
			<Inline gap="sm" isWrapping>
				{alertsOf(work).map(label => (
					<Badge key={label} tone="amber" icon="alert-circle-outline" label={label} />
				))}
			</Inline>
		)}
		{Boolean(work.note) && <Notice icon="create-outline" message={work.note} />}
	</>
);

const Stop = ({ icon, tone, label, address }) => (
	<Inline>
		<IconTile name={icon} tone={tone} />
		<View style={styles.words}>
			<Text variant="label">{label}</Text>
			<Text variant="strong">{address}</Text>
		</View>
	</Inline>
);

export const Stops = ({ work }) => (
	<Stack gap="sm">
		<Stop
			icon="location-outline"
			tone="blue"
			label="Pickup"
			address={work.pickup_address}
		/>
		{work.drop_lat != null && (
			<Stop
				icon="flag-outline"
				tone="green"
				label={`Drop-off · ${formatKm(work.distance_km)}`}
				address={work.drop_address}
			/>
		)}
	</Stack>
);

// A saved vehicle's "drivable" says nothing about one that has just broken down.
const conditionOf = ({ vehicle: { type, drivable, needs_flatbed }, ...work }) =>
	[
		VEHICLE_TYPES[type],
		drivable ? isPlannedTrip(work) && "drivable" : "not drivable",
		needs_flatbed && "needs a flatbed",
	]
		.filter(Boolean)
		.join(", ");

export const WorkFacts = ({ work, work: { vehicle } }) => (
	<Stack gap="xs">
		{describeAnswers(work).map(({ key, label, value }) => (
			<Fact key={key} label={label} value={value} />
		))}
		<Fact label="Vehicle" value={`${vehicleName(vehicle)}, ${vehicle.year}`} />
		<Fact label="Type" value={conditionOf(work)} />
		{Boolean(vehicle.plate) && <Fact label="Plate" value={vehicle.plate} />}
	</Stack>
);

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
