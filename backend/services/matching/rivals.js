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

/** A search needs a further choice only while its rivals want every one that it has. */
const needsMoreChoices = (entry, entries) => {
	const isWantedBy = (other, { truck }) =>
		other !== entry && other.ranked?.trips.some(trip => trip.truck.id === truck.id);
	return (
		entry.count < MOST_CHOICES &&
		entry.ranked?.trips.length === entry.count &&
		entry.ranked.trips.every(trip => entries.some(other => isWantedBy(other, trip)))
	);
};

const chooseTogether = (world, rivals) => {
	const entries = rivals.map(search => ({ search, count: 0, ranked: null }));
	const rankFurther = async entry => {
		entry.count += 1;
		entry.ranked = await candidates.rank(world, entry.search, { count: entry.count });
		return entry.ranked;
	};
	const firstRankings = entries.map(rankFurther);
	const rankEnough = async rankings => {
		await Promise.allSettled(rankings);
		const short = entries.filter(entry => needsMoreChoices(entry, entries));
		if (short.length > 0) await rankEnough(short.map(rankFurther));
	};
	const pairing = waitAtMost(RIVAL_WAIT_MS, rankEnough(firstRankings)).then(() => {
		const inTime = new Map(
			entries
				.filter(({ ranked }) => ranked)
				.map(({ search, ranked }) => [search, ranked]),
		);
		const bids = [...inTime].map(([{ job }, ranked]) => bidOf(world, job, ranked));
		return { inTime, trips: pair(bids) };
	});

	const choiceOf = async (search, place) => {
		const [first, paired] = await Promise.all([firstRankings[place], pairing]);
		const { trips, record } = paired.inTime.get(search) ?? first;
		const trip = paired.inTime.has(search) ? paired.trips.get(search.job.id) : trips[0];
		return { trip, isOutbid: !trip && trips.length > 0, record };
	};
	return rivals.map((search, place) => [search, choiceOf(search, place)]);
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
