import { formatMoney, meansName } from "@towtruck/common";
import { Button, EmptyState, Screen, useAction } from "../../components";
import { useCountdown } from "../../stores/clock";
import { dismissJob } from "../../stores/currentJob";
import { confirmJob } from "../../stores/quote";
import { showError } from "../../stores/toast";
import { HelpButton } from "../account/Company";
import { OperatorMessage } from "./job/OperatorMessage";
import { TruckWatch } from "./job/TruckWatch";
import { useRequestAgain } from "./job/useRequestAgain";
import { ConfirmRefusal } from "./quote/ConfirmRefusal";

const describeHold = ({ payment_method, amount_held }) => {
	if (payment_method !== "card") return "You pay nothing.";
	return `You pay nothing, and the hold on your card is ${amount_held > 0 ? "being " : ""}released.`;
};

const describeRetry = job => {
	const money = amount => formatMoney(amount, job.currency);
	const owed =
		job.amount_owed > 0
			? ` With the ${money(job.amount_owed)} that you owe, that makes ${money(job.price + job.amount_owed)}.`
			: "";
	return `Try again now, and the price stays at ${money(job.price)}, by ${meansName(job)}.${owed}`;
};

export const NoDriversScreen = ({ job }) => {
	const isPriceHeld = useCountdown(job.expires_at) > 0;
	const requestAgain = useRequestAgain(job);
	const changing = useAction(requestAgain.withNewQuote, { onError: showError });

	const retry = useAction(payment =>
		confirmJob(job, payment).catch(error => {
			if (error.code !== "quote_expired") throw error;
			return requestAgain.withNewQuote();
		}),
	);
	const handleRetry = () =>
		retry.run({ payment_method: job.payment_method, card_id: job.card?.id });

	const price = isPriceHeld ? describeRetry(job) : "Try again to get a new price.";

	return (
		<Screen
			footer={
				<>
					<Button label="Try again" isBusy={retry.isBusy} onPress={handleRetry} />
					<Button label="Back to Home" kind="link" onPress={dismissJob} />
				</>
			}
		>
			<ConfirmRefusal
				error={retry.error}
				onConfirmAgain={handleRetry}
				onPayInCash={() => retry.run({ payment_method: "cash" })}
			>
				<Button
					kind="secondary"
					isCompact
					label="Use another card"
					isBusy={changing.isBusy}
					onPress={changing.run}
				/>
			</ConfirmRefusal>
			<EmptyState
				icon="car-outline"
				tone="amber"
				title="No driver could take it"
				message={`${describeHold(job)} ${price}`}
			/>
			<TruckWatch job={job} />
			<OperatorMessage />
			<HelpButton />
		</Screen>
	);
};
