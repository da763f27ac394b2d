import { EVENTS, SECOND_MS, isOnLiveBoard } from "@towtruck/common";
import { io } from "socket.io-client";
import { call, queryClient, renewSession, serverNow } from "./api";
import { session } from "./session";
import { createStore } from "./store";

const REDRAW_MS = SECOND_MS / 2;
const RETRY_MS = 3 * SECOND_MS;
const NOTHING_YET = { jobs: null, trucks: new Map(), pings: new Map() };

/** Open jobs, trucks by driver, and the latest ping of each job. */
export const board = createStore(NOTHING_YET);
export const isConnected = createStore(false);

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

	const socket = io({
		transports: ["websocket"],
		auth: give => give({ token: session.get()?.access_token }),
	});

	const takeJob = job => {
		if (!(jobs.get(job.id)?.version > job.version)) jobs.set(job.id, job);
		isDirty = true;
	};

	// Events that overtake the list are newer than it, so only jobs known before are dropped.
	const load = async () => {
		const before = new Map(jobs);
		const { items } = await call("GET", "/operator/live");
		for (const [id, job] of before) if (jobs.get(id) === job) jobs.delete(id);
		items.forEach(takeJob);
		isLoaded = isDirty = true;
		isConnected.set(socket.connected);
	};

	const draw = () => {
		if (!isDirty || !isLoaded) return;
		isDirty = false;
		for (const job of jobs.values()) {
			if (isOnLiveBoard(job, serverNow())) continue;
			pings.delete(job.id);
			if (isConnected.get()) jobs.delete(job.id);
		}
		board.set({ jobs: [...jobs.values()], trucks, pings });
	};

	socket.on("connect", () => {
		queryClient.invalidateQueries({
			predicate: ({ queryKey }) => queryKey[0].startsWith("/operator"),
		});
		load().catch(() => socket.disconnect());
	});
	socket.on("disconnect", () => isConnected.set(false));
	socket.on("connect_error", ({ data }) => {
		if (data?.code === "unauthorised") renewSession().then(reconnect, () => {});
	});
	socket.on(EVENTS.jobStatus, job => {
		takeJob(job);
		queryClient.invalidateQueries({ queryKey: [`/operator/jobs/${job.id}`] });
	});
	socket.on(EVENTS.driverPing, ping => pings.set(ping.job_id, ping));
	socket.on(EVENTS.driverAccount, ({ profile_id, verification }) => {
		refetch(`/operator/drivers/${profile_id}`);
		if (verification === "pending") refetch("/operator/waiting", "/operator/drivers");
	});
	socket.on(EVENTS.fleet, batch => {
		trucks = new Map(batch.is_whole ? [] : trucks);
		for (const truck of batch.trucks) trucks.set(truck.id, truck);
		for (const id of batch.gone) trucks.delete(id);
		isDirty = true;
	});

	// Socket.IO retries a lost link by itself, but not one that either side ended.
	const reconnect = () => timers.length > 0 && !socket.active && socket.connect();
	const timers = [setInterval(draw, REDRAW_MS), setInterval(reconnect, RETRY_MS)];

	return () => {
		timers.splice(0).forEach(clearInterval);
		socket.close();
		board.set(NOTHING_YET);
	};
};
