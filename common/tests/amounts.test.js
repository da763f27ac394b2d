import fc from "fast-check";
import { expect, test } from "vitest";
import { amountText, parseOrRefuse, typedAmount } from "../index.js";

const read = (typed, currency = "EUR") =>
	parseOrRefuse(typedAmount("Fee", currency), typed);

test.each([
	["2.50", 250],
	["2,50", 250],
	[" 2,5 ", 250],
	[".5", 50],
	["0", 0],
	["€2.50", 250],
	["2,50 eur", 250],
	["２．５０", 250],
	["1,250.75", 125075],
	["1.250,75", 125075],
	["1 250", 125000],
	["1'250.5", 125050],
	["1,25,000", 12500000],
	["0.500", 50],
	["2€50", 250],
	["2 € 50", 250],
])("%s is %i cents", (typed, amount) => expect(read(typed)).toBe(amount));

test.each([
	["1,250", "ambiguous"],
	["1.250", "ambiguous"],
	["-2", "negative"],
	["0.125", "decimal places"],
	["1.255", "at most 2 decimal places in EUR; for thousands, write 1255"],
	["99999999", "at most €10,000,000.00"],
	["¥8,000", "in EUR"],
	["2€5", "in EUR"],
	["2€500", "in EUR"],
	["€2€", "in EUR"],
	["", "required"],
	["$2", "in EUR"],
	["1e3", "in EUR"],
	["1.2.3", "in EUR"],
	["2 50", "in EUR"],
	[".", "in EUR"],
])("%s is refused with %s", (typed, cause) => expect(() => read(typed)).toThrow(cause));

test.each(["¥8,000", "￥８，０００", "8.000", "8000 JPY"])(
	"%s is 8000 in a currency without decimals",
	typed => expect(read(typed, "JPY")).toBe(8000),
);

test("a currency without decimals says so", () =>
	expect(() => read("80.5", "JPY")).toThrow("no decimal places in JPY"));

test("an amount shown for editing reads back unchanged", () => {
	const amounts = fc.oneof(fc.nat(1e6), fc.nat(1e9));
	fc.assert(
		fc.property(amounts, fc.constantFrom("EUR", "JPY", "KWD"), (amount, currency) => {
			expect(read(amountText(amount, currency), currency)).toBe(amount);
		}),
		{ seed: 7 },
	);
});
