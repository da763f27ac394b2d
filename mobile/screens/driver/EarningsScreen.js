import { Screen } from "../../components";

export const EarningsScreen = () => <Screen title="Earnings" />;
