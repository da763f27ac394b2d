import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useTheme } from "../theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const Badge = ({ label, icon, tone = "blue", style }) => (
	<View style={[styles.badge, useTheme().tint(tone), style]}>
		{icon && <Icon name={icon} size={14} colour={tone} />}
		<Text variant="tag" colour={tone} style={styles.label}>
			{label}
		</Text>
	</View>
);

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		maxWidth: "100%",
		paddingHorizontal: 10,
		paddingVertical: 5,
		borderRadius: RADIUS.pill,
		borderWidth: 1,
	},
	label: { flexShrink: 1 },
});
