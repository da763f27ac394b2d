import polylineCodec from "@googlemaps/polyline-codec";
import { measurePath, metresBetween, pointAlong, roundedKm } from "@towtruck/common";
import { find as timeZonesAt } from "geo-tz/all";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { drawSampleRegion } from "../../demo/sampleRegion/draw.js";
import { SAMPLE_PLACES as AT } from "../../demo/sampleRegion/index.js";
import { openSampleRegion } from "../support/regions.js";

let region;
beforeAll(async () => {
	region = await openSampleRegion();
});
afterAll(() => region.close());

const route = (from, to, truckType = "flatbed") =>
	region.roads.route({ from, to, truckType });
const kmBetween = async (...trip) => roundedKm((await route(...trip)).distance_m);
const turnedRound = point => ({ ...point, heading: (point.heading + 180) % 360 });

describe("the sample region", () => {
	test.each([
		["tenKmFrom", "tenKmTo", "flatbed", 10],
		["threeKmAway", "pickup", "flatbed", 3],
		["eightKmAway", "pickup", "flatbed", 8],
		["fifteenKmAway", "pickup", "flatbed", 15],
		["intercityFrom", "km49_9", "carrier", 49.9],
		["intercityFrom", "km50_0", "carrier", 50],
		["motorwayPickup", "pastOnMotorway", "flatbed", 0.3],
		["behindOnMotorway", "motorwayPickup", "flatbed", 4],
	])("%s to %s by %s is %s km", async (from, to, truckType, km) => {
		expect(await kmBetween(AT[from], AT[to], truckType)).toBe(km);
	});

	test("has two towns over 50 km apart, in a zone with daylight saving", () => {
		expect(metresBetween(AT.townCentre, AT.farTown)).toBeGreaterThan(50_000);
		for (const { lat, lng } of [AT.townCentre, AT.farTown]) {
			expect(timeZonesAt(lat, lng)).toEqual(["Europe/Paris"]);
		}
	});
});

describe("a route", () => {
	test("has a line that joins its ends, through longitude 0", async () => {
		const { polyline, distance_m, duration_s } = await route(AT.townCentre, AT.farTown);
		const { points, length } = measurePath(polylineCodec.decode(polyline, 5));
		expect(points[0].lng * points.at(-1).lng).toBeLessThan(0);
		expect(metresBetween(points[0], AT.townCentre)).toBeLessThan(5);
		expect(metresBetween(points.at(-1), AT.farTown)).toBeLessThan(5);
		expect(length / distance_m).toBeCloseTo(1, 2);
		expect([distance_m, duration_s].every(Number.isInteger)).toBe(true);
	});

	test("takes the motorway between the towns", async () => {
		const { distance_m, duration_s } = await route(AT.townCentre, AT.farTown);
		expect((distance_m / duration_s) * 3.6).toBeGreaterThan(80);
	});

	test("goes round the block against a one-way street", async () => {
		const { nodes } = drawSampleRegion().ways.find(
			({ tags }) => tags.highway === "residential" && tags.oneway,
		);
		const street = measurePath(nodes.map(({ lat, lng }) => [lat, lng]));
		const [early, late] = [20, 50].map(metres => ({
			...pointAlong(street, metres),
			heading: null,
		}));
		expect((await route(early, late)).distance_m).toBeLessThan(35);
		expect((await route(late, early)).distance_m).toBeGreaterThan(150);
	});

	test("obeys a turn ban", async () => {
		expect(await kmBetween(AT.afterBannedTurn, AT.beforeBannedTurn)).toBe(0.1);
		expect(await kmBetween(AT.beforeBannedTurn, AT.afterBannedTurn)).toBeGreaterThan(0.2);
	});

	test("takes a van under the low bridge, and a carrier round it", async () => {
		const ends = [AT.southOfLowBridge, AT.northOfLowBridge];
		expect(await kmBetween(...ends, "service_van")).toBe(0.8);
		expect(await kmBetween(...ends, "carrier")).toBeGreaterThan(5);
	});

	test.each([
		["pickup", "island", "no_route", undefined],
		["pickup", "atSea", "no_road_nearby", "to"],
		["atSea", "pickup", "no_road_nearby", "from"],
		["pickup", "outside", "outside_region", "to"],
		["outside", "pickup", "outside_region", "from"],
	])("from %s to %s is refused as %s", async (from, to, code, end) => {
		const refusal = await route(AT[from], AT[to]).catch(error => error);
		expect([refusal.name, refusal.code, refusal.details.end]).toEqual([
			"Refusal",
			code,
			end,
		]);
	});
});

describe("a heading", () => {
	test("picks the carriageway, even when the other one is nearer", async () => {
		const pickup = turnedRound(AT.motorwayPickup);
		expect(await kmBetween(AT.pastOnMotorway, AT.motorwayPickup)).toBeGreaterThan(20);
		expect(await kmBetween(turnedRound(AT.pastOnMotorway), pickup)).toBe(0.3);
		expect(await kmBetween(AT.behindOnMotorway, pickup)).toBeGreaterThan(10);
	});

	test.each([0, 90, 180, 270, 360])(
		"of %s changes nothing on a two-way road",
		async heading => {
			const ends = [AT.sameBank, AT.riverPickup];
			expect(await route(...ends.map(end => ({ ...end, heading })))).toEqual(
				await route(...ends),
			);
		},
	);

	test("that fits neither carriageway leaves the point on the nearer one", async () => {
		const sideways = { ...AT.behindOnMotorway, heading: 0 };
		expect(await kmBetween(sideways, AT.motorwayPickup)).toBe(4);
	});
});

describe("locating a point", () => {
	test("gives the nearest road and the gap to it", async () => {
		const inField = { lat: AT.threeKmAway.lat + 0.0005, lng: AT.threeKmAway.lng };
		const road = await region.roads.locate(inField);
		expect(Math.abs(road.gap_m - 55)).toBeLessThan(5);
		expect(metresBetween(road, AT.threeKmAway)).toBeLessThan(20);
		expect(road.carriageways).toEqual([]);
	});

	test("gives both sides of a divided road, nearest first", async () => {
		const { carriageways } = await region.roads.locate(AT.motorwayPickup);
		const [east, west] = carriageways;
		expect(carriageways.map(side => Math.round(side.heading / 90))).toEqual([1, 3]);
		expect(metresBetween(east, AT.motorwayPickup)).toBeLessThan(2);
		const [nearest] = (await region.roads.locate(west)).carriageways;
		expect(nearest.heading).toBe(west.heading);
	});

	test.each([
		["atSea", "no_road_nearby"],
		["outside", "outside_region"],
	])("refuses %s as %s", async (place, code) => {
		await expect(region.roads.locate(AT[place])).rejects.toMatchObject({ code });
	});
});
