import { EventEmitter } from "node:events";
import { createAdapter } from "@socket.io/postgres-adapter";
import { SECOND_MS } from "@towtruck/common";
import pg from "pg";
import { LINK_LIMITS, LinkClient } from "./gateways/database/LinkClient.js";
import { createBackground } from "./services/support/background.js";

const NOTIFY_ALL =
	"SELECT pg_notify(sent ->> 0, sent ->> 1) FROM json_array_elements($1) AS sent";
const LISTENER_NAME = "towtruck events";
const GREETINGS = "towtruck";
const HEARTBEAT_MS = 5 * SECOND_MS;

// PostgreSQL takes a notification of under 8,000 bytes, and a character can need four.
const PIECE = /.{1,1900}/gsu;

/** Numbered, because PostgreSQL drops a notification that repeats one in its batch. */
const cutIntoPieces = events =>
	events
		.flatMap(([channel, text]) =>
			text
				.match(PIECE)
				.map((piece, index, all) => [channel, `${all.length - index} ${piece}`]),
		)
		.map(([channel, piece], number) => [channel, `${number} ${piece}`]);

/** A batch arrives whole and in order, so an event's pieces follow one another. */
const joinPieces = onEvent => {
	const pieces = [];
	return notification => {
		const [, left, piece] = /^\d+ (\d+) (.*)$/s.exec(notification) ?? [];
		pieces.push(piece);
		if (left === "1") onEvent(pieces.splice(0).join(""));
	};
};

/** Greets the other processes, and calls `onPeer` for any that is there or comes later. */
const watchForPeers = async (listener, onPeer) => {
	listener.on(
		"notification",
		({ channel, processId }) =>
			channel === GREETINGS && processId !== listener.processID && onPeer(),
	);
	await listener.query(`LISTEN ${GREETINGS}; NOTIFY ${GREETINGS}`);
	const { rowCount } = await listener.query(
		"SELECT FROM pg_stat_activity WHERE application_name = $1 AND datname = current_database() AND pid <> pg_backend_pid()",
		[LISTENER_NAME],
	);
	if (rowCount > 0) onPeer();
};

/** A silent link would leave this process deaf, with no error to say so. */
const endWhenSilent = listener => {
	const beat = setInterval(
		() => listener.query("SELECT 1").catch(() => listener.end()),
		HEARTBEAT_MS,
	);
	listener.connection.once("end", () => clearInterval(beat));
	beat.unref();
};

/** Lets processes that share a PostgreSQL reach each other's sockets. */
export const joinCluster = (io, { databaseUrl, log }) => {
	const report = err => log.warn({ err }, "the link to the other processes failed");
	const connection = { ...LINK_LIMITS, connectionString: databaseUrl };
	const pool = new pg.Pool({ ...connection, Client: LinkClient, max: 2 });
	// Without these listeners a dropped connection would end the process.
	pool.on("error", report).on("connect", client => client.on("error", report));

	const background = createBackground(log);
	const unsent = [];
	const sendUnsent = () =>
		background.afresh("events", () =>
			pool.query(NOTIFY_ALL, [JSON.stringify(cutIntoPieces(unsent.splice(0)))]),
		);

	let listener = null;
	let isLeaving = false;
	let isAlone = false;
	const retireListener = () => listener?.removeAllListeners("end").end();

	/** The listener as the adapter sees it, which is told only of whole events. */
	const forAdapter = client => {
		const seen = Object.assign(new EventEmitter(), {
			query: sql => client.query(sql),
			release: retireListener,
		});
		const onPiece = joinPieces(payload => seen.emit("notification", { payload }));
		client.on(
			"notification",
			({ channel, payload }) => channel !== GREETINGS && onPiece(payload),
		);
		client.on("end", () => seen.emit("end"));
		return seen;
	};

	const link = {
		// The adapter sends each event by itself. Batches are cheaper, and keep their order.
		query(sql, values) {
			if (!sql.includes("pg_notify")) return pool.query(sql, values);
			unsent.push(values);
			return sendUnsent();
		},

		// A failure half-way makes the adapter ask twice, so a new listener retires the last.
		async connect() {
			const fresh = new LinkClient({ ...connection, application_name: LISTENER_NAME });
			let hasPeers = false;
			fresh.on("error", report).on("end", () => (isAlone = false));
			await fresh.connect();
			endWhenSilent(fresh);
			await watchForPeers(fresh, () => {
				hasPeers = true;
				isAlone = false;
			});
			isAlone = !hasPeers;
			// Events were lost while nobody listened. Clients that reconnect read their state again.
			if (listener) for (const socket of io.sockets.sockets.values()) socket.conn.close();
			retireListener();
			listener = fresh;
			if (!isLeaving) return forAdapter(fresh);
			retireListener();
			// An error would make the adapter try again for ever, so it gets no answer at all.
			return new Promise(() => {});
		},
	};

	// Past its threshold, the adapter would send an event through a table, and out of order.
	io.adapter(createAdapter(link, { errorHandler: report, payloadThreshold: Infinity }));
	return {
		/** True only while no other process has been seen, so events need go no further. */
		isAlone: () => isAlone,

		async leave() {
			isLeaving = true;
			await retireListener();
			await background.settled();
			await pool.end();
		},
	};
};
