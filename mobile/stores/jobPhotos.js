import { isRetryable } from "@towtruck/client";
import { SECOND_MS } from "@towtruck/common";
import { z } from "zod";
import { api } from "../services/api";
import { uploadPhoto } from "../services/photos";
import { createUserStore } from "./createStore";
import { refreshJob, receiveJob } from "./currentJob";
import { onCatchUp } from "./live";
import { listOf } from "./savedShapes";
import { showError } from "./toast";

const RETRY_MS = 15 * SECOND_MS;

/** Photos that are not on their job yet. They are sent in the background. */
export const useJobPhotos = createUserStore(
	{ unsent: [], error: null },
	{
		saveAs: "jobPhotos",
		saved: {
			unsent: listOf(
				z.looseObject({ jobId: z.string(), stage: z.string(), uri: z.string() }),
			),
		},
	},
);

const forget = photo =>
	useJobPhotos.setState(({ unsent }) => ({
		unsent: unsent.filter(other => other !== photo),
	}));

let sending = null;
let retryTimer;

const sendInOrder = async () => {
	clearTimeout(retryTimer);
	useJobPhotos.setState({ error: null });
	for (let photo; (photo = useJobPhotos.getState().unsent[0]);) {
		try {
			// The url is saved, because attaching the same one twice adds nothing.
			photo.url ??= await uploadPhoto(photo.uri);
			useJobPhotos.setState(({ unsent }) => ({ unsent: [...unsent] }));
			if (!useJobPhotos.getState().unsent.includes(photo)) continue;
			const { jobId, url, stage, stamp } = photo;
			receiveJob(await api.post(`/jobs/${jobId}/photos`, { url, stage, ...stamp }));
		} catch (error) {
			if (isRetryable(error)) {
				retryTimer = setTimeout(sendJobPhotos, RETRY_MS);
				return useJobPhotos.setState({ error });
			}
			showError(error);
		}
		forget(photo);
	}
};

export const sendJobPhotos = () =>
	(sending ??= sendInOrder().finally(() => (sending = null)));

/** `stamp` says when and where they were taken, if that is known. */
export const addJobPhotos = (job, stage, uris, stamp) => {
	if (uris.length === 0) return;
	const added = uris.map(uri => ({ jobId: job.id, stage, uri, stamp }));
	useJobPhotos.setState(({ unsent }) => ({ unsent: [...unsent, ...added] }));
	sendJobPhotos();
};

/** Takes waiting photos out of the queue, and gives them. */
export const takeBackPhotos = isTaken => {
	const taken = useJobPhotos.getState().unsent.filter(isTaken);
	taken.forEach(forget);
	return taken.map(photo => photo.url ?? photo.uri);
};

/** Takes the photo's address on the phone while it waits, and its url once it is on the job. */
export const removeJobPhoto = async (job, address) => {
	if (takeBackPhotos(photo => photo.uri === address).length > 0) return;
	await api.delete(`/jobs/${job.id}${address}`);
	await refreshJob();
};

export const followJobPhotos = () => [
	onCatchUp(sendJobPhotos),
	() => clearTimeout(retryTimer),
];
