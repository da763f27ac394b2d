import { expect, test } from "vitest";
import { groupByKeys, shareOut } from "../../services/matching/rivalGroups.js";

const bid = (truckIds, goesFirst = false) => ({
	trips: [...truckIds].map(id => ({ truck: { id } })),
	goesFirst,
});

test.each([
	["each its best truck", [bid("xy"), bid("yx")], ["x", "y"]],
	["the more urgent the truck that both want", [bid("xy"), bid("xz")], ["x", "z"]],
	["nothing to one whose choices are taken", [bid("x"), bid("x")], ["x", undefined]],
	["its best truck to one that goes first", [bid("xy"), bid("xz", true)], ["y", "x"]],
	["nothing when there are no trucks", [bid(""), bid("", true)], [undefined, undefined]],
])("sharing out gives %s", (_, bids, expected) => {
	const trips = shareOut(bids);
	expect(bids.map(each => trips.get(each)?.truck.id)).toEqual(expected);
});

test("items are grouped through shared keys, and keep their order", () => {
	expect(groupByKeys(["ab", "x", "cd", "", "bc"], item => [...item])).toEqual([
		["x"],
		[""],
		["ab", "cd", "bc"],
	]);
});
