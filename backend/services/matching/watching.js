// What a job holds while its driver has yet to arrive, and when that driver has stalled.
import { SECOND_MS, STALL_AFTER_MS, STALL_M, metresBetween } from "@towtruck/common";
import { after } from "../support/time.js";

export const UNWATCHED = {
	watch_at: null,
	last_move: null,
	stalled_at: null,
	stall_asked_at: null,
	driver_is_finishing: false,
	expected_at: null,
};

/** A phone that is not heard from adds nothing to the trail, so this covers it too. */
export const stallsAt = lastMove => after(new Date(lastMove.at), STALL_AFTER_MS);

/** For a driver who is free to set off from `{ lat, lng }`. */
export const settingOff = ({ lat, lng }, at) => ({
	...UNWATCHED,
	last_move: { lat, lng, at },
	watch_at: stallsAt({ at }),
});

/** For a driver who must first finish another job. */
export const finishingFirst = (eta_s, now) => ({
	...UNWATCHED,
	driver_is_finishing: true,
	expected_at: after(now, eta_s * SECOND_MS),
	watch_at: now,
});

/** Where and when the truck last got 100 m away from where it had been. `trail` is oldest first. */
export const followTrail = (lastMove, trail) =>
	trail.reduce(
		(move, ping) => (metresBetween(move, ping) >= STALL_M ? ping : move),
		lastMove,
	);
