import { Screen } from "../../components";

export const PlaceSearchScreen = () => <Screen title="PlaceSearch" />;
