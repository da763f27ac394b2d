import { Refusal, SECOND_MS } from "@towtruck/common";
import * as Location from "expo-location";

// An iPhone under a roof takes 10 s, and Android gives up by itself at about 30.
const FIX_LIMIT_MS = 30 * SECOND_MS;

// Below walking pace the reported heading is noise.
const HEADING_MIN_SPEED_MPS = 1;

export const FIX_OPTIONS = {
	accuracy: Location.Accuracy.High,
	// Left to itself, Android asks to switch location on at every reading.
	mayShowUserSettingsDialog: false,
};

const unknown = () =>
	new Refusal("location_unknown", "Your location could not be found.");

export const fixOf = ({ coords: { latitude, longitude, accuracy, heading, speed } }) => ({
	lat: latitude,
	lng: longitude,
	accuracy_m: accuracy > 0 ? accuracy : undefined,
	heading:
		Number.isFinite(heading) &&
		heading >= 0 &&
		(speed ?? Infinity) >= HEADING_MIN_SPEED_MPS
			? Math.round(heading) % 360
			: null,
});

/** One fresh fix, from a phone that allows it already. */
export const readFix = () =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(unknown()), FIX_LIMIT_MS);
		Location.getCurrentPositionAsync({ ...FIX_OPTIONS, maximumAge: 0 })
			.then(
				position => resolve(fixOf(position)),
				() => reject(unknown()),
			)
			.finally(() => clearTimeout(timer));
	});
