import { isWorking } from "../../stores/reporting";
import { JobEnding } from "./job/JobEnding";
import { JobUnderway } from "./job/JobUnderway";

/** `job` already shows the taps that are still on their way to the server. */
export const DriverJobScreen = props =>
	isWorking(props.job) ? <JobUnderway {...props} /> : <JobEnding {...props} />;
