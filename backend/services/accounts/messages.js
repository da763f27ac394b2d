// E-mail and text messages to an account's contact.
import * as textBudget from "./textBudget.js";
import { channelOf } from "./contacts.js";
import * as profiles from "./profiles.js";

/** Gives whether the gateway took the message. Its own words may quote it, so are not logged. */
const handOver = async ({ senders, log }, contact, message) => {
	const channel = channelOf(contact);
	if (!senders[channel]) return false;
	try {
		await senders[channel](contact, message);
		return true;
	} catch (error) {
		log.error({ channel, cause: error.message }, "a message was not sent");
		return false;
	}
};

// These are few, and outside the budget that they report on.
const warnOperators = async (world, text) => {
	world.log.warn(text);
	const contacts = await profiles.listOperatorContacts(world);
	const message = { subject: "Text messages are running low", text };
	await Promise.all(contacts.map(contact => handOver(world, contact, message)));
};

/**
 * Sends `{ subject, text }` outside any transaction, and gives "sent", "failed" or
 * "over_budget". `asker` is given when a stranger could be the cause: their `address`, and
 * whether the contact `isNew` to the service.
 */
export const deliver = async (world, contact, message, asker = {}) => {
	const isText = channelOf(contact) === "phone";
	const charge = isText ? await textBudget.charge(world, contact, asker) : null;
	for (const warning of charge?.warnings ?? []) {
		world.background.isolate(warning, () => warnOperators(world, warning));
	}
	if (charge?.isRefused) return "over_budget";
	if (await handOver(world, contact, message)) return "sent";
	await charge?.refund();
	return "failed";
};
