import { SECOND_MS } from "@towtruck/common";
import pg from "pg";

const GOODBYE_MS = SECOND_MS;
const SEQUELIZE_BEGIN = "START TRANSACTION;";

/** How long to wait for PostgreSQL to connect or answer, before taking the link for dead. */
export const LINK_LIMITS = {
	connectionTimeoutMillis: 5 * SECOND_MS,
	query_timeout: 10 * SECOND_MS,
};

/**
 * A connection that sends a query without waiting for the answer to the last, and that can be
 * closed over a dead link.
 */
export class LinkClient extends pg.Client {
	constructor(config) {
		super({ ...config, pipeline: true });
	}

	/** Queries made in one turn leave in one packet, which costs less than one for each. */
	query(...request) {
		const { stream } = this.connection;
		stream.cork();
		process.nextTick(() => stream.uncork());
		return request[0] === SEQUELIZE_BEGIN
			? this.#begin(...request)
			: super.query(...request);
	}

	/** It fails only with the link, so the transaction's first query need not wait for it. */
	#begin(sql, answer) {
		super.query(sql, error => error && this.connection.stream.destroy());
		answer(null, { rows: [] });
	}

	end(...callback) {
		setTimeout(() => this.connection.stream.destroy(), GOODBYE_MS).unref();
		return super.end(...callback);
	}
}
