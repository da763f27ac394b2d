import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { readTokens } from "../services/tokens";
import { useSession } from "../stores/session";
import { leaveCodeStep, useCodeStep } from "../stores/signIn";
import {
	BROKEN_LINK,
	CODE,
	CONFIG,
	CUSTOMER,
	phone,
	realtime,
	refuse,
	renderApp,
	server,
	tap,
	TOKENS,
	type,
} from "./support";

const askForCode = async (contact = "someone@example.org") => {
	await renderApp();
	await type("Phone number or e-mail", contact);
	await tap("Send code");
};

test("a pasted code submits itself, and signs in though notifications fail", async () => {
	phone.allowsNotifications = false;
	await askForCode();
	await type("Code", "Your code: 123 456");

	expect(await readTokens()).toEqual(TOKENS);
	expect(screen.queryByText("Enter your code")).toBeNull();
	expect(realtime.isConnected()).toBe(true);
});

test("a wrong code is refused beside the boxes, and a new one can be sent", async () => {
	await askForCode();
	await type("Code", "000000");
	expect(screen.getByText("That code is not right.")).toBeOnTheScreen();

	await tap("Resend code");
	expect(server.requestsTo("POST /auth/code")).toHaveLength(2);
	expect(await readTokens()).toBeNull();
});

test("the code step survives a restart, and a lost reply is asked for with the same id", async () => {
	server.on("POST /auth/verify", BROKEN_LINK);
	await askForCode();
	await type("Code", CODE);
	await tap("Try again");

	screen.unmount();
	const saved = await AsyncStorage.getItem("towtruck.codeStep");
	leaveCodeStep();
	await AsyncStorage.setItem("towtruck.codeStep", saved);
	await useCodeStep.persist.rehydrate();
	server.on("POST /auth/verify", { ...TOKENS, profile: CUSTOMER });
	await renderApp();
	expect(screen.getByText("Sent to someone@example.org")).toBeOnTheScreen();
	await type("Code", CODE);

	const [first, ...others] = server
		.requestsTo("POST /auth/verify")
		.map(({ body }) => body);
	expect(first.request_id).toEqual(expect.any(String));
	expect(others).toEqual([first, first]);
	expect(await readTokens()).toEqual(TOKENS);
	expect(useCodeStep.getState().step).toBeNull();
});

test("a code that comes although it could not be sent can be entered", async () => {
	server.on(
		"POST /auth/code",
		refuse(424, "code_not_sent", "Not sent.", { field: "contact" }),
	);
	await askForCode();
	await tap("A code did arrive");
	await type("Code", CODE);
	expect(await readTokens()).toEqual(TOKENS);
});

test("a long code that was sent already is asked for, and submits itself when whole", async () => {
	const details = { has_code: true, code_length: 12 };
	server.on("POST /auth/code", refuse(429, "rate_limited", "Use the newest.", details));
	await askForCode();
	expect(screen.getByText("Use the newest.")).toBeOnTheScreen();
	await type("Code", "123456");
	await type("Code", "123456 789012");
	expect(server.requestsTo("POST /auth/verify").map(({ body }) => body.code)).toEqual([
		"123456789012",
	]);
});

test("a newcomer sets up a profile, and a refusal shows beside its field", async () => {
	server.profile = null;
	await askForCode("+1 202 555");
	await type("Code", CODE);
	await tap("Save profile");
	expect(screen.getByText("Name is required.")).toBeOnTheScreen();

	server.on("PUT /me", refuse(400, "invalid_input", "Too short.", { field: "phone" }));
	await type("Name", " Test customer ");
	await tap("Save profile");
	expect(screen.getByText("Too short.")).toBeOnTheScreen();

	server.on("PUT /me", CUSTOMER);
	await type("Phone number", CUSTOMER.phone);
	await tap("Save profile");
	const { id, ...sent } = CUSTOMER;
	expect(server.requestsTo("PUT /me").at(-1).body).toEqual(sent);
	expect(useSession.getState().profile.id).toBe(id);
});

test("the demo signs in with one tap", async () => {
	server.on("GET /config", { ...CONFIG, demo: { customer_contact: "demo@example.org" } });
	server.on("POST /auth/code", { demo_code: CODE });
	await renderApp();
	await tap(/^Demo customer/);
	expect(useSession.getState().profile).toEqual(CUSTOMER);
});

test("an unreachable server at first launch offers a retry", async () => {
	server.on("GET /config", BROKEN_LINK);
	await renderApp();
	server.on("GET /config", { ...CONFIG, sign_in_channels: ["email"] });
	await tap("Try again");
	expect(screen.getByLabelText("E-mail")).toBeOnTheScreen();
});

test("a refused refresh returns to Sign-in", async () => {
	const refusal = refuse(401, "unauthorised", "Sign in again.");
	server.on("GET /me", refusal);
	server.on("POST /auth/refresh", refusal);
	await renderApp({ profile: CUSTOMER });
	expect(await screen.findByRole("button", { name: "Send code" })).toBeOnTheScreen();
	expect(realtime.isConnected()).toBe(false);
});
