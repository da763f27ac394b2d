import { EVENTS, Refusal, destinationOf } from "@towtruck/common";
import { api } from "../services/api";
import { openDirections } from "../services/mapsApp";
import { expectPush } from "../services/pushGateway";
import { refreshJob, useCurrentJob, dismissJob, receiveJob } from "./currentJob";
import { isWorking } from "./reporting";
import { tapStatus } from "./tapQueue";

/** Opening navigation is how a driver says that they are setting off. */
export const navigateFor = job => {
	if (job.status === "assigned")
		tapStatus(job, { status: "en_route", label: "On the way" });
	return openDirections(destinationOf(job)).catch(() => {
		throw new Refusal("no_maps_app", "No maps app on this phone could be opened.");
	});
};

/** Hands the job back, to be offered to another driver. */
export const giveUpJob = async (job, driver_reason) => {
	// A next job may take its place at any moment.
	const isHeld = () => useCurrentJob.getState().job?.id === job.id;
	expectPush(EVENTS.jobStatus, { ...job, status: "searching", driver_id: null });
	try {
		receiveJob(await api.post(`/jobs/${job.id}/cancel`, { driver_reason }));
	} catch (error) {
		// Either way, the first try may have arrived, and a job that is gone was given up.
		if (error.status === 0) await refreshJob().catch(() => {});
		const isGone =
			error.status === 404 || !isHeld() || !isWorking(useCurrentJob.getState().job);
		if (!isGone) throw error;
	}
	if (isHeld()) dismissJob();
};
