import { amountText, transferSchema, withTypedAmounts } from "@towtruck/common";
import { useRef } from "react";
import { v4 as newId } from "uuid";
import { Action } from "../../components/Action";
import { Field } from "../../components/Fields";
import { JobLink } from "../../components/Links";
import { Card, TwoLines } from "../../components/Page";
import { PagedTable } from "../../components/Table";
import styles from "../../css/Parts.module.css";
import { useMoney, usePages } from "../../hooks/queries";
import { call } from "../../services/api";
import { formatMoment, sentenceCase } from "../../words";

const amountAndReason = transferSchema.pick({ amount: true, reason: true });

const Transfer = ({ driver: { profile_id, balance, currency } }) => {
	// One id until it is known to be recorded, so that a retry cannot record it twice.
	const id = useRef(null);
	const kind = balance > 0 ? "payout" : "settlement";
	const send = async values => {
		id.current ??= newId();
		await call("POST", `/operator/drivers/${profile_id}/transfers`, {
			data: { ...values, kind, id: id.current },
		});
		id.current = null;
	};
	return (
		<Action
			label={`Record a ${kind}`}
			effect={`For money that ${balance > 0 ? "you have paid the driver" : "the driver has paid you"}. Nothing is moved from here.`}
			done={`${sentenceCase(kind)} recorded.`}
			schema={withTypedAmounts(amountAndReason, { amount: "Amount" }, currency)}
			initial={{ amount: amountText(Math.abs(balance), currency) }}
			why={{
				name: "reason",
				label: "Reason",
				hint: "Such as the bank transfer's reference.",
			}}
			send={send}
		>
			{({ field }) => (
				<Field label={`Amount (${currency})`} inputMode="decimal" {...field("amount")} />
			)}
		</Action>
	);
};

export const Balance = ({ driver }) => {
	const money = useMoney();
	const { balance } = driver;
	return (
		<Card title="Balance" actions={balance !== 0 && <Transfer driver={driver} />}>
			<p>
				<span className={styles.price}>{money(Math.abs(balance))}</span>{" "}
				{balance !== 0 && (
					<small>{balance > 0 ? "owed to the driver" : "owed by the driver"}</small>
				)}
			</p>
			<PagedTable
				query={usePages(`/operator/drivers/${driver.profile_id}/ledger`)}
				empty="Nothing earned yet."
				figures={["Change"]}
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
				}}
			/>
		</Card>
	);
};
