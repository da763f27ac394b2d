import { VEHICLE_TYPES, describeAnswers } from "@towtruck/common";
import { StyleSheet, View } from "react-native";
import { Badge } from "./Badge";
import { formatKm, vehicleName } from "./format";
import { IconTile } from "./Icon";
import { Inline, Stack } from "./Layout";
import { Fact } from "./PriceLines";
import { Text } from "./Text";

// Both parts take a Job or an Offer.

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
		{work.unsafe_location && (
			<Inline>
				<Badge tone="red" icon="warning-outline" label="Stopped in an unsafe place" />
			</Inline>
		)}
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

const conditionOf = ({ type, drivable, needs_flatbed }) =>
	[
		VEHICLE_TYPES[type],
		drivable ? "drivable" : "not drivable",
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
		<Fact label="Type" value={conditionOf(vehicle)} />
		{Boolean(vehicle.plate) && <Fact label="Plate" value={vehicle.plate} />}
	</Stack>
);

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });
