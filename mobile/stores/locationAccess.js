// The one place that may raise a location dialog: at a tap, or at the first use. Closing one
// resumes the app, so whatever asked at a resume would ask for ever.
import { Refusal } from "@towtruck/common";
import { readFix } from "../services/location";
import { askForAccess, readAccess } from "../services/locationAccess";
import { openSettings } from "./settingsPage";
import { createUserStore } from "./createStore";

// Approximate location is blurred by this much at least, whatever accuracy its fix claims.
const APPROXIMATE_M = 1000;

/** `state` is as services/locationAccess.js gives it, or null until it has been read. */
export const useLocationAccess = createUserStore({
	state: null,
	canAsk: false,
	hasAsked: false,
	asking: null,
});

/** Gives the present state, and raises no dialog. */
export const checkLocation = async () => {
	const access = await readAccess();
	useLocationAccess.setState(access);
	return access.state;
};

/** Those who ask while a dialog is open share its answer. */
const ask = () => {
	const asking =
		useLocationAccess.getState().asking ??
		askForAccess()
			.then(checkLocation)
			.finally(() => useLocationAccess.setState({ asking: null }));
	useLocationAccess.setState({ hasAsked: true, asking });
	return asking;
};

/** Gives the state, after asking if it may. */
export const seekLocation = async ({ isTap = false } = {}) => {
	const state = await (useLocationAccess.getState().asking ?? checkLocation());
	const { canAsk, hasAsked } = useLocationAccess.getState();
	const isFirstUse = !hasAsked && state !== "denied";
	return canAsk && (isTap || isFirstUse) ? ask() : state;
};

/** The button for a refusal. Where the phone has no dialog to show, only its settings can help. */
export const allowLocation = async () => {
	const state = await checkLocation();
	if (useLocationAccess.getState().canAsk) return ask();
	if (state !== "granted") await openSettings();
	return state;
};

/** One fresh fix, or a Refusal: `location_denied`, `location_off` or `location_unknown`. */
export const locate = async options => {
	const state = await seekLocation(options);
	if (state === "granted") return readFix();
	if (state === "approximate") {
		const fix = await readFix();
		return { ...fix, accuracy_m: Math.max(fix.accuracy_m ?? 0, APPROXIMATE_M) };
	}
	throw state === "switched_off"
		? new Refusal("location_off", "Your phone's location is switched off.")
		: new Refusal("location_denied", "Location is turned off for this app.");
};
