import { MINUTE_MS, SECOND_MS, destinationOf } from "@towtruck/common";
import { useEffect, useRef } from "react";
import { useCountdown } from "../../../stores/clock";

/** Follows `value`, but only once `hasMoved(value, shown)`, so that it does not flicker. */
const useSteady = (value, hasMoved) => {
	const lastShown = useRef(value);
	const shown = lastShown.current;
	const isOutdated =
		value !== shown && (value === null || shown === null || hasMoved(value, shown));
	const steady = isOutdated ? value : shown;
	useEffect(() => {
		lastShown.current = steady;
	}, [steady]);
	return steady;
};

/** Minutes fall at once, and rise only by a whole one. */
const hasChanged = (seconds, shown) => seconds < shown || seconds >= shown + 60;
const hasShifted = (at, shown) => Math.abs(at - shown) >= MINUTE_MS;

const readArrival = (job, truck, finishingInS) => {
	if (job.driver_is_finishing) return [finishingInS, Date.parse(job.expected_at)];
	if (!destinationOf(job)) return [null, null];
	if (truck?.eta_s != null)
		return [truck.eta_s, Date.parse(truck.at) + truck.eta_s * SECOND_MS];
	return [job.status === "in_progress" ? job.duration_s : job.eta_s, null];
};

/**
 * The `seconds` until the truck gets where it is going and the moment `at` which it does, or null.
 * It `isLate` once that is after the latest time that was given when its driver accepted.
 */
export const useArrival = (job, truck) => {
	const [exactSeconds, exactAt] = readArrival(job, truck, useCountdown(job.expected_at));
	const seconds = useSteady(exactSeconds, hasChanged);
	const at = useSteady(exactAt, hasShifted);
	const dueAt = Date.parse(job.assigned_at) + job.eta_latest_s * SECOND_MS;
	const isLate = job.status !== "in_progress" && job.eta_latest_s != null && at > dueAt;
	return { seconds, at, isLate };
};
