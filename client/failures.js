import { Refusal } from "@towtruck/common";
import { createListeners } from "./listeners.js";

/** Status 0: the server gave no verdict, so the request may or may not have been done. */
const unanswered = (code, message) => new Refusal(code, message, { status: 0 });

export const offline = () => unanswered("offline", "No connection.");
export const timedOut = () =>
	unanswered("timeout", "The server took too long to answer. Try again.");
export const unreachable = () =>
	unanswered("unreachable", "The server could not be reached. Try again.");

export const abandoned = () =>
	new Refusal("abandoned", "You were signed out. Sign in again.", { status: 401 });

export const refusalFrom = ({ code, message, ...details }, status) =>
	new Refusal(code, message, { ...details, status });

/** Whether the same request could succeed later. */
export const isRetryable = ({ status }) =>
	status === 0 || status === 429 || status >= 500;

const faults = createListeners();

/** Hears each error that is a fault of ours, and no refusal. */
export const onFault = faults.add;

/** A Refusal as it is. Anything else is reported, and put in plain words. */
export const asRefusal = error => {
	if (error instanceof Refusal) return error;
	faults.call(error);
	return new Refusal("app_error", "Something went wrong. Try again.");
};
