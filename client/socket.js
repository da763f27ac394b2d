import { REQUEST_TIMEOUT_MS, SECOND_MS } from "@towtruck/common";
import { io } from "socket.io-client";
import { refusalFrom, timedOut, unreachable } from "./failures.js";
import { createListeners } from "./listeners.js";

const FIRST_RETRY_MS = SECOND_MS / 2;
const LONGEST_RETRY_MS = 10 * SECOND_MS;

/** The socket of a session. Once opened, it reconnects until it is closed. */
export const createSocket = ({ url, readTokens, refreshTokens }) => {
	const events = createListeners();
	let socket = null;
	let retryTimer;

	const openSocket = () => {
		let token;
		let failures = 0;
		const opened = io(url, {
			transports: ["websocket"],
			forceNew: true,
			// Socket.IO gives up when the server refuses or drops it, so all retries are made here.
			reconnection: false,
			timeout: REQUEST_TIMEOUT_MS,
			auth: async send => {
				token = (await readTokens())?.access_token;
				send({ token });
			},
		});
		socket = opened;

		const retryLater = () => {
			if (socket !== opened) return;
			const wait = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
			failures += 1;
			clearTimeout(retryTimer);
			retryTimer = setTimeout(() => opened.connect(), wait * (0.5 + Math.random() / 2));
		};

		opened.onAny(events.call);
		opened.on("connect", () => {
			failures = 0;
			clearTimeout(retryTimer);
			events.call("connect");
		});
		opened.on("disconnect", () => {
			events.call("disconnect");
			retryLater();
		});
		opened.on("connect_error", async error => {
			// A refresh that fails is tried again after the next refusal.
			if (error.data?.code === "unauthorised") await refreshTokens(token).catch(() => {});
			retryLater();
		});
	};

	const closeSocket = () => {
		const closing = socket;
		socket = null;
		clearTimeout(retryTimer);
		closing?.disconnect();
	};

	const reconnectSocket = () => {
		if (!socket) return;
		closeSocket();
		openSocket();
	};

	const emitEvent = async (event, payload, timeoutMs = REQUEST_TIMEOUT_MS) => {
		const used = socket;
		if (!used?.connected) throw unreachable();
		const reply = await used
			.timeout(timeoutMs)
			.emitWithAck(event, payload)
			.catch(() => {
				// Silence on a link that looks open means that it has died unnoticed.
				if (socket === used && used.connected) reconnectSocket();
				throw timedOut();
			});
		if (reply.error) throw refusalFrom(reply.error);
	};

	return {
		openSocket,
		closeSocket,
		/** Starts afresh at once, for when the old link is down or cannot be trusted. */
		reconnectSocket,
		/** Sends an event and waits for the server's verdict. Nothing is queued while it is down. */
		emitEvent,
		/** Hears a server event, or "connect" or "disconnect", on this and every later socket. */
		onSocketEvent: (event, listener) =>
			events.add((name, payload) => name === event && listener(payload)),
	};
};
