import { measurePath, pointAlong } from "@towtruck/common";
import { groupBy, leastBy, pointOf } from "../shapes.js";
import { isDrivable, isOrdinary } from "./tags.js";

const STRETCH_M = 300;
const SMALLEST_NETWORK_M = 5000;

/** A long straight may be mapped with just its two ends. */
const withWaypoints = line =>
	line.flatMap((pair, index) => {
		if (index === 0) return [pair];
		const leg = measurePath([line[index - 1], pair]);
		const steps = Math.floor(leg.length / (2 * STRETCH_M)) + 1;
		const between = Array.from({ length: steps - 1 }, (_, step) =>
			pointAlong(leg, (leg.length * (step + 1)) / steps),
		);
		return [...between.map(({ lat, lng }) => [lat, lng]), pair];
	});

/** Short stretches have tight boxes to search, and each lies in one town. */
const cutUp = line => {
	const path = measurePath(line);
	const stretches = [];
	for (let start = 0, end = 1; end < line.length; end += 1) {
		const length = path.marks[end] - path.marks[start];
		if (length < STRETCH_M && end < line.length - 1) continue;
		const { lat, lng } = pointAlong(path, path.marks[start] + length / 2);
		stretches.push({ ...pointOf([lat, lng]), line: line.slice(start, end + 1), length });
		start = end;
	}
	return stretches;
};

/** Union-find over ways that share a point. Gives each way's representative. */
const connect = ways => {
	const parents = ways.map((_, index) => index);
	const rootOf = start => {
		let index = start;
		while (parents[index] !== index) index = parents[index] = parents[parents[index]];
		return index;
	};
	const firstWayAt = new Map();
	ways.forEach(({ tags, line }, index) => {
		if (!isDrivable(tags)) return;
		for (const key of line.map(String)) {
			if (firstWayAt.has(key)) parents[rootOf(index)] = rootOf(firstWayAt.get(key));
			else firstWayAt.set(key, index);
		}
	});
	return parents.map((_, index) => rootOf(index));
};

/**
 * Cuts ways into stretches. Those where a truck could wait get a `network`: a number
 * shared by all that it could drive to, which is 0 for the largest.
 */
export const stretchesOf = (ways, townAt) => {
	const roots = connect(ways);
	const stretches = ways.flatMap(({ tags, line }, index) =>
		cutUp(withWaypoints(line)).map(stretch => ({
			...stretch,
			...townAt(stretch),
			tags,
			root: roots[index],
		})),
	);
	const drivable = stretches.filter(({ tags }) => isDrivable(tags));
	const networks = [...groupBy(drivable, ({ root }) => root).values()].map(members => ({
		members,
		length: members.reduce((sum, { length }) => sum + length, 0),
	}));
	const main = leastBy(networks, ({ length }) => -length);
	[
		main,
		...networks.filter(each => each !== main && each.length > SMALLEST_NETWORK_M),
	].forEach(({ members }, network) => {
		const ordinary = members.filter(({ tags }) => isOrdinary(tags));
		for (const stretch of ordinary.length > 0 ? ordinary : members)
			stretch.network = network;
	});
	return stretches;
};
