import { EventEmitter } from "node:events";

const ANY = Symbol("any event");
let current = null;

const defaults = () => ({
	isUp: true,
	refusedTokens: [],
	sent: [],
	acknowledge: () => ({ ok: true }),
});

/** The server's end of an in-memory socket, with the real event names. */
export const realtime = {
	...defaults(),
	reset: () => Object.assign(realtime, defaults()),
	isConnected: () => Boolean(current?.connected),
	emit: (event, payload) => current?.connected && current.emit(ANY, event, payload),
	/** Drops the link, and refuses new ones until `isUp` is true again. */
	drop: () => {
		realtime.isUp = false;
		current.disconnect();
	},
};

class FakeSocket extends EventEmitter {
	connected = false;

	constructor(auth) {
		super();
		this.auth = auth;
	}

	connect() {
		this.isWanted = true;
		this.auth(({ token }) => {
			if (!this.isWanted) return;
			if (!realtime.isUp) return this.emit("connect_error", {});
			if (realtime.refusedTokens.includes(token)) {
				return this.emit("connect_error", { data: { code: "unauthorised" } });
			}
			this.connected = true;
			this.emit("connect");
		});
		return this;
	}

	disconnect() {
		this.isWanted = false;
		if (!this.connected) return;
		this.connected = false;
		this.emit("disconnect");
	}

	onAny(listener) {
		this.on(ANY, listener);
	}

	timeout() {
		return this;
	}

	async emitWithAck(event, payload) {
		realtime.sent.push({ event, payload });
		return realtime.acknowledge(event, payload);
	}
}

export const io = (_url, { auth }) => (current = new FakeSocket(auth).connect());
