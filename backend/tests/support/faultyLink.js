import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * A relay to the server at `url`. After `goSilent`, no connection carries anything or
 * closes. After `letNewOnesThrough`, the old ones stay that way, as behind a lost NAT entry.
 */
export const openFaultyLink = async url => {
	const { hostname, port } = new URL(url);
	const pairs = [];
	let isSilent = false;

	const relay = createServer({ allowHalfOpen: true }, near => {
		const far = connect(port || 5432, hostname);
		pairs.push([near, far].map(socket => socket.on("error", () => {})));
		if (!isSilent) near.pipe(far).pipe(near);
	});
	await once(relay.listen(0, "127.0.0.1"), "listening");

	return {
		url: Object.assign(new URL(url), { host: `127.0.0.1:${relay.address().port}` }).href,
		goSilent() {
			isSilent = true;
			for (const socket of pairs.flat()) socket.unpipe().pause();
		},
		letNewOnesThrough: () => (isSilent = false),
		close() {
			for (const socket of pairs.flat()) socket.destroy();
			return once(relay.close(), "close");
		},
	};
};
