import { Screen } from "../../components";

export const HistoryScreen = () => <Screen title="History" />;
