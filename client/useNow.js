import { SECOND_MS } from "@towtruck/common";
import { useEffect, useReducer } from "react";
import { serverNow } from "./serverClock.js";

/** The server's time in milliseconds, renewed at each interval. */
export const useNow = (intervalMs = SECOND_MS) => {
	const [, tick] = useReducer(count => count + 1, 0);
	useEffect(() => {
		const timer = setInterval(tick, intervalMs);
		return () => clearInterval(timer);
	}, [intervalMs]);
	return serverNow();
};
