import { execFileSync, spawnSync } from "node:child_process";
import { existsSync, rmSync } from "node:fs";
import path from "node:path";
import onExit from "signal-exit";
import { findFreePort } from "../backend/tests/support/serverProcess.js";

// PostgreSQL refuses to run as root.
const AS_ITS_USER = process.getuid() === 0 ? ["runuser", "--user=postgres", "--"] : [];

const execute = (...words) => {
	const [command, ...options] = [...AS_ITS_USER, ...words];
	return execFileSync(command, options, { cwd: "/", encoding: "utf8" }).trim();
};

/**
 * Starts the installed PostgreSQL in a folder of its own, until this process ends, and gives
 * its URL. Gives nothing if none is installed.
 */
export const startThrowawayPostgres = async ({ isDurable = true } = {}) => {
	const bin = spawnSync("pg_config", ["--bindir"], { encoding: "utf8" }).stdout?.trim();
	if (!bin || !existsSync(path.join(bin, "initdb"))) return undefined;

	const dir = execute("mktemp", "-d");
	const port = await findFreePort();
	const tool = (name, ...options) => execute(path.join(bin, name), "-D", dir, ...options);
	const settings = `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1 -c max_connections=300 -c fsync=${isDurable}`;

	tool("initdb", "--auth=trust", "--username=postgres", "-E", "UTF8", "--locale=C.UTF-8");
	tool("pg_ctl", "start", "--log", path.join(dir, "log"), "--options", settings);
	onExit(() => {
		tool("pg_ctl", "stop", "--mode=immediate");
		rmSync(dir, { recursive: true });
	});
	return `postgres://postgres@127.0.0.1:${port}/postgres`;
};
