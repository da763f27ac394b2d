// The driver's side of an offer.
import { conflict, notFound } from "@towtruck/common";
import { findOfferedJobId } from "../../models/offerStatements.js";
import * as driverRecords from "../drivers/driverRecords.js";
import * as fleet from "../drivers/fleet.js";
import * as jobRecords from "../jobs/jobRecords.js";
import { wholeList } from "../support/pick.js";
import * as travel from "../travel/travel.js";
import * as offers from "./offers.js";
import * as searches from "./searches.js";
import * as watching from "./watching.js";

const tooLate = () =>
	conflict("offer_expired", "This offer ran out before your answer arrived.");

/** An answer to a closed offer stands only if it is the one that closed it. */
const repeat = (tx, job, offer, response) => {
	if (offer.response === response) return offers.view(tx, offer, job);
	if (offer.is_withdrawn) throw conflict("offer_withdrawn", "This offer was withdrawn.");
	if (offer.response === "expired") throw tooLate();
	throw conflict("offer_answered", `You have already ${offer.response} this offer.`);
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

const decline = (tx, job, driver) => {
	searches.resume(tx, job);
	return driverRecords.free(tx, driver.id, job.id);
};

export const respond = async (world, driver, { offer_id, response }) => {
	const jobId = await findOfferedJobId(world.db, offer_id, driver.id);
	if (!jobId) throw notFound("offer");
	return jobRecords.withLock(world, jobRecords.SYSTEM, jobId, async (tx, job) => {
		const at = tx.clock.now();
		const [offer, account] = await Promise.all([
			offers.close(tx, job, { id: offer_id, response, at }),
			driverRecords.noteAnswer(tx, driver.id),
		]);
		if (!offer) return repeat(tx, job, await tx.db.Offer.row(offer_id), response);
		if (at >= offer.expires_at) throw tooLate();
		await (response === "accepted" ? accept : decline)(tx, job, driver, {
			offer,
			account,
		});
		return offers.view(tx, offer, job);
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
