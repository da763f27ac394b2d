const secrets = new Map();
const networkListeners = new Set();

const defaults = () => ({
	isConnected: true,
	locationPermission: "granted",
	coords: { latitude: 62.01, longitude: -6.77, accuracy: 10, heading: -1, speed: 0 },
	allowsNotifications: true,
	allowsLocationTask: true,
	alerts: [],
	locationTask: null,
});

/** The phone's state, for a test to set and read. */
export const phone = defaults();

export const setConnected = isConnected => {
	phone.isConnected = isConnected;
	networkListeners.forEach(listener => listener({ isConnected }));
};

export const resetPhone = () => {
	Object.assign(phone, defaults());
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

const permission = async () => ({
	status: phone.locationPermission,
	granted: phone.locationPermission === "granted",
});

export const location = {
	Accuracy: { Balanced: 3, High: 4 },
	getForegroundPermissionsAsync: permission,
	requestForegroundPermissionsAsync: permission,
	// With no `coords`, the GPS never answers.
	getCurrentPositionAsync: () =>
		new Promise(resolve => phone.coords && resolve({ coords: phone.coords })),
	startLocationUpdatesAsync: async (name, options) => {
		if (phone.locationPermission !== "granted") throw new Error("Not authorized.");
		if (!phone.allowsLocationTask) throw new Error("The service cannot start.");
		phone.locationTask = { name, options };
	},
	stopLocationUpdatesAsync: async () => void (phone.locationTask = null),
	watchPositionAsync: async (_options, listener) => {
		if (phone.coords) listener({ coords: phone.coords });
		return { remove: () => {} };
	},
};

const tasks = new Map();

export const taskManager = {
	defineTask: (name, run) => tasks.set(name, run),
	isTaskRegisteredAsync: async name => phone.locationTask?.name === name,
};

/** The OS runs the location task with a fix, whether or not the app is open. */
export const wakeLocationTask = () =>
	tasks.get(phone.locationTask.name)({ data: { locations: [{ coords: phone.coords }] } });

export const notifications = {
	AndroidImportance: { MAX: 7 },
	setNotificationHandler: () => {},
	setNotificationChannelAsync: async () => {},
	requestPermissionsAsync: async () => {
		if (!phone.allowsNotifications) throw new Error("Notifications are unavailable.");
		return { granted: true };
	},
	scheduleNotificationAsync: async ({ content }) => void phone.alerts.push(content),
};
