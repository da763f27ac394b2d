import { Screen } from "../../components";

export const TrackingScreen = () => <Screen title="Tracking" />;
