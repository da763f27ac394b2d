import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { createListeners } from "../services/listeners";

const restorations = [];
const resets = createListeners();

/** Resolves once every saved store has been read back. */
export const storesRestored = () => Promise.all(restorations);

/** Joins the clean-up that runs at sign-out. */
export const onSignOut = resets.add;
export const clearUserData = resets.call;

/** A store that outlives sign-out. With `saveAs`, it (or its `keys`) survives a restart. */
export const createDeviceStore = (
	initial,
	{ saveAs, keys = Object.keys(initial) } = {},
) => {
	if (!saveAs) return create(() => initial);
	const store = create(
		persist(() => initial, {
			name: `towtruck.${saveAs}`,
			storage: createJSONStorage(() => AsyncStorage),
			partialize: state => Object.fromEntries(keys.map(key => [key, state[key]])),
			skipHydration: true,
		}),
	);
	restorations.push(store.persist.rehydrate());
	return store;
};

/** The same, for the user's own data: sign-out puts it back to `initial`. */
export const createUserStore = (initial, options) => {
	const store = createDeviceStore(initial, options);
	onSignOut(() => store.setState(initial, true));
	return store;
};
