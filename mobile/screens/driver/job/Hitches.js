import { MINUTE_MS, NO_SHOW_WAIT_MS, describeCorrection, isTow } from "@towtruck/common";
import { format } from "date-fns/format";
import {
	Button,
	Notice,
	askToConfirm,
	formatCountdown,
	useAction,
} from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { showError } from "../../../stores/toast";
import {
	endAsNoShow,
	reportDropOffClosed,
	warnAbsentCustomer,
} from "../../../stores/underway";

const useConfirmed = (question, action) =>
	useAction(async job => (await askToConfirm(question)) && action(job), {
		onError: showError,
	});

const NOBODY_THERE = {
	title: "Is nobody there?",
	message: `Try calling first. The customer is warned now, and after ${NO_SHOW_WAIT_MS / MINUTE_MS} minutes you can end the job, with your share of the cancel fee.`,
	confirmLabel: "Warn them and wait",
};

const LEAVE = {
	title: "End the job?",
	message: "It counts as the customer's late cancellation, and no other truck is sent.",
	confirmLabel: "End the job",
	isDanger: true,
};

const CLOSED = {
	title: "Is the drop-off closed?",
	message: "The customer is asked to choose another.",
	confirmLabel: "Tell the customer",
};

const NoShowWait = ({ job }) => {
	const secondsLeft = useCountdown(job.no_show_from);
	const leaving = useConfirmed(LEAVE, endAsNoShow);
	return (
		<Notice
			tone="amber"
			icon="hourglass-outline"
			title={
				secondsLeft > 0
					? `Waiting for the customer: ${formatCountdown(secondsLeft)}`
					: "You have waited long enough"
			}
			message="They have been warned. If they turn up, carry on as usual."
			action={
				secondsLeft === 0 && {
					label: "Nobody came",
					isBusy: leaving.isBusy,
					onPress: () => leaving.run(job),
				}
			}
		/>
	);
};

const ClosedDropOff = ({ job: { onward } }) =>
	onward ? (
		<Notice
			title={`The customer wants to go on to ${onward.drop_address}`}
			message="Keep the vehicle loaded, and finish this job here. The next is offered to you first."
		/>
	) : (
		<Notice
			tone="amber"
			title="The customer knows that it is closed"
			message="A new drop-off will show here. If you agree to leave the vehicle, tap Delivered."
		/>
	);

/** What has changed since the offer, or is being waited for. */
export const HitchNotices = ({ job }) => (
	<>
		{job.correction && (
			<Notice
				icon="create-outline"
				title={describeCorrection(job.correction)}
				message={`At ${format(job.correction.at, "HH:mm")}. This screen is up to date.`}
			/>
		)}
		{job.status === "arrived" && job.no_show_from && <NoShowWait job={job} />}
		{job.drop_closed_at && <ClosedDropOff job={job} />}
	</>
);

const Report = ({ job, label, question, action }) => {
	const { run, isBusy } = useConfirmed(question, action);
	return (
		<Button label={label} kind="secondary" isBusy={isBusy} onPress={() => run(job)} />
	);
};

/** The one thing that may be wrong at the place where the truck is now. */
export const HitchButton = ({ job }) => {
	if (job.status === "arrived" && !job.no_show_from) {
		return (
			<Report
				job={job}
				label="Nobody there"
				question={NOBODY_THERE}
				action={warnAbsentCustomer}
			/>
		);
	}
	const mayBeClosed = job.status === "in_progress" && isTow(job) && !job.drop_closed_at;
	return (
		mayBeClosed && (
			<Report
				job={job}
				label="The drop-off is closed"
				question={CLOSED}
				action={reportDropOffClosed}
			/>
		)
	);
};
