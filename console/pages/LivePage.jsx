import { hasDriver, isOnLiveBoard, pickupOf, triage } from "@towtruck/common";
import { useDeferredValue, useMemo, useState } from "react";
import { Link } from "react-router";
import { DeskMap } from "../components/DeskMap";
import { Failure } from "../components/Fields";
import { Page } from "../components/Page";
import { Empty, Loading } from "../components/States";
import { dotAt, truckDot } from "../components/mapLayers";
import styles from "../css/Live.module.css";
import { useConfig } from "../hooks/queries";
import { useNow } from "../hooks/useNow";
import { useBoard, useIsConnected } from "../services/live";
import { LiveJob } from "./live/LiveJob";
import { SetupList } from "./live/SetupList";

const MOST_LISTED = 50;
const LEGEND = ["urgent", "pickup", "free", "busy", "delayed"];

const pickupDot = ({ job, concerns }) =>
	dotAt(pickupOf(job), concerns.length > 0 ? "urgent" : "pickup", `/jobs/${job.id}`);

const Figure = ({ label, value, tone }) => (
	<div>
		<dt>{label}</dt>
		<dd style={tone && value > 0 ? { color: `var(--${tone})` } : null}>
			{value?.toLocaleString() ?? "–"}
		</dd>
	</div>
);

export const LivePage = () => {
	const { region } = useConfig();
	const { jobs, trucks, pings } = useDeferredValue(useBoard());
	const isStale = !useIsConnected() && jobs;
	const now = useDeferredValue(useNow());
	const [focus, setFocus] = useState(null);

	const queue = useMemo(
		() =>
			jobs &&
			triage(
				jobs.filter(job => isOnLiveBoard(job, now)),
				trucks,
				now,
			),
		[jobs, trucks, now],
	);
	const places = useMemo(() => queue?.toReversed().map(pickupDot), [queue]);
	const dots = useMemo(
		() => Array.from(trucks.values(), truck => truckDot(truck, now)),
		[trucks, now],
	);

	return (
		<Page title="Live">
			<Failure>
				{isStale && "The connection is lost, so this may be out of date. Reconnecting…"}
			</Failure>
			<SetupList />
			<dl className={styles.figures}>
				<Figure
					label="Need a person"
					tone="red"
					value={queue?.filter(({ concerns }) => concerns.length > 0).length}
				/>
				<Figure
					label="Searching"
					value={jobs?.filter(job => job.status === "searching").length}
				/>
				<Figure label="With a driver" value={jobs?.filter(hasDriver).length} />
				<Figure
					label="Free trucks"
					value={jobs && dots.filter(dot => dot.properties.mark === "free").length}
				/>
			</dl>
			<div className={styles.board}>
				<section aria-label="Open jobs" className={styles.queue}>
					{!queue && <Loading />}
					{queue?.length === 0 && (
						<Empty>No open jobs. New requests appear here as they come in.</Empty>
					)}
					<ol>
						{queue?.slice(0, MOST_LISTED).map(({ job, concerns }) => (
							<LiveJob
								key={job.id}
								job={job}
								concerns={concerns}
								ping={pings.get(job.id)}
								now={now}
								onLocate={() => setFocus(pickupOf(job))}
							/>
						))}
					</ol>
					{queue?.length > MOST_LISTED && (
						<Empty>
							{queue.length - MOST_LISTED} more are on the map and under{" "}
							<Link to="/jobs">Jobs</Link>.
						</Empty>
					)}
				</section>
				<DeskMap
					bounds={region.bounds}
					trucks={dots}
					places={places}
					legend={LEGEND}
					focus={focus}
				/>
			</div>
		</Page>
	);
};
