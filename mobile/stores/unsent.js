import { sendMessages, useChat } from "./chat";
import { sendJobPhotos, useJobPhotos } from "./jobPhotos";
import { sendTaps, useTapQueue } from "./tapQueue";

/** How many of each thing that the user did are still only on this phone. */
export const countUnsent = () => ({
	"status update": useTapQueue.getState().taps.length,
	photo: useJobPhotos.getState().unsent.length,
	message: useChat.getState().unsent.length,
});

export const sendUnsent = () =>
	Promise.all([sendMessages(), sendTaps(), sendJobPhotos()]);
