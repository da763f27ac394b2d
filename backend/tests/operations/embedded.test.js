import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { mkdir, mkdtemp, readdir, rm, stat, utimes, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import v8 from "node:v8";
import vm from "node:vm";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import {
	assertReplayedTo,
	copyLiveFolder,
	keepLog,
	markLog,
} from "../../gateways/database/backup/liveCopy.js";
import { openEmbedded } from "../../gateways/database/embedded.js";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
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

// A new database takes seconds to make, so two tests share this one.
const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-embedded-"));
const dir = path.join(folder, "database");
afterAll(() => rm(folder, { recursive: true }));

test("the embedded database is private and synced, ends on a full disk, and recovers", async () => {
	await mkdir(`${dir}.draft`);
	await writeFile(`${dir}.draft/PG_VERSION`, "left by a kill");
	await mkdir(`${dir}.lock`);
	await utimes(`${dir}.lock`, 0, 0);

	const first = await openEmbedded(dir);
	const fsync = vi.spyOn(fs, "fsyncSync");
	onTestFinished(() => fsync.mockRestore());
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

test("a copy made across commits and checkpoints is one moment of the database", async () => {
	const open = async from => {
		const opened = await connectEmbedded(await openEmbedded(from), { isBare: true });
		onTestFinished(opened.close);
		return opened;
	};
	const db = await open(dir);
	await db.script(`
		CREATE TABLE debit AS SELECT generate_series(1, 200) AS id, 0 AS n;
		CREATE TABLE credit AS TABLE debit`);
	await keepLog(db);

	let isCopying = true;
	const copy = path.join(folder, "copy");
	const copying = copyLiveFolder(dir, copy, () => markLog(db)).finally(
		() => (isCopying = false),
	);
	for (let round = 1; isCopying; round += 1) {
		await db.script("UPDATE debit SET n = n + 1; UPDATE credit SET n = n + 1");
		await db.script("CHECKPOINT");
		// Rounds 1, 2, 4, 8 and so on start a new part of the log, which frees the last.
		if ((round & (round - 1)) === 0) await db.script("SELECT pg_switch_wal()");
		await sleep(25);
	}

	const position = await copying;
	const copied = await open(copy);
	await assertReplayedTo(copied, position);
	await expect(assertReplayedTo(copied, await markLog(db))).rejects.toThrow("not whole");
	const rows = await copied.query(
		"SELECT n, count(*) FROM (TABLE debit UNION ALL TABLE credit) AS both_sides GROUP BY n",
	);
	expect(rows).toEqual([{ n: expect.any(Number), count: 400 }]);
	expect(rows[0].n).toBeGreaterThan(2);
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
