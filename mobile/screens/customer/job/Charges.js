import { accountOf, dueLinesOf, formatMoney, meansName } from "@towtruck/common";
import { Card, Fact, PriceLines, Text } from "../../../components";
import { useProfile } from "../../../stores/session";

const describePaid = ({ means, isLate }) => {
	const by = meansName(means);
	return `Paid${isLate ? " later" : ""}${by ? ` by ${by}` : ""}.`;
};

const FOR_CUSTOMER = {
	to_pay: ({ means }) => `To pay by ${meansName(means)}.`,
	free: () => "Nothing was charged.",
	charging: ({ means }) => `Being charged by ${meansName(means)}.`,
	paid: describePaid,
	owed: () => "Not paid yet. It is collected with the next job.",
	waived: () => "Waived. You owe nothing for this job.",
};

export const SHARE_WORDS = {
	to_pay: "You are credited when the job is paid.",
	free: "Nothing was charged.",
	charging: "The customer's card is being charged. There is nothing to collect.",
	paid: "Your share is in your earnings.",
	owed: "The customer has not paid. You are credited when they do.",
	waived: "The company wrote this off, so you are not credited.",
};

const FactIfAny = ({ label, amount, currency }) =>
	amount > 0 && <Fact label={label} value={formatMoney(amount, currency)} />;

const CustomerAccount = ({ account, currency }) => {
	const money = amount => formatMoney(amount, currency);
	const { due, earlier, refunded, refunding, refundRefused } = account;
	const notes = [
		FOR_CUSTOMER[account.state](account),
		earlier > 0 &&
			`With ${money(earlier)} owed from an earlier job, that makes ${money(due + earlier)}.`,
		refundRefused > 0 &&
			`A refund of ${money(refundRefused)} did not go through, and is back with the company.`,
	];
	return (
		<>
			<FactIfAny label="Refunded" amount={refunded} currency={currency} />
			<FactIfAny label="Refund pending" amount={refunding} currency={currency} />
			<Text variant="caption" role="status">
				{notes.filter(Boolean).join(" ")}
			</Text>
		</>
	);
};

export const Charges = ({ job }) => {
	const account = accountOf(job);
	const { currency } = job;
	return (
		<Card>
			<PriceLines lines={dueLinesOf(job)} total={account.due} currency={currency} />
			{useProfile()?.role === "driver" ? (
				<>
					<FactIfAny label="Your share" amount={job.driver_share} currency={currency} />
					<Text variant="caption" role="status">
						{SHARE_WORDS[account.state]}
					</Text>
				</>
			) : (
				<CustomerAccount account={account} currency={currency} />
			)}
		</Card>
	);
};
