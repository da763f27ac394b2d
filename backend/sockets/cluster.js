import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { serialise } from "../services/support/serialise.js";

const NOTIFY_ALL =
	"SELECT pg_notify(sent ->> 0, sent ->> 1) FROM json_array_elements($1) AS sent";
const LISTENER_NAME = "towtruck events";

/** Greets the other processes, and calls `onPeer` for any that is there or comes later. */
const watchForPeers = async (listener, onPeer) => {
	listener.on(
		"notification",
		({ channel, processId }) =>
			channel === "towtruck" && processId !== listener.processID && onPeer(),
	);
	await listener.query("LISTEN towtruck; NOTIFY towtruck, '{}'");
	const { rowCount } = await listener.query(
		"SELECT FROM pg_stat_activity WHERE application_name = $1 AND datname = current_database() AND pid <> pg_backend_pid()",
		[LISTENER_NAME],
	);
	if (rowCount > 0) onPeer();
};

/** Lets processes that share a PostgreSQL reach each other's sockets. */
export const joinCluster = (io, { databaseUrl, log }) => {
	const report = err => log.warn({ err }, "the link to the other processes failed");
	const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
	// Without these listeners a dropped connection would end the process.
	pool.on("error", report).on("connect", client => client.on("error", report));

	const unsent = [];
	const sendUnsent = serialise(() =>
		pool.query(NOTIFY_ALL, [JSON.stringify(unsent.splice(0))]),
	);

	let listener = null;
	let isLeaving = false;
	let isAlone = false;
	const retireListener = () => listener?.removeAllListeners("end").end();

	const link = {
		// The adapter sends each event by itself. Batches are cheaper, and keep their order.
		query(sql, values) {
			if (!sql.includes("pg_notify")) return pool.query(sql, values);
			unsent.push(values);
			return sendUnsent();
		},

		// A failure half-way makes the adapter ask twice, so a new listener retires the last.
		async connect() {
			const fresh = new pg.Client({
				connectionString: databaseUrl,
				application_name: LISTENER_NAME,
			});
			let hasPeers = false;
			fresh.on("error", report).on("end", () => (isAlone = false));
			await fresh.connect();
			await watchForPeers(fresh, () => {
				hasPeers = true;
				isAlone = false;
			});
			isAlone = !hasPeers;
			// Events were lost while nobody listened. Clients that reconnect read their state again.
			if (listener) for (const socket of io.sockets.sockets.values()) socket.conn.close();
			retireListener();
			listener = Object.assign(fresh, { release: retireListener });
			if (!isLeaving) return listener;
			retireListener();
			// An error would make the adapter try again for ever, so it gets no answer at all.
			return new Promise(() => {});
		},
	};

	io.adapter(createAdapter(link, { errorHandler: report }));
	return {
		/** True only while no other process has been seen, so events need go no further. */
		isAlone: () => isAlone,

		async leave() {
			isLeaving = true;
			await retireListener();
			await sendUnsent.settled();
			await pool.end();
		},
	};
};
