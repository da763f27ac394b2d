import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useTheme } from "../theme";
import { Card, Divider } from "./Card";
import { Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const RowGroup = ({ children, style, ...props }) => (
	<Card style={[styles.group, style]} {...props}>
		{Children.toArray(children).map((row, index) => (
			<Fragment key={row.key}>
				{index > 0 && <Divider />}
				{row}
			</Fragment>
		))}
	</Card>
);

/** With `onPress` it is a button with a chevron, which `trailing` replaces. */
export const Row = ({
	icon,
	tone,
	title,
	warning,
	detail,
	value,
	trailing,
	onPress,
	style,
	...props
}) => {
	const content = (
		<>
			{icon && <IconTile name={icon} tone={tone} />}
			<View style={styles.words}>
				<Text variant="row">{title}</Text>
				{Boolean(warning) && (
					<Text variant="strong" colour="amber">
						{warning}
					</Text>
				)}
				{Boolean(detail) && <Text variant="caption">{detail}</Text>}
			</View>
			{value != null && (
				<Text colour="quiet" style={styles.value}>
					{value}
				</Text>
			)}
			{trailing ?? (onPress && <Icon name="chevron-forward" size={18} colour="quiet" />)}
		</>
	);
	if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
	return (
		<Touchable
			label={[title, warning, detail, value].filter(Boolean).join(", ")}
			onPress={onPress}
			pressedScale={0.99}
			style={[styles.row, style]}
			{...props}
		>
			{content}
		</Touchable>
	);
};

/** The whole row is the switch, so that it is as easy to hit as a button. */
export const ToggleRow = ({ value, onChange, ...props }) => {
	const { colours } = useTheme();
	const track = {
		backgroundColor: value ? colours.action : colours.outline,
		alignItems: value ? "flex-end" : "flex-start",
		opacity: props.isDisabled ? 0.4 : 1,
	};
	return (
		<Row
			role="switch"
			aria-checked={Boolean(value)}
			onPress={() => onChange(!value)}
			trailing={
				<View style={[styles.track, track]}>
					<View style={[styles.thumb, { backgroundColor: colours.onAction }]} />
				</View>
			}
			{...props}
		/>
	);
};

const styles = StyleSheet.create({
	group: { padding: 0, gap: 0 },
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		minHeight: 56,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
	},
	words: { flex: 1, gap: 2 },
	value: { maxWidth: "50%", textAlign: "right" },
	track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
	thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
