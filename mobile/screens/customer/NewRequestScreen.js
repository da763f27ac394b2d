import { Screen } from "../../components";

export const NewRequestScreen = () => <Screen title="NewRequest" />;
