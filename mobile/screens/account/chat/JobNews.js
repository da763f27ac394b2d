import { useNavigation } from "@react-navigation/native";
import { Notice } from "../../../components";

const newsOf = (job, isDriver) =>
	({
		searching: isDriver
			? ["amber", "This job is no longer yours"]
			: job.has_lost_driver && [
					"amber",
					"Your driver could not come. We are finding another.",
				],
		arrived: !isDriver && ["green", "Your truck has arrived"],
		no_driver: ["amber", "No driver could take the job"],
		completed: ["green", "The job is complete"],
		cancelled: ["red", "The job was cancelled"],
	})[job.status];

/** What has happened on the job's own screen, which the chat covers. */
export const JobNews = ({ job, isDriver }) => {
	const navigation = useNavigation();
	const [tone, title] = newsOf(job, isDriver) || [];
	const action = { label: "See the job", onPress: navigation.goBack };
	return title && <Notice tone={tone} title={title} action={action} />;
};
