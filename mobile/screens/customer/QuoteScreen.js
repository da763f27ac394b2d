import { Screen } from "../../components";

export const QuoteScreen = () => <Screen title="Quote" />;
