import { Notice, formatCountdown, useAction } from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { showError } from "../../../stores/toast";
import { confirmStillComing } from "../../../stores/waiting";

const Question = ({ job }) => {
	const secondsLeft = useCountdown(job.stall_answer_by);
	const answering = useAction(() => confirmStillComing(job), { onError: showError });
	const when = secondsLeft > 0 ? `within ${formatCountdown(secondsLeft)}` : "now";
	return (
		<Notice
			tone="amber"
			title="Are you still coming?"
			message={`We have not seen you move for 5 minutes. Answer ${when}, or the job may go to another driver.`}
			action={{
				label: "Yes, I am coming",
				isBusy: answering.isBusy,
				onPress: answering.run,
			}}
		/>
	);
};

export const StillComing = ({ job }) =>
	Boolean(job.stall_answer_by) && <Question job={job} />;
