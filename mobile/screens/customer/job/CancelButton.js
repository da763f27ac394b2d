import { cancelFeeAt, formatMoney, hasDriver } from "@towtruck/common";
import { Button, askToConfirm, useAction } from "../../../components";
import { serverNow } from "../../../stores/clock";
import { cancelJob } from "../../../stores/jobs";
import { showError } from "../../../stores/toast";

const askAbout = (job, fee) => {
	const cost = formatMoney(fee, job.currency);
	const how =
		job.payment_method === "card" ? "taken from your card" : "added to your next job";
	return askToConfirm({
		title: "Cancel this job?",
		message:
			fee > 0 ? `A cancel fee of ${cost} will be ${how}.` : "Cancelling now is free.",
		confirmLabel: fee > 0 ? `Cancel and pay ${cost}` : "Yes, cancel",
		cancelLabel: "Keep the job",
		isDanger: true,
	});
};

/** The fee is shown first. If it has risen by the time of the answer, it is shown again. */
const cancelAtFee = async (job, fee) => {
	const isWorthAsking = hasDriver(job) || fee > 0;
	if (isWorthAsking && !(await askAbout(job, fee))) return;
	await cancelJob(job, fee).catch(error => {
		if (error.code !== "fee_changed") throw error;
		return cancelAtFee(job, error.details.fee);
	});
};

export const CancelButton = ({ job, ...props }) => {
	const { run, isBusy } = useAction(
		() => cancelAtFee(job, cancelFeeAt(job, serverNow())),
		{ onError: showError },
	);
	return <Button kind="danger" isBusy={isBusy} onPress={run} {...props} />;
};
