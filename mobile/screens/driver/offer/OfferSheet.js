import { SERVICES, dropOffOf, formatMoney, isTow, pickupOf } from "@towtruck/common";
import { useMemo } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
	Divider,
	IconTile,
	Inline,
	Sheet,
	Text,
	formatEta,
	formatKm,
} from "../../../components";
import {
	DropOffMarker,
	MapCamera,
	PickupMarker,
	RegionMap,
	RouteLine,
	TruckMarker,
	pointsOf,
} from "../../../components/map";
import { Stops, WorkAlerts, WorkFacts } from "../../../components/WorkDetails";
import { COLUMN, RADIUS, SCRIM, SPACE, useTheme } from "../../../theme";
import { LastJobNotice } from "./LastJobNotice";
import { OfferAnswers } from "./OfferAnswers";

const OfferMap = ({ offer }) => {
	const { height } = useWindowDimensions();
	const approach = useMemo(() => pointsOf(offer.polyline), [offer.polyline]);
	const tow = useMemo(() => pointsOf(offer.tow_polyline), [offer.tow_polyline]);
	return (
		<RegionMap label="Route" height={height / 5} isStatic style={styles.map}>
			<MapCamera points={[pickupOf(offer), ...approach, ...tow]} />
			<RouteLine points={tow} colour="green" />
			<RouteLine points={approach} />
			{approach[0] && <TruckMarker point={approach[0]} />}
			<PickupMarker point={pickupOf(offer)} />
			{isTow(offer) && <DropOffMarker point={dropOffOf(offer)} />}
		</RegionMap>
	);
};

const Headline = ({ offer }) => {
	const { label, icon, tone } = SERVICES[offer.service];
	return (
		<Inline>
			<IconTile name={icon} tone={tone} size={48} />
			<View style={styles.fill}>
				<Text variant="heading" role="heading">
					{label}
				</Text>
				<Text colour="quiet">
					{formatKm(offer.pickup_distance_km)} away · {formatEta(offer.eta_s)}
				</Text>
			</View>
			<View style={styles.payout}>
				<Text variant="price" colour="green">
					{formatMoney(offer.payout, offer.currency)}
				</Text>
				<Text variant="caption">Payout · {offer.payment_method}</Text>
			</View>
		</Inline>
	);
};

/** The countdown and the buttons sit under the sheet, so that no scrolling can hide them. */
export const OfferSheet = ({ offer, secondsLeft }) => {
	const { colours } = useTheme();
	const paddingBottom = useSafeAreaInsets().bottom;
	const bar = {
		paddingBottom,
		backgroundColor: colours.card,
		borderColor: colours.border,
	};

	return (
		<View role="dialog" aria-modal aria-label="Offer" style={StyleSheet.absoluteFill}>
			<View style={[StyleSheet.absoluteFill, SCRIM]} />
			<View style={styles.fill}>
				<Sheet label="Offer details" maxShare={0.78}>
					<LastJobNotice />
					<Headline offer={offer} />
					<WorkAlerts work={offer} />
					<OfferMap offer={offer} />
					<Stops work={offer} />
					<Divider />
					<WorkFacts work={offer} />
				</Sheet>
			</View>
			<View style={[COLUMN, styles.bar, bar]}>
				<OfferAnswers offer={offer} secondsLeft={secondsLeft} style={styles.buttons} />
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	fill: { flex: 1 },
	map: { borderRadius: RADIUS.button },
	payout: { alignItems: "flex-end" },
	bar: { borderTopWidth: 1 },
	buttons: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
