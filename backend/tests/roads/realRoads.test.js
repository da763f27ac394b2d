import { afterAll, beforeAll, expect, test } from "vitest";
import { requestAmong } from "../../../bench/rankingWorkload.js";
import { createRanking } from "../../services/matching/ranking.js";
import { createPaces } from "../../services/travel/paces.js";
import * as travel from "../../services/travel/travel.js";
import { describeOnRealRoads, readCases } from "../support/needs.js";
import { openRealRegion } from "../support/regions.js";

const REFUSAL_CODES = {
	"at sea": "no_road_nearby",
	"Suðuroy, reached only by ferry": "no_route",
	"outside the region": "outside_region",
};

describeOnRealRoads("on real roads", () => {
	const regions = {};
	beforeAll(async () => {
		for (const name of [
			"faroe-islands",
			"milan",
			"porto",
			"china-anhui",
			"liechtenstein-2024",
		]) {
			regions[name] = await openRealRegion(name);
		}
	});
	afterAll(() => Promise.all(Object.values(regions).map(region => region.close())));

	const route = ({ region, from, to, truckType = "flatbed" }) =>
		regions[region].roads.route({ from, to, truckType });

	test.each(readCases("routes"))("a $km km trip in $region is within 8%", async trip => {
		const { distance_m } = await route(trip);
		expect(Math.abs(distance_m / 1000 / trip.km - 1)).toBeLessThan(0.08);
	});

	test.each(readCases("refusals"))("a trip is refused: $why", async trip => {
		await expect(route(trip)).rejects.toMatchObject({ code: REFUSAL_CODES[trip.why] });
	});

	test.each(["2027-01-12T02:00:00Z", "2027-01-12T08:30:00Z"])(
		"at %s, 98 routes in 100 are as short and as quick as another router's",
		async at => {
			const untaught = { memory: { paces: createPaces() } };
			const secondsOf = found => travel.driveSeconds(untaught, found, new Date(at));
			const cases = readCases("quickest");
			const wrong = [];
			for (const { via, ...trip } of cases) {
				const [whole, ...halves] = await Promise.all(
					[{}, { to: via }, { from: via }].map(end => route({ ...trip, ...end })),
				);
				const isQuick =
					secondsOf(whole) <= 1.1 * (secondsOf(halves[0]) + secondsOf(halves[1]));
				if (!isQuick || whole.distance_m > trip.km * 1080) wrong.push(trip);
			}
			expect(wrong.length, JSON.stringify(wrong)).toBeLessThanOrEqual(
				cases.length * 0.02,
			);
		},
	);

	// Utrecht takes longer to build than all the others together.
	test.each(readCases("pins").filter(({ region }) => region !== "utrecht"))(
		"a pin over a garage or tunnel in $region is priced from its street",
		async ({ region, pin, on_its_street, to }) => {
			const [fromPin, fromStreet] = await Promise.all(
				[pin, on_its_street].map(from => route({ region, from, to })),
			);
			expect(Math.abs(fromPin.distance_m - fromStreet.distance_m)).toBeLessThan(700);
		},
	);

	test("a carrier is routed 500 km", async () => {
		const { distance_m } = await route({
			region: "china-anhui",
			from: { lat: 32.015512, lng: 118.244687 },
			to: { lat: 34.014774, lng: 114.880845 },
			truckType: "carrier",
		});
		expect(distance_m).toBeGreaterThan(500_000);
		expect(distance_m).toBeLessThan(550_000);
	});

	test("a car in a cut-off street is reached by a street, not by the motorway beside it", async () => {
		const to = { lat: 45.546238, lng: 9.189817 };
		const truck = { lat: 45.5425, lng: 9.1895, heading: null, truck_type: "flatbed" };
		const trip = await route({ region: "milan", from: truck, to });
		const request = { from: [truck, truck], to, count: 2, seconds: 240 };
		const [{ leastS }] = await regions.milan.roads.approaches(request);
		expect(trip.distance_m).toBeLessThan(1000);
		expect(Math.abs(trip.duration_s - leastS)).toBeLessThanOrEqual(5);
	});

	test.each(readCases("nearest"))(
		"the truck that is sooner by road wins in $region",
		async ({ region, pickup, closer_in_a_straight_line, sooner_by_road }) => {
			const trucks = Object.entries({ closer_in_a_straight_line, sooner_by_road }).map(
				([id, { lat, lng }]) => ({ id, truck_type: "flatbed", lat, lng, heading: null }),
			);
			const { trips } = await createRanking(regions[region]).findFastest(
				requestAmong(trucks, pickup),
			);
			expect(trips[0].truck.id).toBe("sooner_by_road");
		},
	);
});
