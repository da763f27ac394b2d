// Puts the trucks that may be asked for a job in order.
import { WIDE_RADIUS_KM, pickupOf, roundedKm } from "@towtruck/common";
import * as fleet from "../drivers/fleet.js";
import * as travel from "../travel/travel.js";
import * as eligibility from "./eligibility.js";
import { SEARCH } from "./rankingSteps.js";
import { surveyFleet } from "./rankingSurvey.js";

const LIMIT_M = WIDE_RADIUS_KM * 1000;
const ROUND_THE_EARTH_M = 40_000_000;
const PASSED_OVER_KEPT = 8;

const nearestOf = passedOver =>
	passedOver
		.sort((a, b) => a.metres - b.metres)
		.slice(0, PASSED_OVER_KEPT)
		.map(({ id, metres, outcome }) => ({
			id,
			straight_km: roundedKm(metres),
			eta_s: null,
			outcome,
		}));

const findFastest = (world, job, request) =>
	world.memory.ranking.findFastest({
		pickup: pickupOf(job),
		secondsFor: route => travel.driveSeconds(world, route),
		usualSecondsFor: route => travel.guessedSeconds(world, route),
		...request,
	});

/** The trips of these very trucks, soonest first, however far away they are. */
export const timeEach = async (world, job, trucks) => {
	const request = {
		trucksWithin: () => trucks,
		limitM: ROUND_THE_EARTH_M,
		count: trucks.length,
	};
	return trucks.length > 0 ? (await findFastest(world, job, request)).trips : [];
};

const rankRound = async (world, asking, { count, isWanted }) => {
	const survey = eligibility.surveyFor(world, asking);
	let passedOver = [];
	const trucksWithin = rangeM => {
		const surveyed = survey(rangeM);
		passedOver = surveyed.passedOver;
		return isWanted ? surveyed.trucks.filter(isWanted) : surveyed.trucks;
	};
	const request = { trucksWithin, limitM: LIMIT_M, count };
	const { trips, explain } = await findFastest(world, asking.job, request);
	return { trips, record: trip => [...explain(trip?.truck), ...nearestOf(passedOver)] };
};

/**
 * The `trips` of the `count` drivers to ask next, best first, and `record(trip)` to say why that
 * one was chosen. The truck that is already there comes first, then the untried, then the silent.
 */
export const rank = async (world, { job, pastOffers = [] }, { count, isWanted } = {}) => {
	const rounds = [
		fleet.find(world, job.first_driver_id) && {
			isFirstDriver: true,
			isWanted: truck => truck.id === job.first_driver_id && (isWanted?.(truck) ?? true),
		},
		{ isWanted },
		pastOffers.length > 0 && { isWanted, mostAsks: 1 },
	].filter(Boolean);

	let ranked;
	for (const { mostAsks, isFirstDriver = false, ...round } of rounds) {
		const asking = { job, pastOffers, mostAsks };
		ranked = { ...(await rankRound(world, asking, { count, ...round })), isFirstDriver };
		if (ranked.trips.length > 0) break;
	}
	return ranked;
};

/** The trucks that a search might well want, found without the road engine. */
export const shortlist = (world, search, count) => {
	const survey = eligibility.surveyFor(world, { ...search, mostAsks: 1 });
	const trucksWithin = rangeM => survey(rangeM).trucks;
	const pickup = pickupOf(search.job);
	return surveyFleet({ pickup, limitM: LIMIT_M, trucksWithin }).nearest(count);
};

/** Lets the road engine start on a job that cannot be ranked until the database has answered. */
export const anticipate = (world, job) =>
	world.region.roads.anticipate([
		pickupOf(job),
		...shortlist(world, { job }, SEARCH.sought),
	]);

/** How soon a truck of the refreshed fleet could come to each job. A failure gives nulls. */
export const etasFor = async (world, jobs) => {
	try {
		const etas = [];
		// One after another, since each reuses the routes that the last one found.
		for (const job of jobs) {
			const { trips } = await rank(world, { job });
			etas.push(trips[0]?.eta_s ?? null);
		}
		return etas;
	} catch (err) {
		world.log.error({ err }, "ranking trucks for a quote failed");
		return jobs.map(() => null);
	}
};
