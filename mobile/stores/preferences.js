import { z } from "zod";
import { createUserStore } from "./createStore";

export const usePreferences = createUserStore(
	{ theme: "system", wantsNotifications: true },
	{
		saveAs: "preferences",
		deviceKeys: ["theme"],
		saved: {
			theme: z.enum(["system", "light", "dark"]),
			wantsNotifications: z.boolean(),
		},
	},
);

export const setPreferences = changes => usePreferences.setState(changes);
