import { Screen } from "../../components";

export const JobDetailScreen = () => <Screen title="JobDetail" />;
