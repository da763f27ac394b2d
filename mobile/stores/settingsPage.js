import { Linking, Platform } from "react-native";

const isWeb = Platform.OS === "web";

/** A page cannot open its browser's settings. */
export const CAN_OPEN_SETTINGS = !isWeb;

export const SETTINGS_NAME = isWeb ? "your browser's settings" : "your phone's settings";

/** Opens this app's page, which has its location, notification and battery settings. */
export const openSettings = async () => CAN_OPEN_SETTINGS && Linking.openSettings();
