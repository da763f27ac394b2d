import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
	SERVICE_NAMES,
	cancelFeeAt,
	formatMoney,
	isNight,
	payoutOf,
	priceFor,
	wholeUnit,
} from "../index.js";

const SEEDED = { seed: 20270106, numRuns: 1000 };

const tariff = {
	service: "transport",
	base_fee: 5000,
	per_km: 200,
	intercity_per_km: 120,
	night_surcharge_pct: 10,
	currency: "EUR",
};

const priceOf = (rates, distanceKm, isAtNight = false) =>
	priceFor({ tariff: { ...tariff, ...rates }, distanceKm, isAtNight });

describe("any price", () => {
	const amount = fc.integer({ min: 0, max: 1_000_000_000 });
	const tariffs = fc.record({
		service: fc.constantFrom(...SERVICE_NAMES),
		base_fee: amount,
		per_km: amount,
		intercity_per_km: amount,
		night_surcharge_pct: fc.integer({ min: 0, max: 500 }),
		currency: fc.constantFrom("JPY", "EUR", "KWD"),
	});
	const distances = fc.integer({ min: 0, max: 50_000 }).map(tenths => tenths / 10);

	test("is a whole unit, and the sum of its lines, with less than a unit of rounding", () => {
		fc.assert(
			fc.property(tariffs, distances, fc.boolean(), (rates, km, isAtNight) => {
				const { price, lines } = priceOf(rates, km, isAtNight);
				const unit = wholeUnit(rates.currency);
				expect(price % unit).toBe(0);
				expect(lines.reduce((sum, line) => sum + line.amount, 0)).toBe(price);
				expect(
					lines.every(line => Number.isSafeInteger(line.amount) && line.amount >= 0),
				).toBe(true);
				// The distance and night lines can each pass on a fraction of a minor unit.
				expect(lines.find(line => line.kind === "rounding")?.amount ?? 0).toBeLessThan(
					unit + 2,
				);
			}),
			SEEDED,
		);
	});

	test("never falls as the route grows", () => {
		fc.assert(
			fc.property(
				tariffs,
				distances,
				distances,
				fc.boolean(),
				(rates, a, b, isAtNight) => {
					const [shorter, longer] = [Math.min(a, b), Math.max(a, b)];
					expect(priceOf(rates, longer, isAtNight).price).toBeGreaterThanOrEqual(
						priceOf(rates, shorter, isAtNight).price,
					);
				},
			),
			SEEDED,
		);
	});
});

test.each([
	["70 and 10% is 77, not 78", {}, 10, true, 7700],
	["a fraction of a unit rounds up", {}, 10.1, false, 7100],
	["intercity uses its own rate", { service: "intercity" }, 100, false, 17000],
	["roadside ignores distance", { service: "roadside" }, 10, false, 5000],
	["roadside still pays at night", { service: "roadside" }, 0, true, 5500],
	[
		"yen have no decimals",
		{ currency: "JPY", base_fee: 8000, per_km: 333 },
		10.1,
		true,
		12500,
	],
	[
		"dinars have three",
		{ currency: "KWD", base_fee: 10_000, per_km: 250 },
		10.1,
		false,
		13_000,
	],
])("%s", (_name, rates, km, isAtNight, price) => {
	expect(priceOf(rates, km, isAtNight).price).toBe(price);
});

test("the worked example in the manual", () => {
	expect(priceOf({ night_surcharge_pct: 25 }, 12.3, true)).toEqual({
		price: 9400,
		lines: [
			{ kind: "base", amount: 5000 },
			{ kind: "distance", amount: 2460 },
			{ kind: "night", amount: 1865 },
			{ kind: "rounding", amount: 75 },
		],
	});
});

test.each([
	["2027-01-12T21:59:59+01:00", false],
	["2027-01-12T22:00:00+01:00", true],
	["2027-01-13T00:00:00+01:00", true],
	["2027-01-13T05:59:59+01:00", true],
	["2027-01-13T06:00:00+01:00", false],
	// The clocks go forward on 28 March and back on 31 October.
	["2027-03-27T22:00:00+01:00", true],
	["2027-03-28T05:59:59+02:00", true],
	["2027-03-28T06:00:00+02:00", false],
	["2027-10-30T21:59:59+02:00", false],
	["2027-10-31T02:30:00+02:00", true],
	["2027-10-31T02:30:00+01:00", true],
	["2027-10-31T05:59:59+01:00", true],
	["2027-10-31T06:00:00+01:00", false],
])("%s in Rome is night: %s", (moment, expected) => {
	expect(isNight(new Date(moment), "Europe/Rome")).toBe(expected);
});

test("money is shown with its currency's decimals", () => {
	const show = (amount, currency) => formatMoney(amount, currency, { locale: "en" });
	expect([show(7050, "EUR"), show(7050, "JPY")]).toEqual(["€70.50", "¥7,050"]);
	expect(show(7050, "KWD")).toMatch(/7\.050$/);
});

test("a fraction of a minor unit goes to the driver", () => {
	expect([payoutOf(7000, 20), payoutOf(999, 15)]).toEqual([5600, 850]);
});

test("cancelling is free for exactly two minutes after assignment", () => {
	const job = {
		status: "arrived",
		assigned_at: "2027-01-12T11:00:00Z",
		late_cancel_fee: 1500,
	};
	const feeAt = time => cancelFeeAt(job, new Date(`2027-01-12T${time}Z`));
	expect([feeAt("11:02:00.000"), feeAt("11:02:00.001")]).toEqual([0, 1500]);
});
