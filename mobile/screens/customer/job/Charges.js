import { chargeLinesOf, formatMoney } from "@towtruck/common";
import { Card, Fact, PriceLines, Text } from "../../../components";

const describePayment = (job, total) => {
	if (!job.ended_at) return `To pay by ${job.payment_method}.`;
	if (total === 0) return "Nothing was charged.";
	if (job.amount_charged > 0) return `Paid by ${job.payment_method}.`;
	if (job.amount_unpaid > 0) return "Not paid yet. It is collected with the next job.";
	return job.is_debt_closed ? "Settled since." : "The card is being charged.";
};

export const Charges = ({ job }) => {
	const charges = chargeLinesOf(job);
	return (
		<Card>
			<PriceLines {...charges} currency={job.currency} />
			{job.amount_refunded > 0 && (
				<Fact label="Refunded" value={formatMoney(job.amount_refunded, job.currency)} />
			)}
			{job.payout != null && job.completed_at && (
				<Fact label="Your payout" value={formatMoney(job.payout, job.currency)} />
			)}
			<Text variant="caption" role="status">
				{describePayment(job, charges.total)}
			</Text>
		</Card>
	);
};
