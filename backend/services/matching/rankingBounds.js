// The least time that a truck could take to a pickup.

/**
 * As the crow flies, a truck gains at most `nearMps` in the last `nearS` seconds, and `openMps`
 * before them. The last stretch to a street is slower and longer than that to a motorway.
 */
const CROW = {
	toStreet: { nearMps: 15, nearS: 200, openMps: 22 },
	toFastRoad: { nearMps: 17, nearS: 120, openMps: 24 },
};
/** How far a search outward from the pickup goes: first a little way, then as far as it must. */
const OUTWARD_S = { least: 240, first: 480, most: 3600 };

/**
 * What the `leader` shows of the way to its pickup: how many times as long a drive takes as on
 * empty roads, and how far a truck can have come in a straight line. Without one, the best case.
 */
export const paceOf = leader => {
	const slowdown = leader?.sharedSlowdown() ?? 1;
	const isToStreet = leader && !leader.route.endsOnFastRoad;
	const { nearMps, nearS, openMps } = isToStreet ? CROW.toStreet : CROW.toFastRoad;
	const lostM = (openMps - nearMps) * nearS;
	return {
		// Fast roads are slowed less than streets, so another truck may lose only half as much.
		luckiestSlowdown: Math.min(slowdown, (1 + slowdown) / 2),
		crowSecondsFor: metres =>
			slowdown * Math.min(metres / nearMps, (metres + lostM) / openMps),
		crowMetresIn: seconds =>
			Math.max((nearMps * seconds) / slowdown, (openMps * seconds) / slowdown - lostM),
	};
};

/**
 * A bound starts as a straight line. Once the pickup's approaches are known, a truck among them
 * is `timed` by the best road near it, and then `placed` on the one road that it is really on.
 */
export const createBounds = (memory, metresTo) => {
	let approaches = memory.approaches();
	const byRoad = new Map();
	const placed = new Set();
	const reachS = () => approaches?.reachS ?? 0;

	const secondsByRoad = truck => {
		if (!approaches) return 0;
		if (!byRoad.has(truck)) byRoad.set(truck, approaches.leastSecondsFrom(truck));
		return byRoad.get(truck);
	};
	const isTimed = truck => secondsByRoad(truck) < reachS();

	return {
		isTimed,
		needsPlacing: truck => isTimed(truck) && !placed.has(truck),
		canSearchFurther: () => reachS() < OUTWARD_S.most,

		leastSecondsOf: (truck, { luckiestSlowdown, crowSecondsFor } = paceOf()) =>
			isTimed(truck)
				? secondsByRoad(truck) * luckiestSlowdown
				: Math.max(reachS() * luckiestSlowdown, crowSecondsFor(metresTo(truck))),

		async place(trucks) {
			const seconds = await approaches.secondsFrom(trucks);
			trucks.forEach((truck, index) => {
				byRoad.set(truck, seconds[index]);
				placed.add(truck);
			});
		},

		async searchOutward(seconds, { luckiestSlowdown }) {
			const wantedS = seconds / luckiestSlowdown;
			const most = Math.min(Math.max(OUTWARD_S.first, 3 * reachS()), OUTWARD_S.most);
			await memory.learnApproaches(
				Math.ceil(Math.min(Math.max(wantedS, OUTWARD_S.least), most)),
			);
			approaches = memory.approaches();
			byRoad.clear();
			placed.clear();
		},
	};
};
