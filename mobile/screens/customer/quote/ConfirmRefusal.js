import { Button, ErrorNotice, Notice, useAction } from "../../../components";
import { showBankPage } from "../../../stores/cards";
import { showError } from "../../../stores/toast";

const isCardRefusal = error => /^(card|processor)/.test(error?.code);

/** Why a confirm did not go through. A card's refusal always leaves cash as a way on. */
export const ConfirmRefusal = ({ error, onConfirmAgain, onPayInCash, children }) => {
	const asking = useAction(() => showBankPage(error.details.url).then(onConfirmAgain), {
		onError: showError,
	});
	if (!isCardRefusal(error)) return <ErrorNotice error={error} />;
	const isBankAsking = error.code === "card_needs_confirmation";
	return (
		<Notice
			tone={isBankAsking ? "amber" : "red"}
			message={error.message}
			action={{ label: "Pay in cash instead", onPress: onPayInCash }}
		>
			{isBankAsking && (
				<Button
					isCompact
					label="Open my bank's page"
					isBusy={asking.isBusy}
					onPress={asking.run}
				/>
			)}
			{children}
		</Notice>
	);
};
