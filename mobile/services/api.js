import { createApi } from "@towtruck/client";
import { isOnline } from "./network";
import { SERVER_URL } from "./serverUrl";
import { forgetTokens, readTokens, saveTokens } from "./tokens";

export const { http, request, refreshTokens, abandonRequests, onSessionEnd } = createApi({
	baseURL: SERVER_URL,
	readTokens,
	saveTokens,
	forgetTokens,
	isOnline,
});

/** Each call gives the reply's body, or throws a Refusal whose message is fit to show. */
export const api = {
	get: (url, params, options) => request({ method: "get", url, params, ...options }),
	post: (url, data, options) => request({ method: "post", url, data, ...options }),
	put: (url, data) => request({ method: "put", url, data }),
	patch: (url, data) => request({ method: "patch", url, data }),
	// What is not found is gone, as it is when only the first reply was lost.
	delete: url =>
		request({ method: "delete", url }).catch(error => {
			if (error.status !== 404) throw error;
		}),
};
