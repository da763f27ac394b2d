import { z } from "zod";
import { integer, number, optionalText, record, text } from "./fields.js";
import { typedPercent } from "./operator.js";

export const COMPANY_FIELDS = {
	name: "Company name",
	address: "Address",
	help_phone: "Help phone",
	tax_number: "Tax number",
	tax_rate_pct: "Tax rate",
	terms_url: "Link to your terms",
	privacy_url: "Link to your privacy policy",
};

const orNull = schema => schema.transform(value => value || null);

const webAddress = z.httpUrl();

// People leave out the scheme, as a browser lets them.
const link = label =>
	orNull(optionalText(label, 500))
		.transform(url => (url && !/^[a-z][a-z\d+-]*:/i.test(url) ? `https://${url}` : url))
		.refine(url => !url || webAddress.safeParse(url).success, {
			error: `${label} must be a web address, such as https://example.com/page.`,
		});

// It is shown as it was typed, and may be a short or free number that only works locally.
const helpPhone = orNull(optionalText(COMPANY_FIELDS.help_phone, 40))
	.transform(phone => phone && phone.replace(/\p{Cf}/gu, ""))
	.refine(phone => !phone || /^\(?\+?(?:[\s\p{Pd}()./]*\d){3,}\)?$/u.test(phone), {
		error: "Help phone must be a number to dial, such as +44 20 7946 0123.",
	});

const taxRate = number(COMPANY_FIELDS.tax_rate_pct, 0, 100).multipleOf(0.001, {
	error: "Tax rate can have at most 3 decimal places.",
});

export const companySchema = record({
	name: text(COMPANY_FIELDS.name, 100),
	address: orNull(optionalText(COMPANY_FIELDS.address, 300)),
	help_phone: helpPhone,
	tax_number: orNull(optionalText(COMPANY_FIELDS.tax_number, 40)),
	tax_rate_pct: taxRate.default(0),
	terms_url: link(COMPANY_FIELDS.terms_url),
	privacy_url: link(COMPANY_FIELDS.privacy_url),
	version: integer("Version", 0, 2 ** 31).optional(),
	reason: optionalText("Reason", 500),
});

export const companyFormSchema = companySchema.extend({
	tax_rate_pct: typedPercent(taxRate),
});
