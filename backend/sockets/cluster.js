import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";

/** Lets processes that share a PostgreSQL reach each other's sockets. Gives a closer. */
export const joinCluster = (io, { databaseUrl, log }) => {
	const report = err => log.warn({ err }, "the link to the other processes failed");
	const pool = new pg.Pool({ connectionString: databaseUrl, max: 4 });
	// Without these listeners a dropped connection would end the process.
	pool.on("error", report).on("connect", client => client.on("error", report));
	io.adapter(createAdapter(pool, { errorHandler: report }));
	return () => pool.end();
};
