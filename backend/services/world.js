import { EventEmitter } from "node:events";
import { createTokenMemory } from "./accounts/sessions.js";
import { createFixMemory } from "./drivers/fixFilter.js";
import { createFleet } from "./drivers/fleet.js";
import { createUnsavedPositions } from "./drivers/positions.js";
import * as followUps from "./jobs/followUps.js";
import { createLegs } from "./jobs/legs.js";
import * as texts from "./jobs/texts.js";
import * as tracking from "./jobs/tracking.js";
import * as dispatch from "./matching/dispatch.js";
import { createRanking } from "./matching/ranking.js";
import { createLimiters } from "./operations/limits.js";
import * as paymentCalls from "./payments/paymentCalls.js";
import { createBackground } from "./support/background.js";
import { createPaces } from "./travel/paces.js";

/** A signal lets a service set off one that imports it. */
const SIGNALS = {
	match: dispatch.runDue,
	searchStarting: dispatch.admit,
	pay: paymentCalls.runDue,
	jobChanged: (world, change) =>
		Promise.all([
			texts.followChange(world, change),
			followUps.followChange(world, change),
		]),
	movedElsewhere: tracking.relay,
};

/**
 * The first argument of every service function. `outside` holds db, clock, events, log,
 * settings, region, processor, senders and secretKey. `memory` is all that this process
 * keeps between calls, and nothing that a crash may not lose.
 */
export const createWorld = outside => {
	const world = {
		...outside,
		signals: new EventEmitter(),
		background: createBackground(outside.log),
		memory: {
			tokens: createTokenMemory(outside),
			limiters: createLimiters(outside),
			fleet: createFleet(),
			positions: createUnsavedPositions(),
			fixes: createFixMemory(),
			paces: createPaces(),
			legs: createLegs(),
			origins: new WeakMap(),
			ranking: createRanking({ roads: outside.region.roads }),
			dispatch: dispatch.createDispatch(),
			fleetFeed: { told: new Map() },
		},
	};
	for (const [signal, handle] of Object.entries(SIGNALS)) {
		world.signals.on(signal, subject =>
			handle(world, subject).catch(err =>
				world.log.error({ err, signal }, "the work that a signal set off failed"),
			),
		);
	}
	return world;
};
