import { Notice } from "../../components";
import { useConfig } from "../../stores/config";
import { locateMe } from "../../stores/here";
import { allowLocation } from "../../stores/locationAccess";

const CAUSES = {
	location_denied: "Location is turned off",
	location_off: "Your phone's location is switched off",
	location_unknown: "Your location could not be found",
	outside_region: "You are outside the area that we serve",
};

const SWITCHABLE = ["location_denied", "location_off"];

const handleAllow = () => allowLocation().then(() => locateMe());

/** Says why the phone's own position is not in use. */
export const HereNotice = ({ here: { problem, isStandIn }, advice }) => {
	const start = useConfig()?.region.start;
	if (!problem) return null;
	return isStandIn ? (
		<Notice message={`${CAUSES[problem]}, so this demo starts you at ${start.label}.`} />
	) : (
		<Notice
			tone="amber"
			title={CAUSES[problem]}
			message={advice}
			action={
				SWITCHABLE.includes(problem) && { label: "Allow location", onPress: handleAllow }
			}
		/>
	);
};
