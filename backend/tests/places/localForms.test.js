import { metresBetween } from "@towtruck/common";
import plusCodes from "pluscodes";
import { beforeAll, describe, expect, test } from "vitest";
import { at, importExtract } from "./madeUpExtract.js";
import { manyCustoms } from "./manyCustoms.js";

let places;
beforeAll(async () => {
	const imported = await importExtract(manyCustoms());
	places = imported.places;
	return imported.remove;
});

const CENTRE = at(0, 0);
const labelsFor = async (q, near = CENTRE) =>
	(await places.search(q, near)).map(({ label }) => label);

const expectFirst = async (q, label, spot) => {
	const [first] = await places.search(q, CENTRE);
	expect(first?.label).toBe(label);
	if (spot) expect(metresBetween(first, at(...spot))).toBeLessThan(12);
};

describe("the first result", () => {
	test.each([
		["8 ZZ9 1BB", "8 Quay Road, Corby", [100, 15]],
		["zz91bb 8", "8 Quay Road, Corby"],
		["8 ZZ9 2CD", "8 Mill Lane, Corby"],
		["ZZ9 2CD", "ZZ9 2CD, Mill Lane, Corby"],
		["ZZ9", "ZZ9, Corby"],
		["99 ZZ9 2CD", "ZZ9 2CD, Mill Lane, Corby (number 99 not found)"],
		["3561GT 49", "Molenstraat 49, Veldam"],
		["3561 gt 49", "Molenstraat 49, Veldam"],
		["Molenstr 49, 3561 GT Veldam", "Molenstraat 49, Veldam"],
		["11428", "11428, 237th Street, Hollin"],
	])("for the postcode in %s is %s", expectFirst);

	test.each([
		["11 Quay Road 2nd floor, Corby", "11 Quay Road, Corby"],
		["Quay Road 11, 2. Stock", "11 Quay Road, Corby"],
		["Quay Road 11 floor 2", "11 Quay Road, Corby"],
		["11 Quay Rd Apt 2", "11 Quay Road, Corby"],
		["11 Quay Rd #2B", "11 Quay Road, Corby"],
		["Flat 2, 11 Quay Road", "11 Quay Road, Corby"],
		["2/11 Quay Road", "11 Quay Road, Corby"],
		["Quay Road 11/2", "11 Quay Road, Corby"],
		["Unit 5 Quay Road", "Unit 5 Quay Road, Corby"],
		["Flat 2, Quay Road", "Quay Road, Corby"],
		["Im Stock 5", "Im Stock 5, Corby"],
	])("for the flat or floor in %s is %s", expectFirst);

	test.each([
		["8050 237th St", "80-50 237th Street, Hollin"],
		["80 50 237 st", "80-50 237th Street, Hollin"],
		["80-2 237th Stret", "80-02 237th Street, Hollin"],
		["80-50 237th St, Hollin, NS 11428-1234", "80-50 237th Street, Hollin"],
		["Садовая улица 4 с1", "Садовая улица 4 с1, Veldam"],
		["ул. Садовая, д. 4, стр. 1, кв. 7", "Садовая улица 4 с1, Veldam"],
		["садовая 4c1", "Садовая улица 4 с1, Veldam"],
		["sadovaya ulitsa 4 s1", "Садовая улица 4 с1, Veldam"],
		["Садовая 4", "Садовая улица 4, Veldam"],
		["Садовая 4 с9", "Садовая улица, Veldam (number 4 с9 not found)"],
		["38 Quay Road", "36-40 Quay Road, Corby"],
		["37 Quay Road", "Quay Road, Corby (number 37 not found)", [-300, 15]],
		["Rose Cottage, Mill Lane", "Rose Cottage, Mill Lane, Corby", [15, 100]],
		["25 Mill Lane", "25 Mill Lane, Corby", [-15, 350]],
		["24 Mill Lane", "Mill Lane, Corby (number 24 not found)"],
		["3 Mill Lane", "3 Mill Lane, Corby", [-15, 60]],
	])("for the local number in %s is %s", expectFirst);

	test.each([
		["Cross Pkwy exit 28A", "Dunmore (A12 junction 28A), near Corby", [4000, 1000]],
		["A12 afrit 31", "A12 junction 31, near Veldam", [8000, 1000]],
		["A12 richting Veldam afslag Dunmore", "Dunmore (A12 junction 28A), near Corby"],
		["A12 eastbound exit 31", "A12 junction 31, near Veldam"],
		["afrit 31", "A12 junction 31, near Veldam"],
		["A12 exit 99", "Cross Parkway (A12), Corby (exit 99 not found)"],
		["A12 hmp 61,5", "A12 marker 61.5, near Corby", [5500, 1000]],
		["A12 km 62", "A12 marker 62, near Corby", [6000, 1000]],
		["A12 Re 61,5", "A12 marker 61.5, near Corby"],
		["A12 hmp 140,2", "Cross Parkway (A12), Corby (marker 140.2 not found)"],
	])("for the motorway in %s is %s", expectFirst);

	test.each([
		["supermarket", "Pennywise, Quay Road, Corby"],
		["supermarket Veldam", "Spaarzaam, Molenstraat, Veldam"],
		["Werkstatt", "Hill Motors, Mill Lane, Corby"],
		["автосервис", "Hill Motors, Mill Lane, Corby"],
		["tire shop", "Treadwell, Molenstraat, Veldam"],
		["parking lot near me", "Car park, Quay Road, Corby"],
		["Quay Road hoek Mill Lane", "Quay Road & Mill Lane, Corby", [0, 0]],
		["molenstraat и садовая", "Molenstraat & Садовая улица, Veldam"],
	])("for the kind of place or crossing in %s is %s", expectFirst);

	test.each([
		["Quay Road 11-7", "11 Quay Road, Corby (“7” not understood)"],
		["500 Quay Road", "Quay Road, Corby (number 500 not found)"],
		["11 Quay Road, Xanadu", "11 Quay Road, Corby (“Xanadu” not understood)"],
		["11 Quay Road, Veldam", "11 Quay Road, Corby (“Veldam” not understood)"],
		["11 Quay Road YY1 1AA", "11 Quay Road, Corby (“YY1 1AA” not understood)"],
	])("owns up in %s, as %s", expectFirst);
});

test("a street that is far away is found by its town, with a slip in either", async () => {
	for (const q of ["500 Quay Road Faraway", "500 Qauy Road Farawy", "500 Quay Rd Fara"])
		await expectFirst(q, "500 Quay Road, Faraway");
});

test("a word that names share, or half of a trade, finds no other place", async () => {
	expect(await labelsFor("11 Nowhere Road")).toEqual([]);
	expect(await labelsFor("tire shop")).not.toContain("Gift Shop, Quay Road, Corby");
});

test("a label fits in a job's address, however long the query", async () => {
	const [label] = await labelsFor(`11 Quay Road Corby ${"x".repeat(140)}`);
	expect(label).toMatch(/^11 Quay Road, Corby \(“x{40}” not understood\)$/);
});

test("a plus code is read whole, or short beside the searcher or a town", async () => {
	const spot = at(10_100, 40);
	const code = plusCodes.encode({ latitude: spot.lat, longitude: spot.lng });
	const short = code.slice(4);
	const far = at(300_000, 0);
	for (const [q, near] of [
		[code.toLowerCase(), far],
		[`https://plus.codes/${code.replace("+", "%2B")}`, far],
		[short, CENTRE],
		[`${short} Veldam`, far],
	]) {
		const [first] = await places.search(q, near);
		expect(first.kind).toBe("coordinates");
		expect(metresBetween(first, spot)).toBeLessThan(10);
	}
});

describe("where a truck goes", () => {
	test("for an airport is the road at its terminal", () =>
		expectFirst("airport", "Corby Field, near Corby", [-3500, 0]));

	test("for an address is its own street, not the nearer one behind it", () => {
		const { street, ...spot } = places.anchorAt(at(40, 12));
		expect(street).toBe("Mill Lane");
		expect(metresBetween(spot, at(0, 12))).toBeLessThan(1);
		expect(places.anchorAt(at(400, 400))).toBeNull();
	});

	test("for repairs includes a dealer, unless it has no workshop", () => {
		const listed = places.nearby(CENTRE, "repair", 9);
		expect(
			listed.map(({ label, opening_hours }) => [label.split(",")[0], opening_hours]),
		).toEqual([
			["Quay Cars", null],
			["Hill Motors", "Mo-Fr 08:00-17:00"],
			["Treadwell", null],
		]);
	});
});

describe("a label", () => {
	test.each([
		[
			[6000, 1000],
			"Cross Parkway (A12) eastbound, 2.0 km after exit 28A (Dunmore), 2.0 km before exit 31, near Corby",
		],
		[
			[7500, 1030],
			"Cross Parkway (A12) westbound, 3.5 km before exit 28A (Dunmore), near Veldam",
		],
		[[0, 5], "2 Mill Lane, Corby"],
		[[45, 0], "8 Quay Road, Corby"],
		[[20_000, 0], "80-50 237th Street, Hollin"],
		[[22_000, 0], "237th Street, Bellmere"],
		[[39_000, 0], "237th Street"],
	])("at %j is %s", (spot, label) => {
		expect(places.describe(at(...spot))).toBe(label);
	});

	test("names the road that the pin is priced from", () => {
		const pin = at(300, 0);
		const under = { ...pin, names: ["Harbour Tunnel"], isTunnel: true };
		expect(places.describe(pin, under)).toBe("Harbour Tunnel, Corby");
		expect(places.describe(pin, { ...pin, names: ["Quay Road"] })).toContain("Quay Road");
	});
});
