import { metresBetween } from "@towtruck/common";
import { expect, onTestFinished, test } from "vitest";
import { describeOnRealRoads, readCases } from "../support/needs.js";
import { openRealRegion } from "../support/regions.js";

const RIGHT_WITHIN_M = 75;
/** Some cases are ambiguous, such as two streets that cross twice. */
const LEAST_SHARE = { addresses: 1, places: 0.97, labels: 0.97 };

const isFound = async (places, { q, near, at, within_m = RIGHT_WITHIN_M }) => {
	const [first] = await places.search(q, near);
	return Boolean(first) && metresBetween(first, at) <= within_m;
};

const CHECKS = {
	addresses: isFound,
	places: isFound,
	labels: (places, { at, road }) => places.describe(at).includes(road),
};

describeOnRealRoads("address search on real extracts", () => {
	test.each(Object.keys(CHECKS))(
		"gets the reference %s right",
		async kind => {
			const cases = readCases(kind);
			const missed = [];
			for (const name of new Set(cases.map(({ region }) => region))) {
				const { places, close } = await openRealRegion(name);
				onTestFinished(close);
				for (const each of cases.filter(({ region }) => region === name))
					if (!(await CHECKS[kind](places, each))) missed.push(each);
			}
			expect(
				1 - missed.length / cases.length,
				JSON.stringify(missed),
			).toBeGreaterThanOrEqual(LEAST_SHARE[kind]);
		},
		600_000,
	);
});
