import nodemailer from "nodemailer";
import { isLoopback } from "../../config/addresses.js";
import { DeliveryError, SEND_WITHIN_MS } from "./DeliveryError.js";

const CAUSES = {
	EAUTH: "refused the user or the password",
	EDNS: "has a name that was not found",
	EENVELOPE: "refused the sender or the recipient",
	EMESSAGE: "refused the message",
	ETIMEDOUT: "did not answer in time",
	ETLS: "did not start TLS, without which only a server on this machine is sent mail",
};

// In the URL, these outrank whatever else it asks for.
const withTlsRule = smtpUrl => {
	const url = new URL(smtpUrl);
	if (!isLoopback(url.hostname)) url.searchParams.set("requireTLS", "true");
	// A local mail server's certificate is usually its own make, and nobody can be in between.
	else url.searchParams.set("tls.rejectUnauthorized", "false");
	return url.href;
};

const explain = ({ code, responseCode, response, message }) => {
	// Without a response, the words are the connection's own, and name nobody.
	const cause = CAUSES[code] ?? `could not be used${response ? "" : `: ${message}`}`;
	return new DeliveryError(
		`The mail server ${cause} (${responseCode ?? code}).`,
		response,
	);
};

export const createMailSender = ({ smtpUrl, mailFrom }) => {
	const transport = nodemailer.createTransport({
		url: withTlsRule(smtpUrl),
		connectionTimeout: SEND_WITHIN_MS,
		greetingTimeout: SEND_WITHIN_MS,
		socketTimeout: SEND_WITHIN_MS,
	});
	return async (address, { subject, text }) => {
		try {
			await transport.sendMail({ from: mailFrom, to: { address }, subject, text });
		} catch (error) {
			throw explain(error);
		}
	};
};
