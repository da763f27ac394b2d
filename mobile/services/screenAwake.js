import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "duty";

/** Safe to repeat, as it must be: a browser lets go whenever its tab is hidden, and may refuse. */
export const keepScreenAwake = async isWanted => {
	await deactivateKeepAwake(TAG).catch(() => {});
	if (isWanted) await activateKeepAwakeAsync(TAG).catch(() => {});
};
