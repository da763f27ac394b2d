import { expect, test } from "vitest";
import { countryAt } from "../../gateways/region/country.js";

test.each([
	["Berlin", 52.5, 13.4, "DE"],
	["Douglas", 54.15, -4.48, "IM"],
	["Kolkata", 22.5, 88.3, "IN"],
	["Chiang Rai", 19.9, 99.8, "TH"],
	["Hanoi", 21, 105.8, "VN"],
	["Lào Cai", 22.4, 104, "VN"],
	["the open sea", 0, 0, undefined],
])("the country of %s is known without a border", (_, lat, lng, code) => {
	expect(countryAt(lat, lng)).toBe(code);
});
