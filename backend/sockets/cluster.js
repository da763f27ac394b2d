import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { serialise } from "../services/support/serialise.js";

const NOTIFY_ALL =
	"SELECT pg_notify(channel, payload) FROM unnest($1::text[], $2::text[]) AS n (channel, payload)";

/** Lets processes that share a PostgreSQL reach each other's sockets. Gives a closer. */
export const joinCluster = (io, { databaseUrl, log }) => {
	const report = err => log.warn({ err }, "the link to the other processes failed");
	const pool = new pg.Pool({ connectionString: databaseUrl, max: 2 });
	// Without these listeners a dropped connection would end the process.
	pool.on("error", report).on("connect", client => client.on("error", report));

	const unsent = [];
	const sendUnsent = serialise(() => {
		const batch = unsent.splice(0);
		return pool.query(
			NOTIFY_ALL,
			[0, 1].map(part => batch.map(values => values[part])),
		);
	});

	let listener = null;
	let isLeaving = false;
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
			const fresh = new pg.Client(databaseUrl).on("error", report);
			await fresh.connect();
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
	return async () => {
		isLeaving = true;
		await retireListener();
		await sendUnsent.settled();
		await pool.end();
	};
};
