import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { afterAll, describe, expect, onTestFinished, test } from "vitest";
import {
	readBackupLines,
	readRows,
	restoreBackup,
	writeBackup,
} from "../../gateways/database/backup.js";
import { createPglite } from "../../gateways/database/embedded.js";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
import { defineModels } from "../../models/index.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { makeEveryKindOfRecord } from "../support/everyRecord.js";
import { describeOnPostgres } from "../support/needs.js";
import { createScratchPostgres } from "../support/scratchPostgres.js";
import { useService } from "../support/service.js";

const FIXTURES = path.resolve(import.meta.dirname, "../fixtures");
const RELEASES = ["0.1.0"];

const folder = await mkdtemp(path.join(os.tmpdir(), "towtruck-backup-"));
afterAll(() => rm(folder, { recursive: true }));

const openEmbedded = async (options, connectOptions) => {
	const pglite = await createPglite(options);
	const db = await connectEmbedded(
		{ pglite, close: () => pglite.close() },
		connectOptions,
	);
	onTestFinished(() => db.close());
	return db;
};

const openBare = async engine => {
	if (engine === "embedded") return openEmbedded({}, { isBare: true });
	const database = await createScratchPostgres(process.env.TEST_DATABASE_URL);
	const db = await connectPostgres(database.url, { isBare: true });
	onTestFinished(() => db.close().then(database.drop));
	return db;
};

const recordsIn = db =>
	db.transaction(async tx => {
		const records = [];
		for await (const [table, json] of readRows(tx))
			records.push({ table, ...JSON.parse(json) });
		return records;
	});

const sorted = records => records.map(record => JSON.stringify(record)).sort();

describeOnEachDatabase("a backup", engine => {
	const service = useService({ engine });

	test("restores to the same records and photos, and new rows follow the old", async () => {
		await makeEveryKindOfRecord(service);
		const file = path.join(folder, engine);
		await writeBackup(service.db, file);
		expect((await stat(file)).mode & 0o777).toBe(0o600);
		await expect(writeBackup(service.db, file)).rejects.toThrow("already exists");

		const restored = await openBare("embedded");
		await restoreBackup(restored, file);
		const records = await recordsIn(service.db);
		expect(sorted(await recordsIn(restored))).toEqual(sorted(records));
		const models = Object.values(defineModels(restored.sequelize, {})).map(
			model => model.tableName,
		);
		expect(new Set(records.map(record => record.table))).toEqual(new Set(models));

		const { id, seq, ...action } = (await restored.OperatorAction.page({}, { limit: 1 }))
			.items[0];
		expect(await restored.OperatorAction.insert(action)).toMatchObject({ seq: seq + 1 });
		await expect(restoreBackup(restored, file)).rejects.toMatchObject({
			code: "not_empty",
		});
	});
});

test("a cut, foreign or missing file is refused by cause, and restores nothing", async () => {
	const whole = await readFile(path.join(FIXTURES, `${RELEASES[0]}.backup`));
	await writeFile(path.join(folder, "cut"), whole.subarray(0, -20));
	await writeFile(path.join(folder, "foreign"), "name,phone\n");
	const db = await openBare("embedded");
	for (const [name, cause] of [
		["cut", "not a whole"],
		["foreign", "not a whole"],
		["missing", "ENOENT"],
	]) {
		await expect(restoreBackup(db, path.join(folder, name))).rejects.toThrow(cause);
	}
	expect(await recordsIn(db)).toEqual([]);
});

describe.each(RELEASES)("what release %s stored", release => {
	const backup = path.join(FIXTURES, `${release}.backup`);

	const expectWhole = async db => {
		const records = await recordsIn(db);
		const lines = readBackupLines(backup);
		await lines.next();
		let count = 0;
		for await (const line of lines) {
			const [table, json] = line.split("\t");
			expect(records).toContainEqual(
				expect.objectContaining({ table, ...JSON.parse(json) }),
			);
			count += 1;
		}
		expect(records).toHaveLength(count);
	};

	test("opens whole as an embedded database", async () => {
		const folderCopy = await readFile(path.join(FIXTURES, `${release}.embedded.tar.gz`));
		await expectWhole(
			await openEmbedded({
				loadDataDir: new Blob([folderCopy], { type: "application/x-gzip" }),
			}),
		);
	});

	describeOnPostgres("as a backup", () => {
		test("restores whole into PostgreSQL", async () => {
			const db = await openBare("postgres");
			await restoreBackup(db, backup);
			await expectWhole(db);
		});
	});
});
