import { z } from "zod";
import { currencyExponent, wholeUnit } from "./money.js";
import { text } from "./schemas/fields.js";

const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(?<whole>\d*)(?:[.,](?<fraction>\d*))?$/;
const GROUPED =
	/^(?<whole>[1-9]\d{0,2}(?<gap>[.,\s'’])(?:\d{2,3}\k<gap>)*\d{3})(?:(?!\k<gap>)[.,](?<fraction>\d*))?$/;

/** Minor units as text to edit, which `typedAmount` reads back unchanged. */
export const amountText = (amount, currency) => {
	const written = (amount / wholeUnit(currency)).toFixed(currencyExponent(currency));
	return AMBIGUOUS.test(written) ? `${written}0` : written;
};

const withoutCurrency = (typed, currency) => {
	const options = { style: "currency", currency, currencyDisplay: "narrowSymbol" };
	const parts = new Intl.NumberFormat("en", options).formatToParts(0);
	const symbol = parts.find(part => part.type === "currency").value;
	return typed
		.toUpperCase()
		.replace(currency, "")
		.replace(symbol.toUpperCase(), "")
		.trim();
};

/** Gives `{ amount }` in minor units, or a `{ fault }` that follows the field's label. */
const readAmount = (typed, currency) => {
	const figure = withoutCurrency(typed.normalize("NFKC"), currency);
	if (/^[-−]/.test(figure)) return { fault: "cannot be negative" };
	if (AMBIGUOUS.test(figure)) {
		const [units, rest] = figure.split(/[.,]/);
		const decimals = rest.endsWith("0") ? rest.slice(0, -1) : `${rest}0`;
		return { fault: `is ambiguous: write ${units}${rest} or ${units}.${decimals}` };
	}
	const parts = (PLAIN.exec(figure) ?? GROUPED.exec(figure))?.groups;
	if (!parts || !/\d/.test(figure)) {
		return { fault: `must be an amount in ${currency}, such as 2.50 or 2,50` };
	}
	const places = currencyExponent(currency);
	const fraction = (parts.fraction ?? "").replace(/0+$/, "");
	if (fraction.length > places) {
		return { fault: `can have at most ${places} decimal places in ${currency}` };
	}
	return {
		amount: Number(parts.whole.replace(/\D/g, "") + fraction.padEnd(places, "0")),
	};
};

/** A form field in whole currency, as people type it. Its value is in minor units. */
export const typedAmount = (label, currency) =>
	text(label, 30).transform((typed, context) => {
		const { amount, fault } = readAmount(typed, currency);
		if (!fault) return amount;
		context.addIssue({ code: "custom", message: `${label} ${fault}.` });
		return z.NEVER;
	});
