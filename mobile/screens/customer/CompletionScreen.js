import { Screen } from "../../components";

export const CompletionScreen = () => <Screen title="Completion" />;
