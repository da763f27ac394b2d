import { chargeLinesOf, formatMoney, meansName } from "@towtruck/common";
import { useState } from "react";
import {
	Button,
	Inline,
	Notice,
	Text,
	formatCountdown,
	useAction,
} from "../../../components";
import { useCountdown } from "../../../stores/clock";
import { confirmJob } from "../../../stores/quote";
import { ConfirmRefusal } from "./ConfirmRefusal";

export const ConfirmFooter = ({ quote, payment, renewal }) => {
	const secondsLeft = useCountdown(quote.expires_at);
	const [triedCardId, setTriedCardId] = useState();
	const { run, isBusy, error } = useAction(body => {
		setTriedCardId(body.card_id);
		return confirmJob(quote, body);
	});

	if (error?.code === "quote_expired" || (secondsLeft === 0 && !isBusy)) {
		return (
			<>
				<Notice tone="amber" message="This quote has expired. Get a new price." />
				<Button label="Get a new price" isBusy={renewal.isBusy} onPress={renewal.run} />
			</>
		);
	}

	const means = payment.isUndecided
		? "card"
		: meansName({ ...payment.body, card: payment.card });
	const handlePayInCash = () => {
		payment.pick("cash");
		run({ payment_method: "cash" });
	};

	return (
		<>
			{/* A refusal says nothing about another card, or about cash. */}
			<ConfirmRefusal
				error={triedCardId === payment.card?.id ? error : null}
				onConfirmAgain={() => run(payment.body)}
				onPayInCash={handlePayInCash}
			>
				{error?.code === "card_declined" && (
					<Button
						kind="secondary"
						isCompact
						label="Add another card"
						isBusy={payment.adding.isBusy}
						onPress={payment.adding.run}
					/>
				)}
			</ConfirmRefusal>
			<Inline isSpread isWrapping gap="xs">
				<Text variant="strong">
					{formatMoney(chargeLinesOf(quote).total, quote.currency)} by {means}
				</Text>
				<Text variant="caption">Held for {formatCountdown(secondsLeft)}</Text>
			</Inline>
			<Button
				label="Confirm"
				isBusy={isBusy}
				isDisabled={renewal.isBusy || payment.isUndecided}
				onPress={() => run(payment.body)}
			/>
		</>
	);
};
