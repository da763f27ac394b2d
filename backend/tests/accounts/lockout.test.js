// No stranger and no gateway keeps a contact's owner out.
import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { OPERATOR_CONTACT } from "../../demo/cast.js";
import * as limits from "../../services/operations/limits.js";
import { useService } from "../support/service.js";

const OWNER = "198.51.100.1";
const STRANGER = "203.0.113.1";

let answerAsGateway;
const service = useService({
	env: { TRUST_PROXY: "loopback", COUNTRY: "GB", SMS_DAILY_BUDGET: "40" },
	equip({ senders }) {
		const send = async (...message) => {
			await answerAsGateway?.(message[0]);
			return senders.email(...message);
		};
		return { senders: { email: send, phone: send } };
	},
});

let contact;
beforeEach(async () => {
	contact = `${randomUUID()}@example.com`;
	answerAsGateway = null;
	await service.db.script("DELETE FROM rate_limits");
});

const post = async (from, path, body) => {
	const response = await fetch(service.origin + path, {
		method: "POST",
		headers: { "Content-Type": "application/json", "X-Forwarded-For": from },
		body: JSON.stringify(body),
	});
	return { status: response.status, ...(await response.json()) };
};
const ask = (from, to = contact) => post(from, "/auth/code", { contact: to });
const verify = (from, code) => post(from, "/auth/verify", { contact, code });

const inboxOf = address => service.sent.filter(({ to }) => to === address);
const newestCode = () => inboxOf(contact).at(-1).text.match(/\d+/)[0];

const times = async (count, act) => {
	const results = [];
	for (let index = 0; index < count; index += 1) results.push(await act(index));
	return results;
};

/** Gives how many of the guesses were compared with the code. */
const guessWrong = async (from, count) => {
	const wrong = String((Number(newestCode().slice(-6)) + 1) % 1e6).padStart(6, "0");
	const replies = await Promise.all(
		Array.from({ length: count }, () => verify(from, wrong)),
	);
	return replies.filter(({ error }) => error.code === "code_wrong").length;
};

const besiege = async (from, rounds) => {
	const guesses = await times(rounds, async () => (await ask(from), guessWrong(from, 6)));
	return guesses.reduce((sum, count) => sum + count);
};

test.each([OWNER, STRANGER])(
	"the owner gets in after five codes and five guesses from %s",
	async from => {
		await times(5, () => ask(from));
		await guessWrong(from, 5);
		expect(await ask(OWNER)).toMatchObject({ status: 200 });
		expect(await verify(OWNER, newestCode())).toMatchObject({ status: 200 });
	},
);

test("one network gets 20 guesses a day, and the owner's code outlives them", async () => {
	await ask(OWNER);
	const code = newestCode();
	const guesses = await times(5, index => besiege(`2001:db8:0:1::${index + 1}`, 2));
	expect(guesses).toEqual([10, 10, 0, 0, 0]);
	expect(await verify("2001:db8:0:1::99", code)).toMatchObject({ status: 401 });
	expect(await verify("2001:db8:0:2::1", code)).toMatchObject({ status: 200 });
});

test("many networks get 100 guesses and few messages, and the owner a long code", async () => {
	const guesses = await times(7, index => besiege(`203.0.113.${index}`, 4));
	expect(guesses).toEqual([20, 20, 20, 20, 20, 0, 0]);
	expect(inboxOf(contact)).toHaveLength(13);

	expect(await ask(OWNER)).toMatchObject({
		status: 429,
		error: { has_code: true, code_length: 12 },
	});
	expect(newestCode()).toHaveLength(12);
	expect(await verify(OWNER, newestCode())).toMatchObject({ status: 200 });
	expect(await ask(OWNER)).toMatchObject({ status: 200, code_length: 12 });
	expect(await verify(OWNER, newestCode())).toMatchObject({ status: 200 });
});

test("failed sends neither end the code that arrived nor use up the contact's rate", async () => {
	await ask(OWNER);
	const arrived = newestCode();
	answerAsGateway = () => Promise.reject(new Error("The gateway is down."));
	const failures = await times(9, () => ask(OWNER));
	expect(failures.map(({ status }) => status)).toEqual(Array(9).fill(424));
	answerAsGateway = null;
	expect(await ask(OWNER)).toMatchObject({ status: 200 });
	expect(await verify(OWNER, arrived)).toMatchObject({ status: 200 });
});

test("a late gateway is no failure, and its code works when it comes", async () => {
	let deliver;
	answerAsGateway = () => new Promise(resolve => (deliver = resolve));
	expect(await ask(OWNER)).toEqual({ status: 200, is_late: true });
	deliver();
	await service.settle();
	expect(await verify(OWNER, newestCode())).toMatchObject({ status: 200 });
});

test("a shared address is not stopped by empty requests, and its members never are", async () => {
	const member = await service.addCustomer();
	await times(499, () => limits.take(service.world, ["newContact"], { address: OWNER }));
	await times(3, () => post(OWNER, "/auth/code", {}));
	expect(await ask(OWNER)).toMatchObject({ status: 200 });
	expect(await ask(OWNER)).toMatchObject({ status: 429 });
	expect(await ask(OWNER, member.contact)).toMatchObject({ status: 200 });
});

test.each([
	["a satellite phone", "+881612345678"],
	["another satellite phone", "+870773111632"],
	["a premium line", "+449098790000"],
	["an American premium line", "+19005550123"],
	["a landline", "020 7946 0123"],
	["a number in no range", "+15555550100"],
	["an address with no ending", "anna@gmail"],
])("%s is sent nothing", async (_kind, typed) => {
	const before = service.sent.length;
	expect(await ask(OWNER, typed)).toMatchObject({
		status: 400,
		error: { field: "contact" },
	});
	expect(service.sent).toHaveLength(before);
});

test("texts keep to the day's budget in shares, and operators are warned once for each", async () => {
	const member = await service.addCustomer({ contact: "+447400999999" });
	await service.db.script("DELETE FROM rate_limits");
	const toldBefore = inboxOf(OPERATOR_CONTACT).length;
	const countSent = async (count, prefix, from) => {
		const replies = await times(count, index =>
			ask(from ?? `203.0.113.${index}`, prefix + (100 + index)),
		);
		return replies.filter(({ status }) => status === 200).length;
	};

	expect(await countSent(3, "+393471234", "192.0.2.1")).toBe(2);
	expect(await countSent(6, "+393471235")).toBe(4);
	expect(await countSent(11, "+447400123", "192.0.2.2")).toBe(10);
	expect(await countSent(18, "+447400124")).toBe(16);
	expect(await ask(OWNER, "+447400125000")).toMatchObject({
		error: { code: "texts_paused" },
	});
	expect(await ask(OWNER, member.contact)).toMatchObject({ status: 200 });
	expect(await ask(OWNER)).toMatchObject({ status: 200 });

	await service.settle();
	const warnings = inboxOf(OPERATOR_CONTACT).slice(toldBefore);
	expect(warnings.map(({ text }) => text.match(/sent (.*?)\./)[1])).toEqual([
		"5 of the day's 6 text messages to new foreign numbers",
		"6 of the day's 6 text messages to new foreign numbers",
		"26 of the day's 32 text messages to new numbers",
		"32 of the day's 32 text messages to new numbers",
		"32 of the day's 40 text messages",
	]);
});
