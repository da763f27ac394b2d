import { chargeLinesOf, formatMoney } from "@towtruck/common";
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

export const ConfirmFooter = ({ quote, payment, renewal }) => {
	const secondsLeft = useCountdown(quote.expires_at);
	const { run, isBusy, error } = useAction(body => confirmJob(quote, body));

	if (error?.code === "quote_expired" || (secondsLeft === 0 && !isBusy)) {
		return (
			<>
				<Notice tone="amber" message="This quote has expired. Get a new price." />
				<Button label="Get a new price" isBusy={renewal.isBusy} onPress={renewal.run} />
			</>
		);
	}

	const handlePayInCash = () => {
		payment.pick("cash");
		run({ payment_method: "cash" });
	};

	return (
		<>
			{error && (
				<Notice
					tone="red"
					message={error.message}
					action={
						error.code.startsWith("card") && {
							label: "Pay in cash instead",
							onPress: handlePayInCash,
						}
					}
				/>
			)}
			<Inline isSpread isWrapping gap="xs">
				<Text variant="strong">
					{formatMoney(chargeLinesOf(quote).total, quote.currency)} by{" "}
					{payment.body.payment_method}
				</Text>
				<Text variant="caption">Held for {formatCountdown(secondsLeft)}</Text>
			</Inline>
			<Button
				label="Confirm"
				isBusy={isBusy}
				isDisabled={renewal.isBusy}
				onPress={() => run(payment.body)}
			/>
		</>
	);
};
