import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { queryClient } from "./queryClient";

const savedStores = [];
const userStores = [];
let restoring = null;

/** Reads every saved store back, the first time that it is called. */
export const restoreStores = () =>
	(restoring ??= Promise.all(savedStores.map(store => store.persist.rehydrate())));

export const clearUserData = () => {
	for (const store of userStores) store.setState(store.getInitialState(), true);
	queryClient.clear();
};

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
	savedStores.push(store);
	return store;
};

/** The same, for the user's own data: sign-out puts it back to `initial`. */
export const createUserStore = (initial, options) => {
	const store = createDeviceStore(initial, options);
	userStores.push(store);
	return store;
};
