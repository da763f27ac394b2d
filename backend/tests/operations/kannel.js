import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { expect } from "vitest";
import { describeNeeding } from "../support/needs.js";
import { findFreePort } from "../support/serverProcess.js";

const FAKE_NETWORK = "/usr/lib/kannel/test/fakesmsc";

export const describeOnKannel = describeNeeding(
	"Debian's kannel and kannel-extras",
	existsSync(FAKE_NETWORK),
);

const configure = ([admin, box, network, sendsms]) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin
smsbox-port = ${box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${network}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = tow
password = secret
max-messages = 3
concatenation = true
`;

/** Kannel on loopback, joined to its own fake mobile network. `received()` is that one's log. */
export const startKannel = async () => {
	const ports = await Promise.all(Array.from({ length: 4 }, findFreePort));
	const [, , network, sendsms] = ports;
	const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-kannel-"));
	const config = path.join(folder, "kannel.conf");
	await writeFile(config, configure(ports));

	const exits = [];
	const start = async (program, args, readyLine) => {
		const child = spawn(program, args);
		const exited = once(child, "exit");
		exits.push(() => (child.kill("SIGKILL"), exited));
		let output = "";
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", text => (output += text));
		}
		await expect.poll(() => output, { timeout: 20_000 }).toMatch(readyLine);
		return () => output;
	};
	const stop = async () => {
		await Promise.all(exits.map(exit => exit()));
		await rm(folder, { recursive: true });
	};

	try {
		await start("/usr/sbin/bearerbox", [config], /Start-up done/);
		await start("/usr/sbin/smsbox", [config], /Connected to bearerbox/);
		const received = await start(
			FAKE_NETWORK,
			["-H", "127.0.0.1", "-r", network, "-m", 0, "1 2 text unused"],
			/fakesmsc starting/,
		);
		return { port: sendsms, received, stop };
	} catch (error) {
		await stop();
		throw error;
	}
};
