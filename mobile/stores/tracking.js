import { decode } from "@googlemaps/polyline-codec";
import { useQuery } from "@tanstack/react-query";
import { serverNow } from "@towtruck/client";
import {
	PING_ON_JOB_MS,
	destinationOf,
	hasDriver,
	measurePath,
	projectOnPath,
} from "@towtruck/common";
import { useEffect, useMemo } from "react";
import { api } from "../services/api";
import { receiveTruck, refreshJob, useCurrentJob } from "./currentJob";
import { onCatchUp } from "./live";

export const OFF_ROUTE_M = 75;
const QUIET_MS = 3 * PING_ON_JOB_MS;

export const useTruck = () => useCurrentJob(state => state.truck);

const readLeg = async jobId => {
	const { polyline, ...truck } = await api.get(`/jobs/${jobId}/tracking`);
	receiveTruck(truck);
	return polyline;
};

/** The `polyline` that the truck is driving, and its measured `path`. A ping renders nothing. */
export const useLeg = job => {
	// A truck that is on another customer's job cannot be seen.
	const isHidden = Boolean(job.driver_is_finishing);
	const { data: polyline, refetch } = useQuery({
		queryKey: ["leg", job.id, job.driver_id, isHidden, destinationOf(job)],
		queryFn: () => readLeg(job.id),
		enabled: hasDriver(job) && !isHidden,
	});
	const path = useMemo(
		() => (polyline ? measurePath(decode(polyline)) : null),
		[polyline],
	);

	useEffect(() => {
		// Silence may be a socket that died unnoticed, so the job is read again as well.
		const timer = setInterval(() => {
			const { truck } = useCurrentJob.getState();
			const isQuiet = !truck || serverNow() - Date.parse(truck.at) > QUIET_MS;
			const hasStrayed = truck && path && projectOnPath(path, truck).gap > OFF_ROUTE_M;
			if (!isHidden && (isQuiet || hasStrayed)) refetch({ cancelRefetch: false });
			if (isQuiet) refreshJob().catch(() => {});
		}, 2 * PING_ON_JOB_MS);
		const stopCatchingUp = onCatchUp(() => isHidden || refetch());
		return () => {
			clearInterval(timer);
			stopCatchingUp();
		};
	}, [path, refetch, isHidden]);

	return { polyline, path };
};

export const useTracking = job => ({ ...useLeg(job), truck: useTruck() });
