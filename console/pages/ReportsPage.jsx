import { serverNow } from "@towtruck/client";
import { checkForm, reportSchema } from "@towtruck/common";
import { Field, Filters } from "../components/Fields";
import { Columns, Page } from "../components/Page";
import { Loaded } from "../components/States";
import { useFilters, useRecord } from "../hooks/queries";
import { Arrivals } from "./reports/Arrivals";
import { Export } from "./reports/Export";
import { Money, Outcomes, Waits } from "./reports/Sections";
import { TrackUpload } from "./reports/TrackUpload";

const thisMonth = () => {
	const to = new Date(serverNow()).toLocaleDateString("sv");
	return { from: `${to.slice(0, 8)}01`, to };
};

const Report = ({ range }) => (
	<Loaded
		query={useRecord(`/operator/report?${new URLSearchParams(range)}`, {
			refetchInterval: false,
		})}
	>
		{report => (
			<>
				<small>
					Jobs count on the day that they were confirmed, in {report.time_zone} time.
				</small>
				<Columns
					main={
						<>
							<Outcomes {...report} />
							<Waits {...report} />
						</>
					}
					side={<Money {...report} />}
				/>
			</>
		)}
	</Loaded>
);

export const ReportsPage = () => {
	const [filters, setFilter] = useFilters();
	const { from, to } = { ...thisMonth(), ...filters };
	const range = { from, to };
	const { values, errors } = checkForm(reportSchema, range);
	return (
		<Page
			title="Reports"
			actions={
				values && (
					<>
						<Export name="jobs" range={range} />
						<Export name="ledger" range={range} />
					</>
				)
			}
		>
			<Filters>
				{Object.entries({ from: "From", to: "To" }).map(([name, label]) => (
					<Field
						key={name}
						type="date"
						label={label}
						defaultValue={range[name]}
						error={errors[name]}
						onChange={date => setFilter(name, date || "none")}
					/>
				))}
			</Filters>
			{values && <Report range={range} />}
			<Columns main={<Arrivals />} side={<TrackUpload />} />
		</Page>
	);
};
