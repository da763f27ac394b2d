// A link by which anyone can follow a job while it lasts.
import { randomBytes } from "node:crypto";
import {
	PING_STALE_MS,
	SECOND_MS,
	TRUCKS,
	destinationOf,
	formatEta,
	hasDriver,
	isActive,
	isTow,
	notFound,
	pickupOf,
} from "@towtruck/common";
import { pick } from "../support/pick.js";
import { orIfRefused } from "../support/refusals.js";
import * as jobRecords from "./jobRecords.js";
import * as tracking from "./tracking.js";

const TOKEN_BYTES = 16;

/** The same link each time, until it is withdrawn. */
export const share = (world, user, jobId, origin) =>
	jobRecords.withLock(world, user, jobId, (tx, job) => {
		if (!isActive(job)) throw jobRecords.wrongStatus(job);
		const share_token = job.share_token ?? randomBytes(TOKEN_BYTES).toString("base64url");
		if (!job.share_token) jobRecords.changeQuietly(tx, job, { share_token });
		return { url: `${tx.settings.publicUrl ?? origin}/track/${share_token}` };
	});

export const withdraw = (world, customer, jobId) =>
	jobRecords.withLock(world, customer, jobId, (tx, job) => {
		jobRecords.changeQuietly(tx, job, { share_token: null });
	});

const headlineOf = job =>
	({
		searching: "Finding a driver",
		assigned: job.driver_is_finishing
			? "The driver is finishing another job"
			: "A driver has the job",
		en_route: "The truck is on its way",
		arrived: "The truck has arrived",
		in_progress: isTow(job) ? "On the way to the drop-off" : "The driver is at work",
	})[job.status];

const remarkOf = (job, isDelayed) => {
	if (job.driver_is_finishing) return "The truck shows on the map once it sets off.";
	return isDelayed ? "Location delayed" : null;
};

/** All that a link shows. One that is unknown, withdrawn or over gets the same answer. */
export const readStatus = async (world, token) => {
	const job = await world.db.Job.row({ share_token: token });
	if (!job || !isActive(job)) throw notFound("link");
	// A visitor sees no more of the truck than the customer does.
	const customer = { role: "customer", id: job.customer_id };
	const leg = hasDriver(job)
		? await orIfRefused(tracking.read(world, customer, job.id), null)
		: null;
	const { driver } = job;
	const isDelayed = leg && world.clock.now() - Date.parse(leg.at) > PING_STALE_MS;
	const eta_s = job.driver_is_finishing
		? (job.expected_at - world.clock.now()) / SECOND_MS
		: leg?.eta_s;
	return {
		status: job.status,
		words: {
			headline: headlineOf(job),
			due: eta_s == null ? null : "Arrives in",
			eta: eta_s == null ? null : formatEta(eta_s),
			truck: driver && `${TRUCKS[driver.truck_type].label} · ${driver.truck_model}`,
			plate: driver && driver.truck_plate,
			remark: remarkOf(job, isDelayed),
		},
		truck: leg?.lat == null ? null : pick(leg, ["lat", "lng"]),
		goal: pick(destinationOf(job) ?? pickupOf(job), ["lat", "lng"]),
	};
};
