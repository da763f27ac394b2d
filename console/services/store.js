import { useSyncExternalStore } from "react";

/** A value outside React that components can follow. */
export const createStore = initial => {
	let value = initial;
	const listeners = new Set();
	const get = () => value;
	const subscribe = listener => {
		listeners.add(listener);
		return () => listeners.delete(listener);
	};
	return {
		get,
		subscribe,
		useValue: () => useSyncExternalStore(subscribe, get),
		set(next) {
			value = next;
			for (const listener of listeners) listener();
		},
	};
};

/** The same, kept in the browser and shared by its tabs. */
export const createSavedStore = key => {
	const read = () => JSON.parse(localStorage.getItem(key));
	const store = createStore(read());
	addEventListener("storage", event => event.key === key && store.set(read()));
	store.subscribe(() => localStorage.setItem(key, JSON.stringify(store.get())));
	return store;
};
