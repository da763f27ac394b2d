import { MINUTE_MS, isInRegion } from "@towtruck/common";
import { useConfig } from "./config";
import { createUserStore } from "./createStore";
import { locate } from "./locationAccess";

const FIX_LIFE_MS = 2 * MINUTE_MS;
const ROUGH_FIX_M = 150;

// One fix when it is needed, instead of a watch, spares a low battery.
const useFix = createUserStore({
	fix: null,
	fixedAt: 0,
	problem: null,
	isLocating: false,
});

export const locateMe = async options => {
	if (useFix.getState().isLocating) return;
	useFix.setState({ isLocating: true });
	try {
		const fix = await locate(options);
		useFix.setState({ fix, fixedAt: Date.now(), problem: null, isLocating: false });
	} catch ({ code }) {
		// A GPS that is slow this time says nothing against a recent fix.
		const { fix, fixedAt } = useFix.getState();
		const isKept =
			code === "location_unknown" && fix && Date.now() - fixedAt < FIX_LIFE_MS;
		useFix.setState({ ...(!isKept && { fix: null, problem: code }), isLocating: false });
	}
};

export const locateIfStale = () =>
	Date.now() - useFix.getState().fixedAt > FIX_LIFE_MS && locateMe();

export const isRough = point => point?.accuracy_m > ROUGH_FIX_M;

const hereOf = ({ fix, problem: fixProblem, isLocating }, config) => {
	const isOutside = fix && config && !isInRegion(config.region.bounds, fix);
	const problem = isOutside ? "outside_region" : fixProblem;
	if (!problem) return { point: fix, isLocating };
	const { lat, lng } = config?.region.start ?? {};
	return config?.demo
		? { point: { lat, lng }, problem, isStandIn: true, isLocating }
		: { point: null, problem, isLocating };
};

/**
 * Where the customer is: a `point`, or the `problem` that leaves none. In the demo a spot in
 * the main town then stands in.
 */
export const useHere = () => hereOf(useFix(), useConfig());
