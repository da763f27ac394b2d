import { SERVICES, formatMoney } from "@towtruck/common";
import { Notice, askToConfirm, useAction } from "../../../components";
import { closeNextJob, isStillTheirs, useNextJob } from "../../../stores/nextJob";
import { showError } from "../../../stores/toast";
import { handBackNextJob } from "../../../stores/waiting";

const confirmHandingBack = async job => {
	const isSure = await askToConfirm({
		title: "Hand back your next job?",
		message: "It goes to another driver. The job in hand stays yours.",
		confirmLabel: "Yes, hand it back",
		cancelLabel: "Keep it",
		isDanger: true,
	});
	if (isSure) await handBackNextJob(job);
};

/** The job that waits behind the one in hand, or word that it has gone. */
export const NextJob = () => {
	const { job, isClosed } = useNextJob();
	const handingBack = useAction(confirmHandingBack, { onError: showError });
	if (!job || isClosed) return null;
	if (!isStillTheirs(job)) {
		return (
			<Notice
				tone="amber"
				title={`Your next job ${job.status === "cancelled" ? "was cancelled" : "is no longer yours"}`}
				message={`Do not drive on to ${job.pickup_address}.`}
				action={{ label: "Got it", onPress: closeNextJob }}
			/>
		);
	}
	return (
		<Notice
			icon="play-skip-forward-outline"
			title={`Next: ${SERVICES[job.service].label}, ${formatMoney(job.payout, job.currency)}`}
			message={`${job.pickup_address}. It opens when you finish this job.`}
			action={{
				label: "Hand it back",
				kind: "link",
				isBusy: handingBack.isBusy,
				onPress: () => handingBack.run(job),
			}}
		/>
	);
};
