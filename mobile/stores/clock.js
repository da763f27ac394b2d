import { SECOND_MS } from "@towtruck/common";
import { useEffect, useReducer } from "react";
import { serverNow } from "../services/serverClock";

export { serverNow };

/** The server's time in milliseconds, renewed at each interval. */
export const useNow = (intervalMs = SECOND_MS) => {
	const [, tick] = useReducer(count => count + 1, 0);
	useEffect(() => {
		const timer = setInterval(tick, intervalMs);
		return () => clearInterval(timer);
	}, [intervalMs]);
	return serverNow();
};

/** Whole seconds left until a time on the server's clock: 0 once past, or without one. */
export const useCountdown = deadline => {
	const now = useNow();
	return Math.max(0, Math.ceil((new Date(deadline ?? 0) - now) / SECOND_MS));
};
