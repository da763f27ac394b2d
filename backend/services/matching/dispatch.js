// Every automatic offer goes out from here. A pass looks at each search that is due, decides its
// next step without holding a lock, and then takes that step if the job has not changed meanwhile.
import { setImmediate as nextTurn } from "node:timers/promises";
import { SECOND_MS } from "@towtruck/common";
import { listDueSearches } from "../../models/jobStatements.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { searchEndOf } from "../jobs/jobView.js";
import { wakeMatching } from "../support/signals.js";
import * as candidates from "./candidates.js";
import * as offers from "./offers.js";
import * as rivals from "./rivals.js";
import * as searches from "./searches.js";

const BROKEN_AFTER_MS = 15 * SECOND_MS;

/** `overtaken` holds the searches that a pass found still busy with an earlier step. */
export const createDispatch = () => ({
	failingSince: null,
	overtaken: new Set(),
	isAnyWaiting: true,
});

export const isWorking = ({ clock, memory: { dispatch } }) =>
	!dispatch.failingSince || clock.now() - dispatch.failingSince < BROKEN_AFTER_MS;

const keyOf = ({ job }) => `search ${job.id}`;
const pendingOf = ({ pastOffers }) =>
	pastOffers.find(offer => offer.response === "pending");

/** A pass also takes in other processes' positions, which is how their pings get relayed. */
const readDue = async world => {
	const { db, clock, memory } = world;
	memory.dispatch.failingSince ??= clock.now();
	const [due] = await Promise.all([
		listDueSearches(db, clock.now()),
		fleet.refresh(world),
	]);
	memory.dispatch.failingSince = null;
	memory.dispatch.isAnyWaiting = !due.map(keyOf).every(world.background.isRunning);
	return due;
};

const noteOvertaken = ({ background, memory }, due) => {
	for (const key of due.map(keyOf).filter(background.isRunning)) {
		memory.dispatch.overtaken.add(key);
	}
};

/** A pass starts each step and waits for none, so a slow search holds up only its rivals. */
export const runDue = world =>
	world.background.afresh("dispatch", async () => {
		const due = await readDue(world);
		noteOvertaken(world, due);
		advanceAll(world, due);
	});

/** A new search needs no pass to find it, unless the last one found others that may come first. */
export const admit = (world, search) =>
	world.background.inTurn(`admit ${search.job.id}`, async () => {
		if (world.memory.dispatch.isAnyWaiting)
			return (await search.isStored) && runDue(world);
		// Its own writes leave for the database first.
		await Promise.all([nextTurn(), fleet.refresh(world)]);
		noteOvertaken(world, [search]);
		return advanceAll(world, [search]);
	});

/** Marks nothing as overtaken, or two slow searches would set each other off for ever. */
const catchUp = world =>
	world.background
		.afresh("dispatch again", async () => advanceAll(world, await readDue(world)))
		.catch(err => world.log.error({ err }, "a matching pass failed"));

const advanceAll = (world, due) => {
	const { background, clock, memory } = world;
	const idle = due.filter(search => !background.isRunning(keyOf(search)));
	const needsDriver = search =>
		!pendingOf(search) && clock.now() <= searches.lastOfferAt(search.job);
	const choices = rivals.choose(world, idle.filter(needsDriver));
	for (const search of idle) {
		background.isolate(keyOf(search), async () => {
			let isOffered = false;
			try {
				const [choice, isStored = true] = await Promise.all([
					choices.get(search),
					search.isStored,
				]);
				if (!isStored) return;
				if (choice) isOffered = await ask(world, search.job, choice);
				else await keepTime(world, search);
			} finally {
				if (memory.dispatch.overtaken.delete(keyOf(search)) && !isOffered) catchUp(world);
			}
		});
	}
};

/** Whoever changed the job since the decision wins, and the search is looked at again. */
const take = (world, { id, version }, step) =>
	jobRecords.withLock(world, jobRecords.SYSTEM, id, (tx, job) =>
		job.version === version ? step(tx, job) : wakeMatching(tx),
	);

/** Gives whether an offer went out. Until one does, the search stays due for every pass. */
const ask = async (world, job, { trip, isOutbid, record }) => {
	if (trip) {
		const considered = record(trip);
		return jobRecords.inTurn(world, job.id, async () => {
			if (world.clock.now() > searches.lastOfferAt(job)) return false;
			const isOffered = Boolean(await searches.offer(world, job, trip, { considered }));
			if (!isOffered) wakeMatching(world);
			return isOffered;
		});
	}
	if (!isOutbid && !job.has_nobody_to_ask) await take(world, job, searches.noteNobody);
	return false;
};

/** What the clock alone brings about: a wider radius, an offer that runs out, and the end. */
const keepTime = async (world, search) => {
	const { job } = search;
	const now = world.clock.now();
	const pending = pendingOf(search);
	if (pending && now < pending.expires_at) {
		await take(world, job, (tx, locked) => searches.awaitAnswer(tx, locked, pending));
	} else if (pending) {
		const isDriverConnected = await world.events.isConnected(pending.driver_id);
		await take(world, job, async (tx, locked) => {
			await offers.expire(tx, locked, { isDriverConnected });
			searches.resume(tx, locked);
		});
	} else if (now >= searchEndOf(job)) {
		const considered = await recordOf(world, search);
		await take(world, job, (tx, locked) => searches.giveUp(tx, locked, considered));
	}
};

/** The record is a courtesy: a broken router must not keep the search from ending. */
const recordOf = (world, search) =>
	candidates.rank(world, search).then(
		({ record }) => record(),
		err => {
			world.log.warn({ err }, "a search ended with no record of its trucks");
			return [];
		},
	);
