import { create } from "zustand";

/** A store that the browser keeps, and shares between its tabs. */
export const createSavedStore = key => {
	const read = () => JSON.parse(localStorage.getItem(key));
	const store = create(read);
	addEventListener("storage", event => event.key === key && store.setState(read(), true));
	store.subscribe(value => localStorage.setItem(key, JSON.stringify(value)));
	return store;
};
