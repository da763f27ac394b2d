// The phone under the app. The files in phone/ follow the libraries' native source.
import { resetState, phone } from "./phone/state";
import { takeOverTimers } from "./phone/lifecycle";

export { wakeLocationTask } from "./phone/location";
export { phone };

const secrets = new Map();
const networkListeners = new Set();

export const setConnected = isConnected => {
	phone.isConnected = isConnected;
	networkListeners.forEach(listener => listener({ isConnected }));
};

export const resetPhone = () => {
	resetState();
	takeOverTimers();
	secrets.clear();
};

export const netInfo = {
	configure: () => {},
	fetch: async () => ({ isConnected: phone.isConnected }),
	addEventListener: listener => {
		networkListeners.add(listener);
		listener({ isConnected: phone.isConnected });
		return () => networkListeners.delete(listener);
	},
};

export const secureStore = {
	getItemAsync: async key => secrets.get(key) ?? null,
	setItemAsync: async (key, value) => void secrets.set(key, value),
	deleteItemAsync: async key => void secrets.delete(key),
};
