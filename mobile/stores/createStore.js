import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { abandonRequests } from "../services/api";
import { queryClient } from "./queryClient";

const savedStores = [];
const signOuts = [];

const mapSaved = (saved, valueOf) =>
	Object.fromEntries(
		Object.entries(saved).map(([key, schema]) => [key, valueOf(key, schema)]),
	);

/**
 * A store that outlives sign-out. With `saveAs`, the keys of `saved` survive a restart. Each is
 * read back through its schema, and one that fails keeps its initial value. To change a shape,
 * add to `upgrades` a function from the old state to the new: their count is the version.
 */
export const createDeviceStore = (initial, { saveAs, saved, upgrades = [] } = {}) => {
	if (!saveAs) return create(() => initial);
	const store = create(
		persist(() => initial, {
			name: `towtruck.${saveAs}`,
			storage: createJSONStorage(() => AsyncStorage),
			version: upgrades.length,
			migrate: (old, version) =>
				upgrades.slice(version).reduce((state, upgrade) => upgrade(state), old),
			partialize: state => mapSaved(saved, key => state[key]),
			merge: (found, state) => ({
				...state,
				...mapSaved(saved, (key, schema) =>
					schema.catch(initial[key]).parse(found?.[key] ?? initial[key]),
				),
			}),
			skipHydration: true,
		}),
	);
	savedStores.push(store);
	return store;
};

/** The same, for the user's own data: sign-out puts it back, apart from its `deviceKeys`. */
export const createUserStore = (initial, { deviceKeys = [], ...options } = {}) => {
	const store = createDeviceStore(initial, options);
	signOuts.push(() =>
		store.setState(
			state => ({
				...initial,
				...Object.fromEntries(deviceKeys.map(key => [key, state[key]])),
			}),
			true,
		),
	);
	return store;
};

export const resetStores = stores =>
	stores.forEach(store => store.setState(store.getInitialState(), true));

export const readSavedStores = () =>
	Promise.all(savedStores.map(store => store.persist.rehydrate()));

let restoring = null;

/** Reads the stores back once, whether the screens or the location task need them first. */
export const restoreStores = () => (restoring ??= readSavedStores());

export const clearUserData = () => {
	abandonRequests();
	signOuts.forEach(reset => reset());
	queryClient.clear();
};
