import { deletePhotosExcept } from "../services/photos";
import { useDraft } from "./draft";
import { useFormEdits } from "./formEdits";
import { useJobPhotos } from "./jobPhotos";

/** Deletes the photos on the phone that nothing is waiting to send. */
export const sweepPhotos = () =>
	deletePhotosExcept([
		...useDraft.getState().photos,
		...useJobPhotos.getState().unsent.map(photo => photo.uri),
		...Object.values(useFormEdits.getState().forms).flatMap(Object.values),
	]).catch(() => {});
