export { RootStack } from "./RootStack";

export const preloadRootStack = () => {};
