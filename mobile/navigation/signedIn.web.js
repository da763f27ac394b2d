// One download for both roles: whatever two late parts share, Expo loads before Sign-in.
import { Page } from "../components/basics";
import { loadLater } from "../components/loadLater";

export const RootStack = loadLater(() => import("./RootStack"), "RootStack", Page);

export const preloadRootStack = RootStack.load;
