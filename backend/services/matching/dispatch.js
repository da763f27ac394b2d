// Every offer goes out from here. A pass looks at each search that is due, decides its next
// step without holding a lock, and then takes that step if the job has not changed meanwhile.
import {
	OFFER_LIFE_MS,
	SECOND_MS,
	WIDEN_AFTER_MS,
	WIDE_RADIUS_KM,
} from "@towtruck/common";
import { listDueSearches } from "../../models/jobStatements.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { searchEndOf } from "../jobs/jobView.js";
import { wakeMatching } from "../support/signals.js";
import { after, waitAtMost } from "../support/time.js";
import * as candidates from "./candidates.js";
import * as offers from "./offers.js";
import * as searches from "./searches.js";

// A pass waits this long for one search, and then leaves it to finish by itself.
const DECISION_WAIT_MS = SECOND_MS;
const WRITES_WAIT_MS = 250;
const BROKEN_AFTER_MS = 15 * SECOND_MS;

export const isWorking = ({ clock, memory: { dispatch } }) =>
	!dispatch.failingSince || clock.now() - dispatch.failingSince < BROKEN_AFTER_MS;

/** A pass also takes in other processes' positions, which is how their pings get relayed. */
export const runDue = world =>
	world.background.afresh("dispatch", async () => {
		const { db, clock, memory } = world;
		memory.dispatch.failingSince ??= clock.now();
		const [due] = await Promise.all([
			listDueSearches(db, clock.now()),
			fleet.refresh(world),
		]);
		memory.dispatch.failingSince = null;
		await advanceAll(world, due);
	});

/** Searches choose their drivers in order of urgency, and then write side by side. */
const advanceAll = async (world, due) => {
	const taken = new Set();
	const steps = [];
	for (const search of due) {
		const key = `search ${search.job.id}`;
		if (world.background.isRunning(key)) continue;
		const decision = decide(world, search, taken);
		steps.push(
			world.background.isolate(key, async () => take(world, search.job, await decision)),
		);
		await waitAtMost(DECISION_WAIT_MS, Promise.allSettled([decision]));
	}
	await waitAtMost(WRITES_WAIT_MS, Promise.all(steps));
};

/** Whoever changed the job since the decision wins, and the search is looked at again. */
const take = (world, { id, version }, step) =>
	step &&
	jobRecords.withLock(world, jobRecords.SYSTEM, id, (tx, job) =>
		job.version === version ? step(tx, job) : wakeMatching(tx),
	);

const widensAt = job => after(job.search_started_at, WIDEN_AFTER_MS);
const lastOfferAt = job => after(searchEndOf(job), -OFFER_LIFE_MS);

/**
 * Gives the step to take on the locked job, or null while there is nothing to do but watch.
 * A search with no open offer stays due. `taken` holds the drivers just chosen for other jobs.
 */
const decide = async (world, { job, pastOffers }, taken) => {
	const now = world.clock.now();
	const startRadiusKm = now >= widensAt(job) ? WIDE_RADIUS_KM : job.search_radius_km;
	const choose = () =>
		candidates.choose(world, job, { startRadiusKm, pastOffers, taken });

	const pending = pastOffers.find(offer => offer.response === "pending");
	if (pending && now < pending.expires_at) return carryOn(startRadiusKm, pending);
	if (pending) return expire(await world.events.isConnected(pending.driver_id));
	if (now >= searchEndOf(job)) return giveUp(await recordOf(world, choose()));
	if (now > lastOfferAt(job)) return null;

	const { best, radiusKm, record } = await choose();
	if (!best) return radiusKm === job.search_radius_km ? null : carryOn(radiusKm);
	taken.add(best.id);
	return offerTo(best, radiusKm, record());
};

const offerTo = (truck, radiusKm, considered) => async (tx, job) => {
	if (tx.clock.now() > lastOfferAt(job)) return;
	const offer = await offers.open(tx, job, truck, considered);
	await (offer ? carryOn(radiusKm, offer)(tx, job) : wakeMatching(tx));
};

/** Sets `due_at` to when the open offer runs out, or the search widens if that comes first. */
const carryOn = (radiusKm, offer) => (tx, job) => {
	const widensFirst = radiusKm < WIDE_RADIUS_KM && widensAt(job) < offer?.expires_at;
	const save =
		radiusKm === job.search_radius_km ? jobRecords.changeQuietly : jobRecords.change;
	return save(tx, job, {
		search_radius_km: radiusKm,
		due_at: widensFirst ? widensAt(job) : (offer?.expires_at ?? job.due_at),
	});
};

const expire = isDriverConnected => async (tx, job) => {
	await offers.expire(tx, job, { isDriverConnected });
	await searches.resume(tx, job);
};

const giveUp = considered => (tx, job) => searches.giveUp(tx, job, considered);

/** The record is a courtesy: a broken router must not keep the search from ending. */
const recordOf = ({ log }, choice) =>
	choice.then(
		({ record }) => record(),
		err => {
			log.warn({ err }, "a search ended with no record of its trucks");
			return [];
		},
	);
