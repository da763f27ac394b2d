import { serverNow, useNow } from "@towtruck/client";
import { SECOND_MS } from "@towtruck/common";

export { serverNow, useNow };

/** Whole seconds left until a time on the server's clock: 0 once past, or without one. */
export const useCountdown = deadline => {
	useNow();
	return Math.max(0, Math.ceil((new Date(deadline ?? 0) - serverNow()) / SECOND_MS));
};
