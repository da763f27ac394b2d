import { leastBy, spotOf } from "../shapes.js";

/** A town to start in has this much of the network, by either measure, and so many people. */
const SERVED = { share: 0.01, stretches: 3000, people: 100 };
const BLOCKS_PER_DEGREE = 50;

const increment = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1);

/** A street at the centre of the largest town on the main network, or where roads are densest. */
export const startOf = (roads, towns) => {
	const [byTown, byBlock] = [new Map(), new Map()];
	let total = 0;
	roads.forEach(({ lat, lng, network, town, isOutOfTown }) => {
		if (network !== 0) return;
		total += 1;
		if (!isOutOfTown) increment(byTown, town);
		increment(
			byBlock,
			String([lat, lng].map(each => Math.round(each * BLOCKS_PER_DEGREE))),
		);
	});
	const [lat, lng] = leastBy(byBlock, ([, count]) => -count)[0]
		.split(",")
		.map(block => block / BLOCKS_PER_DEGREE);
	const isServed = ({ population }, id) =>
		population >= SERVED.people &&
		byTown.get(id) > Math.min(total * SERVED.share, SERVED.stretches);
	const centre = towns.find(isServed) ?? { lat, lng };

	const around = roads.nearest(centre, {
		count: 200,
		withinM: 50_000,
		where: ({ network }) => network === 0,
	});
	return spotOf(around.find(({ isOrdinary }) => isOrdinary) ?? around[0]);
};
