import { QueryClient } from "@tanstack/react-query";

// A failure is shown at once with a retry, and is never paused or retried out of sight.
export const queryClient = new QueryClient({
	defaultOptions: {
		queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
		mutations: { networkMode: "always" },
	},
});
