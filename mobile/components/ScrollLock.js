import { createContext } from "react";

/** Lets a map take the finger from the form around it: call with true, and then with false. */
export const ScrollLock = createContext(() => {});
