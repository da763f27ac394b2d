import { chmod, readFile, readdir, stat } from "node:fs/promises";
import path from "node:path";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, test } from "vitest";
import { callHotline } from "../../commands/hotline.js";
import { drawSampleExtract } from "../../demo/sampleRegion/index.js";
import { readBackupFile } from "../../gateways/database/backup/file.js";
import { VEHICLE, createCustomer, createPerson } from "../support/people.js";
import { REGION_CACHE_DIR } from "../support/regionCache.js";
import { createDeployment, findFreePort, towtruck } from "../support/serverProcess.js";
import { openOutbox } from "./outbox.js";

// Commands beside a running server whose database is the embedded one.
let outbox, deployment, server, env;

const run = (words, changes) =>
	towtruck(words, { cwd: deployment.dataDir, env: { ...env, ...changes } });

beforeAll(async () => {
	outbox = await openOutbox();
	env = {
		...outbox.settings,
		REGION: await drawSampleExtract(REGION_CACHE_DIR),
		CURRENCY: "EUR",
		HOST: "127.0.0.1",
	};
	deployment = await createDeployment({ command: "serve", env });
	env.DATA_DIR = deployment.dataDir;
	await chmod(deployment.dataDir, 0o755);
	server = await deployment.start();
});

afterAll(async () => {
	await deployment?.remove();
	outbox?.close();
});

test("the data folder is its owner's alone, and so is the way to the server", async () => {
	const note = path.join(deployment.dataDir, "hotline.json");
	expect((await stat(deployment.dataDir)).mode & 0o777).toBe(0o700);
	expect((await stat(note)).mode & 0o777).toBe(0o600);

	const { port } = JSON.parse(await readFile(note));
	const keyless = io(`http://127.0.0.1:${port}`, {
		transports: ["websocket"],
		reconnection: false,
	});
	const outcome = await new Promise(resolve =>
		keyless
			.on("connect", () => resolve("in"))
			.on("connect_error", () => resolve("refused")),
	);
	expect(outcome).toBe("refused");
	await callHotline(deployment.dataDir, ask => ask("describe"));
});

test("an operator is added, and a refusal comes back in words", async () => {
	expect(await run("operator add Boss@Example.com")).toEqual({
		status: 0,
		said: "boss@example.com can sign in to the console.",
	});
	const operator = createPerson(server.origin, "boss@example.com", outbox.codeFor);
	expect(await operator.get("/me")).toMatchObject({ role: "operator" });
	expect(await run("operator remove nobody@example.com")).toEqual({
		status: 1,
		said: "nobody@example.com is not an operator.",
	});
});

test("check sends a message through each gateway, and names each part that is wrong", async () => {
	outbox.sent.length = 0;
	const good = await run("check +12025550123");
	expect(good).toEqual({ status: 0, said: expect.not.stringContaining("FAILED") });
	expect(outbox.sent.map(({ to }) => to)).toEqual(["boss@example.com", "+12025550123"]);

	const bad = await run("check bounce@example.com", {
		REGION: "missing.osm.pbf",
		CURRENCY: "USD",
		SMS_URL: `http://127.0.0.1:${await findFreePort()}/?{to}{text}`,
	});
	expect(bad.status).toBe(1);
	expect(bad.said.split("\n").slice(1)).toEqual([
		expect.stringMatching(/^FAILED +REGION: .*missing\.osm\.pbf/),
		expect.stringMatching(/^FAILED +DATA_DIR: CURRENCY is USD/),
		expect.stringMatching(/^FAILED +SMTP_URL: .*recipient.*No bounce@example\.com here/),
		expect.stringMatching(/^FAILED +SMS_URL: .*ECONNREFUSED/),
	]);
});

test("a backup is one moment of a server that goes on writing", async () => {
	const customer = await createCustomer(server.origin, { codeFor: outbox.codeFor });
	customer.socket.close();
	const added = [customer.vehicle.id];
	const addVehicle = async () =>
		added.push((await customer.post("/vehicles", VEHICLE)).id);
	await addVehicle();

	let outcome = null;
	run("backup live.backup").then(ended => (outcome = ended));
	const addUntilDone = async () => (added.length < 300 && (await addVehicle()), outcome);
	await expect.poll(addUntilDone, { interval: 30, timeout: 120_000 }).toBeTruthy();
	expect(outcome).toEqual({
		status: 0,
		said: expect.stringMatching(/^Saved \d+ records/),
	});

	const saved = [];
	const { rows } = await readBackupFile(path.join(deployment.dataDir, "live.backup"));
	for await (const [table, json] of rows) {
		if (table === "vehicles") saved.push(JSON.parse(json).id);
	}
	expect(saved.length).toBeGreaterThanOrEqual(2);
	expect(new Set(saved)).toEqual(new Set(added.slice(0, saved.length)));
	expect(await readdir(path.join(deployment.dataDir, "database/pg_replslot"))).toEqual(
		[],
	);
}, 180_000);

test("a paused server keeps its folder", async () => {
	process.kill(server.pid, "SIGSTOP");
	const outcomes = await Promise.all([
		run("backup paused.backup"),
		run("restore live.backup"),
	]).finally(() => process.kill(server.pid, "SIGCONT"));
	expect(outcomes).toEqual(
		Array(2).fill({
			status: 1,
			said: expect.stringMatching(/^Another towtruck process/),
		}),
	);
	expect((await fetch(`${server.origin}/config`)).status).toBe(200);
});
