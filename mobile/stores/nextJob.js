import { hasDriver } from "@towtruck/common";
import { z } from "zod";
import { createUserStore } from "./createStore";
import { jobShape } from "./savedShapes";
import { useSession } from "./session";
import { showToast } from "./toast";

/** The job that waits behind a driver's current one. If it is lost, it stays until `isClosed`. */
export const useNextJob = createUserStore(
	{ job: null, isClosed: false },
	{ saveAs: "nextJob", saved: { job: jobShape, isClosed: z.boolean() } },
);

export const isStillTheirs = job => Boolean(job.driver_id) && hasDriver(job);

export const closeNextJob = () => useNextJob.setState({ isClosed: true });

const lastJobEnding = ({ status, driver_id }) => {
	if (!driver_id) return "That job is no longer yours.";
	return status === "cancelled" ? "That job was cancelled." : "Job complete.";
};

/** Gives true if `incoming` is not to replace the `current` job, because it must wait. */
export const holdIfNext = (incoming, current) => {
	const { job, isClosed } = useNextJob.getState();
	const isKnown = incoming.id === job?.id;
	const isMine = incoming.driver_id === useSession.getState().profile?.id;
	if (
		incoming.id === current?.id ||
		!(isKnown || (isMine && incoming.driver_is_finishing))
	) {
		return false;
	}
	if (isKnown && incoming.version < job.version) return true;
	if (isStillTheirs(incoming) && !incoming.driver_is_finishing) {
		useNextJob.setState({ job: null, isClosed: false });
		if (current && isStillTheirs(job))
			showToast(`${lastJobEnding(current)} On to the next.`);
		return false;
	}
	useNextJob.setState({
		job: isKnown ? { ...job, ...incoming } : incoming,
		isClosed: isKnown && isClosed && !isStillTheirs(incoming),
	});
	return true;
};

/** Gives a function to call with the active jobs, read afresh. It notices a next job that has gone. */
export const expectNextJob = () => {
	const held = useNextJob.getState().job;
	return active => {
		const isGone =
			held && isStillTheirs(held) && !active.some(({ id }) => id === held.id);
		if (isGone && useNextJob.getState().job === held) {
			useNextJob.setState({ job: { ...held, driver_id: null } });
		}
	};
};
