import { serverNow } from "@towtruck/client";
import { PING_ON_JOB_MS, hasDriver, isActive } from "@towtruck/common";
import { z } from "zod";
import { api } from "../services/api";
import { createUserStore } from "./createStore";
import { expectNextJob, holdIfNext } from "./nextJob";
import { jobShape } from "./savedShapes";
import { useSession } from "./session";

/**
 * The job that is open, kept after it ends until it is dismissed, and its truck's last
 * position. `dismissed` stops a late reply from bringing a closed job back. `awaitedId` is a quote
 * that was confirmed with no answer: it may have become a job, and even have ended since.
 */
export const useCurrentJob = createUserStore(
	{ job: null, truck: null, dismissed: null, awaitedId: null },
	{
		saveAs: "currentJob",
		saved: {
			job: jobShape,
			awaitedId: z.string(),
			truck: z.looseObject({ job_id: z.string() }),
			dismissed: z.object({ id: z.string(), version: z.number() }),
		},
	},
);

export const useJob = () => useCurrentJob(state => state.job);

const markOf = ({ id, version }) => ({ id, version });

const isNews = (incoming, { job, dismissed, awaitedId }) => {
	if (incoming.id === job?.id) return incoming.version >= job.version;
	if (incoming.id === dismissed?.id && incoming.version <= dismissed.version)
		return false;
	if (incoming.id === awaitedId && incoming.ended_at) return !job || !isActive(job);
	const me = useSession.getState().profile?.id;
	return isActive(incoming) && [incoming.customer_id, incoming.driver_id].includes(me);
};

/** Takes a Job from any event or reply, in any order: the highest version wins. */
export const receiveJob = incoming => {
	const state = useCurrentJob.getState();
	if (holdIfNext(incoming, state.job) || !isNews(incoming, state)) return;
	const known = incoming.id === state.job?.id ? state.job : null;
	const job = { ...known, ...incoming };
	const isSameTruck = hasDriver(job) && job.driver_id === known?.driver_id;
	useCurrentJob.setState({
		job,
		truck: isSameTruck ? state.truck : null,
		awaitedId: null,
		dismissed: state.job && !known ? markOf(state.job) : state.dismissed,
	});
};

/** Takes `{ job_id, lat, lng, heading, at, eta_s }`. An older one never replaces a newer. */
export const receiveTruck = position => {
	const { job, truck } = useCurrentJob.getState();
	if (position.job_id !== job?.id || !hasDriver(job)) return;
	const knownAt = Date.parse(truck?.at);
	// One from the future was dated before the server's clock was put back.
	if (Date.parse(position.at) < knownAt && knownAt < serverNow() + PING_ON_JOB_MS) return;
	useCurrentJob.setState({ truck: position });
};

export const dismissJob = () => {
	const { job } = useCurrentJob.getState();
	if (!job) return;
	useCurrentJob.setState({ job: null, truck: null, dismissed: markOf(job) });
};

const rereadJob = async held => {
	try {
		receiveJob(await api.get(`/jobs/${held.id}`));
	} catch (error) {
		if (error.status !== 404) throw error;
		if (useCurrentJob.getState().job !== held) return;
		// A driver can no longer read a job that was taken from them.
		if (useSession.getState().profile.role === "customer") dismissJob();
		else receiveJob({ ...held, status: "searching", driver_id: null });
	}
};

export const awaitJob = awaitedId => useCurrentJob.setState({ awaitedId });

const readAwaitedJob = id =>
	api.get(`/jobs/${id}`).then(receiveJob, error => {
		if (error.status !== 404) throw error;
		awaitJob(null);
	});

/** Catches up on the held job, which may have ended meanwhile, and on any newer one. */
export const refreshJob = async () => {
	const { job, awaitedId } = useCurrentJob.getState();
	if (job) await rereadJob(job);
	if (awaitedId) await readAwaitedJob(awaitedId);
	const checkNextJob = expectNextJob();
	const { items } = await api.get("/jobs", { status: "active" });
	items.forEach(receiveJob);
	checkNextJob(items);
};
