// Opens and closes offers. Each function takes a job that the caller has locked.
import {
	EVENTS,
	MISSED_OFFERS_LIMIT,
	OFFER_LIFE_MS,
	payoutOf,
	roundedKm,
} from "@towtruck/common";
import { literal } from "sequelize";
import { closePendingOffer } from "../../models/jobStatements.js";
import * as driverRecords from "../drivers/driverRecords.js";
import { workOf } from "../jobs/jobView.js";
import { pick } from "../support/pick.js";
import { after } from "../support/time.js";

const OFFER_FIELDS = [
	...["id", "job_id", "driver_id", "response", "sent_at", "expires_at"],
	...["pickup_distance_km", "eta_s", "polyline"],
];

export const view = ({ clock }, offer, job) => ({
	...pick(offer, OFFER_FIELDS),
	...workOf(job),
	vehicle: { ...job.vehicle, plate: undefined },
	tow_polyline: job.polyline,
	payout: payoutOf(job.price, job.commission_pct),
	server_time: clock.now(),
});

const announce = (tx, offer, job) =>
	tx.db.afterCommit(() =>
		tx.events.toUser(offer.driver_id, EVENTS.offer, view(tx, offer, job)),
	);

/** Gives null if the driver turns out to be no longer free. */
export const open = async (tx, job, { id, eta_s, distance_m, polyline }, considered) => {
	if (!(await driverRecords.reserve(tx, id, job.id))) return null;
	const now = tx.clock.now();
	const offer = await tx.db.Offer.insert({
		job_id: job.id,
		driver_id: id,
		search_number: job.search_number,
		response: "pending",
		eta_s,
		pickup_distance_km: roundedKm(distance_m),
		polyline,
		considered,
		sent_at: now,
		expires_at: after(now, OFFER_LIFE_MS),
	});
	announce(tx, offer, job);
	return offer;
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
	if (offer) await driverRecords.free(tx, offer.driver_id);
};

/** Silence counts against a driver only if the offer reached their phone. */
export const expire = async (tx, job, { isDriverConnected }) => {
	const { driver_id, is_fetched } = await close(tx, job, { response: "expired" });
	const missed = isDriverConnected || is_fetched ? 1 : 0;
	const account = await driverRecords.changeQuietly(tx, driver_id, {
		job_id: null,
		missed_offers: literal(`missed_offers + ${missed}`),
	});
	if (account.missed_offers >= MISSED_OFFERS_LIMIT) {
		await driverRecords.change(tx, driver_id, {
			online: false,
			offline_reason: "missed_offers",
		});
	}
};
