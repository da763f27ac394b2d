import { z } from "zod";
import { createDeviceStore } from "./createStore";

export const usePreferences = createDeviceStore(
	{ theme: "system", wantsNotifications: true },
	{
		saveAs: "preferences",
		saved: {
			theme: z.enum(["system", "light", "dark"]),
			wantsNotifications: z.boolean(),
		},
	},
);

export const setPreferences = changes => usePreferences.setState(changes);
