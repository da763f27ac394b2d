import { SECOND_MS, TRUCKS, formatEta, formatKm } from "@towtruck/common";
import { Action } from "../../components/Action";
import { DriverLink } from "../../components/Links";
import { Card, TwoLines } from "../../components/Page";
import { Loaded } from "../../components/States";
import { Table } from "../../components/Table";
import { useRecord } from "../../hooks/queries";
import { call } from "../../services/api";
import { OUTCOMES } from "./outcomes";

const REFRESH_MS = 3 * SECOND_MS;

const stateOf = ({ remark, is_next }) =>
	OUTCOMES[remark] ?? (is_next ? "Finishing a job" : "Free");

const OfferButton = ({ job, truck }) => (
	<Action
		label="Offer to this truck"
		effect={`${truck.name} gets the usual 30 seconds to answer. An open offer to another driver is withdrawn.`}
		done={`Offered to ${truck.name}.`}
		send={values =>
			call("POST", `/operator/jobs/${job.id}/offer`, {
				data: { ...values, driver_id: truck.id },
			})
		}
	/>
);

const columnsFor = job => ({
	Truck: truck => (
		<TwoLines
			first={<DriverLink id={truck.id} person={truck} />}
			second={`${TRUCKS[truck.truck_type].label} · ${truck.truck_plate}`}
		/>
	),
	Now: stateOf,
	ETA: ({ eta_s, straight_km }) => (
		<TwoLines
			first={eta_s === null ? "–" : formatEta(eta_s)}
			second={formatKm(straight_km)}
		/>
	),
	...(job.status === "searching" && {
		Action: truck =>
			truck.eta_s !== null &&
			truck.remark !== "being_asked" && <OfferButton job={job} truck={truck} />,
	}),
});

export const TruckPicker = ({ job }) => {
	const query = useRecord(`/operator/jobs/${job.id}/trucks`, {
		refetchInterval: REFRESH_MS,
	});
	return (
		<Card title="Trucks that fit">
			{job.status === "no_driver" && (
				<p>
					This search has ended. Ask the customer to try again, and then offer the job
					here.
				</p>
			)}
			<Loaded query={query}>
				{({ items }) => (
					<Table
						rows={items}
						columns={columnsFor(job)}
						figures={["ETA"]}
						empty="No truck that could do this job is online."
					/>
				)}
			</Loaded>
		</Card>
	);
};
