// The least time that a truck could take to a pickup.

/**
 * As the crow flies, a truck gains at most `nearMps` in the last `nearS` seconds, and `openMps`
 * before them. The last stretch to a street is slower and longer than that to a motorway.
 */
const CROW = {
	toStreet: { nearMps: 15, nearS: 200, openMps: 22 },
	toFastRoad: { nearMps: 17, nearS: 120, openMps: 24 },
};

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
 * Gives `boundsOf(truck, pace)` for a truck with no route from where it stands: the `leastS` of
 * its drive. It `isTimed` if a search outward from the pickup has met it where it stands.
 */
export const createBounds = (memory, { metresTo, formerTripOf }) => {
	const approachOf = truck => {
		const approach = memory.approachOf(truck);
		if (approach) return { ...approach, gainS: 0 };
		const former = memory.formerApproachOf(truck);
		// A truck that was off the roads may be on one now.
		return former?.answer.leastS < Infinity
			? { ...former.answer, gainS: former.gainS, isTimed: false }
			: { leastS: 0, gainS: 0, isTimed: false };
	};

	return (truck, { luckiestSlowdown, crowSecondsFor } = paceOf()) => {
		const { leastS, gainS, isTimed, isMostlyFast } = approachOf(truck);
		const slowdown = isMostlyFast ? Math.min(1, luckiestSlowdown) : luckiestSlowdown;
		const former = memory.formerRouteOf(truck);
		return {
			leastS: Math.max(
				isTimed ? 0 : crowSecondsFor(metresTo(truck)),
				leastS * slowdown - gainS,
				former ? formerTripOf(truck).drive_s - former.gainS : 0,
			),
			isTimed,
		};
	};
};
