import { SERVICES, accountOf, chargeLinesOf, formatMoney } from "@towtruck/common";
import { Button, Card, EmptyState, Fact, Screen } from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { dismissJob } from "../../../stores/currentJob";
import { useTapQueue } from "../../../stores/tapQueue";
import { SHARE_WORDS } from "../../customer/job/Charges";
import { TapNotices } from "./TapNotices";
import { WaitingForTow } from "./WaitingForTow";

const completionMessage = job => {
	if (job.cash_collected === false) {
		return "The cash is reported as not collected. You are credited when the customer pays.";
	}
	const { state } = accountOf(job);
	if (state === "owed") {
		return "The customer's card could not be charged. Take no cash: you are credited when they pay the company.";
	}
	if (state === "waived") return SHARE_WORDS.waived;
	if (job.needs_tow) return "The customer can now request a tow, as a separate job.";
	return job.payment_method === "card"
		? "The customer pays by card, so there is nothing to collect."
		: "Keep the cash. What exceeds your payout comes off your balance.";
};

const endingOf = job => {
	if (!job.driver_id) {
		return {
			icon: "swap-horizontal-outline",
			tone: "amber",
			title: "This job is no longer yours",
			message: "It has gone back to be offered to another driver. Do not drive on to it.",
		};
	}
	if (job.status === "completed") {
		return {
			icon: "checkmark",
			tone: "green",
			title: "Job complete",
			message: completionMessage(job),
		};
	}
	const who = job.cancelled_by === "customer" ? "The customer" : "The operator";
	const fee = formatMoney(job.cancel_fee, job.currency);
	return {
		icon: "close",
		tone: "red",
		title: job.is_no_show ? "Nobody came" : `${who} cancelled`,
		message:
			job.cancel_fee > 0
				? `A cancel fee of ${fee} applies. Your share shows in Earnings once it is paid.`
				: "There is nothing more to do, and no fee applies.",
	};
};

export const JobEnding = ({ job, navigation }) => {
	const isUnsent = useTapQueue(({ taps }) => taps.some(tap => tap.job_id === job.id));
	const money = amount => formatMoney(amount, job.currency);
	// Until the server has the last tap, the job must stay at hand in case it refuses.
	// So it must while the truck waits, for Home to say why no offers come.
	const isWaiting = useCountdown(job.truck_waits_until) > 0;
	const handleLeave = isUnsent || isWaiting ? navigation.goBack : dismissJob;

	return (
		<Screen
			title={SERVICES[job.service].label}
			subtitle={job.pickup_town ?? job.pickup_address}
			onBack={handleLeave}
			footer={<Button label="Back to home" onPress={handleLeave} />}
		>
			<TapNotices job={job} />
			<EmptyState {...endingOf(job)} />
			<WaitingForTow job={job} />
			{job.driver_id && job.status === "completed" && (
				<Card>
					<Fact label="Price" value={money(job.price)} />
					<Fact label="Commission" value={money(job.payout - job.price)} />
					<Fact isTotal label="Your payout" value={money(job.payout)} />
					{job.cash_collected && (
						<Fact label="Cash collected" value={money(chargeLinesOf(job).total)} />
					)}
				</Card>
			)}
		</Screen>
	);
};
