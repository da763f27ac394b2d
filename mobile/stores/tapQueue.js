import { isRetryable } from "@towtruck/client";
import { DRIVING_STATUSES, hasDriver } from "@towtruck/common";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { z } from "zod";
import { api } from "../services/api";
import { sendMessages } from "./chat";
import { createUserStore } from "./createStore";
import { receiveJob, refreshJob, useCurrentJob } from "./currentJob";
import { onCatchUp } from "./live";
import { listOf } from "./savedShapes";

const STEPS = [...DRIVING_STATUSES, "completed"];

/**
 * Status taps that the server has yet to confirm, oldest first. `isHeldUp` means that sending
 * has failed, and `refused` is the last `{ job_id, label, reason }` that it turned down.
 */
export const useTapQueue = createUserStore(
	{ taps: [], isHeldUp: false, refused: null },
	{
		saveAs: "tapQueue",
		saved: {
			taps: listOf(
				z.looseObject({ job_id: z.string(), tap_id: z.string(), status: z.enum(STEPS) }),
			),
			refused: z.object({ job_id: z.string(), label: z.string(), reason: z.string() }),
		},
	},
);

/** The job as it will be once the taps arrive. One that has ended or was lost stays so. */
const withTaps = (job, taps) => {
	const last = taps.findLast(tap => tap.job_id === job?.id);
	if (!last || !hasDriver(job) || !job.driver_id) return job;
	if (STEPS.indexOf(last.status) <= STEPS.indexOf(job.status)) return job;
	const { status, cash_collected, needs_tow } = last;
	return { ...job, status, cash_collected, needs_tow };
};

export const tappedJob = () =>
	withTaps(useCurrentJob.getState().job, useTapQueue.getState().taps);

export const useTappedJob = () => {
	const job = useCurrentJob(state => state.job);
	const taps = useTapQueue(state => state.taps);
	return useMemo(() => withTaps(job, taps), [job, taps]);
};

const dropTaps = (isDropped, changes) =>
	useTapQueue.setState(({ taps }) => ({
		taps: taps.filter(tap => !isDropped(tap)),
		isHeldUp: false,
		...changes,
	}));

const handleRefusal = async ({ job_id, label }, error) => {
	const reason = error.status === 404 ? "The job is no longer yours." : error.message;
	// The job's later taps built on this one.
	dropTaps(tap => tap.job_id === job_id, { refused: { job_id, label, reason } });
	await refreshJob().catch(() => {});
};

// A tap leaves the queue only with a verdict, and its `tap_id` makes a repeat harmless.
const sendInOrder = async () => {
	for (let next; (next = useTapQueue.getState().taps[0]);) {
		const { job_id, label, ...body } = next;
		try {
			// The last tap closes the chat, so what was written before it goes first.
			const failure = body.status === "completed" && (await sendMessages());
			if (failure?.status === 0) throw failure;
			receiveJob(await api.post(`/jobs/${job_id}/status`, body));
			dropTaps(tap => tap.tap_id === body.tap_id);
		} catch (error) {
			if (!useTapQueue.getState().taps.includes(next)) continue;
			if (isRetryable(error)) return useTapQueue.setState({ isHeldUp: true });
			await handleRefusal(next, error);
		}
	}
};

let sending = null;

export const sendTaps = () => (sending ??= sendInOrder().finally(() => (sending = null)));

/** Takes a `step` of `{ status, label }` and, on completion, `cash_collected` and `needs_tow`. */
export const tapStatus = (job, step, outcome) => {
	const tap = { job_id: job.id, tap_id: randomUUID(), ...step, ...outcome };
	useTapQueue.setState(({ taps }) => ({ taps: [...taps, tap], refused: null }));
	sendTaps();
};

export const followTaps = () => onCatchUp(sendTaps);
