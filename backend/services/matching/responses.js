import { conflict, notFound } from "@towtruck/common";
import { pick, wholeList } from "../support/pick.js";

const SHOWN_TO_CUSTOMER = [
	"portrait_url",
	"rating_avg",
	"rating_count",
	"truck_type",
	"truck_model",
	"truck_plate",
];

const whyClosed = offer => {
	if (offer.is_withdrawn) return conflict("offer_withdrawn", "This offer was withdrawn.");
	return ["accepted", "declined"].includes(offer.response)
		? conflict("offer_answered", `You have already ${offer.response} this offer.`)
		: conflict("offer_expired", "This offer ran out before your answer arrived.");
};

/** The driver's side of an offer. */
export const createResponses = (
	{ db, clock },
	{ offers, searches, jobRecords, driverRecords },
) => {
	const accept = async (job, driver, offer) => {
		const [account, { name }] = await Promise.all([
			driverRecords.engage(driver.id, { missed_offers: 0 }),
			db.Profile.row(driver.id),
		]);
		jobRecords.move(job, "assigned", driver, {
			driver_id: driver.id,
			driver: { name, ...pick(account, SHOWN_TO_CUSTOMER) },
			assigned_at: clock.now(),
			eta_s: offer.eta_s,
		});
	};

	const decline = async (job, driver) => {
		await driverRecords.engage(driver.id, { job_id: null, missed_offers: 0 });
		searches.resume(job);
	};

	return {
		respond: (driver, { offer_id, response }) =>
			db.transaction(async () => {
				const theirs = { id: offer_id, driver_id: driver.id };
				const seen = await db.Offer.row(theirs);
				if (!seen) throw notFound("offer");
				// Offers change only under their job's lock, so read this one again behind it.
				const [job, offer] = await Promise.all([
					db.Job.lock(seen.job_id),
					db.Offer.row(theirs),
				]);
				if (offer.response === response) return offers.view(offer, job);
				if (offer.response !== "pending" || clock.now() >= offer.expires_at) {
					throw whyClosed(offer);
				}
				const answered = offers.close(offer, job, { response });
				await (response === "accepted" ? accept : decline)(job, driver, offer);
				return offers.view(answered, job);
			}),

		/** Asking for the pending offer proves that it reached the phone. */
		async listPending(driver) {
			const pending = await db.Offer.patch(
				{ driver_id: driver.id, response: "pending" },
				{ is_fetched: true },
			);
			return wholeList(
				pending ? [offers.view(pending, await db.Job.row(pending.job_id))] : [],
			);
		},
	};
};
