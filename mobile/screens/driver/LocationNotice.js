import { Notice } from "../../components";
import { allowLocation } from "../../stores/locationAccess";
import { SETTINGS_NAME } from "../../stores/settingsPage";

const REFUSED = {
	title: "Location is off",
	need: "your position",
	label: "Allow location",
};

const LACKS = {
	undetermined: REFUSED,
	denied: REFUSED,
	switched_off: {
		title: "Your phone's location is switched off",
		need: "your position",
		label: "Switch location on",
	},
	approximate: {
		title: "Location is only approximate",
		need: "your precise position",
		label: "Allow precise location",
	},
};

/** Why a driver's position cannot be shared, for any `access` but "granted". */
export const LocationNotice = ({ access }) => {
	const { title, need, label } = LACKS[access];
	return (
		<Notice
			tone="amber"
			icon="location-outline"
			title={title}
			message={`Jobs go to the nearest truck, so the app needs ${need}. You can change that in ${SETTINGS_NAME}.`}
			action={{ label, onPress: allowLocation }}
		/>
	);
};
