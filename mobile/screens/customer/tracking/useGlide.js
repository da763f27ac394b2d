import { PING_ON_JOB_MS, measurePath, pointAlong, projectOnPath } from "@towtruck/common";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "../../../components/motion";
import { OFF_ROUTE_M } from "../../../stores/tracking";

const FRAME_MS = 50;

/** The way from one position to the next: along the route if both are on it. */
const wayBetween = (from, to, route) => {
	const [start, end] = route ? [from, to].map(point => projectOnPath(route, point)) : [];
	if (start?.gap <= OFF_ROUTE_M && end.gap <= OFF_ROUTE_M && end.along > start.along) {
		return share => pointAlong(route, start.along + (end.along - start.along) * share);
	}
	const line = measurePath([from, to].map(({ lat, lng }) => [lat, lng]));
	return share => ({ ...pointAlong(line, line.length * share), heading: to.heading });
};

/** Where to draw the truck. It takes as long to reach each ping as that took to come. */
export const useGlide = (truck, route) => {
	const isStill = useReducedMotion();
	const [shown, setShown] = useState(truck);
	const lastPingAt = useRef(Date.now());
	const planWay = useEffectEvent(() => wayBetween(shown, truck, route));

	useEffect(() => {
		if (isStill) return;
		const startedAt = Date.now();
		const duration = Math.max(
			FRAME_MS,
			Math.min(startedAt - lastPingAt.current, PING_ON_JOB_MS),
		);
		lastPingAt.current = startedAt;
		const positionAt = planWay();
		const timer = setInterval(() => {
			const share = Math.min(1, (Date.now() - startedAt) / duration);
			setShown(positionAt(share));
			if (share === 1) clearInterval(timer);
		}, FRAME_MS);
		return () => clearInterval(timer);
	}, [truck.lat, truck.lng, isStill]);

	return isStill ? truck : shown;
};
