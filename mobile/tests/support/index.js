export { phone, setConnected, wakeLocationTask } from "./fakePhone";
export { BROKEN_LINK, listOf, refuse, server, SILENCE } from "./fakeServer";
export { realtime } from "./fakeSocket";
export * from "./records";
export { hear, passTime, renderApp, tap, type } from "./renderApp";
export * from "./gestures";
