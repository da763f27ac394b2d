import { destinationOf, dropOffOf, pickupOf, projectOnPath } from "@towtruck/common";
import { useMemo } from "react";
import {
	DropOffMarker,
	MapCamera,
	PickupMarker,
	RegionMap,
	RouteLine,
	TruckMarker,
} from "../../../components/map";
import { useLeg, useTruck } from "../../../stores/tracking";
import { useIsDelayed } from "./StatusCard";
import { useGlide } from "./useGlide";

const STATUS_CARD_HEIGHT = 110;

const GlidingTruck = ({ truck, path }) => (
	<TruckMarker point={useGlide(truck, path)} isStale={useIsDelayed(truck)} />
);

const TruckLayer = ({ job, path, bottomInset }) => {
	const truck = useTruck();
	const along = truck && path ? projectOnPath(path, truck).along : 0;
	const ahead = useMemo(
		() => path?.points.filter((_, index) => path.marks[index] >= along) ?? [],
		[path, along],
	);
	// The view closes in each time that the way left has halved, and is the user's in between.
	const closeness = path && Math.ceil(Math.log2(path.length - along + 1));
	return (
		<>
			<MapCamera
				points={[truck, destinationOf(job) ?? pickupOf(job), ...ahead]}
				padding={{ top: STATUS_CARD_HEIGHT, bottom: bottomInset }}
				moveKey={[job.status, Boolean(truck), path?.length, closeness]}
			/>
			{truck && <GlidingTruck truck={truck} path={path} />}
		</>
	);
};

export const TrackingMap = ({ job, bottomInset }) => {
	const { path } = useLeg(job);
	const drop = dropOffOf(job);
	return (
		<RegionMap label="Map of your truck" bottomInset={bottomInset}>
			{path && <RouteLine points={path.points} />}
			<PickupMarker point={pickupOf(job)} />
			{drop && <DropOffMarker point={drop} />}
			<TruckLayer job={job} path={path} bottomInset={bottomInset} />
		</RegionMap>
	);
};
