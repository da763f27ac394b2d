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

export const rateJob = async (job, rating) => {
	await api.post(`/jobs/${job.id}/rating`, rating).catch(error => {
		// The first try arrived, and only its reply was lost.
		if (error.code !== "already_rated") throw error;
	});
	refreshJobs();
};

export const reportProblem = async (job, report) => {
	await api.post(`/jobs/${job.id}/disputes`, report);
	await refreshJobs();
};

export const followHistory = () => onSocketEvent(EVENTS.jobStatus, refreshJobs);
