import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { OPERATOR_CONTACT } from "../../demo/cast.js";
import { useService } from "../support/service.js";

const service = useService({ env: { COUNTRY: "GB" } });

const post = async (path, body) => {
	const response = await fetch(service.origin + path, {
		method: "POST",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify(body),
	});
	return {
		status: response.status,
		...(response.status !== 204 && (await response.json())),
	};
};
const askCode = async contact => (await post("/auth/code", { contact })).demo_code;
const verify = (contact, code) => post("/auth/verify", { contact, code });
const otherThan = code => String((Number(code) + 1) % 1e6).padStart(6, "0");

test.each([
	["someone@example.com", [" SomeOne@Example.COM ", "someone @ example.com"]],
	[
		"+447400123456",
		[
			"07400 123456",
			"0044 7400-123-456",
			"+44 (0)7400 123456",
			"(+44) 7400.123.456",
			"\u202a+44 7400 123456\u202c",
		],
	],
])("%s is one account however it is typed", async (contact, forms) => {
	const { id } = await service.addCustomer({ contact });
	for (const form of forms) {
		expect((await verify(contact, await askCode(form))).profile?.id, form).toBe(id);
	}
});

test("the phone number in a profile signs nobody in", async () => {
	const { phone } = await (await service.addCustomer()).get("/me");
	expect(await verify(phone, await askCode(phone))).toMatchObject({
		status: 200,
		profile: null,
	});
});

test("a code works once, for ten minutes, within five tries, and is not stored as it is", async () => {
	const contact = "codes@example.com";
	const used = await askCode(contact);
	expect(Object.values(await service.db.SignInCode.row(contact))).not.toContain(used);
	const results = await Promise.all([1, 2, 3].map(() => verify(contact, used)));
	expect(results.filter(({ status }) => status === 200)).toHaveLength(1);

	const old = await askCode(contact);
	await service.advance(10 * MINUTE_MS);
	expect((await verify(contact, old)).error.code).toBe("code_expired");

	for (const [wrongTries, status] of [
		[4, 200],
		[5, 401],
	]) {
		const code = await askCode(contact);
		await Promise.all(
			Array.from({ length: wrongTries }, () => verify(contact, otherThan(code))),
		);
		expect(await verify(contact, code)).toMatchObject({ status });
	}
});

test("an access token that has been in use stops working after an hour", async () => {
	const { access_token } = await (await service.addCustomer()).signIn();
	const readMe = token =>
		fetch(`${service.origin}/me`, { headers: { Authorization: `Bearer ${token}` } });
	await service.advance(HOUR_MS - 1000);
	expect((await readMe(access_token)).status).toBe(200);
	expect((await readMe(`${access_token}x`)).status).toBe(401);
	await service.advance(1000);
	expect((await readMe(access_token)).status).toBe(401);
});

test("refresh tokens rotate, yet a lost reply signs nobody out", async () => {
	const refresh = refresh_token => post("/auth/refresh", { refresh_token });
	const { refresh_token: first } = await (await service.addCustomer()).signIn();
	const lost = await refresh(first);
	await service.advance(5 * HOUR_MS);
	const second = await refresh(first);
	expect(second.refresh_token).toBe(lost.refresh_token);
	expect(second.refresh_token).not.toBe(first);
	expect(await refresh(second.refresh_token)).toMatchObject({ status: 200 });
	expect(await refresh(first)).toMatchObject({ status: 401 });
});

test("signing out ends that session's socket and tokens, and no other", async () => {
	const customer = await service.addCustomer();
	const phone = service.addPerson(customer.contact);
	const { access_token, refresh_token } = await phone.signIn();
	await phone.connect();
	await post("/auth/sign-out", { refresh_token });
	await expect.poll(() => phone.socket.connected).toBe(false);
	expect(
		(
			await fetch(`${service.origin}/me`, {
				headers: { Authorization: `Bearer ${access_token}` },
			})
		).status,
	).toBe(401);
	expect(customer.socket.connected).toBe(true);
});

test("an operator's session ends after a day without use, and a customer's does not", async () => {
	const refresh = ({ refresh_token }) => post("/auth/refresh", { refresh_token });
	const desk = service.addPerson(OPERATOR_CONTACT);
	const idle = await desk.signIn();
	await desk.connect();
	const customer = await (await service.addCustomer()).signIn();
	const busy = await service.addPerson(OPERATOR_CONTACT).signIn();
	await service.advance(DAY_MS - HOUR_MS);
	const renewed = await refresh(busy);
	await service.advance(HOUR_MS);
	expect(await Promise.all([idle, renewed, customer].map(refresh))).toMatchObject([
		{ status: 401 },
		{ status: 200 },
		{ status: 200 },
	]);
	await expect.poll(() => desk.socket.connected, { timeout: 10_000 }).toBe(false);
});

test("a right code whose reply was lost gives the same session, to the same request only", async () => {
	const contact = "lost@example.com";
	const attempt = { contact, code: await askCode(contact), request_id: randomUUID() };
	const { refresh_token } = await post("/auth/verify", attempt);
	expect(await post("/auth/verify", attempt)).toMatchObject({
		status: 200,
		refresh_token,
	});
	const expired = { error: { code: "code_expired" } };
	for (const request_id of [randomUUID(), undefined]) {
		expect(await post("/auth/verify", { ...attempt, request_id })).toMatchObject(expired);
	}
	await post("/auth/sign-out", { refresh_token });
	expect(await post("/auth/verify", attempt)).toMatchObject(expired);
});

test("a driver who tries the console is refused, and stays online", async () => {
	const driver = await service.addDriver();
	const attempt = { contact: driver.contact, code: await askCode(driver.contact) };
	expect(await post("/auth/verify", { ...attempt, role: "operator" })).toMatchObject({
		status: 403,
	});
	expect(await driver.ping()).toEqual({ ok: true });
});

test("no route makes an operator", async () => {
	const profile = { name: "A", phone: "+12025550123", role: "operator" };
	await expect(service.addPerson().put("/me", profile)).rejects.toMatchObject({
		status: 400,
	});
});
