import { DRIVER_DOCUMENTS, SERVICES, STATUS_BADGES, TRUCKS } from "@towtruck/common";
import { Link, useParams } from "react-router";
import { ActionLog } from "../components/ActionLog";
import { Badge } from "../components/Badge";
import { PhoneLink } from "../components/Links";
import { Card, Columns, Facts, Page, Row } from "../components/Page";
import { Photos } from "../components/Photos";
import { Loaded } from "../components/States";
import { useRecord } from "../hooks/queries";
import {
	VERIFICATION_BADGES,
	describeRating,
	formatMoment,
	jobTitle,
	nameOf,
} from "../words";
import { Balance } from "./driver/Balance";
import { Review } from "./driver/Review";

const DELETED_BADGE = {
	label: "Account deleted",
	tone: "violet",
	icon: "close-circle-outline",
};

const describeEquipment = ({ payload_kg, seats, has_winch }) =>
	[
		payload_kg > 0 && `${payload_kg} kg payload`,
		`seats for ${seats}`,
		has_winch ? "winch" : "no winch",
	]
		.filter(Boolean)
		.join(", ");

const photosOf = driver => [
	...driver.doc_photo_urls.map((url, index) => ({
		url,
		label: DRIVER_DOCUMENTS[index] ?? `Document ${index + 1}`,
	})),
	{ url: driver.portrait_url, label: "Portrait" },
];

const OpenJob = ({ job }) => (
	<Row>
		<Link to={`/jobs/${job.id}`}>{jobTitle(job)}</Link>
		<Badge {...STATUS_BADGES[job.status]} />
	</Row>
);

const Details = ({ driver }) => (
	<Card
		title="Details"
		actions={<Link to={`/jobs?driver_id=${driver.profile_id}`}>Their jobs</Link>}
	>
		<Facts
			facts={{
				"Current job":
					driver.jobs.length > 0 &&
					driver.jobs.map(job => <OpenJob key={job.id} job={job} />),
				"Told why": driver.verification_reason,
				Phone: <PhoneLink phone={driver.person.phone} />,
				Licence: driver.licence_number,
				Truck: `${TRUCKS[driver.truck_type].label}, ${driver.truck_model}`,
				Plate: driver.truck_plate,
				Equipment: describeEquipment(driver),
				Services: (
					<Row>
						{driver.services_offered.map(service => (
							<Badge key={service} {...SERVICES[service]} />
						))}
					</Row>
				),
				Rating: describeRating(driver),
				Duty: driver.online ? "Online" : "Offline",
				"Last seen": driver.last_seen && formatMoment(driver.last_seen),
			}}
		/>
	</Card>
);

export const DriverPage = () => {
	const { id } = useParams();
	const query = useRecord(`/operator/drivers/${id}`);
	const driver = query.data;
	return (
		<Page
			title={driver ? nameOf(driver.person) : "Driver"}
			badges={
				driver && (
					<Badge
						{...(driver.is_deleted
							? DELETED_BADGE
							: VERIFICATION_BADGES[driver.verification])}
					/>
				)
			}
			actions={driver && !driver.is_deleted && <Review driver={driver} />}
		>
			<Loaded query={query}>
				{() => (
					<Columns
						main={
							<>
								<Card title="Documents">
									<Photos photos={photosOf(driver)} />
								</Card>
								<Card title="Operators' actions">
									<ActionLog subjectId={id} />
								</Card>
							</>
						}
						side={
							<>
								<Details driver={driver} />
								<Balance driver={driver} />
							</>
						}
					/>
				)}
			</Loaded>
		</Page>
	);
};
