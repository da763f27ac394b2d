// Chooses a driver for each search that needs one, minding the others that want the same trucks.
import { SECOND_MS, WIDEN_AFTER_MS } from "@towtruck/common";
import { waitAtMost } from "../support/time.js";
import * as candidates from "./candidates.js";
import { groupByKeys, pair } from "./pairing.js";

/** Searches are rivals if any truck is among so many of the nearest to both. */
const SHORTLIST = { usual: 3, unsafe: 50 };
const MOST_CHOICES = 4;
/** Rivals wait this long for a slow ranking, and then leave it what is left. */
const RIVAL_WAIT_MS = SECOND_MS;

const shortlistOf = (world, search) =>
	candidates.shortlist(
		world,
		search,
		search.job.unsafe_location ? SHORTLIST.unsafe : SHORTLIST.usual,
	);

const bidOf = ({ clock }, job, { trips, isFirstDriver }) => ({
	id: job.id,
	trips,
	goesFirst: job.unsafe_location || isFirstDriver,
	// From here on no newer job goes ahead of it, so it is not passed over until its search ends.
	isOverdue: clock.now() - job.search_started_at >= WIDEN_AFTER_MS,
});

const chooseTogether = (world, rivals) => {
	const count = Math.min(rivals.length, MOST_CHOICES);
	const bids = [];
	const rankings = rivals.map(async (search, place) => {
		const ranked = await candidates.rank(world, search, { count });
		bids[place] = bidOf(world, search.job, ranked);
		return ranked;
	});
	const pairing = waitAtMost(RIVAL_WAIT_MS, Promise.allSettled(rankings)).then(() => {
		const inTime = bids.filter(Boolean);
		return { inTime, trips: pair(inTime) };
	});
	return rivals.map((search, place) => {
		const choice = Promise.all([rankings[place], pairing]).then(([ranked, paired]) => {
			const isPaired = paired.inTime.includes(bids[place]);
			const trip = isPaired ? paired.trips.get(search.job.id) : ranked.trips[0];
			return { trip, isOutbid: !trip && ranked.trips.length > 0, record: ranked.record };
		});
		return [search, choice];
	});
};

/**
 * Gives a Map from each of `searches`, which are in order of urgency, to the promise of its
 * `trip`. Without one it `isOutbid`, or has nobody to ask. Only rivals wait for each other.
 */
export const choose = (world, searches) => {
	const groups =
		searches.length > 1
			? groupByKeys(searches, search => shortlistOf(world, search))
			: [searches];
	return new Map(groups.flatMap(rivals => chooseTogether(world, rivals)));
};
