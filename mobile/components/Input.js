import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { RADIUS, SIZE, SPACE, useTheme } from "../theme";
import { Field } from "./Field";
import { Icon } from "./Icon";

/** `onChange` gets the text. Other props go to the TextInput. */
export const Input = ({
	label,
	isLabelHidden,
	icon,
	hint,
	error,
	value,
	onChange,
	onFocus,
	onBlur,
	trailing,
	style,
	...props
}) => {
	const { colours, ink, scheme } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	const edge = (error && "red") || (isFocused ? "action" : "outline");
	const trackFocus = (hasFocus, listener) => event => {
		setIsFocused(hasFocus);
		listener?.(event);
	};

	return (
		<Field label={!isLabelHidden && label} hint={hint} error={error} style={style}>
			<View
				style={[styles.box, { backgroundColor: colours.input, borderColor: ink(edge) }]}
			>
				{icon && <Icon name={icon} colour={isFocused ? "blue" : "quiet"} />}
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					value={String(value ?? "")}
					onChangeText={onChange}
					onFocus={trackFocus(true, onFocus)}
					onBlur={trackFocus(false, onBlur)}
					placeholderTextColor={colours.label}
					keyboardAppearance={scheme}
					style={[styles.text, props.multiline && styles.lines, { color: colours.text }]}
					{...props}
				/>
				{trailing}
			</View>
		</Field>
	);
};

const styles = StyleSheet.create({
	box: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.input,
		borderWidth: 1.5,
	},
	// Safari zooms the page when a field's text is under 16 px.
	text: {
		flex: 1,
		minWidth: 0,
		minHeight: SIZE.target,
		paddingVertical: SPACE.md,
		fontSize: 16,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	lines: { minHeight: 88, textAlignVertical: "top" },
});
