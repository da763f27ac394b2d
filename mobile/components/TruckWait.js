import { useAction } from "@towtruck/client";
import { useCountdown } from "../stores/clock";
import { showError } from "../stores/toast";
import { letTruckGo } from "../stores/underway";
import { formatCountdown } from "./format";
import { Notice } from "./Notice";

/** Counts down the truck's wait for the tow that follows `job`, which either side may end. */
export const TruckWait = ({ job, title, message, leaveLabel }) => {
	const secondsLeft = useCountdown(job.truck_waits_until);
	const leaving = useAction(() => letTruckGo(job), { onError: showError });
	return (
		secondsLeft > 0 && (
			<Notice
				icon="hourglass-outline"
				title={`${title}: ${formatCountdown(secondsLeft)}`}
				message={message}
				action={{ label: leaveLabel, isBusy: leaving.isBusy, onPress: leaving.run }}
			/>
		)
	);
};
