import { OFFER_LIFE_MS, WIDEN_AFTER_MS, WIDE_RADIUS_KM } from "@towtruck/common";
import { searchEndOf } from "../jobs/jobView.js";
import { after } from "../support/time.js";

const widensAt = job => after(job.search_started_at, WIDEN_AFTER_MS);

/**
 * One step of one search. It reads the job's state, takes its time over the ranking, and
 * gives the write to make, or null while there is nothing to do but keep watching. The
 * write ends the search or sets `due_at`, when to run again.
 */
export const createStep = (
	{ db, clock, events, signals },
	{ candidates, offers, searches, jobRecords },
) => {
	/** Whoever changed the job during the ranking wins, and the step is taken again. */
	const ifUnchanged = (job, write) => () =>
		db.transaction(async () => {
			const current = await db.Job.lock({ id: job.id, version: job.version });
			if (current) await write(current);
			else db.afterCommit(() => signals.emit("match"));
		});

	const carryOn = (job, radiusKm, offer) => {
		const widensFirst = radiusKm < WIDE_RADIUS_KM && widensAt(job) < offer?.expires_at;
		const changes = {
			search_radius_km: radiusKm,
			due_at: widensFirst ? widensAt(job) : (offer?.expires_at ?? job.due_at),
		};
		if (radiusKm === job.search_radius_km) jobRecords.changeQuietly(job, changes);
		else jobRecords.change(job, changes);
	};

	const watchOffer = async (job, offer, radiusKm) => {
		if (clock.now() < offer.expires_at) {
			return ifUnchanged(job, current => carryOn(current, radiusKm, offer));
		}
		const isDriverConnected = await events.isConnected(offer.driver_id);
		return ifUnchanged(job, async current => {
			await offers.expire(current, { isDriverConnected });
			searches.resume(current);
		});
	};

	const giveUp = async (job, choice) => {
		// The record is a courtesy: a broken router must not keep the search from ending.
		const considered = await choice.then(
			({ record }) => record(),
			() => [],
		);
		return ifUnchanged(job, current => searches.giveUp(current, considered));
	};

	/** `taken` holds the drivers whom more urgent jobs have just chosen. */
	return async ({ job, pastOffers }, taken) => {
		const now = clock.now();
		const startRadiusKm = now >= widensAt(job) ? WIDE_RADIUS_KM : job.search_radius_km;
		const pending = pastOffers.find(offer => offer.response === "pending");
		if (pending) return watchOffer(job, pending, startRadiusKm);

		const choose = () => candidates.choose(job, { startRadiusKm, pastOffers, taken });
		const lastOfferAt = after(searchEndOf(job), -OFFER_LIFE_MS);
		if (now >= searchEndOf(job)) return giveUp(job, choose());
		if (now > lastOfferAt) return null;

		const { best, radiusKm, record } = await choose();
		if (!best) {
			if (radiusKm === job.search_radius_km) return null;
			return ifUnchanged(job, current => carryOn(current, radiusKm));
		}
		taken.add(best.id);
		return ifUnchanged(job, async current => {
			if (clock.now() > lastOfferAt) return;
			const offer = await offers.open(current, best, record());
			if (offer) carryOn(current, radiusKm, offer);
			else db.afterCommit(() => signals.emit("match"));
		});
	};
};
