import { Screen } from "../../components";

export const CardsScreen = () => <Screen title="Cards" />;
