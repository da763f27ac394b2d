import { TRUCKS } from "@towtruck/common";
import { Badge } from "../components/Badge";
import { Filter, Filters, Search } from "../components/Fields";
import { DriverLink } from "../components/Links";
import { Card, Page, TwoLines } from "../components/Page";
import { PagedTable } from "../components/Table";
import { useFilters, usePages } from "../hooks/queries";
import { VERIFICATION_BADGES, describeRating } from "../words";

const COLUMNS = {
	Driver: ({ profile_id, person }) => (
		<TwoLines
			first={<DriverLink id={profile_id} person={person} />}
			second={person?.phone}
		/>
	),
	Truck: driver => (
		<TwoLines first={TRUCKS[driver.truck_type].label} second={driver.truck_model} />
	),
	Plate: driver => driver.truck_plate,
	Rating: describeRating,
	Duty: driver => (driver.online ? "Online" : "Offline"),
	Status: driver => <Badge {...VERIFICATION_BADGES[driver.verification]} />,
};

const DriverTable = ({ filters, empty }) => (
	<PagedTable
		query={usePages("/operator/drivers", filters)}
		columns={COLUMNS}
		keyOf={driver => driver.profile_id}
		empty={empty}
	/>
);

export const DriversPage = () => {
	const [filters, setFilter] = useFilters();
	return (
		<Page title="Drivers">
			<Card title="Waiting for review">
				<DriverTable
					filters={{ verification: "pending" }}
					empty="Nobody is waiting. New applications appear here."
				/>
			</Card>
			<Card title="All drivers">
				<Filters>
					<Search
						placeholder="Name, phone, plate or licence number"
						value={filters.q}
						onChange={q => setFilter("q", q)}
					/>
					<Filter
						label="Status"
						options={VERIFICATION_BADGES}
						value={filters.verification}
						onChange={value => setFilter("verification", value)}
					/>
				</Filters>
				<DriverTable
					filters={filters}
					empty="No driver matches. Drivers apply in the app."
				/>
			</Card>
		</Page>
	);
};
