import assert from "node:assert/strict";
import {
	DAY_MS,
	EVENTS,
	HOUR_MS,
	Refusal,
	SEARCH_LIFE_MS,
	canMove,
	isActive,
} from "@towtruck/common";
import seedrandom from "seedrandom";
import * as holds from "../../services/payments/holds.js";
import * as paymentCalls from "../../services/payments/paymentCalls.js";
import { findBrokenInvariants, findUnsettledMoney } from "../support/invariants.js";
import { listActions } from "./actions.js";
import { assertAllAgree } from "./agreement.js";
import { createStage } from "./stage.js";

// The tables are emptied between rounds, so that checking all of them stays cheap.
const JOBS_PER_ROUND = 40;
const MOST_STEPS_PER_ROUND = 100 * JOBS_PER_ROUND;
const ACTIONS_AT_ONCE = [1, 1, 2, 3];

const EMPTY_TABLES = [
	"debts",
	"receipts",
	"payment_calls",
	"refunds",
	"ledger_entries",
	"jobs",
	"location_pings",
	"operator_actions",
	"sandbox.charges",
	"sandbox.answers",
];

const HEARD_AS = {
	[EVENTS.jobStatus]: "job",
	[EVENTS.offer]: "offer",
	[EVENTS.driverAccount]: "account",
};

/**
 * Plays random confirms, answers, silences, cancels, pings and restarts until `jobs` have
 * ended. It throws at the first broken invariant, and otherwise gives counts. Races make runs
 * differ, so it plays on for a while if something in `mustSee` has not happened yet.
 */
export const simulate = async ({ db, region, seed, jobs, mustSee = [] }) => {
	const random = seedrandom(seed);
	const pick = items => items[Math.floor(random() * items.length)];
	const stage = await createStage({ db, region, pick });
	const people = new Map(
		[...stage.customers, ...stage.drivers].map(person => [person.id, person]),
	);
	const counts = {};
	const count = name => (counts[name] = (counts[name] ?? 0) + 1);
	const confirmed = new Set();

	stage.onEvent = (id, name, payload) => {
		const [person, kind] = [people.get(id), HEARD_AS[name]];
		const known = person[kind];
		if (known && known.id === payload.id && known.version > payload.version) return;
		if (kind === "job" && person.role === "driver") {
			if (payload.driver_is_finishing) return void (person.nextJob = payload);
			if (payload.id === person.nextJob?.id) person.nextJob = null;
		}
		if (payload.stalled_at) count("stall heard");
		const isLost = kind === "job" && person.role === "driver" && !payload.driver_id;
		if (kind !== "job") person[kind] = payload;
		else if (!known || known.id === payload.id || (isActive(payload) && !isLost))
			person.job = payload;
		if (kind === "job" && payload.confirmed_at) confirmed.add(payload.id);
	};

	const perform = async ({ name, people: actors, act }) => {
		try {
			await act(pick(actors));
			count(name);
		} catch (error) {
			if (!(error instanceof Refusal)) throw error;
			count("refused");
		}
	};

	const takeStep = async isOpenForRequests => {
		const actions = listActions(stage, { pick, isOpenForRequests }).flatMap(action =>
			Array(action.weight).fill(action),
		);
		const chosen = Array.from({ length: pick(ACTIONS_AT_ONCE) }, () => pick(actions));
		const alone = chosen.find(action => action.isAlone);
		await Promise.all((alone ? [alone] : chosen).map(perform));
		await stage.settled();
		count("steps");

		assert.deepEqual([...stage.faults, ...(await findBrokenInvariants(db))], []);
		for (const { job } of stage.customers) {
			const isOverdue = job?.status === "searching" && job.search_ends_at <= stage.now;
			assert.ok(!isOverdue, `A search outlived its ${SEARCH_LIFE_MS} ms.`);
		}
	};

	const closeRound = async () => {
		stage.isProcessorFlaky = false;
		stage.now += HOUR_MS;
		await paymentCalls.runDue(stage.world);
		await stage.settled();
		await holds.releaseUnclaimed(stage.world);
		await stage.settled();
		// Long enough for the sandbox's delayed refunds.
		stage.now += 2 * DAY_MS;
		await paymentCalls.runDue(stage.world);
		await stage.settled();
		assert.deepEqual(await findUnsettledMoney(db), []);
		await assertAllAgree(stage);
		for (const { status } of await db.Refund.rows({})) count(`refund ${status}`);
		counts["next jobs"] =
			(counts["next jobs"] ?? 0) +
			(await db.Offer.count({ is_next: true, response: "accepted" }));
		for (const { status } of await db.Debt.rows({})) count(`debt ${status}`);

		const stored = await db.query(
			"SELECT status, timeline FROM jobs WHERE status <> 'quoted'",
		);
		assert.equal(
			stored.length,
			confirmed.size,
			"Customers heard of exactly the stored jobs.",
		);
		for (const { status, timeline } of stored) {
			assert.ok(!isActive({ status }), "Every job came to an end.");
			assert.ok(
				timeline
					.slice(1)
					.every((move, index) => canMove(timeline[index].status, move.status, move.by)),
			);
			count("jobs");
			count(status);
			for (const { cause } of timeline) if (cause) count(cause);
		}
		for (const table of EMPTY_TABLES) await db.query(`DELETE FROM ${table}`);
		await db.script("VACUUM");
		confirmed.clear();
		for (const person of people.values()) person.job = person.offer = null;
	};

	const jobsWanted = () => (mustSee.every(name => counts[name]) ? jobs : 4 * jobs);
	while ((counts.jobs ?? 0) < jobsWanted()) {
		stage.isProcessorFlaky = true;
		const isOpen = () => confirmed.size < JOBS_PER_ROUND;
		const isUnderWay = () => stage.customers.some(({ job }) => job && isActive(job));
		for (let step = 0; isOpen() || isUnderWay(); step += 1) {
			assert.ok(step < MOST_STEPS_PER_ROUND, "A job is stuck.");
			await takeStep(isOpen());
		}
		await closeRound();
	}
	return counts;
};
