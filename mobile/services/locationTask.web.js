import { SECOND_MS } from "@towtruck/common";
import { readFix } from "./location";
import { readAccess } from "./locationAccess";

// A browser's watcher is silent while the truck stands still, so this asks instead.
const READ_EVERY_MS = 2 * SECOND_MS;

let handleFix;
let timer = null;

const read = async () => {
	if ((await readAccess()).state === "granted") await readFix().then(handleFix, () => {});
};

export const defineLocationTask = handle => void (handleFix = handle);

export const startLocationTask = async () => {
	timer ??= setInterval(read, READ_EVERY_MS);
};

export const stopLocationTask = async () => {
	clearInterval(timer);
	timer = null;
};
