import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, Inline } from "../../../components";
import { useUnreadCount } from "../../../stores/chat";
import { dial } from "../../../stores/dial";
import { SPACE } from "../../../theme";
import { ShareDialog } from "./ShareDialog";

const Action = props => (
	<Button kind="secondary" isCompact style={styles.action} {...props} />
);

export const JobActions = ({ job, onOpenChat }) => {
	const unread = useUnreadCount();
	const [isSharing, setIsSharing] = useState(false);
	const phone = job.driver?.phone;
	return (
		<Inline gap="sm" isWrapping style={styles.row}>
			<Action
				label={unread > 0 ? `Message, ${unread} new` : "Message"}
				icon="chatbubble-outline"
				kind={unread > 0 ? "main" : "secondary"}
				onPress={onOpenChat}
			/>
			{phone && <Action label="Call" icon="call-outline" onPress={() => dial(phone)} />}
			<Action label="Share" icon="share-outline" onPress={() => setIsSharing(true)} />
			{isSharing && <ShareDialog job={job} onClose={() => setIsSharing(false)} />}
		</Inline>
	);
};

const styles = StyleSheet.create({
	row: { alignItems: "stretch" },
	action: {
		flexGrow: 1,
		minWidth: 84,
		flexDirection: "column",
		gap: 2,
		paddingHorizontal: SPACE.xs,
	},
});
