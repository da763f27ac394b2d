import { format } from "date-fns/format";
import { StyleSheet, View } from "react-native";
import { Button, Text } from "../../../components";
import { sendMessages } from "../../../stores/chat";
import { RADIUS, SPACE, useTheme } from "../../../theme";

const stateOf = ({ at, error, sender_role }) => {
	if (sender_role === "operator") return `Operator · ${format(at, "HH:mm")}`;
	if (at) return format(at, "HH:mm");
	return error ? `Not sent. ${error.message}` : "Sending…";
};

export const Bubble = ({ message, isMine, children }) => {
	const { colours, surface } = useTheme();
	return (
		<View style={[styles.line, { alignItems: isMine ? "flex-end" : "flex-start" }]}>
			<View
				style={[isMine ? { backgroundColor: colours.action } : surface, styles.bubble]}
			>
				<Text colour={isMine ? "onAction" : "text"} selectable>
					{message.body}
				</Text>
			</View>
			<Text variant="caption" colour={message.error ? "red" : "quiet"}>
				{stateOf(message)}
			</Text>
			{message.error?.isRetryable && (
				<Button kind="link" isCompact label="Send again" onPress={sendMessages} />
			)}
			{children}
		</View>
	);
};

const styles = StyleSheet.create({
	line: { gap: 2 },
	bubble: {
		maxWidth: "85%",
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.button,
	},
});
