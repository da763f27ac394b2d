import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, symlink } from "node:fs/promises";
import { createServer } from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { embeddedDir } from "../../commands/storage.js";
import { copyBlankDatabase } from "./blankDatabase.js";
import { REGION_CACHE_DIR } from "./regionCache.js";
import { createScratchPostgres } from "./scratchPostgres.js";

export const CLI = path.resolve(import.meta.dirname, "../../cli.js");

/** Runs a command to its end, and gives its exit `status` and all that it `said`. */
export const towtruck = (words, { cwd, env }) =>
	new Promise(resolve => {
		execFile(
			process.execPath,
			[CLI, ...words.split(" ")],
			{ cwd, env: { ...process.env, ...env } },
			(error, out, err) =>
				resolve({ status: error?.code ?? 0, said: (out + err).trim() }),
		);
	});

export const findFreePort = async () => {
	const probe = createServer().listen(0, "127.0.0.1");
	await once(probe, "listening");
	const { port } = probe.address();
	await once(probe.close(), "close");
	return port;
};

/** Starts a Node program that serves /health on PORT, and waits until it does. */
export const spawnServer = async (args, env) => {
	const child = spawn(process.execPath, args, {
		env: { ...process.env, ...env },
		stdio: ["ignore", "pipe", "pipe"],
	});
	const exited = once(child, "exit");
	const origin = `http://127.0.0.1:${env.PORT}`;
	const server = {
		origin,
		pid: child.pid,
		output: "",
		isRunning: () => child.exitCode === null && child.signalCode === null,
		stop: (signal = "SIGTERM") => (child.kill(signal), exited),
	};
	for (const stream of [child.stdout, child.stderr]) {
		stream.on("data", text => (server.output += text));
	}
	while (
		!(await fetch(`${origin}/health`).then(
			({ ok }) => ok,
			() => false,
		))
	) {
		if (!server.isRunning())
			throw new Error(`The server did not start:\n${server.output}`);
		await sleep(25);
	}
	return server;
};

/**
 * Storage for `towtruck` processes: a scratch folder, and a scratch database on the
 * PostgreSQL at `serverUrl` if one is given. `start(env)` adds a process, and its
 * `restart()` runs it again on the same port.
 */
export const createDeployment = async ({
	serverUrl,
	env,
	command = "demo",
	nodeOptions = [],
} = {}) => {
	const dataDir = await mkdtemp(path.join(os.tmpdir(), "towtruck-deployment-"));
	await mkdir(REGION_CACHE_DIR, { recursive: true });
	await symlink(REGION_CACHE_DIR, path.join(dataDir, "regions"));
	const database = serverUrl && (await createScratchPostgres(serverUrl));
	if (!database) await copyBlankDatabase(embeddedDir({ dataDir }));
	const settings = {
		DATA_DIR: dataDir,
		DATABASE_URL: database?.url ?? "",
		DEMO_TRUCKS: 0,
		...env,
	};
	const servers = [];

	const start = async own => {
		const all = { ...settings, PORT: await findFreePort(), ...own };
		const server = await spawnServer([...nodeOptions, CLI, command], all);
		servers.push(server);
		return Object.assign(server, { restart: () => start(all) });
	};

	const stopAll = () => Promise.all(servers.splice(0).map(server => server.stop()));

	return {
		dataDir,
		databaseUrl: database?.url,
		start,
		stopAll,
		async remove() {
			await stopAll();
			await database?.drop();
			await rm(dataDir, { recursive: true });
		},
	};
};
