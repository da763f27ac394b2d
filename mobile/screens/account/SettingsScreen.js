import { Screen } from "../../components";

export const SettingsScreen = () => <Screen title="Settings" />;
