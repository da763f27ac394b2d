import { Notice } from "../../components";
import { useConfig } from "../../stores/config";

const CAUSES = {
	location_denied: "Location is turned off",
	location_off: "Your phone's location is switched off",
	location_unknown: "Your location could not be found",
	outside_region: "You are outside the area that we serve",
};

/** Says why the phone's own position is not in use. */
export const HereNotice = ({ here: { problem, isStandIn } }) => {
	const start = useConfig()?.region.start;
	if (!problem) return null;
	return isStandIn ? (
		<Notice message={`${CAUSES[problem]}, so this demo starts you at ${start.label}.`} />
	) : (
		<Notice
			tone="amber"
			title={CAUSES[problem]}
			message="Set the pickup on the map, or search for it."
		/>
	);
};
