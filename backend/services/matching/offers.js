import {
	EVENTS,
	MISSED_OFFERS_LIMIT,
	OFFER_LIFE_MS,
	payoutOf,
	roundedKm,
} from "@towtruck/common";
import { literal } from "sequelize";
import { WORK_FIELDS } from "../jobs/jobView.js";
import { pick } from "../support/pick.js";
import { after } from "../support/time.js";

const OFFER_FIELDS = [
	...["id", "job_id", "driver_id", "response", "sent_at", "expires_at"],
	...["pickup_distance_km", "eta_s", "polyline"],
];

/** Opens and closes offers. Each function takes a job that the caller has locked. */
export const createOffers = ({ db, clock, events }, { driverRecords }) => {
	const view = (offer, job) => ({
		...pick(offer, OFFER_FIELDS),
		...pick(job, WORK_FIELDS),
		vehicle: { ...job.vehicle, plate: undefined },
		tow_polyline: job.polyline,
		payout: payoutOf(job.price, job.commission_pct),
		server_time: clock.now(),
	});

	const announce = (offer, job) =>
		db.afterCommit(() => events.toUser(offer.driver_id, EVENTS.offer, view(offer, job)));

	const findPending = job => db.Offer.row({ job_id: job.id, response: "pending" });

	const close = (offer, job, changes) => {
		const closed = db.Offer.amend(offer, { ...changes, answered_at: clock.now() });
		announce(closed, job);
		return closed;
	};

	return {
		view,
		close,

		/** Gives null if the driver turns out to be no longer free. */
		async open(job, { id, eta_s, distance_m, polyline }, considered) {
			const isFree = { profile_id: id, online: true, job_id: null };
			if (!(await driverRecords.engage(isFree, { job_id: job.id }))) return null;
			const offer = db.Offer.insertBlind({
				job_id: job.id,
				driver_id: id,
				search_number: job.search_number,
				response: "pending",
				eta_s,
				pickup_distance_km: roundedKm(distance_m),
				polyline,
				considered,
				sent_at: clock.now(),
				expires_at: after(clock.now(), OFFER_LIFE_MS),
			});
			announce(offer, job);
			return offer;
		},

		/** Takes back the pending offer, if there is one, at no cost to the driver. */
		async withdraw(job) {
			if (job.status !== "searching") return;
			const offer = await findPending(job);
			if (!offer) return;
			close(offer, job, { response: "expired", is_withdrawn: true });
			driverRecords.tieToJob(offer.driver_id, null);
		},

		/** Silence counts against a driver only if the offer reached their phone. */
		async expire(job, { isDriverConnected }) {
			const offer = await findPending(job);
			const { driver_id, is_fetched } = close(offer, job, { response: "expired" });
			const missed = isDriverConnected || is_fetched ? 1 : 0;
			const account = await driverRecords.engage(driver_id, {
				job_id: null,
				missed_offers: literal(`missed_offers + ${missed}`),
			});
			if (account.missed_offers >= MISSED_OFFERS_LIMIT) {
				await driverRecords.change(driver_id, {
					online: false,
					offline_reason: "missed_offers",
				});
			}
		},
	};
};
