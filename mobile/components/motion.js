export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
export { useReducedMotion } from "react-native-reanimated";
