import { EVENTS, REQUEST_TIMEOUT_MS, SECOND_MS, parseOrRefuse } from "@towtruck/common";
import { Server } from "socket.io";
import { ACCESS, assertAccess } from "../middleware/access.js";
import { describeError } from "../middleware/errors.js";
import { startChores } from "../scheduler.js";
import * as sessions from "../services/accounts/sessions.js";
import * as history from "../services/jobs/history.js";
import * as texts from "../services/jobs/texts.js";
import * as responses from "../services/matching/responses.js";
import * as limits from "../services/operations/limits.js";
import * as fleetFeed from "../services/operator/fleetFeed.js";
import { CLIENT_EVENTS } from "./clientEvents.js";
import { forgive } from "./guard.js";
import { jsonParser } from "./jsonParser.js";
import { operatorSockets, roomsOf, socketsOf } from "./publisher.js";

// Enough for an operator's tabs. The oldest go first, since they are the likeliest to be dead.
const MOST_SOCKETS_EACH = 20;

// The ends that neither side chose. A phone may reset a link that it has long stopped reading.
const LOSSES = ["ping timeout", "transport close", "transport error"];

export const createSocketServer = () =>
	new Server({
		transports: ["websocket"],
		serveClient: false,
		parser: jsonParser,
		connectTimeout: REQUEST_TIMEOUT_MS,
		maxHttpBufferSize: 64 * 1024,
		// A dead socket is noticed within the life of one offer.
		pingInterval: 15 * SECOND_MS,
		pingTimeout: 10 * SECOND_MS,
	});

/** Gives a function to call before the server closes. */
export const acceptSockets = (io, world) => {
	const { log } = world;
	const authenticate = async (socket, next) => {
		try {
			const { address, auth } = socket.handshake;
			const sessionId = sessions.idIn(world, auth.token);
			await limits.spend(world, "socket", { sessionId, address });
			socket.user = await sessions.identify(world, auth.token);
			assertAccess(socket.user, ACCESS.member);
			next();
		} catch (thrown) {
			const { error } = describeError(thrown, log);
			next(Object.assign(new Error(error.message), { data: error }));
		}
	};

	const answer = async (
		{ access, input, limit, handle },
		{ user, handshake },
		payload,
	) => {
		try {
			assertAccess(user, access);
			await limits.spend(world, limit, { user, address: handshake.address });
			await handle({ world, user, input: parseOrRefuse(input, payload) });
			return { ok: true };
		} catch (thrown) {
			return { error: describeError(thrown, log).error };
		}
	};

	const dropIfSignedOut = async socket => {
		if (!(await sessions.isOpen(world, socket.user.session_id))) socket.disconnect(true);
	};

	// The command that removes an operator runs in a process of its own.
	const checkOperators = () => Promise.all(operatorSockets(io).map(dropIfSignedOut));

	/** Events are not queued for an absent client; it is told the present state instead. */
	const greet = async socket => {
		const { user } = socket;
		// A sign-out between the handshake and the joining of rooms would have missed it.
		await dropIfSignedOut(socket);
		if (user.role === "operator") {
			await fleetFeed.greet(world, fleet => socket.emit(EVENTS.fleet, fleet));
			return;
		}
		const jobs = await history.list(world, user, { status: "active", limit: 2 });
		for (const job of jobs.items) socket.emit(EVENTS.jobStatus, job);
		if (user.role !== "driver") return;
		const offers = await responses.listPending(world, user);
		for (const offer of offers.items) socket.emit(EVENTS.offer, offer);
	};

	const textIfLost = socket => {
		let answeredAt = world.clock.now();
		socket.conn.on("heartbeat", () => (answeredAt = world.clock.now()));
		socket.on("disconnect", reason => {
			if (!LOSSES.includes(reason)) return;
			texts
				.followLostSocket(world, socket.user.id, answeredAt)
				.catch(err => log.error({ err }, "a customer who fell silent was not texted"));
		});
	};

	io.use(authenticate).on("connection", socket => {
		socket.join(roomsOf(socket.user));
		const surplus = socketsOf(io, socket.user).slice(0, -MOST_SOCKETS_EACH);
		for (const old of surplus) old.disconnect(true);
		// The HTTP request that opened the socket would otherwise be kept for its whole life.
		socket.conn.request = null;
		for (const event of CLIENT_EVENTS) {
			socket.on(event.name, async (...args) => {
				const acknowledge = typeof args.at(-1) === "function" ? args.pop() : null;
				const reply = await answer(event, socket, args[0]);
				if (reply.ok) forgive(socket.conn);
				acknowledge?.(reply);
			});
		}
		if (socket.user.role === "customer") textIfLost(socket);
		greet(socket).catch(err => {
			log.error({ err }, "greeting a socket failed");
			// Dropping the transport makes the client reconnect and be greeted again.
			socket.conn.close();
		});
	});

	return startChores(
		[{ name: "operators", everyMs: SECOND_MS, run: checkOperators }],
		world,
	);
};
