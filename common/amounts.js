import { z } from "zod";
import { MAX_AMOUNT, currencyExponent, formatMoney, wholeUnit } from "./money.js";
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

const signsOf = currency =>
	["code", "symbol", "narrowSymbol"].map(currencyDisplay =>
		new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay })
			.formatToParts(0)
			.find(part => part.type === "currency")
			.value.toUpperCase(),
	);

/** A sign stands before or after the figure, or for its decimal point, as in 2€50. */
const withoutCurrency = (typed, currency) => {
	const sign = signsOf(currency).find(candidate => typed.includes(candidate));
	if (!sign) return typed;
	const [before, after, ...more] = typed.split(sign).map(part => part.trim());
	if (more.length > 0) return typed;
	if (!/\d/.test(before) || !after) return before + after;
	const isDecimals = /^\d+$/.test(after) && after.length === currencyExponent(currency);
	return isDecimals && /^\d+$/.test(before) ? `${before}.${after}00` : typed;
};

/** For a figure like 1,250, whose mark may stand before thousands or before decimals. */
const describeDoubt = (figure, currency) => {
	const [units, rest] = figure.split(/[.,]/);
	const places = currencyExponent(currency);
	if (rest.replace(/0+$/, "").length > places) {
		return `can have at most ${places} decimal places in ${currency}; for thousands, write ${units}${rest}`;
	}
	const decimals = rest.endsWith("0") ? rest.slice(0, -1) : `${rest}0`;
	return `is ambiguous: write ${units}${rest} or ${units}.${decimals}`;
};

/** Gives `{ amount }` in minor units, or a `{ fault }` that follows the field's label. */
const readAmount = (typed, currency) => {
	const figure = withoutCurrency(typed.normalize("NFKC").toUpperCase(), currency);
	const places = currencyExponent(currency);
	if (/^[-−]/.test(figure)) return { fault: "cannot be negative" };
	if (places > 0 && AMBIGUOUS.test(figure)) {
		return { fault: describeDoubt(figure, currency) };
	}
	const parts = (GROUPED.exec(figure) ?? PLAIN.exec(figure))?.groups;
	if (!parts || !/\d/.test(figure)) {
		const example = places > 0 ? "2.50 or 2,50" : "2500";
		return { fault: `must be an amount in ${currency}, such as ${example}` };
	}
	const fraction = (parts.fraction ?? "").replace(/0+$/, "");
	if (fraction.length > places) {
		const limit = places > 0 ? `at most ${places}` : "no";
		return { fault: `can have ${limit} decimal places in ${currency}` };
	}
	const amount = Number(parts.whole.replace(/\D/g, "") + fraction.padEnd(places, "0"));
	if (amount <= MAX_AMOUNT) return { amount };
	return {
		fault: `can be at most ${formatMoney(MAX_AMOUNT, currency, { locale: "en" })}`,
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
