// The gesture and animation libraries would be a third of what a browser has to download.
export { View as GestureRoot } from "react-native";

export const useReducedMotion = () =>
	matchMedia("(prefers-reduced-motion: reduce)").matches;
