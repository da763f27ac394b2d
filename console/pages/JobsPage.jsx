import { SERVICES, STATUS_BADGES, meansName } from "@towtruck/common";
import { Badge } from "../components/Badge";
import { Button } from "../components/Button";
import { Filter, Filters, Search } from "../components/Fields";
import { JobLink } from "../components/Links";
import { Card, Page, TwoLines } from "../components/Page";
import { PagedTable } from "../components/Table";
import { useFilters, useMoney, usePages } from "../hooks/queries";
import { ERASED, JOB_BADGES, formatMoment, nameOf, sentenceCase } from "../words";

export const JobsPage = () => {
	const [filters, setFilter] = useFilters();
	const money = useMoney();
	return (
		<Page
			title="Jobs"
			actions={
				filters.driver_id && (
					<Button onClick={() => setFilter("driver_id")}>Show every driver's jobs</Button>
				)
			}
		>
			<Filters>
				<Search
					placeholder="Name, phone, plate, address or job number"
					value={filters.q}
					onChange={q => setFilter("q", q)}
				/>
				<Filter
					label="Status"
					options={JOB_BADGES}
					value={filters.status}
					onChange={status => setFilter("status", status)}
				/>
				<Filter
					label="Service"
					options={SERVICES}
					value={filters.service}
					onChange={service => setFilter("service", service)}
				/>
			</Filters>
			<Card>
				<PagedTable
					query={usePages("/operator/jobs", filters)}
					empty={
						Object.keys(filters).length > 0
							? "No job matches. Try fewer words or another filter."
							: "Jobs appear here once a customer confirms one."
					}
					figures={["Price"]}
					wide="Where"
					columns={{
						Job: job => (
							<TwoLines
								first={<JobLink id={job.id} />}
								second={formatMoment(job.confirmed_at)}
							/>
						),
						Service: job => <Badge {...SERVICES[job.service]} />,
						Customer: job => (
							<TwoLines first={nameOf(job.customer)} second={job.vehicle?.plate} />
						),
						Where: job => (
							<TwoLines
								first={job.pickup_address ?? ERASED}
								second={job.drop_address && `to ${job.drop_address}`}
							/>
						),
						Driver: job => (
							<TwoLines
								first={job.driver?.name ?? "–"}
								second={job.driver?.truck_plate}
							/>
						),
						Status: job => <Badge {...STATUS_BADGES[job.status]} />,
						Price: job => (
							<TwoLines first={money(job.price)} second={sentenceCase(meansName(job))} />
						),
					}}
				/>
			</Card>
		</Page>
	);
};
