import {
	PRICE_LINE_LABELS,
	accountBadgesOf,
	accountOf,
	cardName,
	meansName,
} from "@towtruck/common";
import { Badge } from "../../components/Badge";
import { JobLink } from "../../components/Links";
import { Card, Facts, Row, TwoLines } from "../../components/Page";
import { GiveRefund } from "../../components/Refunds";
import { Table } from "../../components/Table";
import { useMoney } from "../../hooks/queries";
import { sentenceCase } from "../../words";

const LatePayment = ({ paid_late_with: means }) =>
	means.job_id ? (
		<>
			With <JobLink id={means.job_id} />, by {meansName(means)}
		</>
	) : (
		"Marked by an operator"
	);

export const JobMoney = ({ job }) => {
	const money = useMoney();
	const account = accountOf(job);
	const ifAny = amount => amount > 0 && money(amount);
	return (
		<Card
			title="Payment"
			actions={account.refundable > 0 && <GiveRefund jobId={job.id} account={account} />}
		>
			<Row>
				{accountBadgesOf(account, money).map(badge => (
					<Badge key={badge.label} {...badge} />
				))}
			</Row>
			<Facts
				facts={{
					...Object.fromEntries(
						job.price_lines.map(({ kind, amount }) => [
							PRICE_LINE_LABELS[kind],
							money(amount),
						]),
					),
					Price: <strong>{money(job.price)}</strong>,
					Method: job.payment_method && sentenceCase(meansName(job)),
					"Cancel fee": ifAny(job.cancel_fee),
					Paid: money(account.paid),
					"Paid late": account.isLate && <LatePayment {...job} />,
					Owed: ifAny(account.owed),
					Waived: ifAny(account.waived),
					Refunded: ifAny(account.refunded),
					"Refund pending": ifAny(account.refunding),
					"For earlier jobs": ifAny(account.earlier),
					"Driver's share": job.ended_at && !account.waived && ifAny(job.driver_share),
				}}
			/>
			{job.payments.length > 0 && (
				<Table
					rows={job.payments}
					figures={["Held", "Taken"]}
					columns={{
						Card: ({ card, status, provider_ref }) => (
							<TwoLines
								first={card ? `${cardName(card)}, ${status}` : sentenceCase(status)}
								second={provider_ref}
							/>
						),
						Held: ({ amount }) => money(amount),
						Taken: ({ captured, refunded }) => money(captured - refunded),
					}}
				/>
			)}
		</Card>
	);
};
