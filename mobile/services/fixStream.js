// Android hands a task each fix as a scheduled job, and from version 16 rations the time that
// those take, even beside a foreground service. A watcher's fixes need no job. expo-location
// pauses the watchers that exist when the app is left, but not one that starts afterwards.
import { PING_ON_JOB_MS } from "@towtruck/common";
import * as Location from "expo-location";
import { FIX_OPTIONS, fixOf } from "./location";

const SILENT_AFTER_MS = 2 * PING_ON_JOB_MS;

let watching = null;
let heardAt = 0;

export const isStreaming = () => Math.abs(Date.now() - heardAt) < SILENT_AFTER_MS;

export const stopStream = () => {
	watching?.then(subscription => subscription?.remove());
	watching = null;
	heardAt = 0;
};

/** Starts afresh. If the phone refuses, `isStreaming` stays false. */
export const streamFixes = listener => {
	stopStream();
	watching = Location.watchPositionAsync(
		{ ...FIX_OPTIONS, timeInterval: PING_ON_JOB_MS, distanceInterval: 0 },
		position => {
			heardAt = Date.now();
			listener(fixOf(position));
		},
	).catch(() => null);
};
