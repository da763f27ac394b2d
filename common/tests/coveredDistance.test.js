import fc from "fast-check";
import { expect, test } from "vitest";
import { kmCoveredBy, priceFor } from "../price.js";

const terms = fc.record({
	tariff: fc.record({
		service: fc.constant("transport"),
		base_fee: fc.nat(50_000),
		per_km: fc.integer({ min: 1, max: 2000 }),
		night_surcharge_pct: fc.nat(100),
		currency: fc.constantFrom("EUR", "JPY", "KWD"),
	}),
	isAtNight: fc.boolean(),
});

test("a price covers the longest tow that costs no more, and not 100 m beyond", () =>
	fc.assert(
		fc.property(terms, fc.nat(5000), (given, tenths) => {
			const priceOf = distanceKm => priceFor({ ...given, distanceKm }).price;
			const price = priceOf(tenths / 10);
			const covered = kmCoveredBy(price, given);
			expect(priceOf(covered)).toBe(price);
			expect(priceOf(covered + 0.1)).toBeGreaterThan(price);
		}),
		{ seed: 1 },
	));
