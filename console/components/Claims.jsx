import {
	accountOf,
	describeRefund,
	resolutionSchema,
	withTypedAmounts,
} from "@towtruck/common";
import { useConfig } from "../hooks/queries";
import { call } from "../services/api";
import {
	DEBT_BADGES,
	DISPUTE_BADGES,
	ERASED,
	formatMoment,
	nameOf,
	sentenceCase,
} from "../words";
import { Action } from "./Action";
import { Badge } from "./Badge";
import { Row, TwoLines } from "./Page";
import { RefundField } from "./Refunds";

const Resolve = ({ dispute: { id, job, reason } }) => {
	const { currency } = useConfig();
	const account = accountOf(job);
	return (
		<Action
			label="Resolve"
			kind="primary"
			effect={<q>{reason ?? ERASED}</q>}
			done="Dispute resolved."
			schema={withTypedAmounts(resolutionSchema, { refund: "Refund" }, currency)}
			initial={{ refund: "0" }}
			why={{
				name: "resolution",
				label: "Note",
				hint: "The person who reported it reads this.",
			}}
			send={data => call("POST", `/operator/disputes/${id}/resolve`, { data })}
		>
			{({ field }) => <RefundField account={account} field={field("refund")} />}
		</Action>
	);
};

const CloseDebt = ({ debt, status, ...words }) => (
	<Action
		{...words}
		send={data =>
			call("POST", `/operator/debts/${debt.id}/close`, { data: { ...data, status } })
		}
	/>
);

export const disputeColumns = money => ({
	From: ({ person, opened_at }) => (
		<TwoLines
			first={person ? `${person.name} (${person.role})` : nameOf(person)}
			second={formatMoment(opened_at)}
		/>
	),
	Report: ({ reason }) => reason ?? ERASED,
	Status: ({ status }) => <Badge {...DISPUTE_BADGES[status]} />,
	Outcome: dispute =>
		dispute.status === "open" ? (
			<Resolve dispute={dispute} />
		) : (
			<TwoLines
				first={dispute.resolution ?? ERASED}
				second={
					dispute.refund > 0
						? describeRefund(money(dispute.refund), dispute.refund_status)
						: "No refund"
				}
			/>
		),
});

export const debtColumns = money => ({
	Customer: ({ person, created_at }) => (
		<TwoLines first={nameOf(person)} second={formatMoment(created_at)} />
	),
	Amount: ({ amount, cause }) => (
		<TwoLines first={money(amount)} second={sentenceCase(cause)} />
	),
	Status: ({ status }) => <Badge {...DEBT_BADGES[status]} />,
	Close: debt =>
		debt.status === "open" && (
			<Row>
				<CloseDebt
					debt={debt}
					status="paid"
					label="Mark as paid"
					done="Marked as paid."
					effect={`The customer has paid ${money(debt.amount)} some other way. The driver is credited ${money(debt.driver_share)}.`}
				/>
				<CloseDebt
					debt={debt}
					status="written_off"
					label="Write off"
					kind="danger"
					done="Written off."
					effect={`The customer no longer owes ${money(debt.amount)}, and the driver is not credited.`}
				/>
			</Row>
		),
});
