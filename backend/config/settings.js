import path from "node:path";
import { Refusal } from "@towtruck/common";
import envPaths from "env-paths";
import { isSupportedCountry } from "libphonenumber-js";
import { z } from "zod";
import { isNearby } from "./addresses.js";

const PACKAGE_DIR = path.resolve(import.meta.dirname, "../..");

const setting = (schema, rule) => ({ schema, rule });
const wholeNumber = max => z.coerce.number().int().min(0).max(max);
const folder = z.string().transform(dir => path.resolve(dir));
const upperCase = z.string().toUpperCase();

// A request to the gateway carries its password and a sign-in code.
const isGuarded = address => {
	const { protocol, hostname } = new URL(address);
	return protocol === "https:" || isNearby(hostname);
};

const describeSettings = mode => {
	const inDemo = (schema, value) => (mode === "demo" ? schema.prefault(value) : schema);
	return {
		PORT: setting(wholeNumber(65535).default(4000), "a port number"),
		HOST: setting(z.union([z.ipv4(), z.ipv6()]).optional(), "an IP address"),
		PUBLIC_URL: setting(
			z
				.url({ protocol: /^https?$/ })
				.transform(url => new URL(url).origin)
				.optional(),
			"an http:// or https:// address",
		),
		TRUST_PROXY: setting(
			z
				.string()
				.transform(list => list.split(/\s*,\s*/))
				.pipe(
					z.array(
						z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]),
					),
				)
				.optional(),
			'"loopback", or addresses and subnets with commas between them',
		),
		DATA_DIR: setting(
			folder.default(path.join(envPaths("towtruck", { suffix: "" }).data, mode)),
			"a folder",
		),
		DATABASE_URL: setting(
			z.url({ protocol: /^postgres(ql)?$/ }).optional(),
			"a postgres:// address",
		),
		REGION: setting(
			mode === "demo" ? z.string().optional() : z.string(),
			"the path or URL of an OpenStreetMap extract",
		),
		CURRENCY: setting(
			inDemo(
				upperCase.refine(code => Intl.supportedValuesOf("currency").includes(code)),
				"EUR",
			),
			"a currency code such as EUR",
		),
		COUNTRY: setting(
			upperCase.refine(isSupportedCountry).optional(),
			"a two-letter country code such as IT",
		),
		EMERGENCY_NUMBER: setting(
			z
				.string()
				.regex(/^\+?\d{2,15}$/)
				.default("112"),
			"a phone number such as 112",
		),
		SMTP_URL: setting(
			z.url({ protocol: /^smtps?$/ }).optional(),
			"an smtp:// or smtps:// address",
		),
		MAIL_FROM: setting(z.string().includes("@").optional(), "an e-mail address"),
		SMS_URL: setting(
			z
				.url({ protocol: /^https?$/, abort: true })
				.refine(isGuarded)
				.optional(),
			"an https:// address, or an http:// one on this machine or a private network",
		),
		SMS_BODY: setting(z.string().optional(), "text"),
		SMS_AUTHORIZATION: setting(
			z
				.string()
				.regex(/^[ -~]+$/)
				.optional(),
			"one line of ASCII text",
		),
		SMS_DAILY_BUDGET: setting(
			z.coerce.number().int().min(1).default(2000),
			"a number of messages",
		),
		CARD_PROCESSOR: setting(z.string().optional(), "a file"),
		METRICS_PORT: setting(wholeNumber(65535).optional(), "a port number"),
		METRICS_HOST: setting(
			z.union([z.ipv4(), z.ipv6()]).default("127.0.0.1"),
			"an IP address",
		),
		DEMO_TRUCKS: setting(wholeNumber(500).default(12), "a number from 0 to 500"),
		LOG_LEVEL: setting(
			z
				.enum(["debug", "info", "warn", "error", "silent"])
				.default(mode === "demo" ? "warn" : "info"),
			"debug, info, warn, error or silent",
		),
		APP_DIR: setting(folder.default(path.join(PACKAGE_DIR, "mobile/dist")), "a folder"),
		CONSOLE_DIR: setting(
			folder.default(path.join(PACKAGE_DIR, "console/dist")),
			"a folder",
		),
	};
};

const refuseFaults = faults => {
	if (faults.length > 0) throw new Refusal("bad_settings", faults.join("\n"));
};

const camelCase = name =>
	name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * The settings for a mode ("demo" or "serve"), in camel case: all, or those `named`. Each
 * fault names its setting.
 */
export const readSettings = (mode, env, named) => {
	const settings = { mode };
	const faults = [];
	for (const [name, { schema, rule }] of Object.entries(describeSettings(mode))) {
		if (named && !named.includes(name)) continue;
		const given = env[name]?.trim() || undefined;
		const { data, success } = schema.safeParse(given);
		if (success) settings[camelCase(name)] = data;
		else faults.push(`${name} must be ${given ? "" : "set to "}${rule}.`);
	}
	refuseFaults(faults);
	return settings;
};

/** The settings of the real service, which also needs a way to send sign-in codes. */
export const readServeSettings = env => {
	const settings = readSettings("serve", env);
	const { smtpUrl, mailFrom, smsUrl, smsBody = "" } = settings;
	refuseFaults(
		[
			!smtpUrl &&
				!smsUrl &&
				"Set SMTP_URL or SMS_URL, or nobody could get a sign-in code.",
			smtpUrl &&
				!mailFrom &&
				"MAIL_FROM must be set to the address that sends the codes.",
			smsUrl &&
				!["{to}", "{text}"].every(part => (smsUrl + smsBody).includes(part)) &&
				"SMS_URL or SMS_BODY must hold {to} and {text}.",
		].filter(Boolean),
	);
	return settings;
};
