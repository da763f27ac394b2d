// Opens and closes offers. A function of `tx` takes a job that the caller has locked.
import {
	EVENTS,
	MISSED_OFFERS_LIMIT,
	OFFER_LIFE_MS,
	payoutOf,
	roundedKm,
} from "@towtruck/common";
import { literal } from "sequelize";
import { closePendingOffer, openOffer } from "../../models/offerStatements.js";
import * as driverRecords from "../drivers/driverRecords.js";
import * as fleet from "../drivers/fleet.js";
import { workOf } from "../jobs/jobView.js";
import { pick } from "../support/pick.js";
import { after } from "../support/time.js";

const OFFER_FIELDS = [
	...["id", "job_id", "driver_id", "response", "sent_at", "expires_at"],
	...["pickup_distance_km", "eta_s", "polyline", "is_next"],
];

export const view = ({ clock }, offer, job) =>
	Object.assign(pick(offer, OFFER_FIELDS), workOf(job), {
		vehicle: { ...job.vehicle, plate: undefined },
		tow_polyline: job.polyline,
		payout: payoutOf(job.price, job.commission_pct),
		server_time: clock.now(),
	});

const announce = (world, offer, job) =>
	world.db.afterCommit(() =>
		world.events.toUser(offer.driver_id, EVENTS.offer, view(world, offer, job)),
	);

/**
 * Gives the job with `changesFor(offer)` made to it, or null if it has changed since it was read,
 * or the driver is no longer free.
 */
export const open = async (world, job, { truck, route, eta_s }, details, changesFor) => {
	const now = world.clock.now();
	const offer = {
		job_id: job.id,
		driver_id: truck.id,
		search_number: job.search_number,
		response: "pending",
		eta_s,
		pickup_distance_km: roundedKm(route.distance_m),
		polyline: route.polyline,
		is_next: Boolean(truck.is_next),
		considered: [],
		...details,
		sent_at: now,
		expires_at: after(now, OFFER_LIFE_MS),
	};
	const opened = await openOffer(world.db, job, changesFor(offer), offer);
	fleet.noteChange(world);
	if (opened) announce(world, opened.offer, job);
	return opened && opened.job;
};

/** Closes the job's pending offer, and gives it; null if there is none. */
export const close = async (tx, job, outcome) => {
	const closed = await closePendingOffer(tx.db, job.id, {
		at: tx.clock.now(),
		...outcome,
	});
	if (closed) announce(tx, closed, job);
	return closed;
};

/** Shows the pending offer again, after its job was corrected. */
export const restate = async (tx, job) => {
	const offer = await tx.db.Offer.row({ job_id: job.id, response: "pending" });
	if (offer) announce(tx, offer, job);
};

/** Takes back the pending offer, if there is one, at no cost to the driver. */
export const withdraw = async (tx, job) => {
	if (job.status !== "searching") return;
	const offer = await close(tx, job, { response: "expired", isWithdrawn: true });
	if (offer) await driverRecords.free(tx, offer.driver_id, job.id);
};

/** Silence counts against a driver only if the offer reached their phone while they were free. */
export const expire = async (tx, job, { isDriverConnected }) => {
	const { driver_id, is_fetched, is_next } = await close(tx, job, {
		response: "expired",
	});
	await driverRecords.free(tx, driver_id, job.id);
	if (is_next || !(isDriverConnected || is_fetched)) return;
	const account = await driverRecords.changeQuietly(tx, driver_id, {
		missed_offers: literal("missed_offers + 1"),
	});
	if (account.missed_offers >= MISSED_OFFERS_LIMIT) {
		await driverRecords.change(tx, driver_id, {
			online: false,
			offline_reason: "missed_offers",
		});
	}
};
