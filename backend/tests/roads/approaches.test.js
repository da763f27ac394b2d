import { metresBetween } from "@towtruck/common";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { openSampleRegion } from "../support/regions.js";
import { openMadeUpRoads } from "./madeUpRoads.js";

const VAN = "service_van";
const ROUNDING_S = 2;

/** Each truck's answer from one search, with the `routeS` of its own route. */
const searchBeside = async (roads, { from, to, count }) => {
	const trucks = from.map(point => ({ truck_type: VAN, ...point }));
	const approaches = await roads.approaches({ from: trucks, to, count, seconds: 1500 });
	return Promise.all(
		trucks.map(async (truck, index) => {
			const route = await roads.route({ from: truck, to, truckType: truck.truck_type });
			return { ...approaches[index], routeS: route.duration_s };
		}),
	);
};

describe("a search outward from a pickup", () => {
	let region;
	beforeAll(async () => {
		region = await openSampleRegion();
	});
	afterAll(() => region.close());

	const searchAround = async count => {
		const points = region.places.roadPoints({ count: 400, seed: "approaches" });
		const answers = [];
		for (const to of points.splice(0, 15)) {
			const from = points
				.toSorted((a, b) => metresBetween(a, to) - metresBetween(b, to))
				.slice(0, 10);
			answers.push(...(await searchBeside(region.roads, { from, to, count })));
		}
		return answers;
	};

	test("times the trucks that it meets as their own routes do", async () => {
		const met = (await searchAround(10)).filter(({ isTimed }) => isTimed);
		const isAlike = ({ leastS, routeS }) => Math.abs(leastS - routeS) <= ROUNDING_S;
		expect(met.length).toBeGreaterThan(130);
		expect(met.filter(isAlike).length / met.length).toBeGreaterThan(0.95);
	});

	test("that stops early says how long the others must take at least", async () => {
		const others = (await searchAround(3)).filter(({ isTimed }) => !isTimed);
		expect(others.filter(({ leastS }) => leastS > 0).length).toBeGreaterThan(50);
		expect(others.filter(({ leastS, routeS }) => leastS > routeS)).toEqual([]);
	});
});

describe("a search that meets further trucks first does not rule out one", () => {
	const MAIN = { highway: "secondary", maxspeed: "50" };
	const draw = ({ node, way }) => {
		const junctions = Array.from({ length: 31 }, (_, step) => [100 * step, 0]);
		way(MAIN, ...junctions);
		for (const [x] of junctions) way(MAIN, [x, 0], [x, -50]);
		way(MAIN, [0, 0], [-9000, 0]);
		way({ highway: "service" }, [100, 0], [100, 20], [100, 80]);
		node([100, 20], { barrier: "gate" });
		way({ ...MAIN, oneway: "yes" }, [3000, 0], [3000, 900], [2900, 900], [2900, 0]);
		// A flatbed is too tall for this detour, and stops on the main road.
		way({ ...MAIN, maxheight: "3" }, [500, 0], [500, 900], [300, 900], [300, 30]);
	};
	let made;
	beforeAll(async () => {
		made = await openMadeUpRoads({ origin: { lat: 47, lng: 1 }, draw });
	});
	afterAll(() => made.remove());

	test.each([
		["near the end of a long road", [50, 0], [-200, 0]],
		["behind a gate", [50, 0], [100, 70]],
		["behind the pickup on a one-way road", [3000, 600], [3000, 400]],
		["that need not drive all the way", [300, 40], [200, 0], "flatbed"],
	])("%s", async (_, pickup, place, truck_type = VAN) => {
		const { roads, at } = made;
		const further = [850, 950, 1050, 1150, 1250].map(x => at(x, 0));
		const from = [{ ...at(...place), truck_type }, ...further];
		const [truck, ...others] = await searchBeside(roads, {
			from,
			to: at(...pickup),
			count: 3,
		});
		expect(truck.routeS).toBeLessThan(Math.min(...others.map(({ routeS }) => routeS)));
		expect(truck.leastS).toBeLessThanOrEqual(truck.routeS + ROUNDING_S);
	});
});
