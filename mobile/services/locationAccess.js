// Whether the phone will say where it is. The `state` is "granted", "approximate", "undetermined",
// "denied" or "switched_off", and `canAsk` says whether a dialog could change it.
import * as Location from "expo-location";
import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

/** Raises no dialog. */
export const readAccess = async () => {
	const [{ status, canAskAgain, ios, android }, isOn] = await Promise.all([
		Location.getForegroundPermissionsAsync(),
		Location.hasServicesEnabledAsync(),
	]);
	// With its switch off, an iPhone calls every app denied. Android can offer to switch it on.
	if (!isOn && (!isAndroid || status === "granted")) {
		return { state: "switched_off", canAsk: isAndroid };
	}
	if (status !== "granted") return { state: status, canAsk: canAskAgain };
	const isRough = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
	return { state: isRough ? "approximate" : "granted", canAsk: false };
};

/** Raises the dialogs that are needed. On Android each pauses and resumes the app. */
export const askForAccess = async () => {
	const { granted } = await Location.getForegroundPermissionsAsync();
	if (!granted) await Location.requestForegroundPermissionsAsync();
	const { state, canAsk } = await readAccess();
	// It rejects at "No thanks", which the next reading shows.
	if (state === "switched_off" && canAsk)
		await Location.enableNetworkProviderAsync().catch(() => {});
};
