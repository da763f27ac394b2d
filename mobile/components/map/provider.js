import Constants from "expo-constants";
import { Platform } from "react-native";

const hasKey = () => Boolean(Constants.expoConfig?.extra?.hasMapsKey);

/** Without a key, an iPhone falls back to its own maps. */
export const mapProvider = () => (hasKey() ? "google" : undefined);

/** Android has only Google's map, which ends the app if it is opened without a key. */
export const canDrawMap = () => hasKey() || Platform.OS === "ios";

/**
 * Google's map on iOS is reported to show no markers at all (react-native-maps#5908 and
 * #5973), so there they are ordinary views that float over it.
 */
export const hasFloatingMarkers = () => hasKey() && Platform.OS === "ios";
