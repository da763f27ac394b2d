import { REQUEST_TIMEOUT_MS } from "@towtruck/common";
import axios from "axios";
import { noteContact } from "./contact.js";
import { abandoned, offline, refusalFrom, timedOut, unreachable } from "./failures.js";
import { createListeners } from "./listeners.js";
import { noteServerTime } from "./serverClock.js";

const UNEXPLAINED = { code: "server_error", message: "Something went wrong. Try again." };

const bodyOf = ({ status, data }) => {
	if (status < 300) return data;
	throw refusalFrom(data?.error?.message ? data.error : UNEXPLAINED, status);
};

/** The REST side of a session, whose tokens are kept by the three functions given. */
export const createApi = ({
	baseURL,
	readTokens,
	saveTokens,
	forgetTokens,
	isOnline = () => true,
}) => {
	const http = axios.create({ baseURL, validateStatus: null });
	const sessionEnds = createListeners();
	const abandonments = createListeners();
	let session = {};

	const exchange = async (
		{ timeoutMs = REQUEST_TIMEOUT_MS, headers, signal, ...config },
		token,
	) => {
		if (!(await isOnline())) throw offline();
		const deadline = new AbortController();
		const giveUp = () => deadline.abort();
		const timer = setTimeout(giveUp, timeoutMs);
		signal?.addEventListener("abort", giveUp);
		const stopListening = abandonments.add(giveUp);
		const madeIn = session;
		const sentAt = Date.now();
		try {
			const reply = await http.request({
				...config,
				headers: { ...headers, Authorization: token && `Bearer ${token}` },
				signal: deadline.signal,
			});
			// A photo may come from the browser's cache, with an old time.
			if (!config.responseType) noteServerTime(reply.headers["x-server-time"], sentAt);
			// A proxy answers with a page of its own when the server behind it is down.
			noteContact(reply.status < 500 || Boolean(reply.data?.error));
			return reply;
		} catch {
			if (madeIn !== session || signal?.aborted) throw abandoned();
			// A photo can be slow on a link that still carries everything else.
			if (timeoutMs <= REQUEST_TIMEOUT_MS) noteContact(false);
			throw deadline.signal.aborted ? timedOut() : unreachable();
		} finally {
			clearTimeout(timer);
			stopListening();
		}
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

	const refreshTokens = refusedToken =>
		(renewal ??= renew(refusedToken).finally(() => (renewal = null)));

	const request = async config => {
		const madeIn = session;
		const ours = value => {
			if (madeIn !== session) throw abandoned();
			return value;
		};
		const token = ours(await readTokens())?.access_token;
		const reply = ours(await exchange(config, token));
		if (reply.status !== 401 || !token) return bodyOf(reply);
		const renewed = ours(await refreshTokens(token));
		return bodyOf(renewed ? ours(await exchange(config, renewed.access_token)) : reply);
	};

	return {
		http,
		/** Gives the reply's body, or throws a Refusal whose message is fit to show. */
		request,
		/** Replaces a refused access token, once for all who ask. Gives null when signed out. */
		refreshTokens,
		/** Fails every request under way, so that no reply reaches whoever signs in next. */
		abandonRequests: () => {
			session = {};
			abandonments.call();
		},
		/** Hears when the server refuses the refresh token. */
		onSessionEnd: sessionEnds.add,
	};
};
