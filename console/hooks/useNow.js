import { useNow as useServerTime } from "@towtruck/client";
import { SECOND_MS } from "@towtruck/common";

/** The server's time, a few seconds old at most. */
export const useNow = () => useServerTime(3 * SECOND_MS);
