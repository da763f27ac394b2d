import { Refusal, SECOND_MS } from "@towtruck/common";
import * as Location from "expo-location";

const FIX_LIMIT_MS = 8 * SECOND_MS;

// Below walking pace the reported heading is noise.
const HEADING_MIN_SPEED_MPS = 1;

const denied = () =>
	new Refusal("location_denied", "Location is turned off for this app.");
const unknown = () =>
	new Refusal("location_unknown", "Your location could not be found.");

export const fixOf = ({ coords: { latitude, longitude, accuracy, heading, speed } }) => ({
	lat: latitude,
	lng: longitude,
	accuracy_m: accuracy,
	heading:
		Number.isFinite(heading) &&
		heading >= 0 &&
		(speed ?? Infinity) >= HEADING_MIN_SPEED_MPS
			? Math.round(heading) % 360
			: null,
});

/** "granted", "denied" or "undetermined", without asking the user. */
export const readLocationPermission = async () =>
	(await Location.getForegroundPermissionsAsync()).status;

export const askLocationPermission = async () =>
	(await Location.requestForegroundPermissionsAsync()).status;

const locate = async () => {
	if ((await askLocationPermission()) !== "granted") throw denied();
	const options = { accuracy: Location.Accuracy.High, maximumAge: 0 };
	return fixOf(await Location.getCurrentPositionAsync(options));
};

/** One fresh fix, asking for permission if need be. The limit covers an ignored prompt too. */
export const readFix = (limitMs = FIX_LIMIT_MS) =>
	new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(unknown()), limitMs);
		locate()
			.then(resolve, error => reject(error instanceof Refusal ? error : unknown()))
			.finally(() => clearTimeout(timer));
	});
