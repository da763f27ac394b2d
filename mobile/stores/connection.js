import { createDeviceStore } from "./createStore";

export { isRetryable } from "@towtruck/client";

/**
 * `isOnline` is the phone's network, `isLive` is the socket, and `isReachable` says whether the
 * server answered the last time that it was asked.
 */
export const useConnection = createDeviceStore({
	isOnline: true,
	isLive: false,
	isReachable: true,
});

/** Whether what is on screen may be out of date. */
export const useIsCutOff = () =>
	useConnection(({ isOnline, isReachable }) => !isOnline || !isReachable);
