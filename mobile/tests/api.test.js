import { serverNow } from "@towtruck/client";
import { HOUR_MS, REQUEST_TIMEOUT_MS } from "@towtruck/common";
import { api } from "../services/api";
import { readTokens, saveTokens } from "../services/tokens";
import {
	BROKEN_LINK,
	CUSTOMER,
	passTime,
	phone,
	refuse,
	server,
	SILENCE,
	TOKENS,
} from "./support";

beforeEach(() => saveTokens(TOKENS));

const expireToken = () =>
	server.on("GET /me", ({ token }) =>
		token === TOKENS.access_token ? refuse(401, "unauthorised", "Sign in.") : CUSTOMER,
	);

test("concurrent 401s share one refresh", async () => {
	expireToken();
	const replies = await Promise.all([api.get("/me"), api.get("/me"), api.get("/me")]);
	expect(replies).toEqual([CUSTOMER, CUSTOMER, CUSTOMER]);
	expect(server.requestsTo("POST /auth/refresh")).toHaveLength(1);
});

test.each([
	["a broken link", BROKEN_LINK, "unreachable"],
	["a server fault", refuse(503, "busy", "Busy."), "busy"],
])("%s during a refresh signs nobody out", async (_name, answer, code) => {
	expireToken();
	server.on("POST /auth/refresh", answer);
	await expect(api.get("/me")).rejects.toMatchObject({ code });
	expect(await readTokens()).toEqual(TOKENS);
});

test("a silent server is given up on at 15 s", async () => {
	server.on("GET /me", SILENCE);
	const handleFailure = jest.fn();
	api.get("/me").catch(handleFailure);
	await passTime(REQUEST_TIMEOUT_MS - 1);
	expect(handleFailure).not.toHaveBeenCalled();
	await passTime(1);
	expect(handleFailure.mock.calls[0][0].code).toBe("timeout");
});

test("offline is refused at once, and an unknown state is not", async () => {
	phone.isConnected = false;
	await expect(api.get("/me")).rejects.toThrow("No connection.");
	phone.isConnected = null;
	await expect(api.get("/me")).resolves.toEqual(CUSTOMER);
});

test("time follows the server's clock", async () => {
	server.clockOffsetMs = -HOUR_MS;
	await api.get("/me");
	expect(serverNow()).toBe(Date.now() - HOUR_MS);
});
