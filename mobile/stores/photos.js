import { useQuery } from "@tanstack/react-query";
import { isRetryable } from "@towtruck/client";
import { create } from "zustand";
import {
	keepPhoto as keepSmallCopy,
	downloadPhoto,
	isStoredPhoto,
	localUriOf,
} from "../services/photos";

export { pickFromLibrary } from "../services/photoLibrary";
export { uploadPhoto } from "../services/photos";

/** How many photos have been taken or picked, and are not ready to send yet. */
export const usePhotosInHand = create(() => 0);

export const keepPhoto = file => {
	usePhotosInHand.setState(count => count + 1);
	return keepSmallCopy(file).finally(() => usePhotosInHand.setState(count => count - 1));
};

/** What an image view can show for a photo on the server, or for one on the phone. */
export const usePhotoUri = url =>
	useQuery({
		queryKey: ["photo", url],
		queryFn: () => (isStoredPhoto(url) ? downloadPhoto(url) : localUriOf(url)),
		enabled: Boolean(url),
		staleTime: Infinity,
		retry: (failures, error) => failures < 3 && isRetryable(error),
	}).data;
