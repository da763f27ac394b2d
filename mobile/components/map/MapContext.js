import { createContext } from "react";

/** The ready map, for its children: `fit(bounds, padding, isAnimated)` and its own parts. */
export const MapContext = createContext(null);
