import { fixOf } from "./location";

// expo-location's web watcher mixes its own ids with the browser's, and then hears nothing.
export const watchFixes = async listener => {
	const id = navigator.geolocation.watchPosition(
		position => listener(fixOf(position)),
		null,
		{ enableHighAccuracy: true },
	);
	return () => navigator.geolocation.clearWatch(id);
};
