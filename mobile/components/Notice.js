import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useTheme } from "../theme";
import { Button } from "./Button";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";

const ICONS = {
	green: "checkmark-circle-outline",
	amber: "warning-outline",
	red: "alert-circle-outline",
};

/** A tinted message. `action` holds Button props. */
export const Notice = ({
	tone = "blue",
	icon,
	title,
	message,
	action,
	style,
	children,
}) => {
	const { tint } = useTheme();
	return (
		<View
			role={tone === "red" ? "alert" : "status"}
			style={[styles.notice, tint(tone), style]}
		>
			<Inline gap="sm" style={styles.head}>
				<Icon name={icon ?? ICONS[tone] ?? "information-circle-outline"} colour={tone} />
				<View style={styles.words}>
					{Boolean(title) && (
						<Text variant="strong" colour={tone}>
							{title}
						</Text>
					)}
					{Boolean(message) && <Text>{message}</Text>}
				</View>
			</Inline>
			{children}
			{action && <Button kind="secondary" isCompact {...action} />}
		</View>
	);
};

/** Nothing without an error; otherwise its message, and "Try again" if there is `onRetry`. */
export const ErrorNotice = ({ error, onRetry }) =>
	error ? (
		<Notice
			tone="red"
			message={error.message}
			action={onRetry && { label: "Try again", onPress: onRetry }}
		/>
	) : null;

const styles = StyleSheet.create({
	notice: {
		gap: SPACE.md,
		padding: SPACE.md,
		borderRadius: RADIUS.input,
		borderWidth: 1,
	},
	head: { alignItems: "flex-start" },
	words: { flex: 1, gap: 2 },
});
