// Starts, carries on and ends searches. A function of `tx` takes a job that the caller has locked.
import {
	NEAR_RADIUS_KM,
	OFFER_LIFE_MS,
	WIDEN_AFTER_MS,
	WIDE_RADIUS_KM,
	metresBetween,
	pickupOf,
} from "@towtruck/common";
import * as jobRecords from "../jobs/jobRecords.js";
import { searchEndOf } from "../jobs/jobView.js";
import * as billing from "../payments/billing.js";
import { signalSearchStarting, wakeMatching } from "../support/signals.js";
import { after } from "../support/time.js";
import * as offers from "./offers.js";

const widensAt = job => after(job.search_started_at, WIDEN_AFTER_MS);

/** A later offer would not get its 30 seconds. */
export const lastOfferAt = job => after(searchEndOf(job), -OFFER_LIFE_MS);

export const start = async (tx, job, actor, changes, remarks) => {
	const started = await jobRecords.move(
		tx,
		job,
		"searching",
		actor,
		{
			search_number: job.search_number + 1,
			search_started_at: tx.clock.now(),
			search_radius_km: NEAR_RADIUS_KM,
			barred_driver_ids: [],
			...changes,
		},
		remarks,
	);
	signalSearchStarting(tx, started);
	return started;
};

/** A fresh five minutes, without the driver who had the job. */
export const restart = (tx, job, actor, remarks, changes) =>
	start(
		tx,
		job,
		actor,
		{
			barred_driver_ids: [...job.barred_driver_ids, job.driver_id],
			driver_id: null,
			driver: null,
			assigned_at: null,
			pickup_photo_urls: [],
			drop_photo_urls: [],
			photo_stamps: {},
			no_show_from: null,
			correction: null,
			...changes,
		},
		remarks,
	);

/** The search is next due when its open offer runs out, or it widens if that comes first. */
const awaiting = ({ clock }, job, { expires_at }, { isFar = false } = {}) => {
	const isWide = isFar || clock.now() >= widensAt(job);
	const radiusKm = isWide ? WIDE_RADIUS_KM : job.search_radius_km;
	const widensFirst = radiusKm < WIDE_RADIUS_KM && widensAt(job) < expires_at;
	return {
		search_radius_km: radiusKm,
		has_nobody_to_ask: false,
		due_at: widensFirst ? widensAt(job) : expires_at,
	};
};

const announceIfNews = (world, before, job) => {
	const isNews =
		job.search_radius_km !== before.search_radius_km || before.has_nobody_to_ask;
	if (isNews) jobRecords.announce(world, before, job);
};

export const awaitAnswer = (tx, job, pending) =>
	announceIfNews(tx, job, jobRecords.changeQuietly(tx, job, awaiting(tx, job, pending)));

/**
 * Offers the job to the truck of a ranked `trip`, and needs no lock. Gives the job as it now is,
 * or null if it has changed since it was read, or that truck is taken after all.
 */
export const offer = async (world, job, trip, details) => {
	const isFar = metresBetween(trip.truck, pickupOf(job)) > NEAR_RADIUS_KM * 1000;
	const offered = await offers.open(world, job, trip, details, opened =>
		awaiting(world, job, opened, { isFar }),
	);
	if (offered) announceIfNews(world, job, offered);
	return offered;
};

export const noteNobody = (tx, job) =>
	jobRecords.change(tx, job, {
		search_radius_km: WIDE_RADIUS_KM,
		has_nobody_to_ask: true,
	});

/** Takes back the open offer, if the job has one, and goes on to the next driver. */
export const moveOn = async (tx, job) => {
	if (job?.status !== "searching") return;
	await offers.withdraw(tx, job);
	resume(tx, job);
};

/** The open offer is gone, so the next driver can be asked at once. */
export const resume = (tx, job) => {
	wakeMatching(tx);
	return jobRecords.changeQuietly(tx, job, { due_at: tx.clock.now() });
};

export const giveUp = async (tx, job, considered) => {
	const amounts = await billing.billUnfinished(tx, job, 0);
	return jobRecords.move(tx, job, "no_driver", jobRecords.SYSTEM, amounts, {
		considered,
	});
};
