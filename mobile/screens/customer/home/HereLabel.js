import { StyleSheet } from "react-native";
import { Icon, Inline, Text } from "../../../components";
import { usePlace } from "../../../stores/geo";

export const HereLabel = ({ point }) => {
	const { data } = usePlace(point);
	return (
		<Inline gap="sm">
			<Icon name="location" size={18} colour="blue" />
			<Text colour="quiet" style={styles.words}>
				{point ? (data?.label ?? "Your location") : "Finding your location…"}
			</Text>
		</Inline>
	);
};

const styles = StyleSheet.create({ words: { flex: 1 } });
