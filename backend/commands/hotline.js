import { createHash, randomBytes, timingSafeEqual } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { Agent, createServer } from "node:http";
import path from "node:path";
import { Refusal, SECOND_MS } from "@towtruck/common";
import { Server } from "socket.io";
import { describeError } from "../middleware/errors.js";
import { listen } from "../server.js";

// The embedded database belongs to one process, so commands ask that process to do their
// work. It listens on loopback, and leaves the port and a key in its data folder.
const HOST = "127.0.0.1";
const ANSWER_WITHIN_MS = 10 * SECOND_MS;

const noteIn = dataDir => path.join(dataDir, "hotline.json");
const digest = key => createHash("sha256").update(String(key)).digest();

/**
 * Does `tasks[name](world, input, onHangUp)` for whoever can read the data folder. `onHangUp`
 * takes what must be done when that caller goes. Gives a function that stops listening.
 */
export const openHotline = async (world, tasks) => {
	const { settings, log } = world;
	const key = randomBytes(32).toString("hex");
	const http = createServer((_request, response) => response.writeHead(404).end());
	const io = new Server(http, {
		transports: ["websocket"],
		serveClient: false,
		allowRequest: ({ headers }, decide) =>
			decide(null, timingSafeEqual(digest(headers.authorization), digest(key))),
	});

	io.on("connection", socket => {
		const onHangUp = tidy => {
			const run = () =>
				tidy().catch(err => log.warn({ err }, "a command was not tidied"));
			if (socket.connected) socket.once("disconnect", run);
			else run();
		};
		for (const [name, task] of Object.entries(tasks)) {
			socket.on(name, async (input, answer) => {
				try {
					answer({ result: await task(world, input, onHangUp) });
				} catch (thrown) {
					answer(describeError(thrown, log));
				}
			});
		}
	});

	const port = await listen(http, { port: 0, host: HOST });
	const note = noteIn(settings.dataDir);
	await writeFile(note, JSON.stringify({ port, key }), { mode: 0o600 });
	return async () => {
		await rm(note, { force: true });
		await io.close();
	};
};

/** Runs `work(ask)` on one unbroken call to the server, where `ask(name, input)` does a task. */
export const callHotline = async (dataDir, work) => {
	const noAnswer = () => {
		throw new Refusal(
			"database_in_use",
			`Another towtruck process is using ${dataDir}, and does not answer. Try again, or stop it first.`,
		);
	};
	const { port, key } = await readFile(noteIn(dataDir)).then(JSON.parse).catch(noAnswer);
	const { io } = await import("socket.io-client");
	const agent = new Agent();
	const socket = io(`http://${HOST}:${port}`, {
		agent,
		transports: ["websocket"],
		extraHeaders: { authorization: key },
		reconnection: false,
		ackTimeout: ANSWER_WITHIN_MS,
	});
	const ask = async (name, input = null) => {
		const { result, error } = await socket.emitWithAck(name, input).catch(noAnswer);
		if (error) throw new Refusal(error.code, error.message);
		return result;
	};
	try {
		return await work(ask);
	} finally {
		socket.close();
		// That leaves open a connection which was never answered.
		agent.destroy();
	}
};
