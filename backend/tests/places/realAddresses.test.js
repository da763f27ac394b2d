import { metresBetween } from "@towtruck/common";
import { expect, onTestFinished, test } from "vitest";
import { describeOnRealRoads, extractPath, readCases } from "../support/needs.js";
import { importExtract } from "./madeUpExtract.js";

describeOnRealRoads("address search on real extracts", () => {
	test.each(["faroe-islands", "liechtenstein-2024"])(
		"finds every case in %s",
		async name => {
			const { places, remove } = await importExtract(extractPath(name));
			onTestFinished(remove);
			const cases = readCases("addresses").filter(({ region }) => region === name);
			const found = await Promise.all(cases.map(({ q, near }) => places.search(q, near)));
			const missed = cases.filter(({ at }, index) => {
				const [first] = found[index];
				return first?.kind !== "address" || metresBetween(first, at) > 75;
			});
			expect(cases).not.toEqual([]);
			expect(missed).toEqual([]);
		},
	);
});
