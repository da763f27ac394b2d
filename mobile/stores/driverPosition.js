import { isInRegion, Refusal, SECOND_MS } from "@towtruck/common";
import { z } from "zod";
import {
	askLocationPermission,
	readFix,
	readLocationPermission,
} from "../services/location";
import { useConfigStore } from "./config";
import { createUserStore } from "./createStore";
import { pointShape } from "./savedShapes";
import { useSession } from "./session";

const REREAD_AFTER_MS = 10 * SECOND_MS;
const LOST_AFTER_MS = 30 * SECOND_MS;

/** Where the driver's own truck is. `isLost` means that the GPS has stopped saying. */
export const useDriverPosition = createUserStore(
	{ position: null, fixedAt: 0, isSimulated: false, isLost: false, permission: null },
	{ saveAs: "driverPosition", saved: { position: pointShape, isSimulated: z.boolean() } },
);

export const moveTruck = ({ lat, lng, heading = null }) =>
	useDriverPosition.setState({
		position: { lat, lng, heading },
		fixedAt: Date.now(),
		isLost: false,
	});

export const checkPermission = async () => {
	const permission = await readLocationPermission();
	useDriverPosition.setState({ permission });
	return permission;
};

export const requestPermission = async () => {
	const permission = await askLocationPermission();
	useDriverPosition.setState({ permission });
	return permission;
};

/** A real fix, or null where the demo stands in for one. */
const readUsableFix = async config => {
	if (!config?.demo) {
		// Asked apart from the fix, whose time limit would cut the prompt short.
		if ((await requestPermission()) === "granted") return readFix();
		throw new Refusal("location_denied", "Allow location to go online.");
	}
	if (useSession.getState().contact === config.demo.driver_contact) return null;
	const fix = await readFix().catch(() => null);
	return fix && isInRegion(config.region.bounds, fix) ? fix : null;
};

/** Finds the truck at the start of a shift, and gives its position. */
export const locateTruck = async () => {
	const { config } = useConfigStore.getState();
	const fix = await readUsableFix(config);
	useDriverPosition.setState({ isSimulated: !fix });
	moveTruck(fix ?? config.demo.driver_start);
	return useDriverPosition.getState().position;
};

let rereading = null;

const reread = async () => {
	try {
		if ((await checkPermission()) !== "granted") throw new Error("Not permitted.");
		moveTruck(await readFix());
	} catch {
		useDriverPosition.setState({ isLost: !livePosition() });
	}
};

/** A parked phone may stop reporting by itself, so a quiet GPS is asked directly. */
export const keepPositionFresh = () => {
	if (Date.now() - useDriverPosition.getState().fixedAt < REREAD_AFTER_MS) return;
	rereading ??= reread().finally(() => (rereading = null));
};

/** The position, unless it is too old to pass on as where the truck is now. */
export const livePosition = () => {
	const { position, fixedAt } = useDriverPosition.getState();
	return Date.now() - fixedAt < LOST_AFTER_MS ? position : null;
};
