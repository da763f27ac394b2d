import { SECOND_MS, SERVICES, destinationOf, formatEta } from "@towtruck/common";
import { IoLocateOutline } from "react-icons/io5";
import { Link } from "react-router";
import { Action } from "../../components/Action";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Row } from "../../components/Page";
import styles from "../../css/Live.module.css";
import { call } from "../../services/api";
import { jobNumber, nameOf } from "../../words";
import { StatusBadge } from "../job/JobBadges";

const Dismiss = ({ job }) => (
	<Action
		label="Dismiss"
		effect={`Nobody came for ${nameOf(job.customer)}. This takes the job off Live, for your colleagues too.`}
		done="Taken off Live."
		send={data => call("POST", `/operator/jobs/${job.id}/dismiss`, { data })}
	/>
);

export const LiveJob = ({ job, concerns, ping, now, onLocate }) => {
	const eta = destinationOf(job) && ping?.eta_s;
	return (
		<li
			className={styles.job}
			style={concerns[0] && { borderLeftColor: `var(--${concerns[0].tone})` }}
		>
			<div>
				<Link to={`/jobs/${job.id}`}>
					{SERVICES[job.service].label} · {nameOf(job.customer)}
				</Link>
				<p>{job.pickup_address}</p>
				<Row>
					<StatusBadge job={job} />
					{concerns.map(concern => (
						<Badge key={concern.label} {...concern} />
					))}
				</Row>
				<small>
					Asked {formatEta((now - Date.parse(job.confirmed_at)) / SECOND_MS)} ago
					{job.driver && ` · ${job.driver.name}`}
					{eta > 0 && `, ${formatEta(eta)} away`}
				</small>
				{job.status === "no_driver" && (
					<Row>
						<Dismiss job={job} />
					</Row>
				)}
			</div>
			<Button
				aria-label={`Show ${jobNumber(job.id)} on the map`}
				title="Show on the map"
				onClick={onLocate}
			>
				<IoLocateOutline aria-hidden />
			</Button>
		</li>
	);
};
