import { destinationOf, projectOnPath } from "@towtruck/common";
import { useEffect, useEffectEvent } from "react";
import { receiveTruck, useJob } from "./currentJob";
import { useDriverPosition } from "./driverPosition";
import { useTracking } from "./tracking";

const metresLeft = (path, point) => path.length - projectOnPath(path, point).along;

/** The driver's own `position`, with the `polyline` and `eta_s` of the leg that `job` is on. */
export const useOwnLeg = job => {
	const position = useDriverPosition(state => state.position);
	const confirmed = useJob() ?? job;
	const { truck, polyline, path } = useTracking(confirmed);

	// The server echoes no ping to its driver, so its last ETA is worn down here. The time is
	// left as it was, so that the server's next answer replaces this one.
	const feedPosition = useEffectEvent(() => {
		if (!truck || !path || !position) return;
		const before = metresLeft(path, truck);
		const share = before > 0 ? metresLeft(path, position) / before : 1;
		receiveTruck({ ...truck, ...position, eta_s: truck.eta_s && truck.eta_s * share });
	});
	useEffect(() => feedPosition(), [position]);

	if (!destinationOf(job)) return { position };
	// With no word from the server on the tow, the quote's own route serves.
	const isLoadedUnheard =
		job.status === "in_progress" && (confirmed.status !== job.status || !polyline);
	return isLoadedUnheard
		? { position, polyline: job.polyline, eta_s: job.duration_s }
		: { position, polyline, eta_s: truck?.eta_s };
};
