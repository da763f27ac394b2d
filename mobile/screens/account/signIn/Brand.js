import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Badge, Stack, Text } from "../../../components";
import { RADIUS, useTheme } from "../../../theme";

export const Brand = () => {
	const { colours, tint } = useTheme();
	return (
		<Stack style={styles.brand}>
			<View aria-hidden style={[styles.ring, tint("blue")]}>
				<Svg
					width={76}
					height={76}
					viewBox="0 0 76 76"
					fill="none"
					stroke={colours.onAction}
					strokeWidth={2.6}
					strokeLinecap="round"
					strokeLinejoin="round"
				>
					<Circle cx={38} cy={38} r={38} fill={colours.action} stroke="none" />
					<Path d="M17 48v-8h24V28h9l8 11v9zM47 33v6h10M35 40 21 23v8a2.5 2.5 0 1 1-3 2" />
					<Circle cx={27} cy={49} r={4.5} fill={colours.action} />
					<Circle cx={49} cy={49} r={4.5} fill={colours.action} />
				</Svg>
			</View>
			<Text variant="hero" role="heading" isCentred>
				Tow Truck
			</Text>
			<Badge icon="time-outline" label="Fixed prices, day and night" />
		</Stack>
	);
};

const styles = StyleSheet.create({
	brand: { alignItems: "center" },
	ring: { padding: 10, borderRadius: RADIUS.pill, borderWidth: 1 },
});
