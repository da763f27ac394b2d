import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../../components";
import { useChat } from "../../../stores/chat";

/** The company's latest word to a customer who has no driver to chat with. */
export const OperatorMessage = () => {
	const navigation = useNavigation();
	const message = useChat(({ messages }) =>
		messages.findLast(({ sender_role }) => sender_role === "operator"),
	);
	return (
		Boolean(message) && (
			<Notice
				tone="violet"
				icon="chatbubble-outline"
				title="From the operator"
				message={message.body}
				action={{ label: "Reply", onPress: () => navigation.navigate("Chat") }}
			/>
		)
	);
};
