import { dropOffOf, pickupOf } from "@towtruck/common";
import { RADIUS } from "../../theme";
import { RouteLine } from "./Lines";
import { MapCamera } from "./MapCamera";
import { DropOffMarker, PickupMarker } from "./Markers";
import { RegionMap } from "./RegionMap";
import { pointsOf } from "./shapes";

/** A still picture of a Job's pickup, route and drop-off. */
export const TripMap = ({ job, height = 170 }) => {
	const [pickup, drop] = [pickupOf(job), dropOffOf(job)];
	return (
		<RegionMap
			label="Map of the trip"
			height={height}
			isStatic
			style={{ borderRadius: RADIUS.card }}
		>
			<MapCamera points={[pickup, drop, ...pointsOf(job.polyline)]} />
			<RouteLine polyline={job.polyline} />
			<PickupMarker point={pickup} />
			{drop && <DropOffMarker point={drop} />}
		</RegionMap>
	);
};
