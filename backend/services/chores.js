import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@towtruck/common";
import * as codes from "./accounts/codes.js";
import * as deletion from "./accounts/deletion.js";
import * as photos from "./accounts/photos.js";
import * as sessions from "./accounts/sessions.js";
import * as positions from "./drivers/positions.js";
import * as quotes from "./jobs/quotes.js";
import * as texts from "./jobs/texts.js";
import * as dispatch from "./matching/dispatch.js";
import * as rescue from "./matching/rescue.js";
import * as limits from "./operations/limits.js";
import * as upkeep from "./operations/upkeep.js";
import * as fleetFeed from "./operator/fleetFeed.js";
import * as holds from "./payments/holds.js";
import * as paymentCalls from "./payments/paymentCalls.js";
import * as receipts from "./payments/receipts.js";
import * as learning from "./travel/learning.js";
import * as ownJobs from "./travel/ownJobs.js";

/** The work that no request starts, and how often to look for it. */
export const CHORES = [
	{ name: "matching", everyMs: 250, run: dispatch.runDue },
	{ name: "positions", everyMs: SECOND_MS, run: positions.flush },
	{ name: "rescue", everyMs: SECOND_MS, run: rescue.runDue },
	{ name: "payments", everyMs: SECOND_MS, run: paymentCalls.runDue },
	{ name: "texts", everyMs: 2 * SECOND_MS, run: texts.runDue },
	{ name: "fleet", everyMs: 2 * SECOND_MS, run: fleetFeed.publish },
	{ name: "paces", everyMs: SECOND_MS, run: learning.catchUp },
	{ name: "learning", everyMs: 10 * SECOND_MS, run: ownJobs.learnFromEnded },
	{ name: "holds", everyMs: 30 * SECOND_MS, run: holds.releaseUnclaimed },
	{ name: "receipts", everyMs: 30 * SECOND_MS, run: receipts.issueNew },
	{ name: "deletions", everyMs: 10 * MINUTE_MS, run: deletion.purgeDue },
	{ name: "quotes", everyMs: 10 * MINUTE_MS, run: quotes.purgeUnconfirmed },
	{ name: "codes", everyMs: 10 * MINUTE_MS, run: codes.pruneExpired },
	{ name: "sessions", everyMs: 10 * MINUTE_MS, run: sessions.pruneExpired },
	{ name: "limits", everyMs: 10 * MINUTE_MS, run: limits.pruneExpired },
	{ name: "old positions", everyMs: HOUR_MS, run: upkeep.prunePositions },
	{ name: "loose photos", everyMs: HOUR_MS, run: photos.pruneLoose },
	{ name: "old paces", everyMs: HOUR_MS, run: learning.prune },
	{ name: "vacuum", everyMs: 5 * MINUTE_MS, run: upkeep.vacuum },
	{ name: "statistics", everyMs: HOUR_MS, run: upkeep.analyse },
];
