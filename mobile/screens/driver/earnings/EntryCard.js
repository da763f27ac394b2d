import { SERVICES, formatMoney } from "@towtruck/common";
import { format } from "date-fns/format";
import { Row, RowGroup, Text } from "../../../components";

const KINDS = {
	cancel_fee: { label: "Cancel fee", icon: "close-circle-outline", tone: "amber" },
	debt_paid: { label: "Late payment", icon: "time-outline", tone: "amber" },
	payout: { label: "Payout to you", icon: "wallet-outline", tone: "green" },
	reversal: { label: "Transfer undone", icon: "arrow-undo-outline", tone: "amber" },
	settlement: { label: "Commission paid", icon: "receipt-outline", tone: "violet" },
};

/** One line of the ledger. Work shows what it earned, and a transfer what was moved. */
export const EntryCard = ({ entry, onOpenJob }) => {
	const { label, icon, tone } = KINDS[entry.kind] ?? SERVICES[entry.service];
	const money = amount => formatMoney(Math.abs(amount), entry.currency);
	const isWork = Boolean(entry.job_id);
	const amount = money(isWork ? entry.earned : entry.amount);
	const detail = [
		format(entry.at, "d MMM, HH:mm"),
		entry.is_reversed && "Undone since",
		entry.cash_held > 0 &&
			`${money(entry.cash_held)} cash, ${money(entry.amount)} to hand in`,
	]
		.filter(Boolean)
		.join("\n");

	return (
		<RowGroup>
			<Row
				icon={icon}
				tone={tone}
				title={label}
				detail={detail}
				label={`${label}, ${detail}, ${amount}`}
				trailing={
					<Text variant="row" colour={isWork ? "green" : "text"}>
						{isWork ? `+${amount}` : amount}
					</Text>
				}
				onPress={isWork ? () => onOpenJob(entry.job_id) : undefined}
			/>
		</RowGroup>
	);
};
