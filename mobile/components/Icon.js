import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { RADIUS, useTheme } from "../theme";

export const Icon = ({ name, size = 20, colour = "text" }) => (
	<Ionicons name={name} size={size} color={useTheme().ink(colour)} aria-hidden />
);

/** An icon on its tone's tint: a rounded square in rows, or a disc. */
export const IconTile = ({ name, tone = "blue", size = 40, isRound }) => {
	const { tint } = useTheme();
	const borderRadius = isRound ? RADIUS.pill : RADIUS.tile;
	return (
		<View style={[styles.tile, tint(tone), { width: size, height: size, borderRadius }]}>
			<Icon name={name} size={size / 2} colour={tone} />
		</View>
	);
};

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center", borderWidth: 1 },
});
