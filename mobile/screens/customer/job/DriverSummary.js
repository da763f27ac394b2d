import { TRUCKS } from "@towtruck/common";
import { StyleSheet, View } from "react-native";
import { Avatar, Inline, RatingSummary, Text } from "../../../components";
import { SPACE, useTheme } from "../../../theme";

export const DriverSummary = ({ driver }) => {
	const { colours } = useTheme();
	return (
		<Inline isWrapping>
			<Avatar name={driver.name} url={driver.portrait_url} size={56} />
			<View style={styles.words}>
				<Text variant="row">{driver.name}</Text>
				<RatingSummary average={driver.rating_avg} count={driver.rating_count} />
				<Text variant="caption">
					{TRUCKS[driver.truck_type].label} · {driver.truck_model}
				</Text>
			</View>
			<View
				style={[
					styles.plate,
					{ borderColor: colours.outline, backgroundColor: colours.inset },
				]}
			>
				<Text variant="row">{driver.truck_plate}</Text>
			</View>
		</Inline>
	);
};

const styles = StyleSheet.create({
	words: { flexGrow: 1, flexBasis: 120, gap: 2 },
	plate: {
		paddingHorizontal: SPACE.sm,
		paddingVertical: SPACE.xs,
		borderWidth: 1.5,
		borderRadius: SPACE.sm,
	},
});
