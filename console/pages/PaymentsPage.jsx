import { JobLink, PhoneLink } from "../components/Links";
import { Card, Page, TwoLines } from "../components/Page";
import { callColumns, refundColumns } from "../components/Refunds";
import { PagedTable } from "../components/Table";
import { useMoney, usePages } from "../hooks/queries";
import { nameOf } from "../words";

const JOB_COLUMN = { Job: ({ job_id }) => <JobLink id={job_id} /> };
const CUSTOMER_COLUMN = {
	Customer: ({ person }) => (
		<TwoLines
			first={nameOf(person)}
			second={person && <PhoneLink phone={person.phone} />}
		/>
	),
};

export const PaymentsPage = () => {
	const money = useMoney();
	const { Refund, Status, Next } = refundColumns(money);
	const refunds = { ...JOB_COLUMN, ...CUSTOMER_COLUMN, Refund };
	return (
		<Page title="Payments">
			<Card title="Refused refunds">
				<PagedTable
					query={usePages("/operator/refunds", { status: "refused" })}
					columns={{ ...refunds, Next }}
					empty="None. A refund that the card processor refuses comes back here."
				/>
			</Card>
			<Card title="Unanswered by the card processor">
				<PagedTable
					query={usePages("/operator/payment-calls")}
					columns={{ ...JOB_COLUMN, ...callColumns(money) }}
					empty="None. After 12 hours without an answer, a call comes here for you to look up."
				/>
			</Card>
			<Card title="All refunds">
				<PagedTable
					query={usePages("/operator/refunds")}
					columns={{ ...refunds, Status }}
					empty="No refunds yet. Give one from a job's page."
				/>
			</Card>
		</Page>
	);
};
