import { isRetryable } from "@towtruck/client";
import { EVENTS } from "@towtruck/common";
import { sendEvent } from "../services/sendEvent";
import { onSocketEvent } from "../services/socket";
import { dismissJob, refreshJob, useCurrentJob } from "./currentJob";
import { usePendingOffer, closeOffer } from "./offer";
import { showToast } from "./toast";

/** Sent now or not at all. After a failure with no verdict the offer stays, to try again. */
export const respondToOffer = async ({ id, job_id }, response) => {
	// A job that was taken away can come back, and must then open afresh.
	if (useCurrentJob.getState().job?.id === job_id) dismissJob();
	try {
		await sendEvent(EVENTS.offerResponse, `/driver/offers/${id}/response`, {
			offer_id: id,
			response,
		});
	} catch (error) {
		if (!isRetryable(error)) closeOffer(id);
		throw error;
	}
	closeOffer(id);
	// Without the socket, nothing else would bring the job.
	if (response === "accepted") await refreshJob();
};

export const followExpiries = () =>
	onSocketEvent(EVENTS.offer, ({ id, response }) => {
		const { offer } = usePendingOffer.getState();
		const isOvertaken = offer && offer.id !== id;
		if (response === "expired" && !isOvertaken)
			showToast("That offer is no longer open.", "amber");
	});
