// The driver's side of an offer.
import { conflict, notFound } from "@towtruck/common";
import { findOffer } from "../../models/jobStatements.js";
import * as driverRecords from "../drivers/driverRecords.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { wholeList } from "../support/pick.js";
import * as travel from "../travel/travel.js";
import * as offers from "./offers.js";
import * as searches from "./searches.js";
import * as watching from "./watching.js";

const whyClosed = offer => {
	if (offer.is_withdrawn) return conflict("offer_withdrawn", "This offer was withdrawn.");
	return ["accepted", "declined"].includes(offer.response)
		? conflict("offer_answered", `You have already ${offer.response} this offer.`)
		: conflict("offer_expired", "This offer ran out before your answer arrived.");
};

/** The driver's row, and not the offer, says whether their last job has ended meanwhile. */
const accept = (tx, job, driver, { offer, account }) => {
	const { next_job_id, last_lat, last_lng, ...shownToCustomer } = account;
	const now = tx.clock.now();
	const position = fleet.find(tx, driver.id) ?? { lat: last_lat, lng: last_lng };
	return jobRecords.move(tx, job, "assigned", driver, {
		driver_id: driver.id,
		driver: shownToCustomer,
		assigned_at: now,
		eta_s: offer.eta_s,
		eta_latest_s: travel.latestOf(tx, offer.eta_s + travel.setOffSeconds(tx)),
		...(next_job_id === job.id
			? watching.finishingFirst(offer.eta_s, now)
			: watching.settingOff(position, now)),
	});
};

const decline = (tx, job, driver) =>
	Promise.all([driverRecords.free(tx, driver.id, job.id), searches.resume(tx, job)]);

export const respond = async (world, driver, { offer_id, response }) => {
	const seen = await findOffer(world.db, offer_id, driver.id);
	if (!seen) throw notFound("offer");
	return jobRecords.withLock(world, jobRecords.SYSTEM, seen.job_id, async (tx, job) => {
		// Offers change only under their job's lock, so read this one again behind it.
		const offer = await findOffer(tx.db, offer_id, driver.id);
		if (offer.response === response) return offers.view(tx, offer, job);
		const at = tx.clock.now();
		if (offer.response !== "pending" || at >= offer.expires_at) throw whyClosed(offer);
		const [answered, account] = await Promise.all([
			offers.close(tx, job, { response, at }),
			driverRecords.noteAnswer(tx, driver.id),
		]);
		await (response === "accepted" ? accept : decline)(tx, job, driver, {
			offer,
			account,
		});
		return offers.view(tx, answered, job);
	});
};

/** Asking for the pending offer proves that it reached the phone. */
export const listPending = async (world, driver) => {
	const { db } = world;
	const pending = await db.Offer.patch(
		{ driver_id: driver.id, response: "pending" },
		{ is_fetched: true },
	);
	return wholeList(
		pending ? [offers.view(world, pending, await db.Job.row(pending.job_id))] : [],
	);
};
