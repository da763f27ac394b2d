import { isInRegion, Refusal, SECOND_MS } from "@towtruck/common";
import { z } from "zod";
import { readFix } from "../services/location";
import { useConfigStore } from "./config";
import { createUserStore } from "./createStore";
import { checkLocation, seekLocation } from "./locationAccess";
import { pointShape } from "./savedShapes";
import { useSession } from "./session";

const REREAD_AFTER_MS = 10 * SECOND_MS;
const LOST_AFTER_MS = 30 * SECOND_MS;

/** Where the driver's own truck is. `isLost` means that the GPS has stopped saying. */
export const useDriverPosition = createUserStore(
	{ position: null, fixedAt: 0, askedAt: 0, isSimulated: false, isLost: false },
	{ saveAs: "driverPosition", saved: { position: pointShape, isSimulated: z.boolean() } },
);

export const moveTruck = ({ lat, lng, heading = null, accuracy_m }) =>
	useDriverPosition.setState({
		position: { lat, lng, heading, accuracy_m },
		fixedAt: Date.now(),
		isLost: false,
	});

const readPreciseFix = async options => {
	if ((await seekLocation(options)) === "granted") return readFix();
	throw new Refusal("location_denied", "Allow precise location to go online.");
};

/** A real fix, or null where the demo stands in for one. */
const readUsableFix = async (config, options) => {
	if (!config?.demo) return readPreciseFix(options);
	if (useSession.getState().contact === config.demo.driver_contact) return null;
	const fix = await readPreciseFix(options).catch(() => null);
	return fix && isInRegion(config.region.bounds, fix) ? fix : null;
};

/** Finds the truck at the start of a shift, and gives its position. It may ask if it `isTap`. */
export const locateTruck = async options => {
	const { config } = useConfigStore.getState();
	const fix = await readUsableFix(config, options);
	useDriverPosition.setState({ isSimulated: !fix });
	moveTruck(fix ?? config.demo.driver_start);
	return useDriverPosition.getState().position;
};

const reread = async () => {
	const fix = (await checkLocation()) === "granted" && (await readFix());
	if (fix && !useDriverPosition.getState().isSimulated) moveTruck(fix);
};

/** A parked phone may stop reporting by itself, so a quiet GPS is asked directly. */
export const keepPositionFresh = () => {
	const { fixedAt, askedAt, isSimulated } = useDriverPosition.getState();
	const isRecent = time => Math.abs(Date.now() - time) < REREAD_AFTER_MS;
	if (isSimulated || isRecent(fixedAt) || isRecent(askedAt)) return;
	// The position is lost only once a direct question has gone unanswered too.
	const isLost = askedAt > fixedAt && !livePosition();
	useDriverPosition.setState({ askedAt: Date.now(), isLost });
	reread().catch(() => {});
};

/** The position, unless it is too old to pass on as where the truck is now. */
export const livePosition = () => {
	const { position, fixedAt } = useDriverPosition.getState();
	return Date.now() - fixedAt < LOST_AFTER_MS ? position : null;
};
