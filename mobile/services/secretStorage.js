import * as SecureStore from "expo-secure-store";

// A driver's pings need the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secretStorage = {
	getItem: key => SecureStore.getItemAsync(key, OPTIONS),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	removeItem: key => SecureStore.deleteItemAsync(key, OPTIONS),
};
