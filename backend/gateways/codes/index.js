import { Refusal, SECOND_MS } from "@towtruck/common";
import nodemailer from "nodemailer";

const SEND_WITHIN_MS = 10 * SECOND_MS;

const textFor = code =>
	`${code} is your Tow Truck sign-in code. It works once, for 10 minutes.`;

const sendByEmail = ({ smtpUrl, mailFrom }) => {
	const transport = nodemailer.createTransport({
		url: smtpUrl,
		connectionTimeout: SEND_WITHIN_MS,
		greetingTimeout: SEND_WITHIN_MS,
		socketTimeout: SEND_WITHIN_MS,
	});
	return (address, code) =>
		transport.sendMail({
			from: mailFrom,
			to: { address },
			subject: "Your sign-in code",
			text: textFor(code),
		});
};

/** Fills `{to}` and `{text}` in the gateway's URL, and in its body if it takes a POST. */
const sendBySms =
	({ smsUrl, smsBody, smsAuthorization }) =>
	async (to, code) => {
		const values = { to, text: textFor(code) };
		const fill = (template, escape) =>
			template.replace(/\{(to|text)\}/g, (_, name) => escape(values[name]));
		const isJson = /^\{\s*"/.test(smsBody);
		const escapeInBody = isJson
			? text => JSON.stringify(text).slice(1, -1)
			: encodeURIComponent;

		const response = await fetch(fill(smsUrl, encodeURIComponent), {
			method: smsBody ? "POST" : "GET",
			headers: {
				...(smsBody && {
					"Content-Type": isJson
						? "application/json"
						: "application/x-www-form-urlencoded",
				}),
				...(smsAuthorization && { Authorization: smsAuthorization }),
			},
			body: smsBody && fill(smsBody, escapeInBody),
			signal: AbortSignal.timeout(SEND_WITHIN_MS),
		});
		await response.body?.cancel();
		if (!response.ok)
			throw Object.assign(new Error("Refused"), { code: response.status });
	};

// A provider's own error text may quote the address, so only its code is logged.
const asSender = (channel, deliver, log) => ({
	send: (address, code) =>
		deliver(address, code).catch(error => {
			log.error(
				{ channel, cause: error.responseCode ?? error.cause?.code ?? error.code },
				"a code was not sent",
			);
			throw new Refusal(
				"code_not_sent",
				"The code could not be sent. Check what you typed, and try again.",
				{
					status: 424,
					field: "contact",
				},
			);
		}),
});

/** The channels that the settings give, of `email` and `phone`. */
export const createCodeSenders = (settings, log) => ({
	...(settings.smtpUrl && { email: asSender("email", sendByEmail(settings), log) }),
	...(settings.smsUrl && { phone: asSender("phone", sendBySms(settings), log) }),
});
