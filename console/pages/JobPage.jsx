import { useNow } from "@towtruck/client";
import { describeProof, hasDriver, isOnLiveBoard, proofsOf } from "@towtruck/common";
import { useParams } from "react-router";
import { ActionLog } from "../components/ActionLog";
import { debtColumns, disputeColumns } from "../components/Claims";
import { Card, Columns, Page } from "../components/Page";
import { Photos } from "../components/Photos";
import { refundColumns } from "../components/Refunds";
import { Loaded } from "../components/States";
import { Table } from "../components/Table";
import { useMoney, useRecord } from "../hooks/queries";
import { formatMoment, jobTitle } from "../words";
import { JobActions } from "./job/JobActions";
import { JobBadges } from "./job/JobBadges";
import { JobChat } from "./job/JobChat";
import { People, Request, Timeline } from "./job/JobFacts";
import { JobMap } from "./job/JobMap";
import { JobMoney } from "./job/JobMoney";
import { MatchingRecord } from "./job/MatchingRecord";
import { TruckPicker } from "./job/TruckPicker";

const photosOf = job => [
	...job.photo_urls.map((url, index) => ({
		url,
		label: `Customer's photo ${index + 1}`,
	})),
	...proofsOf(job).map(proof => ({
		...proof,
		detail: describeProof(proof, formatMoment),
	})),
];

const needsTruck = (job, now) => isOnLiveBoard(job, now) && !hasDriver(job);

/** A card that is there only when it has rows. */
const Listing = ({ title, ...table }) =>
	table.rows.length > 0 && (
		<Card title={title}>
			<Table {...table} />
		</Card>
	);

const JobFile = ({ job }) => {
	const money = useMoney();
	const photos = photosOf(job);
	const now = useNow();
	return (
		<Columns
			main={
				<>
					<Listing title="Disputes" rows={job.disputes} columns={disputeColumns(money)} />
					<Listing title="Amount owed" rows={job.debts} columns={debtColumns(money)} />
					<Listing title="Refunds" rows={job.refunds} columns={refundColumns(money)} />
					{needsTruck(job, now) && <TruckPicker job={job} />}
					{job.pickup_lat !== null && <JobMap job={job} />}
					<MatchingRecord job={job} />
					{photos.length > 0 && (
						<Card title="Photos">
							<Photos photos={photos} />
						</Card>
					)}
					<JobChat job={job} />
					<Card title="Operators' actions">
						<ActionLog subjectId={job.id} />
					</Card>
				</>
			}
			side={
				<>
					<People job={job} />
					<Request job={job} />
					<Timeline job={job} />
					<JobMoney job={job} />
				</>
			}
		/>
	);
};

export const JobPage = () => {
	const query = useRecord(`/operator/jobs/${useParams().id}`);
	const job = query.data;
	return (
		<Page
			title={job ? jobTitle(job) : "Job"}
			badges={job && <JobBadges job={job} />}
			actions={job && <JobActions job={job} />}
		>
			<Loaded query={query}>{() => <JobFile job={job} />}</Loaded>
		</Page>
	);
};
