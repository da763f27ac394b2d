import { SECOND_MS } from "@towtruck/common";
import { useEffect, useState } from "react";
import { serverNow } from "./serverClock.js";

/** The server's time in milliseconds. It holds still between intervals, so renders settle. */
export const useNow = (intervalMs = SECOND_MS) => {
	const [now, setNow] = useState(serverNow);
	useEffect(() => {
		const timer = setInterval(() => setNow(serverNow()), intervalMs);
		return () => clearInterval(timer);
	}, [intervalMs]);
	return now;
};
