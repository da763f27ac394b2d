import {
	amountText,
	transferSchema,
	typedAmount,
	withTypedAmounts,
} from "@towtruck/common";
import { Action } from "../../components/Action";
import { Check, Field } from "../../components/Fields";
import { JobLink } from "../../components/Links";
import { Card, Row, TwoLines } from "../../components/Page";
import { PagedTable } from "../../components/Table";
import styles from "../../css/Parts.module.css";
import { useMoney, usePages, useRecord } from "../../hooks/queries";
import { call } from "../../services/api";
import { formatMoment, sentenceCase } from "../../words";

const KINDS = {
	payout: { sign: 1, effect: "For money that you have paid the driver." },
	settlement: { sign: -1, effect: "For money that the driver has paid you." },
};

const dueAs = (kind, balance) => Math.max(0, KINDS[kind].sign * balance);

/** Follows the balance, which may move while the dialog is open. The amount never does. */
const TransferFields = ({ driver, kind, form: { field } }) => {
	const money = useMoney();
	const { balance } = useRecord(`/operator/drivers/${driver.profile_id}`).data ?? driver;
	const due = dueAs(kind, balance);
	const amount = field("amount");
	return (
		<>
			<Field
				label={`Amount (${driver.currency})`}
				inputMode="decimal"
				hint={`${money(due)} is due now.`}
				{...amount}
			/>
			{typedAmount("Amount", driver.currency).safeParse(amount.value).data > due && (
				<Check label="It really was more than is due" {...field("beyond_balance")} />
			)}
		</>
	);
};

const Transfer = ({ driver, kind }) => {
	const { profile_id, balance, currency } = driver;
	const due = dueAs(kind, balance);
	return (
		<Action
			label={`Record a ${kind}`}
			effect={`${KINDS[kind].effect} Nothing is moved from here.`}
			done={`${sentenceCase(kind)} recorded.`}
			schema={withTypedAmounts(
				transferSchema.omit({ id: true, kind: true }),
				{ amount: "Amount" },
				currency,
			)}
			initial={{
				amount: due > 0 ? amountText(due, currency) : "",
				beyond_balance: false,
			}}
			why={{
				name: "reason",
				label: "Reason",
				hint: "Such as the bank transfer's reference.",
			}}
			send={(values, id) =>
				call("POST", `/operator/drivers/${profile_id}/transfers`, {
					data: { ...values, kind, id },
				})
			}
		>
			{form => <TransferFields driver={driver} kind={kind} form={form} />}
		</Action>
	);
};

const Reverse = ({ entry: { id, kind, amount } }) => (
	<Action
		label="Reverse"
		effect={`For a ${kind} of ${useMoney()(Math.abs(amount))} that was recorded by mistake, or came back. Both entries stay in the ledger.`}
		done="Entry reversed."
		send={data => call("POST", `/operator/transfers/${id}/reverse`, { data })}
	/>
);

export const Balance = ({ driver }) => {
	const money = useMoney();
	const { balance } = driver;
	return (
		<Card title="Balance">
			<p>
				<span className={styles.price}>{money(Math.abs(balance))}</span>{" "}
				{balance !== 0 && (
					<small>{balance > 0 ? "owed to the driver" : "owed by the driver"}</small>
				)}
			</p>
			<Row>
				<Transfer driver={driver} kind="payout" />
				<Transfer driver={driver} kind="settlement" />
			</Row>
			<PagedTable
				query={usePages(`/operator/drivers/${driver.profile_id}/ledger`)}
				empty="Nothing earned yet."
				figures={["Change", "Undo"]}
				columns={{
					Entry: ({ kind, job_id, at }) => (
						<TwoLines
							first={
								<>
									{sentenceCase(kind)} {job_id && <JobLink id={job_id} />}
								</>
							}
							second={formatMoment(at)}
						/>
					),
					Change: ({ amount }) => money(amount),
					Undo: entry =>
						entry.kind in KINDS &&
						(entry.is_reversed ? <small>Reversed</small> : <Reverse entry={entry} />),
				}}
			/>
		</Card>
	);
};
