import { Screen } from "../../components";

export const HomeScreen = () => <Screen title="Home" />;
