// The driver's side of an offer.
import { conflict, notFound } from "@towtruck/common";
import { findOffer } from "../../models/jobStatements.js";
import * as driverRecords from "../drivers/driverRecords.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { wholeList } from "../support/pick.js";
import * as offers from "./offers.js";
import * as searches from "./searches.js";

const whyClosed = offer => {
	if (offer.is_withdrawn) return conflict("offer_withdrawn", "This offer was withdrawn.");
	return ["accepted", "declined"].includes(offer.response)
		? conflict("offer_answered", `You have already ${offer.response} this offer.`)
		: conflict("offer_expired", "This offer ran out before your answer arrived.");
};

const accept = (tx, job, driver, { offer, shownToCustomer }) =>
	jobRecords.move(tx, job, "assigned", driver, {
		driver_id: driver.id,
		driver: shownToCustomer,
		assigned_at: tx.clock.now(),
		eta_s: offer.eta_s,
	});

const decline = (tx, job, driver) =>
	Promise.all([driverRecords.free(tx, driver.id), searches.resume(tx, job)]);

export const respond = async (world, driver, { offer_id, response }) => {
	const seen = await findOffer(world.db, offer_id, driver.id);
	if (!seen) throw notFound("offer");
	return jobRecords.withLock(world, jobRecords.SYSTEM, seen.job_id, async (tx, job) => {
		// Offers change only under their job's lock, so read this one again behind it.
		const offer = await findOffer(tx.db, offer_id, driver.id);
		if (offer.response === response) return offers.view(tx, offer, job);
		const at = tx.clock.now();
		if (offer.response !== "pending" || at >= offer.expires_at) throw whyClosed(offer);
		const [answered, shownToCustomer] = await Promise.all([
			offers.close(tx, job, { response, at }),
			driverRecords.noteAnswer(tx, driver.id),
		]);
		await (response === "accepted" ? accept : decline)(tx, job, driver, {
			offer,
			shownToCustomer,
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
