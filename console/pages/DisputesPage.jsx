import { debtColumns, disputeColumns } from "../components/Claims";
import { JobLink } from "../components/Links";
import { Card, Page } from "../components/Page";
import { PagedTable } from "../components/Table";
import forms from "../css/Form.module.css";
import { useFilters, useMoney, usePages } from "../hooks/queries";

const JOB_COLUMN = { Job: ({ job_id }) => <JobLink id={job_id} /> };

export const DisputesPage = () => {
	const [{ closed }, setFilter] = useFilters();
	const money = useMoney();
	const filters = closed ? {} : { status: "open" };
	return (
		<Page
			title="Disputes"
			actions={
				<label className={forms.check}>
					<input
						type="checkbox"
						checked={Boolean(closed)}
						onChange={event => setFilter("closed", event.target.checked && "shown")}
					/>
					Show closed ones too
				</label>
			}
		>
			<Card title="Reported problems">
				<PagedTable
					query={usePages("/operator/disputes", filters)}
					columns={{ ...JOB_COLUMN, ...disputeColumns(money) }}
					empty="No open disputes. Reports from customers and drivers appear here."
				/>
			</Card>
			<Card title="Amounts owed">
				<PagedTable
					query={usePages("/operator/debts", filters)}
					columns={{ ...JOB_COLUMN, ...debtColumns(money) }}
					empty="No customer owes anything. Unpaid fees and jobs appear here."
				/>
			</Card>
		</Page>
	);
};
