import { Refusal } from "@towtruck/common";
import { createMailSender } from "./mail.js";
import { createSmsSender } from "./sms.js";

/**
 * A sender for each channel that the settings give, of `email` and `phone`. Each is
 * `send(address, { subject, text })`, and rejects with a DeliveryError.
 */
export const createSenders = settings => ({
	...(settings.smtpUrl && { email: createMailSender(settings) }),
	...(settings.smsUrl && { phone: createSmsSender(settings) }),
});

const textFor = code =>
	`${code} is your Tow Truck sign-in code. It works once, for 10 minutes.`;

const asCodeSender = (channel, send, log) => ({
	send: (address, code) =>
		send(address, { subject: "Your sign-in code", text: textFor(code) }).catch(error => {
			log.error({ channel, cause: error.message }, "a code was not sent");
			throw new Refusal(
				"code_not_sent",
				"The code could not be sent. Check what you typed, and try again.",
				{ status: 424, field: "contact" },
			);
		}),
});

export const createCodeSenders = (settings, log) =>
	Object.fromEntries(
		Object.entries(createSenders(settings)).map(([channel, send]) => [
			channel,
			asCodeSender(channel, send, log),
		]),
	);
