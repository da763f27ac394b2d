import { once } from "node:events";
import { open } from "node:fs/promises";
import { connect } from "node:net";
import { Refusal, SECOND_MS } from "@towtruck/common";
import addressparser from "nodemailer/lib/addressparser";
import { createLog } from "../config/log.js";
import { readServeSettings } from "../config/settings.js";
import { loadProcessor } from "../gateways/cards/loadProcessor.js";
import { createSenders } from "../gateways/codes/index.js";
import { checkPlatform } from "../gateways/roads/platform.js";
import { normaliseContact } from "../services/accounts/contacts.js";
import { assertBelongs } from "../services/installation.js";
import { hasDatabase, prepareDataDir } from "./storage.js";
import { runTask } from "./tasks.js";

const CONNECT_WITHIN_MS = 10 * SECOND_MS;

const TEST_MESSAGE = {
	subject: "A test from Tow Truck",
	text: "This is a test from towtruck check. Sign-in codes can reach you.",
};

/** Prints one line about a part, from what `attempt` gives or throws. */
const report = async (part, attempt) => {
	try {
		console.log(`ok      ${part}: ${await attempt()}`);
	} catch ({ message, reply }) {
		console.log(`FAILED  ${part}: ${message}${reply ? ` It said: ${reply}` : ""}`);
		process.exitCode = 1;
	}
};

const describeDatabase = async settings => {
	await prepareDataDir(settings);
	if (!hasDatabase(settings)) return { operators: [] };
	const stored = await runTask(settings, "describe", null, { isBare: true });
	assertBelongs(stored, settings);
	return stored;
};

const sendTests = async (send, contacts) => {
	for (const { address } of contacts) await send(address, TEST_MESSAGE);
	return `took a message for ${contacts.map(({ address }) => address).join(" and ")}. See that it arrives.`;
};

const reachOnly = async smsUrl => {
	const { hostname, port, protocol } = new URL(smsUrl);
	const socket = connect(
		port || (protocol === "https:" ? 443 : 80),
		hostname.replace(/[[\]]/g, ""),
	);
	await once(socket, "connect", { signal: AbortSignal.timeout(CONNECT_WITHIN_MS) })
		.catch(({ code }) => {
			throw new Refusal("no_gateway", `The SMS gateway could not be reached (${code}).`);
		})
		.finally(() => socket.destroy());
	return "reached, but no message was tried. Run `towtruck check` with a mobile number.";
};

/** Tries what `serve` would use. Test messages go to those `typed`, or else to an operator. */
export const runCheck = async typed => {
	const settings = readServeSettings(process.env);
	const read = contact => normaliseContact(contact, settings.country);
	const given = typed.map(read);
	await report("Settings", () => "valid.");

	await report("REGION", async () => {
		checkPlatform();
		if (/^https?:\/\//i.test(settings.region))
			return "a URL, which `towtruck region` tries.";
		await (await open(settings.region)).close();
		return "the extract is there, and the road engine runs.";
	});

	let operators = [];
	await report(settings.databaseUrl ? "DATABASE_URL" : "DATA_DIR", async () => {
		({ operators } = await describeDatabase(settings));
		if (operators.length === 0)
			return "usable. Add an operator with `towtruck operator add`.";
		return `usable, with ${operators.length} operator${operators.length > 1 ? "s" : ""}.`;
	});

	const contactsOn = wanted => {
		const isOn = ({ channel }) => channel === wanted;
		return given.some(isOn)
			? given.filter(isOn)
			: operators.map(read).filter(isOn).slice(0, 1);
	};
	const { email, phone } = createSenders(settings);
	if (email) {
		const contacts = contactsOn("email");
		await report("SMTP_URL", () =>
			sendTests(email, contacts.length > 0 ? contacts : addressparser(settings.mailFrom)),
		);
	}
	if (phone) {
		const contacts = contactsOn("phone");
		await report("SMS_URL", () =>
			contacts.length > 0 ? sendTests(phone, contacts) : reachOnly(settings.smsUrl),
		);
	}
	for (const { address, channel } of [...given, ...operators.map(read)]) {
		if ({ email, phone }[channel]) continue;
		await report(channel === "email" ? "SMTP_URL" : "SMS_URL", () => {
			throw new Refusal("no_gateway", `It is not set, so ${address} cannot sign in.`);
		});
	}

	if (!settings.cardProcessor) return;
	await report("CARD_PROCESSOR", async () => {
		await loadProcessor(settings.cardProcessor, createLog("silent"));
		return "loads, and has every method.";
	});
};
