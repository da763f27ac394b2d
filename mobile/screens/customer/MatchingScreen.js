import { Screen } from "../../components";

export const MatchingScreen = () => <Screen title="Matching" />;
