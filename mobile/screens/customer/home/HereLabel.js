import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Text, Icon } from "../../../components";
import { Touchable } from "../../../components/Touchable";
import { usePlace } from "../../../stores/geo";
import { isRough } from "../../../stores/here";
import { SPACE } from "../../../theme";

const describe = (pickup, label, isLocating) => {
	if (!pickup) return isLocating ? "Finding your location…" : "Search for the place";
	if (isRough(pickup)) return label ? `Somewhere near ${label}` : "Your rough location";
	return pickup.address ?? label ?? "The pin on the map";
};

/** The pickup that a tile will start from, and the way to another. */
export const HereLabel = ({ pickup, isLocating }) => {
	const navigation = useNavigation();
	const label = describe(pickup, usePlace(pickup).data?.label, isLocating);
	return (
		<Touchable
			label={`Help at: ${label}`}
			pressedScale={0.99}
			onPress={() => navigation.navigate("PlaceSearch", { end: "pickup", near: pickup })}
			style={styles.line}
		>
			<Icon name="location" size={18} colour="blue" />
			<Text colour="quiet" style={styles.words}>
				{label}
			</Text>
			<Icon name="search-outline" size={18} colour="blue" />
		</Touchable>
	);
};

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
	words: { flex: 1 },
});
