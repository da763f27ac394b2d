import { useNow } from "@towtruck/client";
import { STATUS_BADGES, isOnLiveBoard, triage } from "@towtruck/common";
import { Badge } from "../../components/Badge";
import { useBoard } from "../../services/live";

export const StatusBadge = ({ job }) => (
	<Badge
		{...STATUS_BADGES[job.status]}
		{...(job.driver_is_finishing && { label: "Next job", icon: "time-outline" })}
	/>
);

/** The status, and whatever Live says about the job. */
export const JobBadges = ({ job }) => {
	const now = useNow();
	const trucks = useBoard(board => board.trucks);
	const [{ concerns }] = triage([job], trucks, now);
	return (
		<>
			<StatusBadge job={job} />
			{isOnLiveBoard(job, now) &&
				concerns.map(concern => <Badge key={concern.label} {...concern} />)}
		</>
	);
};
