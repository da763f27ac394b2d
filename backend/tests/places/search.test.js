import { metresBetween } from "@towtruck/common";
import fc from "fast-check";
import { beforeAll, describe, expect, test } from "vitest";
import { at, importExtract, twoTowns } from "./madeUpExtract.js";

let places;
beforeAll(async () => {
	const imported = await importExtract(twoTowns());
	places = imported.places;
	return imported.remove;
});

const ASHBY = at(0, 0);
const BRUCKFELD = at(10_000, 0);
const labelsFor = async (q, near = ASHBY) =>
	(await places.search(q, near)).map(({ label }) => label);
const firstFor = async (q, near = ASHBY) => (await places.search(q, near))[0];

describe("addresses as people type them", () => {
	test.each([
		["23 Main St", "23 Main Street, Ashby"],
		["main st. 23, bruckfeld", "23 Main Street, Brückfeld"],
		["23 Main St Brueckfeld Testland", "23 Main Street, Brückfeld"],
		["23 N Main St", "23 Main Street, Ashby"],
		["23 Main Street West", "23 Main Street, Ashby"],
		["Flat 4, 23 Main Street", "23 Main Street, Ashby"],
		["23B Main Street", "23b Main Street, Ashby"],
		["Main Street 23 b", "23b Main Street, Ashby"],
		["４１０ Ｍａｉｎ Ｓｔ", "410 Main Street, Ashby"],
		["Main Street 4-10", "4-10 Main Street, Ashby"],
		["4-10 Main Street", "4-10 Main Street, Ashby"],
		["76a Main Street", "76a Main Street, Ashby"],
		["9 Ashby Rd", "9 Ashby Road, Ashby"],
		["9 Ashby Rd, Ashby", "9 Ashby Road, Ashby"],
		["12 Fifth Ave", "12 Fifth Avenue, Ashby"],
		["12 fif", "12 Fifth Avenue, Ashby"],
		["12 Fitfh Avenue", "12 Fifth Avenue, Ashby"],
		["5 st johns rd", "5 St John's Road, Ashby"],
		["Muehlestr. 7", "Mühlestraße 7, Brückfeld"],
		["muhle strasse 7", "Mühlestraße 7, Brückfeld"],
		["Main Street 23, 600", "23 Main Street, Brückfeld"],
		["Main Street 600, 600 Brückfeld", "600 Main Street, Brückfeld"],
		["长江中路99号", "长江中路99号, Ashby"],
		["changjiang zhonglu 99", "长江中路99号, Ashby"],
	])("%s is %s", async (q, label) => {
		expect(await firstFor(q)).toMatchObject({ label, kind: "address" });
	});

	test("a street that is not there is not replaced by another avenue", async () => {
		expect(await labelsFor("12 Nowhere Avenue")).toEqual([]);
	});

	test("23 comes with its lettered neighbours, and without 230", async () => {
		expect((await labelsFor("23 Main Street Ashby")).slice(0, 2)).toEqual([
			"23 Main Street, Ashby",
			"23b Main Street, Ashby",
		]);
		expect((await labelsFor("23 Main Street")).join()).not.toContain("230");
	});

	test.each([
		["2 Main Street", "Main Street, Ashby (number 2 not found)"],
		["23e Main Street", "Main Street, Ashby (number 23e not found)"],
		["Main Street 23 c", "Main Street, Ashby (number 23c not found)"],
		["77 Main Street, Ashby", "Main Street, Ashby (number 77 not found)"],
		["12345 Main Street", "Main Street, Ashby (number 12345 not found)"],
		["Main Street 999, 600 Brückfeld", "Main Street, Brückfeld (number 999 not found)"],
	])("%s gives the street and no other house", async (q, label) => {
		const results = await places.search(q, ASHBY);
		expect(results[0]).toMatchObject({ label, kind: "street" });
		expect(results.map(({ kind }) => kind)).not.toContain("address");
	});
});

describe("other places", () => {
	test.each([
		["Ashby", "town", "Ashby"],
		["ash", "town", "Ashby"],
		["4100 Ashby", "town", "Ashby"],
		["长江路", "street", "长江中路, Ashby"],
		["Coast Road (A12)", "street", "Coast Road, Ashby"],
		["12 Coast Road", "street", "Coast Road, Ashby (number 12 not found)"],
		["road 30", "street", "Road 30, near Ashby"],
		["ashby motors", "business", "Ashby Motors, Main Street, Ashby"],
		["petrol station", "business", "Fuel station, Main Street, Ashby"],
		["M9 J14", "junction", "Heath Cross (M9 junction 14), near Ashby"],
		["m9 exit 14", "junction", "Heath Cross (M9 junction 14), near Ashby"],
		["Heath Cross", "junction", "Heath Cross (M9 junction 14), near Ashby"],
		["Main St & Fifth Ave", "junction", "Main Street & Fifth Avenue, Ashby"],
		["corner of fifth and main", "junction", "Fifth Avenue & Main Street, Ashby"],
		["Main Street / Mühlestrasse", "junction", "Main Street & Mühlestraße, Brückfeld"],
		["0.001, -0.002", "coordinates", "0.00100, -0.00200"],
	])("%s is a %s", async (q, kind, label) => {
		expect(await firstFor(q)).toMatchObject({ kind, label });
	});

	test("a crossing is where the streets meet, and streets that never meet have none", async () => {
		expect(metresBetween(await firstFor("Main St & Fifth Ave"), at(300, 0))).toBeLessThan(
			1,
		);
		const apart = await places.search("Ashby Road & Fifth Avenue");
		expect(apart.map(({ kind }) => kind)).not.toContain("junction");
	});

	test("the nearest comes first among equals", async () => {
		expect((await labelsFor("23 Main Street", BRUCKFELD))[0]).toBe(
			"23 Main Street, Brückfeld",
		);
		expect((await labelsFor("Main Street", BRUCKFELD))[0]).toBe("Main Street, Brückfeld");
		expect((await labelsFor("Main Street", ASHBY))[0]).toBe("Main Street, Ashby");
	});

	test.each([undefined, null, {}])(
		"searches from the main town when near is %j",
		async near => {
			expect((await places.search("Main Street", near))[0].label).toBe(
				"Main Street, Ashby",
			);
		},
	);
});

describe("odd input", () => {
	test.each([
		"",
		" ,.- ",
		"🚗🚗",
		"__proto__",
		"constructor",
		"\u0000\ud800",
		"1".repeat(1000),
		"q".repeat(1000),
		"https://maps.example/Main-Street",
	])("finds nothing for %#", async q => {
		expect(await places.search(q)).toEqual([]);
	});

	test("any text gives at most 8 well-formed results", async () => {
		const piece = fc.oneof(
			fc.string({ unit: "binary", maxLength: 8 }),
			fc.constantFrom("Main", "St", "23", "&", "Ashby", "N", "°", "geo:", "路", "1,5"),
		);
		await fc.assert(
			fc.asyncProperty(fc.array(piece, { maxLength: 60 }), async pieces => {
				const results = await places.search(pieces.join(" "));
				expect(results.length).toBeLessThanOrEqual(8);
				for (const { label, lat, lng } of results) {
					expect(label).not.toMatch(/undefined|null|NaN|^$/);
					expect([lat, lng].every(Number.isFinite)).toBe(true);
				}
			}),
			{ seed: 3, numRuns: 200 },
		);
	});
});
