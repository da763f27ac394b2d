import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { mkdir, mkdtemp, readdir, rm, stat, utimes, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import v8 from "node:v8";
import vm from "node:vm";
import { expect, onTestFinished, test, vi } from "vitest";
import { openEmbedded } from "../../gateways/database/embedded.js";
import { connectPostgres } from "../../gateways/database/index.js";
import { createTestDatabase } from "../support/databases.js";
import { describeOnPostgres } from "../support/needs.js";
import { createScratchPostgres } from "../support/scratchPostgres.js";

const EMBEDDED = path.resolve(import.meta.dirname, "../../gateways/database/embedded.js");

// Prints each number once it is committed, until the database fails.
const WRITER = `
	const { pglite } = await (await import(process.argv[1])).openEmbedded(process.argv[2]);
	await pglite.exec("CREATE TABLE written (n int)");
	for (let n = 1; ; n += 1) {
		await pglite.exec(\`INSERT INTO written VALUES (\${n})\`);
		console.log(n);
		await pglite.exec("SELECT pg_switch_wal()");
	}`;

test("the embedded database is private and synced, ends on a full disk, and recovers", async () => {
	const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-embedded-"));
	onTestFinished(() => rm(folder, { recursive: true }));
	const dir = path.join(folder, "database");
	await mkdir(`${dir}.draft`);
	await writeFile(`${dir}.draft/PG_VERSION`, "left by a kill");
	await mkdir(`${dir}.lock`);
	await utimes(`${dir}.lock`, 0, 0);

	const first = await openEmbedded(dir);
	const fsync = vi.spyOn(fs, "fsyncSync");
	await first.pglite.exec("SELECT pg_switch_wal(); CREATE TABLE synced ()");
	expect(fsync).toHaveBeenCalled();
	await first.close();
	for (const name of [".", ...(await readdir(dir, { recursive: true }))]) {
		expect((await stat(path.join(dir, name))).mode & 0o077, name).toBe(0);
	}

	// No file may grow past 8 MB or so, and a new part of the log has 16.
	const limited = ["-c", 'ulimit -f 8000 && exec "$@"', "bash", process.execPath];
	const { status, stdout, stderr } = spawnSync(
		"bash",
		[...limited, "--input-type=module", "-e", WRITER, EMBEDDED, dir],
		{ encoding: "utf8", timeout: 50_000, killSignal: "SIGKILL" },
	);
	expect(stderr).toMatch(/^The database in .* has stopped: could not write .* has room/);
	expect(status).toBe(1);

	fsync.mockClear();
	const recovered = await openEmbedded(dir);
	onTestFinished(recovered.close);
	expect(fsync.mock.calls.length).toBeGreaterThan(100);
	const { rows } = await recovered.pglite.query("SELECT n FROM written");
	expect(rows.map(({ n }) => n)).toEqual(stdout.trim().split("\n").map(Number));
}, 180_000);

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
