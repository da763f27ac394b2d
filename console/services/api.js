import { QueryClient } from "@tanstack/react-query";
import { REQUEST_TIMEOUT_MS, Refusal } from "@towtruck/common";
import axios from "axios";
import { session } from "./session";

const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });

let clockLead = 0;
let renewing = null;

export const serverNow = () => Date.now() + clockLead;

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { retry: false, networkMode: "always" },
		mutations: { networkMode: "always" },
	},
});

// The next person at this browser must not find the last one's lists.
session.subscribe(() => {
	if (!session.get())
		queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== "/config" });
});

const refusalOf = ({ response }) => {
	const { code, message, ...details } = response?.data?.error ?? {
		code: "unreachable",
		message: "The server did not answer. Check the connection and try again.",
	};
	return new Refusal(code, message, { ...details, status: response?.status });
};

const send = async request => {
	const token = session.get()?.access_token;
	try {
		const { data, headers } = await http({
			...request,
			headers: token && { Authorization: `Bearer ${token}` },
		});
		// A photo may come from the browser's cache, with an old time.
		if (!request.responseType)
			clockLead = Date.parse(headers["x-server-time"]) - Date.now();
		return data;
	} catch (error) {
		throw refusalOf(error);
	}
};

export const postAsAnyone = (url, data) => send({ method: "POST", url, data });

const renew = async () => {
	try {
		const tokens = await postAsAnyone("/auth/refresh", {
			refresh_token: session.get()?.refresh_token,
		});
		if (session.get()) session.set({ ...session.get(), ...tokens });
	} catch (error) {
		if (error.status === 401) session.set(null);
		throw error;
	} finally {
		renewing = null;
	}
};

export const renewSession = () => (renewing ??= renew());

export const call = async (method, url, options) => {
	try {
		return await send({ method, url, ...options });
	} catch (error) {
		if (error.status !== 401) throw error;
		await renewSession();
		return send({ method, url, ...options });
	}
};

export const endSession = ({ refresh_token }) =>
	postAsAnyone("/auth/sign-out", { refresh_token });
