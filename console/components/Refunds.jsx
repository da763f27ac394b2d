import {
	REFUND_BADGES,
	amountText,
	meansName,
	refundSchema,
	withTypedAmounts,
} from "@towtruck/common";
import { useConfig, useMoney } from "../hooks/queries";
import { call } from "../services/api";
import { formatMoment, sentenceCase } from "../words";
import { Action } from "./Action";
import { Badge } from "./Badge";
import { Button } from "./Button";
import { Field } from "./Fields";
import { Row, TwoLines } from "./Page";

const isByCard = account => account.means.payment_method === "card";

export const refundOutcomeOf = account =>
	isByCard(account) ? "The refund was sent to the card processor." : "Refund recorded.";

/** The amount to refund from a job's `account`, as the form's `field`. */
export const RefundField = ({ account, field }) => {
	const { currency } = useConfig();
	const money = useMoney();
	if (account.refundable === 0)
		return <small>There is nothing to refund on this job.</small>;
	const how = isByCard(account)
		? `It goes back by ${meansName(account.means)}.`
		: "It is only recorded here; hand it back yourself.";
	return (
		<>
			<Field
				label={`Refund (${currency})`}
				inputMode="decimal"
				hint={`Up to ${money(account.refundable)}. ${how}`}
				{...field}
			/>
			<Row>
				<Button onClick={() => field.onChange(amountText(account.refundable, currency))}>
					Refund in full
				</Button>
			</Row>
		</>
	);
};

export const GiveRefund = ({ jobId, account }) => {
	const { currency } = useConfig();
	return (
		<Action
			label="Give a refund"
			effect="The driver keeps their share."
			done={refundOutcomeOf(account)}
			schema={withTypedAmounts(
				refundSchema.omit({ id: true }),
				{ amount: "Refund" },
				currency,
			)}
			initial={{ amount: "" }}
			send={(values, id) =>
				call("POST", `/operator/jobs/${jobId}/refunds`, { data: { ...values, id } })
			}
		>
			{({ field }) => <RefundField account={account} field={field("amount")} />}
		</Action>
	);
};

const sendTo = (path, extras) => values =>
	call("POST", `/operator/${path}`, { data: { ...values, ...extras } });

const RefusedRefund = ({ id, amount }) => (
	<Row>
		<Action
			label="Try again"
			kind="primary"
			effect={`The card processor is asked again to refund ${amount}.`}
			done="The refund was sent to the card processor."
			send={sendTo(`refunds/${id}/retry`)}
		/>
		<Action
			label="Paid another way"
			effect={`You have returned ${amount} to the customer yourself.`}
			done="Refund recorded."
			send={sendTo(`refunds/${id}/close`, { status: "made" })}
		/>
		<Action
			label="Drop"
			kind="danger"
			effect={`The customer does not get ${amount} back.`}
			done="Refund dropped."
			send={sendTo(`refunds/${id}/close`, { status: "dropped" })}
		/>
	</Row>
);

export const refundColumns = money => ({
	Refund: ({ amount, created_at }) => (
		<TwoLines first={money(amount)} second={formatMoment(created_at)} />
	),
	Status: ({ status }) => <Badge {...REFUND_BADGES[status]} />,
	Next: ({ id, amount, status }) =>
		status === "refused" && <RefusedRefund id={id} amount={money(amount)} />,
});

const IF_IT_FAILED = {
	authorise: "Nothing is taken. If the processor shows a hold, release it there.",
	capture: "The amount becomes owed by the customer.",
	refund: "The refund counts as refused, and can be tried again.",
};

const UnansweredCall = ({ id, kind }) => {
	const answer = is_approved => sendTo(`payment-calls/${id}/answer`, { is_approved });
	return (
		<Row>
			{kind !== "authorise" && (
				<Action
					label="It went through"
					effect={`The processor's own records show this ${kind} as done.`}
					done="Recorded."
					send={answer(true)}
				/>
			)}
			{IF_IT_FAILED[kind] && (
				<Action
					label="It did not"
					effect={IF_IT_FAILED[kind]}
					done="Recorded."
					send={answer(false)}
				/>
			)}
		</Row>
	);
};

export const callColumns = money => ({
	Call: ({ kind, amount, provider_ref }) => (
		<TwoLines first={`${sentenceCase(kind)} ${money(amount)}`} second={provider_ref} />
	),
	"Silent since": ({ silent_since }) => formatMoment(silent_since),
	"At the processor": unanswered => <UnansweredCall {...unanswered} />,
});
