import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useTheme } from "../theme";
import { Touchable } from "./Touchable";

/** With `onPress` the whole card is one button, which `label` names. */
export const Card = ({ tone, label, onPress, style, ...props }) => {
	const { surface, tint } = useTheme();
	const look = [styles.card, tone ? tint(tone) : surface, style];
	if (!onPress) return <View style={look} {...props} />;
	return (
		<Touchable
			label={label}
			onPress={onPress}
			pressedScale={0.98}
			style={look}
			{...props}
		/>
	);
};

export const Divider = () => (
	<View style={{ height: 1, backgroundColor: useTheme().colours.border }} />
);

const styles = StyleSheet.create({
	card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});
