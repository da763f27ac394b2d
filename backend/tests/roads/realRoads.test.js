import { afterAll, beforeAll, expect, test } from "vitest";
import { requestAmong } from "../../../bench/rankingWorkload.js";
import { createRanking } from "../../services/matching/ranking.js";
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
		for (const name of ["faroe-islands", "milan", "porto", "china-anhui"]) {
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
		const approaches = await regions.milan.roads.approaches({ to, seconds: 240 });
		const [seconds] = await approaches.secondsFrom([truck]);
		expect(trip.distance_m).toBeLessThan(1000);
		expect(Math.abs(trip.duration_s - seconds)).toBeLessThanOrEqual(5);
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
