import { formatMoney } from "@towtruck/common";
import { Button, EmptyState, ErrorNotice, Screen, useAction } from "../../components";
import { useCountdown } from "../../stores/clock";
import { dismissJob } from "../../stores/currentJob";
import { confirmJob } from "../../stores/quote";
import { useRequestAgain } from "./job/useRequestAgain";

export const NoDriversScreen = ({ job }) => {
	const isPriceHeld = useCountdown(job.expires_at) > 0;
	const requestAgain = useRequestAgain(job);

	const retry = useAction(() =>
		confirmJob(job, { payment_method: job.payment_method }).catch(error => {
			// Both need the Quote screen: one for its new price, the other for cash.
			if (error.code !== "quote_expired" && !error.code.startsWith("card")) throw error;
			return requestAgain.withNewQuote();
		}),
	);

	const release =
		job.payment_method === "card"
			? "The hold on your card is released."
			: "You pay nothing.";
	const price = isPriceHeld
		? `Try again now, and the price stays at ${formatMoney(job.price, job.currency)}.`
		: "Try again to get a new price.";

	return (
		<Screen
			footer={
				<>
					<ErrorNotice error={retry.error} />
					<Button label="Try again" isBusy={retry.isBusy} onPress={retry.run} />
					<Button label="Back to Home" kind="link" onPress={dismissJob} />
				</>
			}
		>
			<EmptyState
				icon="car-outline"
				tone="amber"
				title="No driver could take it"
				message={`Nobody could take the job just now. ${release} ${price}`}
			/>
		</Screen>
	);
};
