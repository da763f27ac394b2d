import { serverNow } from "@towtruck/client";
import { EVENTS, SECOND_MS, isOnLiveBoard, withoutServed } from "@towtruck/common";
import { create } from "zustand";
import { reviewAlarms } from "./alarms";
import {
	call,
	closeSocket,
	onSocketEvent,
	openSocket,
	queryClient,
	refreshOperatorQueries,
} from "./api";

const REDRAW_MS = SECOND_MS / 2;
const RETRY_MS = 3 * SECOND_MS;
const NOTHING_YET = { jobs: null, trucks: new Map(), pings: new Map() };

/** Open jobs, trucks by driver, and the latest ping of each job. */
export const useBoard = create(() => NOTHING_YET);
export const useIsConnected = create(() => false);

const refetch = (...paths) => {
	for (const path of paths)
		queryClient.invalidateQueries({ queryKey: [path] }, { cancelRefetch: false });
};

/** Follows the socket until the returned function is called. Events are drawn in batches. */
export const followLive = () => {
	const jobs = new Map();
	const pings = new Map();
	let trucks = new Map();
	let isLoaded = false;
	let isDirty = false;
	let isOpen = false;
	let retryTimer;

	const takeJob = job => {
		const known = jobs.get(job.id);
		if (known?.version > job.version) return;
		if (known && known.driver_id !== job.driver_id) pings.delete(job.id);
		jobs.set(job.id, job);
		isDirty = true;
	};

	// Events that overtake the list are newer than it, so only jobs known before are dropped.
	const load = async () => {
		const before = new Map(jobs);
		const { items } = await call("GET", "/operator/live");
		for (const [id, job] of before) if (jobs.get(id) === job) jobs.delete(id);
		items.forEach(takeJob);
		reviewAlarms(jobs.values());
		isLoaded = isDirty = true;
		useIsConnected.setState(isOpen);
	};

	const draw = () => {
		if (!isDirty || !isLoaded) return;
		isDirty = false;
		const unserved = new Set(withoutServed([...jobs.values()]));
		for (const job of jobs.values()) {
			if (unserved.has(job) && isOnLiveBoard(job, serverNow())) continue;
			pings.delete(job.id);
			if (useIsConnected.getState()) jobs.delete(job.id);
		}
		useBoard.setState({ jobs: [...jobs.values()], trucks, pings });
	};

	const loadUntilDone = () => {
		clearTimeout(retryTimer);
		load().catch(() => {
			if (isOpen) retryTimer = setTimeout(loadUntilDone, RETRY_MS);
		});
	};

	const stops = [
		onSocketEvent("connect", () => {
			isOpen = true;
			refreshOperatorQueries();
			loadUntilDone();
		}),
		onSocketEvent("disconnect", () => {
			isOpen = false;
			pings.clear();
			clearTimeout(retryTimer);
			useIsConnected.setState(false);
		}),
		onSocketEvent(EVENTS.jobStatus, job => {
			takeJob(job);
			reviewAlarms(jobs.values());
			queryClient.invalidateQueries({ queryKey: [`/operator/jobs/${job.id}`] });
			queryClient.invalidateQueries({
				queryKey: ["/operator/actions", { subject_id: job.id }],
			});
			if (job.amount_refunded + job.amount_refund_refused > 0) {
				for (const path of ["/operator/refunds", "/operator/waiting"])
					queryClient.invalidateQueries({ queryKey: [path] });
			}
		}),
		onSocketEvent(EVENTS.message, ({ job_id }) => refetch(`/operator/jobs/${job_id}`)),
		onSocketEvent(EVENTS.driverPing, ping => pings.set(ping.job_id, ping)),
		onSocketEvent(EVENTS.driverAccount, ({ profile_id, verification }) => {
			refetch(`/operator/drivers/${profile_id}`);
			if (verification === "pending") refetch("/operator/waiting", "/operator/drivers");
		}),
		onSocketEvent(EVENTS.fleet, batch => {
			trucks = new Map(batch.is_whole ? [] : trucks);
			for (const truck of batch.trucks) trucks.set(truck.id, truck);
			for (const id of batch.gone) trucks.delete(id);
			isDirty = true;
		}),
	];
	const drawTimer = setInterval(draw, REDRAW_MS);
	openSocket();

	return () => {
		closeSocket();
		stops.forEach(stop => stop());
		clearInterval(drawTimer);
		useBoard.setState(NOTHING_YET);
		reviewAlarms([]);
	};
};
