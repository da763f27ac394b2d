import { Refusal } from "@towtruck/common";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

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
