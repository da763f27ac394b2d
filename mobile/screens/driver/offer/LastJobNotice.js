import { Notice } from "../../../components";
import { useJob } from "../../../stores/currentJob";

const titleOf = job => {
	if (!job.driver_id) return "Your last job went to another driver";
	return job.status === "cancelled" && "Your last job was cancelled";
};

/** An offer can come at once after bad news, and would cover it. */
export const LastJobNotice = () => {
	const job = useJob();
	const title = job && titleOf(job);
	return title && <Notice tone="red" title={title} message="This offer is a new one." />;
};
