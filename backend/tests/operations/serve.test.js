import { mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { SAMPLE_PLACES, drawSampleExtract } from "../../demo/sampleRegion/index.js";
import { loadProcessor } from "../../gateways/cards/loadProcessor.js";
import { describeOnEachDatabase } from "../support/databases.js";
import {
	TARIFF,
	createApplicant,
	createCustomer,
	createPerson,
} from "../support/people.js";
import { REGION_CACHE_DIR } from "../support/regionCache.js";
import { createDeployment, findFreePort, towtruck } from "../support/serverProcess.js";
import { openOutbox } from "./outbox.js";

test("a card adapter that lacks methods, or is not there, is refused by name", async () => {
	const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-adapter-"));
	onTestFinished(() => rm(folder, { recursive: true }));
	const file = path.join(folder, "adapter.mjs");
	await expect(loadProcessor(`${file}.missing`)).rejects.toThrow(
		/^CARD_PROCESSOR could not be loaded/,
	);
	await writeFile(file, "export default async () => ({ authorise() {} });");
	await expect(loadProcessor(file)).rejects.toThrow(
		/^CARD_PROCESSOR lacks addCustomer, .*refund\.$/,
	);
});

test("bad settings are each named, and nothing starts", async () => {
	const { status, said } = await towtruck("serve", {
		env: { PORT: "eighty", COUNTRY: "Narnia" },
	});
	expect(status).toBe(1);
	expect(said.split("\n").map(line => line.split(" ")[0])).toEqual([
		"PORT",
		"REGION",
		"CURRENCY",
		"COUNTRY",
	]);
	expect(
		(await towtruck("serve", { env: { REGION: "x", CURRENCY: "eur" } })).said,
	).toMatch(/^Set SMTP_URL or SMS_URL/);
	const unreachable = {
		DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/none`,
	};
	expect((await towtruck("backup x", { env: unreachable })).said).toMatch(
		/^DATABASE_URL cannot be reached: .*\.$/,
	);
});

describeOnEachDatabase("the real service", engine => {
	const isShared = engine === "postgres";
	const servers = [];
	let outbox, deployment, metricsPort, inFolder;

	const askCode = (contact, { from = "203.0.113.1", server = servers[0] } = {}) =>
		fetch(`${server.origin}/auth/code`, {
			method: "POST",
			headers: { "Content-Type": "application/json", "X-Forwarded-For": from },
			body: JSON.stringify({ contact }),
		});

	beforeAll(async () => {
		[outbox, metricsPort] = [await openOutbox(), await findFreePort()];
		deployment = await createDeployment({
			command: "serve",
			serverUrl: isShared ? process.env.TEST_DATABASE_URL : null,
			env: {
				...outbox.settings,
				REGION: await drawSampleExtract(REGION_CACHE_DIR),
				CURRENCY: "EUR",
				HOST: "127.0.0.1",
				TRUST_PROXY: "loopback",
			},
		});
		inFolder = { cwd: deployment.dataDir };
		await writeFile(
			path.join(deployment.dataDir, ".env"),
			`DATA_DIR=.\nDATABASE_URL=${deployment.databaseUrl ?? ""}\n`,
		);
		expect(await towtruck("operator add Boss@Example.com", inFolder)).toMatchObject({
			status: 0,
		});
		servers.push(await deployment.start({ METRICS_PORT: metricsPort }));
		if (isShared) servers.push(await deployment.start());
	});

	afterAll(async () => {
		await deployment?.remove();
		outbox?.close();
	});

	test("takes a cash job from codes by e-mail and SMS to completion, and logs nothing personal", async () => {
		const { codeFor } = outbox;
		const operator = createPerson(servers[0].origin, "boss@example.com", codeFor);
		const customer = await createCustomer(servers[0].origin, {
			contact: "+12025550188",
			codeFor,
		});
		const driver = await createApplicant(servers.at(-1).origin, { codeFor });
		expect(await customer.get("/config")).toMatchObject({
			demo: null,
			payment_methods: ["cash"],
		});
		expect((await customer.get("/services")).items).toEqual([]);

		await operator.put("/operator/tariffs/roadside", TARIFF);
		await operator.put(`/operator/drivers/${driver.id}/verification`, {
			verification: "approved",
		});
		await driver.goOnline(SAMPLE_PLACES.threeKmAway);
		const job = await customer.request();
		await driver.accept(job);
		expect(await driver.finish(job)).toMatchObject({ amount_charged: job.price });
		expect((await askCode("bounce@example.com")).status).toBe(424);
		for (const { socket } of [customer, driver]) socket.close();

		const logs = servers.flatMap(server =>
			server.output.match(/^\{.*/gm).map(line => JSON.parse(line)),
		);
		expect(logs).toContainEqual(
			expect.objectContaining({ route: "/jobs/:id/confirm", status: 200 }),
		);
		const said = JSON.stringify(
			logs.map(({ time, pid, hostname, port, data_dir, ...rest }) => rest),
		);
		expect(said).not.toMatch(/example\.com|2025550|Test customer|eyJ|47\.5|\d{6}/);
	});

	test("has metrics on their own port only, and no sandbox", async () => {
		expect(await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text()).toMatch(
			/towtruck_active_jobs 0/,
		);
		for (const page of ["/metrics", "/sandbox/cards/x"]) {
			expect((await fetch(servers[0].origin + page)).status).toBe(404);
		}
	});

	test("answers alike for known and unknown contacts", async () => {
		const replies = [
			await askCode("boss@example.com"),
			await askCode("nobody@example.com"),
		];
		expect(
			await Promise.all(replies.map(async reply => [reply.status, await reply.text()])),
		).toEqual(Array(2).fill([200, "{}"]));
	});

	test("limits codes for a contact, across processes and behind a proxy", async () => {
		const statuses = [];
		for (let count = 0; count < 9; count += 1) {
			// A client can prepend what it likes; only the proxy's own entry counts.
			const options = {
				from: `198.51.100.${count}, 203.0.113.99`,
				server: servers[count % servers.length],
			};
			const contact = count % 2 ? "FLOOD@example.com" : "flood@example.com";
			statuses.push((await askCode(contact, options)).status);
		}
		expect(statuses).toEqual([...Array(8).fill(200), 429]);
		expect((await askCode("flood@example.com")).status).toBe(200);
	});

	test("limits quotes and socket events", async () => {
		const customer = await createCustomer(servers[0].origin, { codeFor: outbox.codeFor });
		const codes = new Set();
		for (let count = 0; count < 61; count += 1) {
			codes.add(`event ${(await customer.emit("message", {})).error.code}`);
			codes.add(
				`quote ${await customer.post("/jobs", {}).catch(refusal => refusal.code)}`,
			);
		}
		customer.socket.close();
		expect([...codes]).toEqual([
			"event invalid_input",
			"quote invalid_input",
			"quote rate_limited",
			"event rate_limited",
		]);
	});

	test("says in one sentence that its port is busy", async () => {
		const PORT = new URL(servers[0].origin).port;
		expect(await towtruck("demo", { env: { PORT } })).toEqual({
			status: 1,
			said: expect.stringMatching(/^Port \d+ is already in use;[^\n]*$/),
		});
	});

	test("ends the sockets of an operator who is removed", async () => {
		const operator = createPerson(
			servers.at(-1).origin,
			"boss@example.com",
			outbox.codeFor,
		);
		await operator.signIn();
		await operator.connect();
		expect(await towtruck("operator remove boss@example.com", inFolder)).toMatchObject({
			status: 0,
		});
		await expect.poll(() => operator.socket.connected, { timeout: 20_000 }).toBe(false);
	});

	test("stops cleanly on SIGTERM, and the demo refuses its data", async () => {
		for (const server of servers) expect(await server.stop()).toEqual([0, null]);
		const env = {
			DATA_DIR: deployment.dataDir,
			DATABASE_URL: deployment.databaseUrl,
			PORT: await findFreePort(),
		};
		expect((await towtruck("demo", { env })).said).toMatch(
			/demo and real data never mix/,
		);
		expect((await towtruck("backup saved", inFolder)).said).toMatch(/^Saved \d+ records/);
	});
});
