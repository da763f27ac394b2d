import { SERVICES, formatMoney } from "@towtruck/common";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Inline, Text, formatKm, useNewScene } from "../../../components";
import { Stops, WorkAlerts, WorkFacts } from "../../../components/WorkDetails";
import { COLUMN, SPACE, useTheme } from "../../../theme";
import { OfferAnswers } from "./OfferAnswers";

const DETAILS_SHARE = 0.18;

/** It sits above the job in hand, whose own button stays where the driver's thumb is. */
export const NextOfferBar = ({ offer, secondsLeft }) => {
	const { colours } = useTheme();
	const { top } = useSafeAreaInsets();
	const maxHeight = useWindowDimensions().height * DETAILS_SHARE;
	useNewScene();
	return (
		<View
			role="region"
			aria-label="Offer of a next job"
			aria-live="polite"
			style={[
				styles.bar,
				{ paddingTop: top, backgroundColor: colours.card, borderColor: colours.action },
			]}
		>
			<View style={[COLUMN, styles.content]}>
				<Inline gap="sm">
					<View style={styles.words}>
						<Text variant="row" role="heading">
							Next job: {SERVICES[offer.service].label}
						</Text>
						<Text variant="caption">
							{formatKm(offer.pickup_distance_km)} from where you finish
						</Text>
					</View>
					<Text variant="price" colour="green">
						{formatMoney(offer.payout, offer.currency)}
					</Text>
				</Inline>
				<ScrollView
					tabIndex={0}
					style={{ maxHeight }}
					contentContainerStyle={styles.details}
				>
					<WorkAlerts work={offer} />
					<Stops work={offer} />
					<WorkFacts work={offer} />
				</ScrollView>
				<OfferAnswers offer={offer} secondsLeft={secondsLeft} isCompact />
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	bar: { borderBottomWidth: 3 },
	content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
	words: { flex: 1 },
	details: { gap: SPACE.sm },
});
