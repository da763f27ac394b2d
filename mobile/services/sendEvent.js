import { isRetryable } from "@towtruck/client";
import { SECOND_MS } from "@towtruck/common";
import { api } from "./api";
import { emitEvent } from "./socket";

// Short, because a ping or an answer to an offer is worthless a little later.
const PATIENCE_MS = 4 * SECOND_MS;

/** Sends an event that is safe to repeat: by socket or, failing that, at once to its `url`. */
export const sendEvent = (event, url, payload) =>
	emitEvent(event, payload, PATIENCE_MS).catch(error => {
		if (!isRetryable(error)) throw error;
		return api.post(url, payload, { timeoutMs: 2 * PATIENCE_MS });
	});
