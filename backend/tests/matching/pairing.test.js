import fc from "fast-check";
import { expect, test } from "vitest";
import { groupByKeys, pair } from "../../services/matching/pairing.js";

const bid = (id, scores, more) => ({
	id,
	trips: Object.entries(scores)
		.map(([truckId, score]) => ({ truck: { id: truckId }, score }))
		.sort((a, b) => a.score - b.score),
	...more,
});
const trucksOf = bids =>
	Object.fromEntries(
		[...pair(bids)].flatMap(([id, trip]) => (trip ? [[id, trip.truck.id]] : [])),
	);

test.each([
	[
		"the least total wait",
		[bid("a", { x: 300, y: 360 }), bid("b", { x: 330, y: 1800 })],
		{ a: "y", b: "x" },
	],
	["the nearer of two jobs", [bid("a", { x: 900 }), bid("b", { x: 300 })], { b: "x" }],
	["the older of two as near", [bid("a", { x: 300 }), bid("b", { x: 300 })], { a: "x" }],
	[
		"the oldest overdue job",
		[
			bid("a", { x: 3000 }, { isOverdue: true }),
			bid("b", { x: 60 }, { isOverdue: true }),
		],
		{ a: "x" },
	],
	[
		"its own best truck for a job that goes first",
		[bid("a", { x: 300, y: 360 }, { goesFirst: true }), bid("b", { x: 330, y: 1800 })],
		{ a: "x", b: "y" },
	],
	[
		"nothing when there are no trucks",
		[bid("a", {}), bid("b", {}, { goesFirst: true })],
		{},
	],
])("pairing chooses %s", (_, bids, expected) => {
	expect(trucksOf(bids)).toEqual(expected);
});

/** Tries every way: a job that is served is worth more than any wait. */
const bestWorth = ([first, ...rest], taken = []) =>
	first
		? Math.max(
				bestWorth(rest, taken),
				...first.trips
					.filter(({ truck }) => !taken.includes(truck.id))
					.map(({ truck, score }) => 1e5 - score + bestWorth(rest, [...taken, truck.id])),
			)
		: 0;

test("no other pairing serves more jobs, or as many with less waiting", () => {
	const scores = fc.dictionary(
		fc.constantFrom(..."wxyz"),
		fc.integer({ min: 0, max: 3600 }),
	);
	fc.assert(
		fc.property(fc.array(scores, { minLength: 1, maxLength: 5 }), all => {
			const bids = all.map((each, id) => bid(id, each));
			const trips = [...pair(bids).values()].filter(Boolean);
			expect(new Set(trips.map(({ truck }) => truck.id)).size).toBe(trips.length);
			expect(trips.reduce((sum, { score }) => sum + 1e5 - score, 0)).toBe(
				bestWorth(bids),
			);
		}),
		{ seed: 1, numRuns: 300 },
	);
});

test("items are grouped through shared keys, and keep their order", () => {
	expect(groupByKeys(["ab", "x", "cd", "", "bc"], item => [...item])).toEqual([
		["x"],
		[""],
		["ab", "cd", "bc"],
	]);
});
