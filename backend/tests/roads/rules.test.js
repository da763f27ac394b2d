import polylineCodec from "@googlemaps/polyline-codec";
import { metresBetween } from "@towtruck/common";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { drivingSideAt } from "../../gateways/roads/drivingSide.js";
import { openMadeUpRoads } from "./madeUpRoads.js";

const FRANCE = { lat: 47, lng: 1 };
const ISLE_OF_MAN = { lat: 54.2, lng: -4.55 };
const MAIN = { highway: "secondary", maxspeed: "50" };
const STREET = { highway: "residential" };
const [VAN, FLATBED, CARRIER] = ["service_van", "flatbed", "carrier"];

// Each is a short cut of 200 m across a loop of 1,400 m: its tags, and the trucks that take it.
const SHORT_CUTS = [
	[{}, [VAN, FLATBED, CARRIER]],
	[{ hgv: "no" }, [VAN]],
	[{ hgv: "destination" }, [VAN]],
	[{ maxweightrating: "7.5" }, [VAN, FLATBED]],
	[{ "maxweightrating:hgv": "3.5" }, [VAN]],
	[{ maxweight: "20", maxweightrating: "12" }, [VAN, FLATBED]],
	[{ maxwidth: "2.2" }, [VAN]],
	[{ maxlength: "10" }, [VAN, FLATBED]],
	[{ onNode: { maxheight: "3.5" } }, [VAN, FLATBED]],
	[{ onNode: { barrier: "height_restrictor", maxheight: "2" } }, []],
	[{ onNode: { barrier: "gate", "access:conditional": "no @ (22:00-06:00)" } }, []],
	[{ seasonal: "yes" }, []],
	[{ "motor_vehicle:conditional": "no @ (Nov-Apr)" }, []],
	[{ "hgv:conditional": "no @ (22:00-06:00)" }, [VAN]],
	[{ "vehicle:conditional": "no @ (weight>12)" }, [VAN, FLATBED]],
	[{ "maxweight:conditional": "7.5 @ (Sa,Su)" }, [VAN, FLATBED]],
	[{ "access:conditional": "no @ (2019 Mar 01-2019 Apr 01)" }, [VAN, FLATBED, CARRIER]],
	[{ highway: "cycleway", hgv: "no", seasonal: "yes" }, []],
];
const loopAt = index => 2000 * (index + 1);

const draw = ({ node, way, relation }) => {
	SHORT_CUTS.forEach(([{ onNode, ...tags }], index) => {
		const x = loopAt(index);
		way(MAIN, [x - 200, 5000], [x, 5000], [x, 5600], [x + 200, 5600], [x + 200, 5000]);
		way(MAIN, [x + 200, 5000], [x + 400, 5000]);
		way(
			{ ...MAIN, ...tags },
			[x, 5000],
			[x + 90, 5000],
			[x + 100, 5000],
			[x + 200, 5000],
		);
		node([x + 100, 5000], onNode);
	});

	const spine = [-1000, 0, 500, 1000, 1500, 2000, 2500, 3000, 4000].map(x => [x, 0]);
	way({ ...MAIN, name: "High Street" }, ...spine);
	// Side streets that are a little shorter than the main road, and much slower.
	way(MAIN, [-1000, 0], [-1200, 0], [-1700, 200], [-2200, 0], [-2400, 0]);
	way({ ...STREET, maxspeed: "20" }, [-1200, 0], [-2200, 0]);
	way(MAIN, [4000, 0], [4200, 0], [4400, 0]);
	node([4200, 0], { barrier: "border_control" });

	const garage = { highway: "service", layer: "-1", maxheight: "2" };
	way(garage, [500, 0], [500, 40], [560, 40]);
	way({ ...STREET, name: "Low Lane", maxheight: "2.8" }, [1000, 0], [1000, 100]);
	way({ ...STREET, name: "Inner Yard" }, [1000, 100], [1000, 200], [1000, 900]);
	way({ ...STREET, name: "Quiet Close", hgv: "no" }, [1500, 0], [1500, 400], [1500, 800]);
	way({ ...STREET, name: "Front Street" }, [2000, 0], [2000, 300]);
	way({ ...STREET, name: "Back Street" }, [2000, 0], [2060, 60], [2060, 300]);

	const motorway = { highway: "motorway", ref: "M1", oneway: "yes" };
	way(motorway, [4000, 0], [4000, -100], [2900, -100]);
	way(
		{ ...motorway, tunnel: "yes", layer: "-1" },
		[2900, -100],
		[2700, -100],
		[2700, 100],
	);
	way(motorway, [2700, 100], [2700, 2000], [-1000, 2000], [-1000, 0]);

	// A height bar cuts this way in three, and its far end has a banned turn.
	const from = way(MAIN, [0, 0], [0, -100], [0, -200], [0, -300], [0, -400]);
	node([0, -200], { maxheight: "4.5" });
	const to = way(MAIN, [0, -400], [300, -400]);
	way(MAIN, [0, -400], [0, -900], [300, -900], [300, -400]);
	relation(
		{ type: "restriction", "restriction:conditional": "no_left_turn @ (07:00-09:00)" },
		[
			{ type: "way", role: "from", ref: from },
			{ type: "node", role: "via", ref: node([0, -400]) },
			{ type: "way", role: "to", ref: to },
		],
	);
};

const anchorAt = (point, spot) =>
	metresBetween(point, spot(2040, 200)) < 5 ? { street: "FRONT STREET" } : null;

let roads, at, remove;
beforeAll(async () => {
	({ roads, at, remove } = await openMadeUpRoads({ origin: FRANCE, draw, anchorAt }));
});
afterAll(() => remove());

const route = (from, to, truckType = FLATBED) =>
	roads.route({ from: at(...from), to: at(...to), truckType });
const metres = async (...trip) => (await route(...trip)).distance_m;
const nameAt = async (...spot) => (await roads.roadOf(at(...spot))).names[0];

describe("a route", () => {
	test.each(SHORT_CUTS.map((row, index) => [...row, loopAt(index)]))(
		"over a short cut with %j is for %j",
		async (_tags, allowed, x) => {
			const takers = [];
			for (const truck of [VAN, FLATBED, CARRIER]) {
				if ((await metres([x - 150, 5000], [x + 350, 5000], truck)) < 600)
					takers.push(truck);
			}
			expect(takers).toEqual(allowed);
		},
	);

	test("keeps to the main road where side streets are slower", async () => {
		expect(await metres([-1100, 0], [-2300, 0])).toBeGreaterThan(1250);
	});

	test("loses no time at a border post", async () => {
		expect((await route([4050, 0], [4350, 0])).duration_s).toBeLessThan(30);
	});

	test("enters a street that is closed to lorries, to reach a car there", async () => {
		expect(await metres([1200, 0], [1500, 700], CARRIER)).toBeCloseTo(1000, -1);
	});

	test("obeys a timed turn ban, on a way that a height bar has cut", async () => {
		expect(await metres([0, -50], [100, -400])).toBeGreaterThan(1500);
	});
});

describe("a truck that cannot get in", () => {
	const endOf = ({ polyline }) => {
		const [lat, lng] = polylineCodec.decode(polyline).at(-1);
		return { lat, lng };
	};

	test.each([
		["the low road itself", 60],
		["the yard behind it", 250],
	])("stops as near as it can to %s, and a van drives in", async (_, north) => {
		const stopOf = async truck => endOf(await route([200, 0], [1000, north], truck));
		expect(metresBetween(await stopOf(FLATBED), at(1000, 0))).toBeLessThan(5);
		expect(metresBetween(await stopOf(VAN), at(1000, north))).toBeLessThan(5);
		expect(await metres([1000, north], [200, 0])).toBeCloseTo(800, -1);
	});

	test("has no route when that is over 300 m away", async () => {
		await expect(route([200, 0], [1000, 800])).rejects.toMatchObject({
			code: "no_route",
		});
	});
});

describe("a pin", () => {
	test.each([
		["over a garage", [540, 40], "High Street"],
		["over a tunnel", [2700, 30], "High Street"],
		["beside a motorway", [3500, -65], "High Street"],
		["on a motorway", [3500, -97], "M1"],
		["heading along the tunnel", [2702, 3, 0], "M1"],
		["heading along the street above it", [2702, 3, 90], "High Street"],
		["chosen in the tunnel, heading the other way", [2700, 3, 180], "M1"],
		["between two streets", [2040, 150], "Back Street"],
		["at an address between them", [2040, 200], "Front Street"],
	])("%s belongs to its road", async (_, spot, name) => {
		expect(await nameAt(...spot)).toBe(name);
	});

	test("on two levels offers both, and each is then priced from its own road", async () => {
		const { levels } = await roads.locate(at(2703, 4));
		expect(levels.map(({ level }) => level)).toEqual(["street", "tunnel"]);
		const [street, tunnel] = await Promise.all(
			levels.map(from => roads.route({ from, to: at(2200, 0), truckType: FLATBED })),
		);
		expect(street.distance_m).toBeCloseTo(503, -1);
		expect(tunnel.distance_m).toBeGreaterThan(10_000);
		expect((await roads.locate(at(1800, 4))).levels).toEqual([]);
	});
});

describe("the side of the road", () => {
	test.each([
		["the Isle of Man", ISLE_OF_MAN, "left"],
		["Delhi", { lat: 28.6, lng: 77.2 }, "left"],
		["Gibraltar", { lat: 36.14, lng: -5.35 }, "right"],
		["Milan", { lat: 45.46, lng: 9.19 }, "right"],
	])("is known in %s", (_, { lat, lng }, side) => {
		expect(drivingSideAt([{ lat, lon: lng }])).toBe(side);
	});

	test("makes the turn across the traffic the slower one, with no border in the extract", async () => {
		const extraForLeft = async ({ roads: junction, at: spot }, x) => {
			const turnTo = async east => {
				const trip = { from: spot(x, 200), to: spot(x + east, 0), truckType: VAN };
				return (await junction.route(trip)).duration_s;
			};
			return (await turnTo(200)) - (await turnTo(-200));
		};
		const island = await openMadeUpRoads({
			origin: ISLE_OF_MAN,
			draw: ({ way }) => {
				way(MAIN, [-500, 0], [0, 0], [500, 0]);
				way(MAIN, [0, 0], [0, 500]);
			},
		});
		expect(await extraForLeft({ roads, at }, 1500)).toBeGreaterThan(1);
		expect(await extraForLeft(island, 0).finally(island.remove)).toBeLessThan(-1);
	});
});
