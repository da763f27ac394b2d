import { QueryClient } from "@tanstack/react-query";
import { createApi, createSocket } from "@towtruck/client";
import { useSession } from "./session";

const readTokens = useSession.getState;

const { request, refreshTokens } = createApi({
	readTokens,
	saveTokens: useSession.setState,
	forgetTokens: () => useSession.setState(null),
});

export const call = (method, url, options) => request({ method, url, ...options });

export const { openSocket, closeSocket, onSocketEvent } = createSocket({
	url: location.origin,
	readTokens,
	refreshTokens,
});

export const queryClient = new QueryClient({
	defaultOptions: { queries: { retry: false, networkMode: "always" } },
});

export const refreshOperatorQueries = () =>
	queryClient.invalidateQueries({
		predicate: ({ queryKey }) => queryKey[0].startsWith("/operator"),
	});

// The next person at this browser must not find the last one's lists.
useSession.subscribe(session => {
	if (!session)
		queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== "/config" });
});

export const endSession = ({ refresh_token }) =>
	call("POST", "/auth/sign-out", { data: { refresh_token } });
