import { Screen } from "../../components";

export const DriverHomeScreen = () => <Screen title="DriverHome" />;
