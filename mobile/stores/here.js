import { isInRegion } from "@towtruck/common";
import { readFix } from "../services/location";
import { useConfig } from "./config";
import { createUserStore } from "./createStore";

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
