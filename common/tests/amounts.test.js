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
])("%s is %i cents", (typed, amount) => expect(read(typed)).toBe(amount));

test.each([
	["1,250", "ambiguous"],
	["1.250", "ambiguous"],
	["-2", "negative"],
	["0.125", "decimal places"],
	["", "required"],
	["$2", "in EUR"],
	["1e3", "in EUR"],
	["1.2.3", "in EUR"],
	["2 50", "in EUR"],
	[".", "in EUR"],
])("%s is refused with %s", (typed, cause) => expect(() => read(typed)).toThrow(cause));

test("an amount shown for editing reads back unchanged", () => {
	const amounts = fc.oneof(fc.nat(1e6), fc.nat(1e9));
	fc.assert(
		fc.property(amounts, fc.constantFrom("EUR", "JPY", "KWD"), (amount, currency) => {
			expect(read(amountText(amount, currency), currency)).toBe(amount);
		}),
		{ seed: 7 },
	);
});
