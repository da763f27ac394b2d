import { isRetryable } from "@towtruck/client";
import { SECOND_MS } from "@towtruck/common";
import { z } from "zod";
import { api } from "../services/api";
import { uploadPhoto } from "../services/photos";
import { createUserStore } from "./createStore";
import { receiveJob } from "./currentJob";
import { onCatchUp } from "./live";
import { isStoredPhoto } from "./photos";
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
			// The url is kept, because attaching the same one twice adds nothing.
			photo.url ??= isStoredPhoto(photo.uri) ? photo.uri : await uploadPhoto(photo.uri);
			const { jobId, url, stage } = photo;
			receiveJob(await api.post(`/jobs/${jobId}/photos`, { url, stage }));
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

export const addJobPhotos = (job, stage, uris) => {
	if (uris.length === 0) return;
	const added = uris.map(uri => ({ jobId: job.id, stage, uri }));
	useJobPhotos.setState(({ unsent }) => ({ unsent: [...unsent, ...added] }));
	sendJobPhotos();
};

export const followJobPhotos = () => [
	onCatchUp(sendJobPhotos),
	() => clearTimeout(retryTimer),
];
