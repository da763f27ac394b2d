// When and where a busy truck will be free again.
import { MINUTE_MS, SECOND_MS, dropOffOf, isTow, pickupOf } from "@towtruck/common";
import * as legs from "../jobs/legs.js";
import * as travel from "../travel/travel.js";

const FINISHING_STATUSES = ["arrived", "in_progress"];
const LONGEST_WAIT_S = (30 * MINUTE_MS) / SECOND_MS;
/** Its work may overrun, so a finishing truck must be this much sooner than a free one. */
const HANDICAP_S = (3 * MINUTE_MS) / SECOND_MS;
/** Work that has run long is not about to end: this share of its usual time is always left. */
const LEAST_SHARE_LEFT = 0.4;

/** A truck with less than this left to drive is unloading. */
const AT_DROP_S = 60;

const leftOf = (usualS, spentS) => Math.max(usualS - spentS, usualS * LEAST_SHARE_LEFT);

const secondsLeft = (world, truck) => {
	const { job } = truck;
	const { at_pickup_s, at_drop_s } = travel.workSeconds(world, job);
	const since = moment => (world.clock.now() - Date.parse(moment)) / SECOND_MS;
	const atPickupS = leftOf(at_pickup_s, since(job.arrived_at));
	if (!isTow(job)) return atPickupS;
	if (job.status === "arrived") return atPickupS + job.duration_s + at_drop_s;
	const { eta_s, polyline } = legs.progressOf(world, truck);
	const unloadingS = Math.max(0, since(job.loaded_at) - job.duration_s);
	const driveS = polyline ? eta_s : job.duration_s;
	return driveS + (driveS < AT_DROP_S ? leftOf(at_drop_s, unloadingS) : at_drop_s);
};

export const isAtWork = truck => FINISHING_STATUSES.includes(truck.job?.status);

export const endOf = ({ job }) => dropOffOf(job) ?? pickupOf(job);

/** A truck that is at work, as the ranking takes it: where its job ends, and how soon. */
export const onceFinished = (world, truck) => {
	const { lat, lng, heading = null } = endOf(truck);
	return {
		...truck,
		...{ lat, lng, heading },
		is_next: true,
		wait_s: secondsLeft(world, truck),
		handicap_s: HANDICAP_S,
	};
};

/** The same, or null unless the truck may be offered a next job. */
export const forNextJob = (world, truck) => {
	if (!isAtWork(truck) || !truck.takes_next_jobs || truck.next_job_id) return null;
	const finished = onceFinished(world, truck);
	return finished.wait_s <= LONGEST_WAIT_S ? finished : null;
};
