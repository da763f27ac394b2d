import { ToggleRow, useAction } from "../../../components";
import { showError } from "../../../stores/toast";
import { setNextJobs } from "../../../stores/waiting";

export const NextJobsSwitch = ({ account }) => {
	const saving = useAction(setNextJobs, { onError: showError });
	return (
		<ToggleRow
			icon="play-skip-forward-outline"
			title="Next jobs"
			detail="Offers while you finish a job. Missing one costs nothing"
			value={account.takes_next_jobs}
			isDisabled={saving.isBusy}
			onChange={saving.run}
		/>
	);
};
