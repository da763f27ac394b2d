import { REQUEST_TIMEOUT_MS } from "@towtruck/common";
import axios from "axios";
import { offline, refusalFrom, timedOut, unreachable } from "./failures";
import { createListeners } from "./listeners";
import { isOnline } from "./network";
import { noteServerTime } from "./serverClock";
import { SERVER_URL } from "./serverUrl";
import { forgetTokens, readTokens, saveTokens } from "./tokens";

export const http = axios.create({ baseURL: SERVER_URL, validateStatus: null });

const sessionEnds = createListeners();

/** Hears when the server refuses the refresh token. */
export const onSessionEnd = sessionEnds.add;

const exchange = async (
	{ timeoutMs = REQUEST_TIMEOUT_MS, headers, ...config },
	token,
) => {
	if (!(await isOnline())) throw offline();
	const deadline = new AbortController();
	const timer = setTimeout(() => deadline.abort(), timeoutMs);
	const sentAt = Date.now();
	try {
		const reply = await http.request({
			...config,
			headers: { ...headers, Authorization: token && `Bearer ${token}` },
			signal: deadline.signal,
		});
		noteServerTime(reply.headers["x-server-time"], sentAt);
		return reply;
	} catch {
		throw deadline.signal.aborted ? timedOut() : unreachable();
	} finally {
		clearTimeout(timer);
	}
};

const bodyOf = ({ status, data }) => {
	if (status < 300) return data;
	const unexplained = {
		code: "server_error",
		message: "Something went wrong. Try again.",
	};
	throw refusalFrom(data?.error?.message ? data.error : unexplained, status);
};

const renew = async refusedToken => {
	const tokens = await readTokens();
	if (!tokens || tokens.access_token !== refusedToken) return tokens;
	const { refresh_token } = tokens;
	const reply = await exchange({
		method: "post",
		url: "/auth/refresh",
		data: { refresh_token },
	});
	// The user may have signed out, or in as someone else, while the reply was on its way.
	if ((await readTokens())?.refresh_token !== refresh_token) return null;
	if (reply.status === 401) {
		await forgetTokens();
		sessionEnds.call();
		return null;
	}
	await saveTokens(bodyOf(reply));
	return reply.data;
};

let renewal = null;

/** Replaces a refused access token, once for all who ask. Gives null when signed out. */
export const refreshTokens = refusedToken =>
	(renewal ??= renew(refusedToken).finally(() => (renewal = null)));

const request = async config => {
	const token = (await readTokens())?.access_token;
	const reply = await exchange(config, token);
	if (reply.status !== 401 || !token) return bodyOf(reply);
	const renewed = await refreshTokens(token);
	return bodyOf(renewed ? await exchange(config, renewed.access_token) : reply);
};

/** Each call gives the reply's body, or throws a Refusal whose message is fit to show. */
export const api = {
	get: (url, params, options) => request({ method: "get", url, params, ...options }),
	post: (url, data, options) => request({ method: "post", url, data, ...options }),
	put: (url, data) => request({ method: "put", url, data }),
	delete: url => request({ method: "delete", url }),
};
