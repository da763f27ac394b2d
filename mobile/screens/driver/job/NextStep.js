import { chargeLinesOf, formatMoney, isTow, nextStepFor } from "@towtruck/common";
import { useEffect, useState } from "react";
import { Button, Dialog, PriceLines, askToConfirm } from "../../../components";
import { tapStatus } from "../../../stores/tapQueue";

// The next button appears under the finger at once, where a double tap would hit it too.
const REST_MS = 700;

const CashDialog = ({ job, onAnswer, onClose }) => {
	const [isUnpaid, setIsUnpaid] = useState(false);
	const charges = chargeLinesOf(job);
	const due = formatMoney(charges.total, job.currency);
	if (isUnpaid) {
		return (
			<Dialog
				title="Report the cash as not collected?"
				message="The customer will owe it, and you are credited when they pay."
				onClose={onClose}
			>
				<Button label="Report and finish" kind="danger" onPress={() => onAnswer(false)} />
				<Button label="Go back" kind="secondary" onPress={() => setIsUnpaid(false)} />
			</Dialog>
		);
	}
	return (
		<Dialog title={`Collect ${due} in cash`} onClose={onClose}>
			{job.amount_owed > 0 && <PriceLines {...charges} currency={job.currency} />}
			<Button label="Cash collected" onPress={() => onAnswer(true)} />
			<Button label="Not collected" kind="secondary" onPress={() => setIsUnpaid(true)} />
			<Button label="Go back" kind="link" onPress={onClose} />
		</Dialog>
	);
};

export const NextStep = ({ job }) => {
	const step = nextStepFor(job);
	const [isResting, setIsResting] = useState(false);
	const [awaitingCash, setAwaitingCash] = useState(null);
	const mayFail =
		step.status === "completed" && job.service === "breakdown" && !isTow(job);

	useEffect(() => {
		if (!isResting) return;
		const timer = setTimeout(() => setIsResting(false), REST_MS);
		return () => clearTimeout(timer);
	}, [isResting]);

	const take = outcome => {
		const needsCash = step.status === "completed" && job.payment_method === "cash";
		if (needsCash) return setAwaitingCash(outcome);
		setIsResting(true);
		tapStatus(job, step, outcome);
	};

	const handleFailedRepair = async () => {
		const isSure = await askToConfirm({
			title: "Does it need a tow?",
			message:
				"This visit ends at its full price, and the customer gets a separate quote for a tow.",
			confirmLabel: "It needs a tow",
		});
		if (isSure) take({ needs_tow: true });
	};

	return (
		<>
			{mayFail && (
				<Button
					label="Could not fix it: needs a tow"
					kind="secondary"
					isCompact
					isDisabled={isResting}
					onPress={handleFailedRepair}
				/>
			)}
			<Button label={step.label} isDisabled={isResting} onPress={() => take({})} />
			{awaitingCash && (
				<CashDialog
					job={job}
					onAnswer={cash_collected =>
						tapStatus(job, step, { ...awaitingCash, cash_collected })
					}
					onClose={() => setAwaitingCash(null)}
				/>
			)}
		</>
	);
};
