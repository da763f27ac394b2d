import { z } from "zod";
import { api } from "../services/api";
import { SERVER_URL } from "../services/serverUrl";
import { createDeviceStore } from "./createStore";
import { pointShape } from "./savedShapes";

const configShape = z.looseObject({
	sign_in_channels: z.array(z.string()),
	payment_methods: z.array(z.string()),
	region: z.looseObject({ bounds: z.array(z.number()), start: pointShape }),
});

/** The reply of `GET /config`. The last one is kept, so that the app starts offline. */
export const useConfigStore = createDeviceStore(
	{ config: null, error: null },
	{ saveAs: "config", saved: { config: configShape } },
);

export const useConfig = () => useConfigStore(state => state.config);

export const loadConfig = async () => {
	useConfigStore.setState({ error: null });
	try {
		useConfigStore.setState({ config: await api.get("/config") });
	} catch (error) {
		useConfigStore.setState({ error });
	}
};

/** Makes a path on the server absolute, and leaves a full address alone. */
export const serverUrlOf = path => (path.startsWith("/") ? SERVER_URL + path : path);
