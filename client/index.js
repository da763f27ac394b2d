export * from "./api.js";
export * from "./failures.js";
export * from "./listeners.js";
export * from "./serverClock.js";
export * from "./socket.js";
export * from "./useAction.js";
export * from "./useForm.js";
export * from "./useNow.js";
