import { formatEta } from "@towtruck/common";
import { Card } from "../../components/Page";
import { Loaded } from "../../components/States";
import { Table } from "../../components/Table";
import { useRecord } from "../../hooks/queries";

const monday = new Intl.DateTimeFormat(undefined, {
	dateStyle: "medium",
	timeZone: "UTC",
});

const COLUMNS = {
	"Week from": ({ week }) => monday.format(new Date(week)),
	Arrivals: ({ jobs }) => jobs,
	Promised: ({ promised_s }) => formatEta(promised_s),
	Actual: ({ waited_s }) => formatEta(waited_s),
	"On time": ({ jobs, jobs_on_time }) => `${Math.round((100 * jobs_on_time) / jobs)}%`,
};

export const Arrivals = () => (
	<Card title="Promised against actual arrival">
		<small>
			The last 12 weeks. Waits are medians, from Confirm to Arrived. On time means by the
			end of the range that the quote showed, which should hold for nine jobs in ten.
		</small>
		<Loaded query={useRecord("/operator/arrivals", { refetchInterval: false })}>
			{({ items }) => (
				<Table
					rows={items}
					keyOf={row => row.week}
					columns={COLUMNS}
					figures={Object.keys(COLUMNS).slice(1)}
					empty="No truck has arrived yet."
				/>
			)}
		</Loaded>
	</Card>
);
