import fs from "node:fs";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import v8 from "node:v8";
import vm from "node:vm";
import { expect, onTestFinished, test, vi } from "vitest";
import { openEmbedded } from "../../gateways/database/embedded.js";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
import { createTestDatabase } from "../support/databases.js";
import { describeOnPostgres } from "../support/needs.js";
import { createScratchPostgres } from "../support/scratchPostgres.js";

test("the embedded database replaces a half-made one, syncs each commit and keeps others out", async () => {
	const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-embedded-"));
	const dir = path.join(folder, "database");
	await mkdir(`${dir}.draft`);
	await writeFile(`${dir}.draft/PG_VERSION`, "left by a kill");
	const db = await connectEmbedded(await openEmbedded(dir));
	onTestFinished(() => db.close().then(() => rm(folder, { recursive: true })));

	const fsync = vi.spyOn(fs, "fsyncSync");
	await db.Account.insert({ created_at: new Date() });
	expect(fsync).toHaveBeenCalled();
	await expect(openEmbedded(dir)).rejects.toMatchObject({ code: "database_in_use" });
});

test("the embedded database does not keep the answers that it has given", async () => {
	const database = await createTestDatabase("embedded");
	const db = await database.connect();
	onTestFinished(() => db.close().then(database.drop));
	v8.setFlagsFromString("--expose-gc");
	const liveMb = () => (vm.runInNewContext("gc()"), process.memoryUsage().heapUsed / 1e6);

	const before = liveMb();
	for (let mb = 0; mb < 100; mb += 1) {
		await db.query("SELECT repeat('x', 100000) FROM generate_series(1, 10)");
	}
	expect(liveMb() - before).toBeLessThan(20);
});

describeOnPostgres("migrations", () => {
	test("run once when processes start together, and refuse a newer release's data", async () => {
		const database = await createScratchPostgres(process.env.TEST_DATABASE_URL);
		const connections = await Promise.all(
			[1, 2, 3].map(() => connectPostgres(database.url)),
		);
		onTestFinished(() =>
			Promise.all(connections.map(db => db.close())).then(database.drop),
		);

		await connections[0].query(
			"INSERT INTO migrations VALUES ('999-from-the-future.sql')",
		);
		await expect(connectPostgres(database.url)).rejects.toMatchObject({
			code: "database_too_new",
		});
	});
});
