import { Screen } from "../../components";

export const DriverOnboardingScreen = () => <Screen title="DriverOnboarding" />;
