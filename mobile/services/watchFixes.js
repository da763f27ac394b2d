import { SECOND_MS } from "@towtruck/common";
import * as Location from "expo-location";
import { fixOf } from "./location";

/** Reports fixes while the app is in front. Resolves to the function that stops it. */
export const watchFixes = async listener => {
	const subscription = await Location.watchPositionAsync(
		{ accuracy: Location.Accuracy.High, timeInterval: SECOND_MS, distanceInterval: 0 },
		position => listener(fixOf(position)),
	);
	return () => subscription.remove();
};
