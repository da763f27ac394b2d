import { Image, StyleSheet, View } from "react-native";
import MARK from "../../../assets/mark.png";
import { Badge, Stack, Text } from "../../../components/basics";
import { RADIUS, useTheme } from "../../../theme";

export const Brand = () => {
	const { colours, tint } = useTheme();
	return (
		<Stack style={styles.brand}>
			<View aria-hidden style={[styles.ring, tint("blue")]}>
				<Image source={MARK} style={[styles.mark, { backgroundColor: colours.action }]} />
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
	mark: { width: 76, height: 76, borderRadius: RADIUS.pill },
	ring: { padding: 10, borderRadius: RADIUS.pill, borderWidth: 1 },
});
