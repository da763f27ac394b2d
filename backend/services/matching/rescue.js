// Watches each driver who has yet to arrive, and finds another when the wait goes wrong.
import {
	MINUTE_MS,
	SECOND_MS,
	STALL_ANSWER_MS,
	STALL_M,
	canAskForAnother,
	conflict,
	isPositionDelayed,
	metresBetween,
	pickupOf,
} from "@towtruck/common";
import { listTrail, listWatchedJobs } from "../../models/watchStatements.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { after } from "../support/time.js";
import * as candidates from "./candidates.js";
import * as finishing from "./finishing.js";
import * as searches from "./searches.js";
import { followTrail, stallsAt } from "./watching.js";

const LOOK_AGAIN_MS = { stalled: 5 * SECOND_MS, finishing: 20 * SECOND_MS };
const LONGEST_SLIP_MS = 10 * MINUTE_MS;

const { SYSTEM } = jobRecords;

/** Each check decides without a lock, and its step is taken if the job has not changed since. */
export const runDue = world =>
	world.background.afresh("rescue", async () => {
		const due = await listWatchedJobs(world.db, world.clock.now());
		if (due.length > 0) await fleet.refresh(world);
		for (const seen of due) {
			world.background.isolate(`watch ${seen.id}`, async () => {
				const step = await (seen.driver_is_finishing ? checkSlip : checkStall)(
					world,
					seen,
				);
				await jobRecords.withLock(
					world,
					SYSTEM,
					seen.id,
					(tx, job) => job.version === seen.version && step(tx, job),
				);
			});
		}
	});

const tell = changes => (tx, job) => jobRecords.change(tx, job, changes);
const note = changes => (tx, job) => jobRecords.changeQuietly(tx, job, changes);

/** The trip of the soonest truck, other than the one that has the job. */
const findAnother = async (world, job, isWanted = () => true) => {
	const isAnother = truck => truck.id !== job.driver_id && isWanted(truck);
	return (await candidates.rank(world, { job }, { isWanted: isAnother })).trips[0];
};

/** A driver who is at the pickup has only forgotten to say so. */
const isThere = (world, job) => {
	const truck = fleet.find(world, job.driver_id);
	return (
		truck &&
		!isPositionDelayed(truck, world.clock.now()) &&
		metresBetween(truck, pickupOf(job)) < STALL_M
	);
};

const checkStall = async (world, job) => {
	const now = world.clock.now();
	const last_move = followTrail(job.last_move, await listTrail(world.db, job));
	const hasMoved = last_move !== job.last_move;
	if (now < stallsAt(last_move) && (hasMoved || !job.stalled_at)) {
		const underWay = { last_move, stalled_at: null, stall_asked_at: null };
		return (job.stalled_at ? tell : note)({ ...underWay, watch_at: stallsAt(last_move) });
	}

	const watch_at = after(now, LOOK_AGAIN_MS.stalled);
	if (now >= stallsAt(last_move) && (hasMoved || !job.stall_asked_at)) {
		const stalled_at = (!hasMoved && job.stalled_at) || now;
		return tell({ last_move, watch_at, stalled_at, stall_asked_at: now });
	}
	const isUnanswered =
		job.stall_asked_at && now >= after(job.stall_asked_at, STALL_ANSWER_MS);
	if (isUnanswered && !isThere(world, job) && (await findAnother(world, job))) {
		return (tx, locked) => searches.restart(tx, locked, SYSTEM, { cause: "stalled" });
	}
	return note({ watch_at });
};

const checkSlip = async (world, job) => {
	const now = world.clock.now();
	const watch_at = after(now, LOOK_AGAIN_MS.finishing);
	const truck = fleet.find(world, job.driver_id);
	const starts =
		truck && finishing.isAtWork(truck) ? [finishing.onceFinished(world, truck)] : [];
	const [trip] = await candidates.timeEach(world, job, starts);
	if (!trip) return note({ watch_at });

	const expected_at = after(now, trip.eta_s * SECOND_MS);
	if (expected_at - after(job.assigned_at, job.eta_s * SECOND_MS) >= LONGEST_SLIP_MS) {
		const free = await findAnother(world, job, other => !other.is_next);
		if (free?.eta_s < trip.eta_s) {
			// The driver has done nothing wrong, and may be asked again if the free truck declines.
			const again = { barred_driver_ids: job.barred_driver_ids };
			return (tx, locked) =>
				searches.restart(tx, locked, SYSTEM, { cause: "slipped" }, again);
		}
	}
	const isNews = Math.abs(expected_at - job.expected_at) >= MINUTE_MS;
	return isNews ? tell({ watch_at, expected_at }) : note({ watch_at });
};

/** The answer buys five more minutes. The customer may still ask for another until it moves. */
export const confirmComing = (world, driver, jobId) =>
	jobRecords.withLock(world, driver, jobId, (tx, job) => {
		const answer = {
			stall_asked_at: null,
			last_move: { ...job.last_move, at: tx.clock.now() },
		};
		const answered = job.stall_asked_at ? jobRecords.change(tx, job, answer) : job;
		return jobRecords.view(tx, answered, driver);
	});

/** Naming the driver keeps a repeated request from unseating the next one. */
export const askForAnother = (world, customer, jobId, { driver_id }) =>
	jobRecords.withLock(world, customer, jobId, async (tx, job) => {
		if (job.driver_id !== driver_id) return jobRecords.view(tx, job, customer);
		if (!canAskForAnother(job)) {
			throw conflict("driver_on_the_way", "Your driver is now on the way to you.");
		}
		const searching = await searches.restart(tx, job, SYSTEM, {
			cause: "customer_asked",
		});
		return jobRecords.view(tx, searching, customer);
	});
