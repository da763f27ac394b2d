import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

const PLAIN = { disabledCommands: ["AUTH", "STARTTLS"] };

const accept = (_request, response) => response.writeHead(202).end();

/**
 * A mail server and an SMS gateway on loopback, which keep what they are given. `mail` is
 * the mail server's options, and `answerSms` the gateway's reply.
 */
export const openOutbox = async ({ mail = PLAIN, answerSms = accept } = {}) => {
	const sent = [];
	const smtp = new SMTPServer({
		...mail,
		disableReverseLookup: true,
		onRcptTo: ({ address }, _session, done) =>
			done(address.startsWith("bounce") ? new Error(`No ${address} here`) : null),
		async onData(stream, { envelope, secure }, done) {
			sent.push({
				to: envelope.rcptTo[0].address,
				text: (await text(stream)).split("\r\n\r\n")[1],
				isSecure: secure,
			});
			done();
		},
	});
	// A client that distrusts the certificate hangs up.
	smtp.on("error", () => {});
	const sms = createServer(async (request, response) => {
		const { searchParams } = new URL(request.url, "http://gateway");
		sent.push({
			...Object.fromEntries(searchParams),
			body: await text(request),
			authorization: request.headers.authorization,
		});
		answerSms(request, response);
	});
	await Promise.all(
		[smtp.listen(0, "127.0.0.1"), sms.listen(0, "127.0.0.1")].map(server =>
			once(server, "listening"),
		),
	);

	return {
		sent,
		settings: {
			SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
			MAIL_FROM: "no-reply@example.com",
			SMS_URL: `http://127.0.0.1:${sms.address().port}/send?to={to}&text={text}`,
		},
		codeFor: address => sent.findLast(({ to }) => to === address).text.match(/\d{6,}/)[0],
		close: () => [smtp.close(), sms.close()],
	};
};
