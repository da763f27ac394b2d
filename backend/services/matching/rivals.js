// Chooses a driver for each search that needs one, minding the others that want the same trucks.
import { SECOND_MS } from "@towtruck/common";
import { waitAtMost } from "../support/time.js";
import * as candidates from "./candidates.js";
import { groupByKeys, shareOut } from "./rivalGroups.js";

/** Searches are rivals if any truck is among so many of the nearest to both. */
const SHORTLIST = { usual: 3, unsafe: 50 };
const MOST_CHOICES = 4;
/** Rivals wait this long for a slow ranking, and then leave it what is left. */
const RIVAL_WAIT_MS = SECOND_MS;

const shortlistOf = (world, search) => {
	const count = search.job.unsafe_location ? SHORTLIST.unsafe : SHORTLIST.usual;
	return candidates.shortlist(world, search, count).map(truck => truck.id);
};

/** A search's bid: its `count` best trucks. */
const bidOf = async (world, search, count) => {
	const ranked = await candidates.rank(world, search, { count });
	return {
		...ranked,
		count,
		goesFirst: search.job.unsafe_location || ranked.isFirstDriver,
	};
};

const chooseTogether = (world, rivals) => {
	const bids = [];
	const placeBid = async (place, count) =>
		(bids[place] = await bidOf(world, rivals[place], count));

	// Only a search whose every choice is taken needs another.
	const bidFurther = async () => {
		const again = [...shareOut(bids.filter(Boolean))]
			.filter(
				([{ trips, count }, trip]) =>
					!trip && trips.length === count && count < MOST_CHOICES,
			)
			.map(([bid]) => placeBid(bids.indexOf(bid), bid.count + 1));
		if (again.length > 0) await Promise.all(again).then(bidFurther);
	};

	const firstBids = rivals.map((_, place) => placeBid(place, 1));
	const bidding = Promise.allSettled(firstBids)
		.then(bidFurther)
		.catch(err => world.log.error({ err }, "a search could not rank a further truck"));
	const sharing = waitAtMost(RIVAL_WAIT_MS, bidding).then(() => ({
		inTime: [...bids],
		trips: shareOut(bids.filter(Boolean)),
	}));

	const choiceOf = async place => {
		const [first, { inTime, trips }] = await Promise.all([firstBids[place], sharing]);
		const bid = inTime[place] ?? first;
		const trip = trips.has(bid) ? trips.get(bid) : bid.trips[0];
		return { trip, isOutbid: !trip && bid.trips.length > 0, record: bid.record };
	};
	return rivals.map((search, place) => [search, choiceOf(place)]);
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
