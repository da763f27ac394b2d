import { createDeviceStore } from "./createStore";

/** `theme` is "system", "light" or "dark". */
export const usePreferences = createDeviceStore(
	{ theme: "system", wantsNotifications: true },
	{ saveAs: "preferences" },
);

export const setPreferences = changes => usePreferences.setState(changes);
