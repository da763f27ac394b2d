import { expect, test } from "vitest";
import {
	accountOf,
	chargeLinesOf,
	companyFormSchema,
	meansName,
	parseOrRefuse,
	taxIncludedIn,
} from "../index.js";

const VISA = { brand: "Visa", last4: "4242" };

// A €50 job, confirmed while €15 was owed from another.
const jobWith = changes => ({
	status: "completed",
	ended_at: "2026-03-01T12:00:00Z",
	price: 5000,
	price_lines: [{ kind: "base", amount: 5000 }],
	cancel_fee: 0,
	payment_method: "cash",
	amount_owed: 1500,
	amount_charged: 0,
	amount_unpaid: 0,
	amount_refunded: 0,
	is_debt_closed: false,
	...changes,
});

test.each([
	["under way", { status: "arrived", ended_at: null }, "to_pay", 0, 6500],
	["being charged", {}, "charging", 0, 6500],
	["paid", { amount_charged: 6500 }, "paid", 5000, 6500],
	["unpaid", { amount_unpaid: 5000 }, "owed", 0, 5000],
	["paid late", { is_debt_closed: true, amount_paid_late: 5000 }, "paid", 5000, 5000],
	["written off", { is_debt_closed: true }, "waived", 0, 5000],
	["without a driver", { status: "no_driver" }, "free", 0, 0],
	["cancelled late", { status: "cancelled", cancel_fee: 900 }, "charging", 0, 900],
])("a job that is %s", (_name, changes, state, paid, total) => {
	const job = jobWith(changes);
	expect(accountOf(job)).toMatchObject({ state, paid });
	expect(chargeLinesOf(job).total).toBe(total);
});

test("a pending refund cannot be given again, and a refused one can", () => {
	const amounts = { amount_refunded: 500, amount_refunding: 1000 };
	const job = jobWith({ amount_charged: 6500, amount_refund_refused: 700, ...amounts });
	expect(accountOf(job).refundable).toBe(3500);
});

test("a late payment names the card that made it", () => {
	const job = jobWith({ paid_late_with: { payment_method: "card", card: VISA } });
	expect(meansName(accountOf(job).means)).toBe("Visa 4242");
});

test.each([
	[11_900, 19, 1900],
	[10_810, 8.1, 810],
	[5000, 7.7, 357],
	[5000, 0, 0],
])("%i at %d percent includes %i of tax", (amount, rate, tax) =>
	expect(taxIncludedIn(amount, rate)).toBe(tax),
);

test("the company's details are taken as people type them", () => {
	const typed = { name: "Tow", tax_rate_pct: "8,1 %", terms_url: "tow.example/terms" };
	expect(parseOrRefuse(companyFormSchema, typed)).toMatchObject({
		tax_rate_pct: 8.1,
		terms_url: "https://tow.example/terms",
	});
	expect(() =>
		parseOrRefuse(companyFormSchema, { ...typed, privacy_url: "javascript:alert(1)" }),
	).toThrow("must be a web address");
});
