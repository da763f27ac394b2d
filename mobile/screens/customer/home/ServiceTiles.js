import { useIsFocused, useNavigation } from "@react-navigation/native";
import {
	SERVICES,
	SERVICE_NAMES,
	formatMoney,
	formatWait,
	isActive,
} from "@towtruck/common";
import { Platform, StyleSheet, View, useWindowDimensions } from "react-native";
import { Card, IconTile, Inline, Notice, Text } from "../../../components";
import { dismissJob, useJob } from "../../../stores/currentJob";
import { startDraft } from "../../../stores/draft";
import { useServiceOffers } from "../../../stores/geo";
import { useVehicles } from "../../../stores/vehicles";
import { SPACE } from "../../../theme";

const TILE_WIDTH = 160;

const Tile = ({ service, offer, isPlaced, onPress }) => {
	const { fontScale } = useWindowDimensions();
	const { label, blurb, icon, tone } = SERVICES[service];
	const price =
		offer && `From ${formatMoney(offer.from_price, offer.currency, { isCompact: true })}`;
	const noTruck = offer && isPlaced ? "No truck near" : null;
	const wait = offer?.eta_s == null ? noTruck : `${formatWait(offer)} away`;
	return (
		<Card
			label={[label, price ?? blurb, wait].filter(Boolean).join(", ")}
			onPress={onPress}
			style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}
		>
			<IconTile name={icon} tone={tone} />
			<View style={styles.words}>
				<Text variant="row">{label}</Text>
				<Text variant="caption">{price ?? blurb}</Text>
				{wait && (
					<Text variant="tag" colour={offer.eta_s == null ? "quiet" : "green"}>
						{wait}
					</Text>
				)}
			</View>
		</Card>
	);
};

/** The tiles work at once. Their prices and ETAs fill in when the server answers. */
export const ServiceTiles = ({ near, chosen }) => {
	const navigation = useNavigation();
	const job = useJob();
	const vehicle = useVehicles().data?.[0];
	const { data: offers, isPlaceholderData } = useServiceOffers(near, vehicle, {
		isWatched: useIsFocused(),
	});
	const offerOf = service => offers?.find(offer => offer.service === service);

	const handlePress = service => {
		if (job && isActive(job)) return navigation.navigate("Job");
		dismissJob();
		startDraft(service, chosen);
		navigation.navigate("NewRequest");
	};

	if (offers?.length === 0) {
		return (
			<Notice tone="amber" message="No service is on offer here yet. Try again later." />
		);
	}
	return (
		<Inline gap="sm" isWrapping style={styles.grid}>
			{SERVICE_NAMES.filter(service => !offers || offerOf(service)).map(service => (
				<Tile
					key={service}
					service={service}
					offer={offerOf(service)}
					isPlaced={near && !isPlaceholderData}
					onPress={() => handlePress(service)}
				/>
			))}
		</Inline>
	);
};

const styles = StyleSheet.create({
	grid: { alignItems: "stretch" },
	tile: {
		flexGrow: 1,
		// A browser does not report its text size, but can keep words whole by itself.
		...Platform.select({ web: { minWidth: "min-content" } }),
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		padding: SPACE.md,
		minHeight: 80,
	},
	words: { flexShrink: 1 },
});
