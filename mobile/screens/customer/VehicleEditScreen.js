import { Screen } from "../../components";

export const VehicleEditScreen = () => <Screen title="VehicleEdit" />;
