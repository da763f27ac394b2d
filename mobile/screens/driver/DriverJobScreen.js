import { Screen } from "../../components";

export const DriverJobScreen = () => <Screen title="DriverJob" />;
