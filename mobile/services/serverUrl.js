export const SERVER_URL = (
	process.env.EXPO_PUBLIC_SERVER_URL ?? "http://localhost:4000"
).replace(/\/+$/, "");
