import { useQuery } from "@tanstack/react-query";
import { isRetryable } from "@towtruck/client";
import { downloadPhoto } from "../services/photos";

export { pickFromLibrary } from "../services/photoLibrary";
export { shrinkPhoto, uploadPhoto } from "../services/photos";

export const isStoredPhoto = url => Boolean(url?.startsWith("/photos/"));

/** What an image view can show for a photo on the server, or for a local one. */
export const usePhotoUri = url => {
	const isStored = isStoredPhoto(url);
	const { data } = useQuery({
		queryKey: ["photo", isStored && url],
		queryFn: () => downloadPhoto(url),
		enabled: isStored,
		staleTime: Infinity,
		retry: (failures, error) => failures < 3 && isRetryable(error),
	});
	return isStored ? data : url;
};
