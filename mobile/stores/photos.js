import { useQuery } from "@tanstack/react-query";
import { isRetryable } from "@towtruck/client";
import { downloadPhoto, isStoredPhoto, localUriOf } from "../services/photos";

export { pickFromLibrary } from "../services/photoLibrary";
export { keepPhoto, uploadPhoto } from "../services/photos";

/** What an image view can show for a photo on the server, or for one on the phone. */
export const usePhotoUri = url =>
	useQuery({
		queryKey: ["photo", url],
		queryFn: () => (isStoredPhoto(url) ? downloadPhoto(url) : localUriOf(url)),
		enabled: Boolean(url),
		staleTime: Infinity,
		retry: (failures, error) => failures < 3 && isRetryable(error),
	}).data;
