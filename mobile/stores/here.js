import { readFix } from "../services/location";
import { useConfig } from "./config";
import { createUserStore } from "./createStore";

const REGION_MARGIN_DEGREES = 0.01;

// One fix when it is needed, instead of a watch, spares a low battery.
const useFix = createUserStore({ fix: null, problem: null, isLocating: false });

export const locateMe = async () => {
	if (useFix.getState().isLocating) return;
	useFix.setState({ isLocating: true });
	try {
		useFix.setState({ fix: await readFix(), problem: null, isLocating: false });
	} catch ({ code }) {
		useFix.setState({ fix: null, problem: code, isLocating: false });
	}
};

const isInside = ({ lat, lng }, [west, south, east, north]) =>
	Math.max(west - lng, lng - east, south - lat, lat - north) <= REGION_MARGIN_DEGREES;

const hereOf = ({ fix, problem: fixProblem, isLocating }, config) => {
	const isOutside = fix && config && !isInside(fix, config.region.bounds);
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
