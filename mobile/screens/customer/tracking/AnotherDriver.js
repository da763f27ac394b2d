import { canAskForAnother } from "@towtruck/common";
import { Notice, askToConfirm, useAction } from "../../../components";
import { showError } from "../../../stores/toast";
import { askForAnotherDriver } from "../../../stores/waiting";

const noticeOf = job => {
	if (job.driver_is_finishing) {
		return {
			icon: "time-outline",
			message:
				"They come straight to you afterwards, and their truck appears on the map then.",
		};
	}
	return {
		tone: "amber",
		title: "Your driver has not moved for a while",
		message: job.stall_answer_by
			? "We have asked whether they are still coming. With no answer, we send another truck as soon as there is one."
			: "They say that they are still coming.",
	};
};

const confirmAsking = async job => {
	const isSure = await askToConfirm({
		title: "Look for another driver?",
		message:
			"It is free, and the price stays. You give up this driver, and the next may not be sooner.",
		confirmLabel: "Yes, look for another",
		cancelLabel: "Keep waiting",
	});
	if (isSure) await askForAnotherDriver(job);
};

/** Says why the truck is not on its way, and offers a way out. */
export const AnotherDriver = ({ job }) => {
	const asking = useAction(confirmAsking, { onError: showError });
	return (
		canAskForAnother(job) && (
			<Notice
				{...noticeOf(job)}
				action={{
					label: "Find another driver",
					isBusy: asking.isBusy,
					onPress: () => asking.run(job),
				}}
			/>
		)
	);
};
