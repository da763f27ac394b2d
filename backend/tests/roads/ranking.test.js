import { MINUTE_MS, metresBetween } from "@towtruck/common";
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import {
	makeRequests,
	requestAmong,
	routeEveryTruck,
} from "../../../bench/rankingWorkload.js";
import { SAMPLE_PLACES as AT } from "../../demo/sampleRegion/index.js";
import { createRanking } from "../../services/matching/ranking.js";
import { openSampleRegion } from "../support/regions.js";

let region, roads, ranking;
beforeAll(async () => {
	region = await openSampleRegion();
});
afterAll(() => region.close());
beforeEach(() => {
	const { route, approaches } = region.roads;
	roads = { ...region.roads, route: vi.fn(route), approaches: vi.fn(approaches) };
	ranking = createRanking({ roads });
});

const truckAt = (place, more) => ({
	id: place,
	truck_type: "flatbed",
	heading: null,
	...AT[place],
	...more,
});
const trucksAt = (...places) => places.map(place => truckAt(place));
const crowdAt = (place, count) =>
	Array.from({ length: count }, (_, index) =>
		truckAt(place, { id: `${place} ${index}` }),
	);

const findFastest = async ({ pickup, trucks }) => {
	const { trips, explain } = await ranking.findFastest(requestAmong(trucks, pickup));
	const [{ truck, eta_s, route } = {}] = trips;
	return {
		best: truck ? { id: truck.id, eta_s, route } : null,
		considered: explain(truck),
	};
};
const winner = async (pickup, trucks) =>
	(await findFastest({ pickup: AT[pickup], trucks })).best?.id;
const engineCalls = () =>
	roads.route.mock.calls.length + roads.approaches.mock.calls.length;

describe("the fastest truck", () => {
	test("comes with its own route, and a record of those that it beat", async () => {
		const places = ["farTown", "sameBank", "acrossRiver"];
		const trucks = Object.freeze(trucksAt(...places).map(Object.freeze));
		const { best, considered } = await findFastest({ pickup: AT.riverPickup, trucks });

		const trip = { from: AT.sameBank, to: AT.riverPickup, truckType: "flatbed" };
		const route = await region.roads.route(trip);
		const { duration_s } = route;
		expect(best).toEqual({ id: "sameBank", eta_s: duration_s, route });
		expect(considered).toEqual([
			{ id: "sameBank", straight_km: 2, eta_s: duration_s, outcome: "fastest" },
			{
				id: "acrossRiver",
				straight_km: 0.7,
				eta_s: expect.any(Number),
				outcome: "slower",
			},
			{
				id: "farTown",
				straight_km: expect.any(Number),
				eta_s: null,
				outcome: "too_far",
			},
		]);
	});

	test("is 4 km behind on the motorway, not 300 m past", async () => {
		const trucks = trucksAt("pastOnMotorway", "behindOnMotorway");
		expect(await winner("motorwayPickup", trucks)).toBe("behindOnMotorway");
	});

	test("is on the carriageway that its heading says", async () => {
		const wrongWay = truckAt("behindOnMotorway", { id: "wrong way", heading: 265 });
		const trucks = [truckAt("pastOnMotorway"), wrongWay, truckAt("behindOnMotorway")];
		expect(await winner("motorwayPickup", trucks)).toBe("behindOnMotorway");
	});

	test("is found behind a crowd of nearer trucks across the river", async () => {
		const trucks = [...crowdAt("acrossRiver", 100), truckAt("sameBank")];
		const { best, considered } = await findFastest({ pickup: AT.riverPickup, trucks });
		expect(best.id).toBe("sameBank");
		expect(considered).toHaveLength(10);
	});

	test("is judged by its own height", async () => {
		const trucks = [
			...crowdAt("southOfLowBridge", 3).map(each => ({ ...each, truck_type: "carrier" })),
			truckAt("threeKmAway", { truck_type: "service_van" }),
		];
		expect(await winner("northOfLowBridge", trucks)).toBe("threeKmAway");
	});

	test("is the one that routing every truck finds", async () => {
		const { places } = region;
		for (const request of makeRequests({
			places,
			truckCount: 150,
			count: 30,
			seed: "test",
		})) {
			const { best_s } = await routeEveryTruck(region.roads, request);
			const { trips } = await ranking.findFastest(request);
			expect(trips[0].eta_s).toBeLessThanOrEqual(best_s + 5);
		}
	});
});

test("a wait counts towards the ETA, and a handicap only towards the order", async () => {
	const trucks = [
		truckAt("pickup", { wait_s: 100, handicap_s: 5000 }),
		...trucksAt("eightKmAway", "threeKmAway", "farTown"),
	];
	const { trips } = await ranking.findFastest({
		...requestAmong(trucks, AT.pickup),
		count: 4,
	});
	expect(trips.map(({ truck }) => truck.id)).toEqual([
		"threeKmAway",
		"eightKmAway",
		"farTown",
		"pickup",
	]);
	expect(trips[3].eta_s).toBe(100);
});

describe("bad positions", () => {
	test("at sea, on the island or outside the region do not spoil the rest", async () => {
		const trucks = trucksAt("outside", "atSea", "island", "fifteenKmAway", "eightKmAway");
		expect(metresBetween(AT.island, AT.pickup)).toBeLessThan(8000);
		const { best, considered } = await findFastest({ pickup: AT.pickup, trucks });
		expect(best.id).toBe("eightKmAway");
		expect(considered.slice(1, 3)).toMatchObject([
			{ id: "atSea", eta_s: null, outcome: "no_route" },
			{ id: "island", eta_s: null, outcome: "no_route" },
		]);
	});

	test.each(["island", "atSea", "outside"])(
		"leave a pickup at %s with nobody",
		async place => {
			const trucks = trucksAt("townCentre", "threeKmAway", "eightKmAway");
			const { best, considered } = await findFastest({ pickup: AT[place], trucks });
			expect(best).toBeNull();
			expect(considered.map(({ outcome }) => outcome)).toEqual(Array(3).fill("no_route"));
		},
	);
});

test("a pickup that is cut off is not tried against a whole large fleet", async () => {
	const trucks = crowdAt("townCentre", 1000);
	expect((await findFastest({ pickup: AT.island, trucks })).best).toBeNull();
	expect(engineCalls()).toBeLessThan(25);
});

test("no trucks gives no winner", async () => {
	const result = await findFastest({ pickup: AT.pickup, trucks: [] });
	expect(result).toEqual({ best: null, considered: [] });
});

test.each(["route", "approaches"])(
	"a failed %s throws, and is not remembered",
	async call => {
		const trucks = [...crowdAt("acrossRiver", 50), truckAt("sameBank")];
		roads[call].mockRejectedValueOnce(new Error("engine failed"));
		await expect(winner("riverPickup", trucks)).rejects.toThrow("engine failed");
		expect(await winner("riverPickup", trucks)).toBe("sameBank");
	},
);

describe("ranking again", () => {
	test.each(["riverPickup", "island"])("for %s asks the engine nothing", async place => {
		const fleet = () => [...crowdAt("acrossRiver", 30), ...trucksAt("sameBank", "atSea")];
		const first = await findFastest({ pickup: AT[place], trucks: fleet() });
		const calls = engineCalls();
		expect(await findFastest({ pickup: { ...AT[place] }, trucks: fleet() })).toEqual(
			first,
		);
		expect(engineCalls()).toBe(calls);
	});

	test("is not disturbed by a few metres of GPS jitter", async () => {
		const truck = truckAt("threeKmAway");
		await winner("pickup", [truck]);
		await winner("pickup", [{ ...truck, lat: truck.lat + 0.00003 }]);
		expect(engineCalls()).toBe(1);
	});

	test("after a whole crowd has moved needs no new search, and few routes", async () => {
		const trucks = [...crowdAt("acrossRiver", 100), truckAt("sameBank")];
		await winner("riverPickup", trucks);
		const calls = engineCalls();
		const moved = trucks.map(truck => ({ ...truck, lat: truck.lat + 0.0002 }));
		expect(await winner("riverPickup", moved)).toBe("sameBank");
		expect(engineCalls() - calls).toBeLessThanOrEqual(3);
	});

	test("after a few trucks have driven on routes only the leader", async () => {
		const trucks = trucksAt("sameBank", "acrossRiver");
		await winner("riverPickup", trucks);
		const calls = engineCalls();
		const moved = trucks.map(truck => ({ ...truck, lat: truck.lat + 0.001 }));
		expect(await winner("riverPickup", moved)).toBe("sameBank");
		expect(engineCalls() - calls).toBe(1);
	});

	test("sees a truck that has had time to come round by the bridge", async () => {
		const trucks = trucksAt("sameBank", "acrossRiver").map(each => ({ ...each, at: 0 }));
		await winner("riverPickup", trucks);
		Object.assign(trucks[1], AT.riverPickup, { at: 10 * MINUTE_MS });
		expect(await winner("riverPickup", trucks)).toBe("acrossRiver");
	});

	test("finds what routing every truck finds, however far they have all moved", async () => {
		const { places } = region;
		const [pickup, ...points] = places.roadPoints({ count: 200, seed: "moves" });
		for (let turn = 0; points.length >= 8; turn += 1) {
			const trucks = points.splice(0, 8).map(({ lat, lng }, id) => ({
				...{ id, lat, lng, heading: null, truck_type: "flatbed" },
				at: turn * (turn % 2) * MINUTE_MS,
			}));
			const request = requestAmong(trucks, pickup);
			const { best_s } = await routeEveryTruck(region.roads, request);
			const { trips } = await ranking.findFastest(request);
			expect(trips[0].eta_s).toBeLessThanOrEqual(best_s + 5);
		}
	});

	test("keeps a lone truck that has driven away", async () => {
		const truck = truckAt("threeKmAway");
		await winner("pickup", [truck]);
		expect(await winner("pickup", [{ ...truck, ...AT.fifteenKmAway }])).toBe(truck.id);
	});

	test("finds a truck after the one that stood at the pickup has driven off", async () => {
		// Even a route of no length takes a moment in traffic.
		const secondsFor = route => route.duration_s + 1;
		const rank = trucks =>
			ranking.findFastest({ ...requestAmong(trucks, AT.pickup), secondsFor });
		const [leaving, other] = trucksAt("pickup", "threeKmAway");
		expect((await rank([leaving, other])).trips[0].route.duration_s).toBe(0);
		const { trips } = await rank([{ ...leaving, ...AT.eightKmAway }, other]);
		expect(trips[0].truck.id).toBe(other.id);
	});

	test("sees a truck that came online, moved or left", async () => {
		const [far, near] = trucksAt("eightKmAway", "threeKmAway");
		expect(await winner("pickup", [far])).toBe(far.id);
		expect(await winner("pickup", [far, near])).toBe(near.id);
		expect(await winner("pickup", [far])).toBe(far.id);
		Object.assign(far, AT.townCentre);
		expect(await winner("pickup", [far, near])).toBe(far.id);
	});

	test.each([
		["turned round", "motorwayPickup", "behindOnMotorway", { heading: 265 }],
		["was swapped", "northOfLowBridge", "southOfLowBridge", { truck_type: "carrier" }],
	])("sees a truck that %s", async (_, pickup, place, change) => {
		const etaOf = async truck =>
			(await findFastest({ pickup: AT[pickup], trucks: [truck] })).best.eta_s;
		const before = await etaOf(truckAt(place));
		expect(await etaOf(truckAt(place, change))).toBeGreaterThan(2 * before);
	});

	test("sees a truck that moved while it was being routed", async () => {
		const trucks = trucksAt("eightKmAway");
		const underWay = findFastest({ pickup: AT.pickup, trucks });
		Object.assign(trucks[0], AT.threeKmAway);
		await underWay;
		expect((await findFastest({ pickup: AT.pickup, trucks })).best.route.distance_m).toBe(
			3000,
		);
	});
});
