import { metresBetween } from "@towtruck/common";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { at, drawExtract, importExtract, twoTowns } from "./madeUpExtract.js";

let places;
beforeAll(async () => {
	const imported = await importExtract(twoTowns());
	places = imported.places;
	return imported.remove;
});

describe("describing a point", () => {
	test.each([
		["a house", at(-100, 5), "23 Main Street, Ashby"],
		["a street with no house near", at(300, -330), "Fifth Avenue, Ashby"],
		["a numbered road", at(4500, 5), "B7, near Ashby"],
		[
			"a motorway, not the house behind its fence",
			at(15, 495),
			"M9 eastbound, 5.0 km before exit 14 (Heath Cross), Ashby",
		],
		["that house", at(15, 467), "9 Ashby Road, Ashby"],
		[
			"a slip road",
			at(5000, 300),
			"Slip road of M9 at exit 14 (Heath Cross), near Ashby",
		],
		["a drive off a street", at(0, -470), "Off 长江中路, Ashby"],
		["an unnamed road", at(0, -850), "Unnamed road at -0.00764, 0.00000, Ashby"],
		[
			"the gap in a way that lacks nodes",
			at(4000, -2000),
			"-0.01799, 0.03597, 5 km from Ashby",
		],
	])("names %s", (_, point, label) => {
		expect(places.describe(point)).toBe(label);
	});

	test("names just its town, where there is one", () => {
		const points = [at(-100, 5), at(9000, 0), at(4000, -2000), at(0, 50_000)];
		expect(points.map(places.townAt)).toEqual(["Ashby", "Brückfeld", "Ashby", null]);
	});

	test("names the town that a carriageway leads to", () => {
		const point = at(5000, 500);
		expect([90, 270, 0].map(heading => places.townAhead(point, heading))).toEqual([
			"Brückfeld",
			"Ashby",
			null,
		]);
	});
});

describe("the region", () => {
	test("is bounded by its roads and not its ferries", () => {
		expect(places.bounds[1]).toBeCloseTo(at(0, -5000).lat, 5);
		expect(places.covers(at(0, -5500))).toBe(true);
		expect(places.covers(at(0, -20_000))).toBe(false);
	});

	test("starts on a street of its largest town", () => {
		expect(places.towns.map(({ label }) => label)).toEqual(["Ashby", "Brückfeld"]);
		expect(places.start.label).toMatch(/, Ashby$/);
	});

	test("lists repair shops nearest first", () => {
		expect(places.nearby(at(9000, 0), "repair", 5).map(({ label }) => label)).toEqual([
			"Car repair, Main Street, Brückfeld",
			"Ashby Motors, Main Street, Ashby",
		]);
	});

	test("gives seeded points on connected public streets", () => {
		const points = places.roadPoints({ count: 200, seed: 1 });
		expect(points).toHaveLength(200);
		expect(points).toEqual(places.roadPoints({ count: 200, seed: 1 }));
		expect(points).not.toEqual(places.roadPoints({ count: 200, seed: 2 }));
		// The motorway lies north of this band; the drive and the cut-off lanes, south.
		const isInBand = ({ lat }) => lat > at(0, -401).lat && lat < at(0, 481).lat;
		expect(points.every(isInBand)).toBe(true);
	});

	test("keeps points within a radius", () => {
		const near = at(10_000, 0);
		const points = places.roadPoints({ near, radiusKm: 0.6, count: 100, seed: 1 });
		expect(Math.max(...points.map(point => metresBetween(point, near)))).toBeLessThan(
			601,
		);
	});
});

describe("a street that every town in a country has", () => {
	const TOWN_GAP_M = 30_000;
	const nameOf = number => `${"ABCDEFGHIJKLMNOPQRSTUVWXY"[number].repeat(3)}ford`;
	let country;
	beforeAll(async () => {
		const imported = await importExtract(
			drawExtract(({ node, way }) => {
				for (let number = 0; number < 25; number += 1) {
					const east = number * TOWN_GAP_M;
					node([east, 50], { place: "town", name: nameOf(number) });
					way(
						{ highway: "residential", name: "High Street" },
						[east, 0],
						[east + 200, 0],
					);
				}
			}),
		);
		country = imported.places;
		return imported.remove;
	});

	test.each([
		["beside the searcher", "high street", at(12 * TOWN_GAP_M, 0), 12],
		["200 km away", "high street", at(12 * TOWN_GAP_M, 200_000), 12],
		["1,000 km away", "high street", at(24 * TOWN_GAP_M + 1e6, 0), 24],
		["in the town that is named", `high street ${nameOf(20)}`, at(0, 0), 20],
	])("is found %s", async (_, text, near, number) => {
		const [first] = await country.search(text, near);
		expect(first.label).toBe(`High Street, ${nameOf(number)}`);
	});
});

describe("importing", () => {
	test("works with one road and no towns", async () => {
		const { places: bare, remove } = await importExtract(
			drawExtract(({ way }) =>
				way({ highway: "service", name: "Lone Lane" }, [0, 0], [200, 0]),
			),
		);
		onTestFinished(remove);
		expect(bare.towns).toEqual([]);
		expect(bare.start.label).toBe("Lone Lane");
		expect((await bare.search("lone"))[0].label).toBe("Lone Lane");
		expect(bare.townAhead(bare.start, 0)).toBeNull();
		expect(bare.nearby(bare.start, "repair", 3)).toEqual([]);
		expect(bare.roadPoints({ count: 2, seed: 1 })).toHaveLength(2);
	});

	test("refuses an extract with no drivable road", async () => {
		const paths = drawExtract(({ way }) =>
			way({ highway: "footway", name: "A" }, [0, 0], [9, 0]),
		);
		await expect(importExtract(paths)).rejects.toThrow("has no drivable roads");
	});
});
