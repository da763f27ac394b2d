import { Refusal } from "@towtruck/common";
import { CODE, CONFIG, CUSTOMER, DRIVER_ACCOUNT, TOKENS, VEHICLE } from "./records";

export const listOf = (...items) => ({ items, next_cursor: null });

export const refuse = (status, code, message, details) =>
	new Refusal(code, message, { status, ...details });

/** Answers that are no answer: silence until the client gives up, and a broken link. */
export const SILENCE = () => new Promise(() => {});
export const BROKEN_LINK = () => Promise.reject(new Error("Network Error"));

const NOT_FOUND = refuse(404, "not_found", "That was not found.");

const cannedAnswers = () => ({
	"GET /config": CONFIG,
	"POST /auth/code": {},
	"POST /auth/verify": ({ body }) =>
		body.code === CODE
			? { ...TOKENS, profile: server.profile }
			: refuse(401, "code_wrong", "That code is not right.", { field: "code" }),
	"POST /auth/refresh": { access_token: "access-2", refresh_token: "refresh-2" },
	"POST /auth/sign-out": "",
	"GET /me": () => server.profile ?? NOT_FOUND,
	"PUT /me": ({ body }) => (server.profile = { ...CUSTOMER, ...server.profile, ...body }),
	"GET /jobs": listOf(),
	"GET /vehicles": listOf(VEHICLE),
	"GET /cards": listOf(),
	"GET /driver/account": DRIVER_ACCOUNT,
	"GET /driver/offers": listOf(),
});

let answers = {};

/** Canned JSON behind the app's real axios instance. */
export const server = {
	reset: () => {
		answers = cannedAnswers();
		Object.assign(server, {
			profile: CUSTOMER,
			requests: [],
			clockOffsetMs: 0,
			isDown: false,
		});
	},
	/** `answer` is a body, a `refuse(…)`, or a function of `{ body, query, token, id }`. */
	on: (route, answer) => void (answers[route] = answer),
	requestsTo: route => server.requests.filter(request => request.route === route),
};

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

export const adapter = async config => {
	const request = {
		route: `${config.method.toUpperCase()} ${config.url.replace(UUID, ":id")}`,
		id: config.url.match(UUID)?.[0],
		body: typeof config.data === "string" ? JSON.parse(config.data) : config.data,
		query: config.params ?? {},
		token: config.headers.Authorization?.replace("Bearer ", ""),
	};
	server.requests.push(request);
	const answer = server.isDown ? BROKEN_LINK : (answers[request.route] ?? NOT_FOUND);
	const result = await Promise.race([
		typeof answer === "function" ? answer(request) : answer,
		new Promise((_resolve, reject) => config.signal.addEventListener("abort", reject)),
	]);
	const headers = {
		"x-server-time": new Date(Date.now() + server.clockOffsetMs).toISOString(),
	};
	return result instanceof Refusal
		? { config, headers, status: result.status, data: { error: result.toJSON() } }
		: { config, headers, status: 200, data: result };
};
