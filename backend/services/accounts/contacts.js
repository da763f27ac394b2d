import { Refusal } from "@towtruck/common";
import { getCountryCallingCode, parsePhoneNumberFromString } from "libphonenumber-js/max";
import { z } from "zod";

// North America's numbers do not say which of the two they are.
const MOBILE_TYPES = ["MOBILE", "FIXED_LINE_OR_MOBILE"];

const invalid = (field, message) =>
	new Refusal("invalid_input", message, { status: 400, field });

// Text pasted from an address book brings invisible direction marks with it.
const tidy = typed => typed.normalize("NFKC").replace(/[\s\p{Cf}]/gu, "");

/** A phone number as people write it, in E.164. The national form needs a `country`. */
export const normalisePhone = (typed, country, field = "phone") => {
	const text = tidy(typed).replace(/^\(?(00|\+)/, "+");
	const number = parsePhoneNumberFromString(text, {
		defaultCountry: country,
		extract: false,
	});
	if (number?.isPossible()) return number.number;
	throw invalid(field, "Check the phone number, and start it with its country code.");
};

/** A sign-in contact, as `{ channel, address }`. */
export const normaliseContact = (typed, country) => {
	const text = tidy(typed);
	if (!/\p{L}|@/u.test(text)) {
		return { channel: "phone", address: normalisePhone(text, country, "contact") };
	}
	const address = text.toLowerCase();
	if (z.email({ pattern: z.regexes.html5Email }).safeParse(address).success) {
		return { channel: "email", address };
	}
	throw invalid("contact", "That is neither an e-mail address nor a phone number.");
};

/** The channel of a contact that is already in its normal form. */
export const channelOf = address => (address.includes("@") ? "email" : "phone");

/** Refuses a mistyped domain, and a landline, premium or satellite number. */
export const assertReachable = ({ channel, address }) => {
	if (channel === "email") {
		if (/@.+\./.test(address)) return;
		throw invalid("contact", "Check the e-mail address: its ending is missing.");
	}
	const number = parsePhoneNumberFromString(address);
	if (number.country && MOBILE_TYPES.includes(number.getType())) return;
	throw invalid("contact", "Codes go to mobile numbers only. Check the number.");
};

export const countryOf = phone => parsePhoneNumberFromString(phone)?.country;

/** Neighbours that share a calling code share its prices, but for the islands within +1. */
export const isDomestic = (phone, country) => {
	const code = getCountryCallingCode(country);
	return code === "1" ? countryOf(phone) === country : phone.startsWith(`+${code}`);
};
