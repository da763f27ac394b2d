import { useEffect } from "react";
import { Notice, formatEta } from "../../../components";
import { announceTruck, useEtaNow } from "../../../stores/waiting";

/** Keeps looking after a search has ended. Only the customer can start another. */
export const TruckWatch = ({ job }) => {
	const eta_s = useEtaNow(job);
	const isFound = eta_s !== null;
	useEffect(() => void (isFound && announceTruck(job)), [isFound, job]);
	return isFound ? (
		<Notice
			tone="green"
			title="A truck could come now"
			message={`It is about ${formatEta(eta_s)} away. Try again to ask it.`}
		/>
	) : (
		<Notice
			icon="radio-outline"
			message="We keep watching while this screen is open, and will say as soon as a truck could come."
		/>
	);
};
