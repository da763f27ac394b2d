import pg from "pg";

/**
 * A connection that sends a query without waiting for the answer to the last. Queries made
 * in one turn leave in one packet, since a round trip costs more than most queries do.
 */
export class PipelinedClient extends pg.Client {
	constructor(config) {
		super({ ...config, pipeline: true });
	}

	query(...request) {
		const { stream } = this.connection;
		stream.cork();
		process.nextTick(() => stream.uncork());
		return super.query(...request);
	}
}
