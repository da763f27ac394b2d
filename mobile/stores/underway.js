// What either side can do to a job that has left the ordinary path.
import { api } from "../services/api";
import { receiveJob, refreshJob } from "./currentJob";

export { sendLink } from "../services/sendLink";

const post = action => async (job, body) =>
	receiveJob(await api.post(`/jobs/${job.id}/${action}`, body));

export const warnAbsentCustomer = post("nobody-there");
export const endAsNoShow = post("no-show");
export const reportDropOffClosed = post("drop-closed");
export const askToGoOnward = post("onward");
export const letTruckGo = post("let-go");

export const correctJob = async (job, correction) =>
	receiveJob(await api.patch(`/jobs/${job.id}`, correction));

/** Gives the link to the job's tracking page: the same one, until it is withdrawn. */
export const shareJob = async job => (await api.post(`/jobs/${job.id}/share`)).url;

export const stopSharing = async job => {
	await api.delete(`/jobs/${job.id}/share`);
	await refreshJob();
};
