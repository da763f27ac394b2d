import { Screen } from "../../components";

export const NoDriversScreen = () => <Screen title="NoDrivers" />;
