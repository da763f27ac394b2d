import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS, SIZE, SPACE, useTheme } from "../theme";
import { Icon } from "./Icon";
import { useIsResting } from "./rest";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const looksOf = ({ colours, tint }) => {
	const grey = { backgroundColor: colours.inset, borderColor: colours.border };
	return {
		main: [{ backgroundColor: colours.action, borderColor: colours.action }, "onAction"],
		secondary: [grey, "text"],
		danger: [tint("red"), "red"],
		link: [{ borderWidth: 0, minHeight: SIZE.target }, "blue"],
		disabled: [grey, "quiet"],
	};
};

/** `kind` is "main", "secondary", "danger" or "link". It rests when its `meaning` changes. */
export const Button = ({
	label,
	spokenLabel = label,
	meaning = label,
	kind = "main",
	icon,
	isBusy,
	isDisabled,
	isCompact,
	onPress,
	style,
}) => {
	const theme = useTheme();
	const isResting = useIsResting(meaning);
	const looks = looksOf(theme);
	const [box] = looks[isDisabled && kind !== "link" ? "disabled" : kind];
	const [, colour] = looks[isDisabled ? "disabled" : kind];
	return (
		<Touchable
			label={spokenLabel}
			aria-busy={Boolean(isBusy)}
			isDisabled={isDisabled || isBusy || isResting}
			onPress={() => onPress()}
			style={[styles.button, isCompact && styles.compact, box, style]}
		>
			{isBusy ? (
				<ActivityIndicator color={theme.ink(colour)} aria-hidden />
			) : (
				<>
					{icon && <Icon name={icon} colour={colour} />}
					<Text
						variant={isCompact ? "strong" : "row"}
						colour={colour}
						isCentred
						style={styles.label}
					>
						{label}
					</Text>
				</>
			)}
		</Touchable>
	);
};

/** A round one floats over the map. `count` shows a number on its corner. */
export const IconButton = ({
	icon,
	label,
	colour,
	isFloating,
	count,
	style,
	...props
}) => {
	const { colours, surface } = useTheme();
	const look = isFloating
		? [surface, { borderRadius: RADIUS.pill }]
		: { backgroundColor: colours.inset, borderColor: colours.border };
	return (
		<Touchable
			label={count ? `${label}, ${count} new` : label}
			style={[styles.iconButton, look, style]}
			{...props}
		>
			<Icon name={icon} size={22} colour={props.isDisabled ? "outline" : colour} />
			{count > 0 && (
				<Text
					variant="tag"
					colour="onAction"
					style={[styles.count, { backgroundColor: colours.action }]}
				>
					{count}
				</Text>
			)}
		</Touchable>
	);
};

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.sm,
		minHeight: SIZE.control,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.button,
		borderWidth: 1,
	},
	compact: { minHeight: SIZE.target, paddingHorizontal: SPACE.md },
	label: { flexShrink: 1 },
	iconButton: {
		width: SIZE.target,
		height: SIZE.target,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.input,
		borderWidth: 1,
	},
	count: {
		position: "absolute",
		top: -6,
		right: -6,
		minWidth: 20,
		paddingHorizontal: 5,
		paddingVertical: 2,
		borderRadius: 10,
		overflow: "hidden",
		textAlign: "center",
	},
});
