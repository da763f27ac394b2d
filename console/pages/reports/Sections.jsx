import { SERVICES } from "@towtruck/common";
import { Card } from "../../components/Page";
import { Table } from "../../components/Table";
import { useMoney } from "../../hooks/queries";
import { formatDuration } from "../../words";

const OUTCOMES = {
	Completed: "completed",
	Cancelled: "cancelled",
	"No driver": "no_driver",
	"Still open": "open",
	All: "all",
};

export const Outcomes = ({ services, jobs }) => (
	<Card title="Jobs">
		<Table
			rows={jobs.all > 0 ? [...services, jobs] : []}
			keyOf={({ service }) => service ?? "all"}
			empty="No job was confirmed on these days."
			figures={Object.keys(OUTCOMES)}
			columns={{
				Service: ({ service }) =>
					SERVICES[service]?.label ?? <strong>All services</strong>,
				...Object.fromEntries(
					Object.entries(OUTCOMES).map(([heading, key]) => [
						heading,
						row => row[key].toLocaleString(),
					]),
				),
			}}
		/>
	</Card>
);

const WAITS = { accepted: "A driver accepted", arrived: "The truck arrived" };

export const Waits = ({ waits }) => (
	<Card title="Waits">
		<Table
			rows={Object.keys(WAITS).map(id => ({ id, ...waits[id] }))}
			figures={["Jobs", "Median", "90th percentile"]}
			columns={{
				"From Confirm until": ({ id }) => WAITS[id],
				Jobs: ({ count }) => count.toLocaleString(),
				Median: ({ median_s }) => formatDuration(median_s),
				"90th percentile": ({ p90_s }) => formatDuration(p90_s),
			}}
		/>
	</Card>
);

const AMOUNTS = {
	due: "Prices and cancel fees",
	charging: "Being charged",
	owed: "Still owed",
	waived: "Waived",
	paid: "Paid",
	tax: "Tax included in that",
	refunded: "Refunded",
	driver_share: "Drivers' share",
	company_share: "Left for the company, before tax",
};

export const Money = ({ money: amounts }) => {
	const money = useMoney();
	return (
		<Card title="Money">
			<Table
				rows={Object.keys(AMOUNTS).map(id => ({ id }))}
				figures={["Amount"]}
				columns={{
					"Of ended jobs": ({ id }) => AMOUNTS[id],
					Amount: ({ id }) => money(amounts[id]),
				}}
			/>
		</Card>
	);
};
