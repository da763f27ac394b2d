import { SECOND_MS } from "@towtruck/common";

const WINDOW_MS = 10 * SECOND_MS;
const MOST_WASTED_PACKETS = 500;
const MOST_UNREAD_BYTES = 2e6;

const waste = new WeakMap();

/** Counts a connection's packet as useful after all. */
export const forgive = connection => {
	const tally = waste.get(connection);
	tally.packets = Math.max(0, tally.packets - 1);
};

/**
 * Cuts off a connection that floods the server, or does not read what it is sent. It works
 * below Socket.IO, so it also sees unknown events and those before the handshake.
 */
export const guardConnection = connection => {
	const { socket: link } = connection.request;
	const tally = { packets: 0, since: performance.now() };
	let unread = 0;
	waste.set(connection, tally);

	// A polite close would go on reading, and wait for an answer.
	const cutOff = () => {
		connection.close(true);
		link.destroy();
	};

	connection.on("packet", () => {
		const now = performance.now();
		if (now - tally.since > WINDOW_MS) Object.assign(tally, { packets: 0, since: now });
		tally.packets += 1;
		if (tally.packets > MOST_WASTED_PACKETS) cutOff();
	});
	connection.on("packetCreate", ({ data }) => {
		if (unread > MOST_UNREAD_BYTES) cutOff();
		unread += data?.length ?? 0;
	});
	connection.on("flush", () => (unread = 0));
};
