// What each side can do while a truck has yet to come.
import { useQuery } from "@tanstack/react-query";
import { SECOND_MS } from "@towtruck/common";
import { api } from "../services/api";
import { deliverPush } from "../services/pushGateway";
import { TRUCK_FOUND } from "../services/pushMessages";
import { receiveJob } from "./currentJob";
import { receiveDriverAccount } from "./driverAccount";
import { closeNextJob } from "./nextJob";

const WATCH_EVERY_MS = 5 * SECOND_MS;

/** How soon a truck could now come to a job that found no driver; null while none could. */
export const useEtaNow = job =>
	useQuery({
		queryKey: ["availability", job.id, job.ended_at],
		queryFn: () => api.get(`/jobs/${job.id}/availability`),
		refetchInterval: WATCH_EVERY_MS,
		refetchIntervalInBackground: true,
	}).data?.eta_s ?? null;

export const announceTruck = job => deliverPush(TRUCK_FOUND, { ...job, job_id: job.id });

export const askForAnotherDriver = async ({ id, driver_id }) =>
	receiveJob(await api.post(`/jobs/${id}/another-driver`, { driver_id }));

export const confirmStillComing = async ({ id }) =>
	receiveJob(await api.post(`/jobs/${id}/still-coming`));

export const setNextJobs = async takes_next_jobs =>
	receiveDriverAccount(await api.put("/driver/next-jobs", { takes_next_jobs }));

export const handBackNextJob = async ({ id }) => {
	receiveJob(await api.post(`/jobs/${id}/cancel`, {}));
	closeNextJob();
};
