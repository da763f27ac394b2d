import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { serialise } from "../services/support/serialise.js";

const NOTIFY_ALL =
	"SELECT pg_notify(channel, payload) FROM unnest($1::text[], $2::text[]) AS n (channel, payload)";

/** Lets processes that share a PostgreSQL reach each other's sockets. Gives a closer. */
export const joinCluster = (io, { databaseUrl, log }) => {
	const report = err => log.warn({ err }, "the link to the other processes failed");
	const pool = new pg.Pool({ connectionString: databaseUrl, max: 3 });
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

	let hasListened = false;
	const link = {
		// The adapter sends each event by itself. Batches are cheaper, and keep their order.
		query(sql, values) {
			if (!sql.includes("pg_notify")) return pool.query(sql, values);
			unsent.push(values);
			return sendUnsent();
		},

		async connect() {
			const listener = await pool.connect();
			listener.once("end", () => listener.release(true));
			// Events were lost while nobody listened. Clients that reconnect read their state again.
			if (hasListened)
				for (const socket of io.sockets.sockets.values()) socket.conn.close();
			hasListened = true;
			return listener;
		},
	};

	io.adapter(createAdapter(link, { errorHandler: report }));
	return async () => {
		await sendUnsent.settled();
		await pool.end();
	};
};
