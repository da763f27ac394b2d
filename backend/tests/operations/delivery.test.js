import { readFile } from "node:fs/promises";
import path from "node:path";
import { describe, expect, onTestFinished, test } from "vitest";
import { readSettings } from "../../config/settings.js";
import { createSenders } from "../../gateways/codes/index.js";
import { describeOnKannel, startKannel } from "./kannel.js";
import { openOutbox } from "./outbox.js";

const NUMBER = "+12025550123";
const MESSAGE = { subject: "Hello", text: 'Tom & "Jerry" +1 {to}' };

const sendersFor = env =>
	createSenders(
		readSettings("serve", env, ["SMTP_URL", "MAIL_FROM", "SMS_URL", "SMS_BODY"]),
	);

const useOutbox = async options => {
	const outbox = await openOutbox(options);
	onTestFinished(outbox.close);
	return outbox;
};

describe("e-mail", () => {
	// 0.0.0.0 reaches this machine's own servers, yet is not a loopback address.
	const FAR = "0.0.0.0";

	const sendVia = async ({ host, hasStartTls, query = "" }) => {
		const logins = [];
		const { settings, sent } = await useOutbox({
			mail: {
				disabledCommands: hasStartTls ? [] : ["STARTTLS"],
				allowInsecureAuth: true,
				onAuth({ password }, { secure }, done) {
					logins.push({ password, isSecure: secure });
					done(null, { user: "tow" });
				},
			},
		});
		const SMTP_URL = settings.SMTP_URL.replace("127.0.0.1", `tow:p%40ss@${host}`) + query;
		const { email } = sendersFor({ ...settings, SMTP_URL });
		const failure = await email("ann@example.com", MESSAGE).catch(error => error.message);
		return { failure, logins, sent };
	};

	test.each([
		{ host: "127.0.0.1", hasStartTls: false },
		{ host: "127.0.0.1", hasStartTls: true },
		{ host: FAR, hasStartTls: true, query: "?tls.rejectUnauthorized=false" },
	])("is delivered through %o", async server => {
		const isSecure = server.hasStartTls;
		expect(await sendVia(server)).toEqual({
			logins: [{ password: "p@ss", isSecure }],
			sent: [{ to: "ann@example.com", text: `${MESSAGE.text}\r\n`, isSecure }],
		});
	});

	test.each([
		[{ hasStartTls: false }, /did not start TLS/],
		[
			{ hasStartTls: false, query: "?requireTLS=false&ignoreTLS=true" },
			/did not start TLS/,
		],
		[{ hasStartTls: true }, /certificate/],
	])("shows another machine neither password nor text with %o", async (server, cause) => {
		expect(await sendVia({ host: FAR, ...server })).toEqual({
			failure: expect.stringMatching(cause),
			logins: [],
			sent: [],
		});
	});
});

describe("an SMS gateway", () => {
	test.each([
		['{"to": "{to}", "text": "{text}"}', JSON.parse],
		["to={to}&text={text}", body => Object.fromEntries(new URLSearchParams(body))],
	])("can be sent the body %s", async (SMS_BODY, parse) => {
		const { settings, sent } = await useOutbox();
		const SMS_URL = settings.SMS_URL.split("?")[0];
		await sendersFor({ SMS_URL, SMS_BODY }).phone(NUMBER, MESSAGE);
		expect(parse(sent[0].body)).toEqual({ to: NUMBER, text: MESSAGE.text });
	});

	test("is sent the user and password in its URL as Basic authentication", async () => {
		const { settings, sent } = await useOutbox();
		const SMS_URL = settings.SMS_URL.replace("//", "//tow:p%40ss%@");
		await sendersFor({ SMS_URL }).phone(NUMBER, MESSAGE);
		expect(sent).toMatchObject([
			{ to: NUMBER, text: MESSAGE.text, authorization: `Basic ${btoa("tow:p@ss%")}` },
		]);
	});

	test("has sent nothing if it redirects", async () => {
		const { settings } = await useOutbox({
			answerSms: ({ url }, response) =>
				response.writeHead(url === "/login" ? 200 : 302, { Location: "/login" }).end(),
		});
		await expect(sendersFor(settings).phone(NUMBER, MESSAGE)).rejects.toThrow(
			"302, a redirect",
		);
	});

	test("must use TLS unless it is nearby", () => {
		const read = origin => () => sendersFor({ SMS_URL: `${origin}/?{to}{text}` });
		for (const host of ["localhost", "[::1]", "10.0.0.5:13013", "kannel"]) {
			expect(read(`http://${host}`)).not.toThrow();
		}
		expect(read("https://sms.example.com")).not.toThrow();
		for (const origin of ["http://sms.example.com", "http://203.0.113.9", "nonsense"]) {
			expect(read(origin)).toThrow(/^SMS_URL must be an https/);
		}
	});
});

describeOnKannel("Kannel", () => {
	test("delivers with the example's URL, and says why when it has no sender", async () => {
		const kannel = await startKannel();
		onTestFinished(kannel.stop);
		const example = path.resolve(import.meta.dirname, "../../../.env.example");
		const SMS_URL = (await readFile(example, "utf8"))
			.match(/SMS_URL=(.*)/)[1]
			.replace("localhost:13013", `127.0.0.1:${kannel.port}`);

		await sendersFor({ SMS_URL }).phone(NUMBER, MESSAGE);
		await expect
			.poll(kannel.received, { timeout: 20_000 })
			.toContain(`<TowTruck ${NUMBER} text ${MESSAGE.text}>`);

		await sendersFor({ SMS_URL }).phone(NUMBER, { text: `${"long ".repeat(40)}ending` });
		await expect.poll(kannel.received, { timeout: 20_000 }).toContain("ending");

		const nameless = sendersFor({ SMS_URL: SMS_URL.replace(/&from=\w+/, "") });
		await expect(nameless.phone(NUMBER, MESSAGE)).rejects.toMatchObject({
			message: "The SMS gateway answered 400.",
			reply: expect.stringMatching(/^Sender missing/),
		});
	});
});
