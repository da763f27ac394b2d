import { useNavigation } from "@react-navigation/native";
import { Row, RowGroup } from "../../../components";
import { useUnreadCount } from "../../../stores/chat";
import { countOf } from "../../driver/words";

/** Nothing, unless the job's chat has messages that have not been seen. */
export const UnreadRow = () => {
	const navigation = useNavigation();
	const count = useUnreadCount();
	return (
		count > 0 && (
			<RowGroup tone="blue">
				<Row
					icon="chatbubble-outline"
					title={countOf(count, "new message")}
					onPress={() => navigation.navigate("Chat")}
				/>
			</RowGroup>
		)
	);
};
