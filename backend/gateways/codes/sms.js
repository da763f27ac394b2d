import { unescape } from "node:querystring";
import { DeliveryError, SEND_WITHIN_MS } from "./DeliveryError.js";

const REPLY_SHOWN = 200;

const FORM = { type: "application/x-www-form-urlencoded", escape: encodeURIComponent };
const JSON_BODY = {
	type: "application/json",
	escape: text => JSON.stringify(text).slice(1, -1),
};

const fill = (template, values, { escape }) =>
	template.replace(/\{(to|text)\}/g, (_, name) => escape(values[name]));

const buildRequest = ({ smsUrl, smsBody, smsAuthorization }, values) => {
	const url = new URL(fill(smsUrl, values, FORM));
	const headers = {};
	if (url.username || url.password) {
		const login = unescape(`${url.username}:${url.password}`);
		headers.Authorization = `Basic ${Buffer.from(login).toString("base64")}`;
		Object.assign(url, { username: "", password: "" });
	}
	if (smsAuthorization) headers.Authorization = smsAuthorization;
	if (!smsBody) return { url, headers };

	const format = /^\{\s*"/.test(smsBody) ? JSON_BODY : FORM;
	headers["Content-Type"] = format.type;
	return { url, headers, method: "POST", body: fill(smsBody, values, format) };
};

const unreachable = error => {
	throw new DeliveryError(
		error.name === "TimeoutError"
			? "The SMS gateway did not answer in time."
			: `The SMS gateway could not be reached (${error.cause?.code ?? error.cause?.message ?? error.name}).`,
	);
};

/** Fills `{to}` and `{text}` in the gateway's URL, and in its body if it takes a POST. */
export const createSmsSender =
	settings =>
	async (to, { text }) => {
		const { url, ...request } = buildRequest(settings, { to, text });
		const response = await fetch(url, {
			...request,
			// A redirect tends to end at a sign-in page, whose 200 says nothing of the message.
			redirect: "manual",
			signal: AbortSignal.timeout(SEND_WITHIN_MS),
		}).catch(unreachable);
		if (response.ok) return response.body?.cancel();

		const advice = response.status < 400 ? ", a redirect; give its final address" : "";
		const reply = await response.text().catch(() => "");
		throw new DeliveryError(
			`The SMS gateway answered ${response.status}${advice}.`,
			reply.trim().slice(0, REPLY_SHOWN),
		);
	};
