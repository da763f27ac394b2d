import { once } from "node:events";
import { createServer } from "node:http";
import { Refusal, SECOND_MS } from "@towtruck/common";
import { createApp } from "./app.js";
import { joinCluster } from "./cluster.js";
import * as positions from "./services/drivers/positions.js";
import { openInstallation } from "./services/installation.js";
import * as learning from "./services/travel/learning.js";
import { createWorld } from "./services/world.js";
import { guardConnection } from "./sockets/guard.js";
import { acceptSockets, createSocketServer } from "./sockets/index.js";
import { createPublisher } from "./sockets/publisher.js";

const STOP_GRACE_MS = 5 * SECOND_MS;

const LISTEN_FAULTS = {
	EADDRINUSE: name =>
		`is already in use; stop the program that has it, or set ${name} to another`,
	EACCES: name => `needs more privileges; set ${name} to 1024 or above`,
	EADDRNOTAVAIL: () =>
		"cannot be opened on an address that this machine lacks; check HOST",
};

export const listen = async (server, { port, host }, settingName = "PORT") => {
	try {
		await once(server.listen(port, host), "listening");
	} catch (error) {
		if (!LISTEN_FAULTS[error.code]) throw error;
		throw new Refusal(
			"port_unavailable",
			`Port ${port} ${LISTEN_FAULTS[error.code](settingName)}.`,
		);
	}
	return server.address().port;
};

/**
 * Puts the services behind HTTP and the socket, and gives their `world`. `outside` holds db,
 * region, clock, log, settings, processor and senders. The caller owns those, and starts
 * the chores.
 */
export const assembleServer = async outside => {
	const { db, settings, log } = outside;
	const { secretKey } = await openInstallation(db, settings);
	const io = createSocketServer();
	const cluster = db.isShared ? joinCluster(io, { ...settings, log }) : null;
	const world = createWorld({
		...outside,
		secretKey,
		events: createPublisher(io, cluster),
	});
	await learning.load(world);
	const http = createServer(createApp(world));
	const stopSockets = acceptSockets(io, world);
	io.attach(http).engine.on("connection", guardConnection);

	return {
		world,
		http,
		async close() {
			await stopSockets();
			// Requests under way get a moment to finish.
			const cutOff = setTimeout(() => http.closeAllConnections(), STOP_GRACE_MS);
			await io.close();
			clearTimeout(cutOff);
			await positions
				.flush(world)
				.catch(err => log.error({ err }, "the last positions were lost"));
			await world.background.settled();
			await cluster?.leave();
		},
	};
};
