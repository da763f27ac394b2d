import { OFFER_LIFE_MS, WIDEN_AFTER_MS, WIDE_RADIUS_KM } from "@towtruck/common";
import { searchEndOf } from "../jobs/jobView.js";
import { after } from "../support/time.js";

const widensAt = job => after(job.search_started_at, WIDEN_AFTER_MS);

/**
 * One step of one search. It reads the job's state, takes its time over the ranking, and
 * gives the write to make on the locked job, or null while there is nothing to do but keep
 * watching. The write ends the search or sets `due_at`, when to run again.
 */
export const createStep = (
	{ clock, events },
	{ candidates, offers, searches, jobRecords },
) => {
	const carryOn = (job, radiusKm, offer) => {
		const widensFirst = radiusKm < WIDE_RADIUS_KM && widensAt(job) < offer?.expires_at;
		const changes = {
			search_radius_km: radiusKm,
			due_at: widensFirst ? widensAt(job) : (offer?.expires_at ?? job.due_at),
		};
		if (radiusKm === job.search_radius_km) jobRecords.changeQuietly(job, changes);
		else jobRecords.change(job, changes);
	};

	const watchOffer = async (offer, radiusKm) => {
		if (clock.now() < offer.expires_at) return locked => carryOn(locked, radiusKm, offer);
		const isDriverConnected = await events.isConnected(offer.driver_id);
		return async locked => {
			await offers.expire(locked, { isDriverConnected });
			searches.resume(locked);
		};
	};

	const giveUp = async choice => {
		// The record is a courtesy: a broken router must not keep the search from ending.
		const considered = await choice.then(
			({ record }) => record(),
			() => [],
		);
		return locked => searches.giveUp(locked, considered);
	};

	/** `taken` holds the drivers whom more urgent jobs have just chosen. */
	return async ({ job, pastOffers }, taken) => {
		const now = clock.now();
		const startRadiusKm = now >= widensAt(job) ? WIDE_RADIUS_KM : job.search_radius_km;
		const pending = pastOffers.find(offer => offer.response === "pending");
		if (pending) return watchOffer(pending, startRadiusKm);

		const choose = () => candidates.choose(job, { startRadiusKm, pastOffers, taken });
		const lastOfferAt = after(searchEndOf(job), -OFFER_LIFE_MS);
		if (now >= searchEndOf(job)) return giveUp(choose());
		if (now > lastOfferAt) return null;

		const { best, radiusKm, record } = await choose();
		if (!best) {
			if (radiusKm === job.search_radius_km) return null;
			return locked => carryOn(locked, radiusKm);
		}
		taken.add(best.id);
		return async locked => {
			if (clock.now() > lastOfferAt) return;
			const offer = await offers.open(locked, best, record());
			if (offer) carryOn(locked, radiusKm, offer);
			else searches.wakeMatching();
		};
	};
};
