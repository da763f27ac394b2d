// What a driver on duty tells and asks the server, and how often.
import { serverNow } from "@towtruck/client";
import {
	EVENTS,
	PING_IDLE_MS,
	PING_ON_JOB_MS,
	REQUEST_TIMEOUT_MS,
	SECOND_MS,
	hasDriver,
} from "@towtruck/common";
import { deliverPush } from "../services/pushGateway";
import { sendEvent } from "../services/sendEvent";
import { loadChat } from "./chat";
import { useConnection } from "./connection";
import { createUserStore } from "./createStore";
import { refreshJob, useCurrentJob } from "./currentJob";
import { refreshDriverAccount } from "./driverAccount";
import { livePosition, useDriverPosition } from "./driverPosition";
import { refreshOffer, usePendingOffer } from "./offer";
import { sendTaps } from "./tapQueue";

const POLL_MS = 5 * SECOND_MS;

// Android's fixes come about every 5 s, and one that is slightly early must still count.
const SLACK_MS = SECOND_MS / 2;

const useChores = createUserStore({});

/** Does `work` unless it is still under way, or began less than `intervalMs` ago. */
const every = (name, intervalMs, work) => {
	const last = useChores.getState()[name];
	// The absolute gap, so that setting the phone's clock back silences nobody.
	const gapMs = last ? Math.abs(Date.now() - last.startedAt) : Infinity;
	// With Android's timers stopped, a request that gets no answer never times out.
	const isUnderWay = last?.running && gapMs < 2 * REQUEST_TIMEOUT_MS;
	if (isUnderWay || gapMs < intervalMs - SLACK_MS) return last.running;
	const chore = { startedAt: Date.now() };
	useChores.setState({ [name]: chore });
	// What fails is done again in its next turn.
	chore.running = Promise.allSettled([work()]).then(() => (chore.running = null));
	return chore.running;
};

/** `isOtherPhone` means that the server takes this driver's position from another phone. */
export const useReporting = createUserStore({ isOtherPhone: false });

const ping = position =>
	sendEvent(EVENTS.driverPing, "/driver/ping", {
		...position,
		...(useDriverPosition.getState().isSimulated && { is_simulated: true }),
		at: new Date(serverNow()).toISOString(),
	}).then(
		() => useReporting.setState({ isOtherPhone: false }),
		error => {
			if (error.code !== "other_phone") throw error;
			useReporting.setState({ isOtherPhone: true });
		},
	);

const pollOffer = async () => {
	await refreshOffer();
	const { offer } = usePendingOffer.getState();
	if (offer) deliverPush(EVENTS.offer, offer);
};

const pollJob = async () => {
	await refreshJob();
	deliverPush(EVENTS.jobStatus, useCurrentJob.getState().job);
	await Promise.all([loadChat(), pollOffer()]);
};

export const isWorking = job => Boolean(job?.driver_id) && hasDriver(job);

let hasPingFailed = false;

const pingIfDue = job => {
	const position = livePosition();
	if (!position) return;
	// Two missed idle pings would make the driver stale, so a failure shortens the wait.
	const intervalMs = isWorking(job) || hasPingFailed ? PING_ON_JOB_MS : PING_IDLE_MS;
	// Each step of a job has its own turn, so the customer sees where it happened.
	return every(`ping ${job?.status}`, intervalMs, async () => {
		hasPingFailed = true;
		await ping(position).catch(() => ping(position));
		hasPingFailed = false;
	});
};

/** Does whatever is due. It may be called at any rate, and never rejects. */
export const reportIn = () => {
	const { job } = useCurrentJob.getState();
	const isSocketDown = !useConnection.getState().isLive;
	return Promise.all([
		pingIfDue(job),
		every("taps", POLL_MS, sendTaps),
		isSocketDown && every("news", POLL_MS, isWorking(job) ? pollJob : pollOffer),
		isSocketDown && every("account", PING_IDLE_MS, refreshDriverAccount),
	]);
};
