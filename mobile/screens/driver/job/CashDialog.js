import { chargeLinesOf, formatMoney } from "@towtruck/common";
import { useState } from "react";
import { Button, Dialog, PriceLines } from "../../../components";

export const CashDialog = ({ job, onAnswer, onClose }) => {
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
				<Button
					label="Report and finish"
					kind="danger"
					onPress={() => onAnswer({ cash_collected: false })}
				/>
				<Button label="Go back" kind="secondary" onPress={() => setIsUnpaid(false)} />
			</Dialog>
		);
	}
	return (
		<Dialog title={`Collect ${due} in cash`} onClose={onClose}>
			{job.amount_owed > 0 && <PriceLines {...charges} currency={job.currency} />}
			<Button label="Cash collected" onPress={() => onAnswer({ cash_collected: true })} />
			<Button label="Not collected" kind="secondary" onPress={() => setIsUnpaid(true)} />
			<Button label="Go back" kind="link" onPress={onClose} />
		</Dialog>
	);
};
