import { OFFER_LIFE_MS, SECOND_MS } from "@towtruck/common";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";
import { Text } from "../../../components";
import { useTheme } from "../../../theme";
import { countOf } from "../words";

const FULL_SECONDS = OFFER_LIFE_MS / SECOND_MS;
const URGENT_SECONDS = 10;

/** It steps once a second with no animation, so Reduce Motion changes nothing. */
export const Countdown = ({ secondsLeft }) => {
	const { colours, ink } = useTheme();
	const seconds = Math.min(secondsLeft, FULL_SECONDS);
	const tone = seconds <= URGENT_SECONDS ? "red" : "blue";
	return (
		<View accessible role="timer" aria-label={`${countOf(seconds, "second")} left`}>
			<Circle
				animated={false}
				progress={seconds / FULL_SECONDS}
				size={54}
				thickness={5}
				borderWidth={0}
				color={ink(tone)}
				unfilledColor={colours.border}
			/>
			<View style={[StyleSheet.absoluteFill, styles.centre]}>
				<Text variant="row" colour={tone} allowFontScaling={false}>
					{seconds}
				</Text>
			</View>
		</View>
	);
};

const styles = StyleSheet.create({
	centre: { alignItems: "center", justifyContent: "center" },
});
