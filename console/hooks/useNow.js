import { SECOND_MS } from "@towtruck/common";
import { useEffect, useState } from "react";
import { serverNow } from "../services/api";

/** The server's time, a few seconds old at most. */
export const useNow = () => {
	const [now, setNow] = useState(serverNow);
	useEffect(() => {
		const timer = setInterval(() => setNow(serverNow()), 3 * SECOND_MS);
		return () => clearInterval(timer);
	}, []);
	return now;
};
