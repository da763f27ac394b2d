import { Refusal, destinationOf } from "@towtruck/common";
import { api } from "../services/api";
import { openDirections } from "../services/mapsApp";
import { dismissJob, receiveJob } from "./currentJob";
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
export const giveUpJob = async job => {
	receiveJob(await api.post(`/jobs/${job.id}/cancel`, {}));
	dismissJob();
};
