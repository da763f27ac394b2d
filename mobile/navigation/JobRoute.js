import { CompletionScreen } from "../screens/customer/CompletionScreen";
import { MatchingScreen } from "../screens/customer/MatchingScreen";
import { NoDriversScreen } from "../screens/customer/NoDriversScreen";
import { TrackingScreen } from "../screens/customer/TrackingScreen";
import { useJob } from "../stores/currentJob";

const SCREEN_BY_STATUS = {
	searching: MatchingScreen,
	no_driver: NoDriversScreen,
	completed: CompletionScreen,
	cancelled: CompletionScreen,
};

/** The customer's one route for a job, whose status picks the screen. */
export const JobRoute = props => {
	const job = useJob();
	if (!job) return null;
	const StatusScreen = SCREEN_BY_STATUS[job.status] ?? TrackingScreen;
	return <StatusScreen job={job} {...props} />;
};
