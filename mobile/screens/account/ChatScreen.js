import { Screen } from "../../components";

export const ChatScreen = () => <Screen title="Chat" />;
