import {
	AT_PLACE_M,
	DRIVER_CANCEL_REASONS,
	STATUS_BADGES,
	TRUCKS,
	VEHICLE_TYPES,
	describeAnswers,
	describeCorrection,
	describeKeys,
	formatMetres,
	formatEta,
	formatKm,
	vehicleName,
} from "@towtruck/common";
import { Badge } from "../../components/Badge";
import { DriverLink, PhoneLink } from "../../components/Links";
import { Card, Facts, TwoLines } from "../../components/Page";
import styles from "../../css/Parts.module.css";
import { ERASED, formatMoment, formatTime, nameOf } from "../../words";

export const People = ({
	job: { customer, vehicle, driver, driver_id, assigned_at, rating },
}) => (
	<Card title="People">
		<Facts
			facts={{
				Customer: (
					<TwoLines
						first={nameOf(customer)}
						second={customer && <PhoneLink phone={customer.phone} />}
					/>
				),
				Vehicle: vehicle && (
					<TwoLines
						first={vehicleName(vehicle)}
						second={`${VEHICLE_TYPES[vehicle.type]} · ${vehicle.plate}`}
					/>
				),
				Driver: assigned_at && (
					<TwoLines
						first={<DriverLink id={driver_id} person={driver} />}
						second={
							driver && `${TRUCKS[driver.truck_type].label} · ${driver.truck_plate}`
						}
					/>
				),
				Rating: rating && (
					<TwoLines first={`${rating.stars} of 5`} second={rating.comment} />
				),
			}}
		/>
	</Card>
);

const outcomeOf = ({ is_no_show, needs_tow, drop_closed_at }) => {
	if (is_no_show) return "Nobody was there";
	if (drop_closed_at)
		return `The drop-off was closed${needs_tow ? "; it goes on as a new job" : ""}`;
	return needs_tow && "Not fixed; needs a tow";
};

export const Request = ({ job }) => (
	<Card
		title="Request"
		actions={
			job.unsafe_location && (
				<Badge label="Unsafe location" tone="red" icon="warning-outline" />
			)
		}
	>
		<Facts
			facts={{
				Confirmed: job.confirmed_at && formatMoment(job.confirmed_at),
				Pickup: job.pickup_address ?? ERASED,
				"Drop-off": job.drop_address,
				Tow:
					job.distance_km > 0 &&
					`${formatKm(job.distance_km)}, ${formatEta(job.duration_s)}`,
				...Object.fromEntries(
					describeAnswers(job).map(({ label, value }) => [label, value]),
				),
				Note: job.note,
				"With the vehicle": (job.contact_name ?? job.contact_phone) && (
					<TwoLines
						first={job.contact_name}
						second={job.contact_phone && <PhoneLink phone={job.contact_phone} />}
					/>
				),
				Corrected:
					job.correction &&
					`${describeCorrection(job.correction)} at ${formatTime(job.correction.at)}`,
				Outcome: outcomeOf(job),
				Handover: describeKeys(job),
			}}
		/>
	</Card>
);

const CAUSES = {
	stalled: "the driver stalled and did not answer",
	slipped: "the driver's last job overran",
	customer_asked: "the customer asked for another driver",
};

const remarkOn = ({ cause, driver_reason, distance_m }) => {
	if (cause) return `: ${CAUSES[cause]}`;
	if (driver_reason) return `: “${DRIVER_CANCEL_REASONS[driver_reason]}”`;
	return distance_m > AT_PLACE_M && `, ${formatMetres(distance_m)} away`;
};

export const Timeline = ({ job }) => (
	<Card title="Timeline">
		<ol className={styles.timeline}>
			{job.timeline.map(({ status, at, by, ...remarks }, index) => (
				<li key={index}>
					<time dateTime={at}>{formatTime(at)}</time>
					<Badge {...STATUS_BADGES[status]} />
					<small>
						by {by}
						{remarkOn(remarks)}
					</small>
				</li>
			))}
		</ol>
	</Card>
);
