import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@towtruck/common";

/** The work that no request starts, and how often to look for it. */
export const listChores = services => [
	{ name: "matching", everyMs: 250, run: services.matching.runDue },
	{ name: "positions", everyMs: SECOND_MS, run: services.positions.flush },
	{ name: "payments", everyMs: SECOND_MS, run: services.settlement.runDue },
	{ name: "fleet", everyMs: 2 * SECOND_MS, run: services.fleetFeed.publish },
	{ name: "holds", everyMs: 30 * SECOND_MS, run: services.holds.releaseUnclaimed },
	{ name: "deletions", everyMs: 10 * MINUTE_MS, run: services.deletion.purgeDue },
	{ name: "quotes", everyMs: 10 * MINUTE_MS, run: services.quotes.purgeUnconfirmed },
	{ name: "codes", everyMs: 10 * MINUTE_MS, run: services.signIn.pruneExpired },
	{ name: "sessions", everyMs: 10 * MINUTE_MS, run: services.sessions.pruneExpired },
	{ name: "limits", everyMs: 10 * MINUTE_MS, run: services.limits.pruneExpired },
	{ name: "old positions", everyMs: HOUR_MS, run: services.upkeep.prunePositions },
	{ name: "loose photos", everyMs: HOUR_MS, run: services.upkeep.prunePhotos },
	{ name: "vacuum", everyMs: 5 * MINUTE_MS, run: services.upkeep.vacuum },
	{ name: "statistics", everyMs: HOUR_MS, run: services.upkeep.analyse },
];
