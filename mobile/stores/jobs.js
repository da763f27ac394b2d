import { useQuery } from "@tanstack/react-query";
import { EVENTS } from "@towtruck/common";
import { api } from "../services/api";
import { onSocketEvent } from "../services/socket";
import { receiveJob } from "./currentJob";
import { usePagedQuery } from "./pagedQuery";
import { queryClient } from "./queryClient";

const queryKey = ["jobs"];

export const refreshJobs = () => queryClient.invalidateQueries({ queryKey });

export const useHistory = () => usePagedQuery([...queryKey, "history"], "/jobs");

export const useSpending = () =>
	useQuery({
		queryKey: [...queryKey, "spending"],
		queryFn: () => api.get("/me/spending"),
	});

/** A job with its rating and dispute. */
export const useJobDetail = id =>
	useQuery({ queryKey: [...queryKey, id], queryFn: () => api.get(`/jobs/${id}`) });

/** Refused with `fee_changed` if cancelling now costs more than the fee that was shown. */
export const cancelJob = async (job, shownFee) =>
	receiveJob(await api.post(`/jobs/${job.id}/cancel`, { expected_fee: shownFee }));

const isSameRating = (stored, { stars, comment }) =>
	stored?.stars === stars && (stored.comment ?? "") === (comment ?? "");

export const rateJob = async (job, rating) => {
	try {
		await api.post(`/jobs/${job.id}/rating`, rating);
	} catch (error) {
		if (error.code !== "already_rated") throw error;
		// Only the first try's reply may have been lost.
		if (!isSameRating((await api.get(`/jobs/${job.id}`)).rating, rating)) throw error;
	} finally {
		refreshJobs();
	}
};

export const reportProblem = async (job, report) => {
	await api.post(`/jobs/${job.id}/disputes`, report);
	await refreshJobs();
};

export const followHistory = () => onSocketEvent(EVENTS.jobStatus, refreshJobs);
