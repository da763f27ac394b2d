import { Screen } from "../../components";

export const VehiclesScreen = () => <Screen title="Vehicles" />;
