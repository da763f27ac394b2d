import { measureFrom, metresBetween } from "@towtruck/common";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createTruckGrid } from "../../services/drivers/truckGrid.js";

const between = (min, max) =>
	fc.integer({ min: min * 1e5, max: max * 1e5 }).map(value => value / 1e5);
const centres = fc.record({ lat: between(-70, 70), lng: between(-170, 170) });
const offsets = fc.tuple(between(-0.03, 0.03), between(-0.03, 0.03));
const shifted = ({ lat, lng }, [north, east]) => ({ lat: lat + north, lng: lng + east });

test("the grid finds every truck in range, wherever it was before", () => {
	const fleets = fc.array(fc.tuple(offsets, offsets), { minLength: 150, maxLength: 200 });
	fc.assert(
		fc.property(
			centres,
			fleets,
			fc.integer({ min: 1, max: 3000 }),
			(centre, moves, metres) => {
				const grid = createTruckGrid();
				const trucks = moves.map(([before, now]) => {
					const truck = shifted(centre, before);
					grid.place(truck);
					grid.place(Object.assign(truck, shifted(centre, now)));
					return truck;
				});
				const isInRange = truck => metresBetween(centre, truck) <= metres;
				expect(new Set([...grid.around(centre, metres)].filter(isInRange))).toEqual(
					new Set(trucks.filter(isInRange)),
				);
			},
		),
		{ seed: 20270106, numRuns: 60 },
	);
});

test("the quick measure is within a metre of the great circle at 25 km", () => {
	const centre = { lat: 62, lng: -6.8 };
	const far = shifted(centre, [0.16, 0.34]);
	expect(Math.abs(measureFrom(centre)(far) - metresBetween(centre, far))).toBeLessThan(1);
});
