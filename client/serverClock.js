import { MINUTE_MS } from "@towtruck/common";

let best = { offset: 0, doubt: Infinity, at: 0 };

/** The server's time in milliseconds, however wrong the phone's clock is. */
export const serverNow = () => Date.now() + best.offset;

/** Learns from a reply. A slow one says little, so it does not displace a recent quick one. */
export const noteServerTime = (isoTime, sentAt) => {
	const at = Date.now();
	const doubt = (at - sentAt) / 2;
	const offset = Date.parse(isoTime) + doubt - at;
	if (Number.isNaN(offset)) return;
	const hasClockMoved = Math.abs(offset - best.offset) > doubt + best.doubt;
	if (doubt <= best.doubt || hasClockMoved || at - best.at > 5 * MINUTE_MS) {
		best = { offset, doubt, at };
	}
};
