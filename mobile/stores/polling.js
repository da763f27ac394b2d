import { onContact } from "@towtruck/client";
import { SECOND_MS } from "@towtruck/common";
import { loadChat } from "./chat";
import { loadConfig } from "./config";
import { useConnection } from "./connection";
import { refreshJob, useCurrentJob } from "./currentJob";
import { isOnDuty } from "./duty";
import { catchUp } from "./live";

const POLL_MS = 5 * SECOND_MS;

const probe = async () => {
	await loadConfig();
	if (useConnection.getState().isReachable) catchUp();
};

const poll = () => {
	const { isOnline, isLive, isReachable } = useConnection.getState();
	const { job, awaitedId } = useCurrentJob.getState();
	if (!isOnline) return null;
	if (!isReachable) return probe();
	// A driver on duty asks from the location task, which also runs with the screen locked.
	if (isLive || isOnDuty() || !(job || awaitedId)) return null;
	return refreshJob().then(loadChat);
};

/** Asks for the news that a silent socket does not bring, and notices the server's return. */
export const pollWhileSilent = () => {
	let polling = null;
	const timer = setInterval(() => {
		polling ??= Promise.allSettled([poll()]).then(() => (polling = null));
	}, POLL_MS);
	return [
		onContact(isReachable => useConnection.setState({ isReachable })),
		() => clearInterval(timer),
	];
};
