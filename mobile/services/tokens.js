import { secretStorage } from "./secretStorage";

const KEY = "towtruck.tokens";

// Never cached: another browser tab, or the location task, may have refreshed them.
export const readTokens = async () =>
	JSON.parse((await secretStorage.getItem(KEY)) ?? null);

export const saveTokens = ({ access_token, refresh_token }) =>
	secretStorage.setItem(KEY, JSON.stringify({ access_token, refresh_token }));

export const forgetTokens = () => secretStorage.removeItem(KEY);
