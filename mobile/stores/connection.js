import { createDeviceStore } from "./createStore";

export { isRetryable } from "@towtruck/client";

/** `isOnline` is the phone's network, and `isLive` is the socket. */
export const useConnection = createDeviceStore({ isOnline: true, isLive: false });
