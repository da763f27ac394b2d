// The least time that a truck could take to a pickup, when the leader's drive takes `slowdown`
// times as long as on empty roads.

/** As the crow flies, a truck gains this much each second in town, and more once out of it. */
const CROW = { townMps: 17, townS: 120, openMps: 24 };
const CROW_LOSS_MPS = CROW.openMps - CROW.townMps;
/** How far a search outward from the pickup goes: first a little way, then as far as it must. */
const OUTWARD_S = { least: 240, first: 480, most: 3600 };

export const crowMetresIn = seconds =>
	CROW.openMps * seconds - CROW_LOSS_MPS * Math.min(seconds, CROW.townS);

const crowSecondsFor = metres =>
	Math.min(metres / CROW.townMps, (metres + CROW_LOSS_MPS * CROW.townS) / CROW.openMps);

/** Fast roads are slowed less than streets, so another truck may lose only half as much. */
const luckiest = slowdown => Math.min(slowdown, (1 + slowdown) / 2);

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

		leastSecondsOf: (truck, slowdown = 1) =>
			isTimed(truck)
				? secondsByRoad(truck) * luckiest(slowdown)
				: Math.max(
						reachS() * luckiest(slowdown),
						crowSecondsFor(metresTo(truck)) * slowdown,
					),

		async place(trucks) {
			const seconds = await approaches.secondsFrom(trucks);
			trucks.forEach((truck, index) => {
				byRoad.set(truck, seconds[index]);
				placed.add(truck);
			});
		},

		async searchOutward(seconds, slowdown) {
			const wantedS = seconds / luckiest(slowdown);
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
