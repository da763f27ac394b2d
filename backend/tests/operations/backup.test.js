import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm, stat, writeFile } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { readBackupFile } from "../../gateways/database/backup/file.js";
import { restoreBackup } from "../../gateways/database/backup/restore.js";
import { readTables } from "../../gateways/database/backup/tables.js";
import {
	dumpDatabase,
	readRows,
	writeNewFile,
} from "../../gateways/database/backup/write.js";
import { createPglite } from "../../gateways/database/embedded.js";
import { connectEmbedded, connectPostgres } from "../../gateways/database/index.js";
import { migrate } from "../../gateways/database/migrate.js";
import { defineModels } from "../../models/index.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { makeEveryKindOfRecord } from "../support/everyRecord.js";
import { describeOnPostgres } from "../support/needs.js";
import { createScratchPostgres } from "../support/scratchPostgres.js";
import { useService } from "../support/service.js";
import { RELEASES } from "./releases.js";

const FIXTURES = path.resolve(import.meta.dirname, "../fixtures");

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

const writeBackup = (db, file) => writeNewFile(file, draft => dumpDatabase(db, draft));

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
		expect([...(await readTables(restored)).keys()]).toEqual(
			expect.arrayContaining(models),
		);
		expect(records.map(record => record.table)).toEqual(
			expect.arrayContaining(["jobs", "photos", "payments", "messages"]),
		);

		const { id, seq, ...action } = (await restored.OperatorAction.page({}, { limit: 1 }))
			.items[0];
		expect(await restored.OperatorAction.insert(action)).toMatchObject({ seq: seq + 1 });
		await expect(restoreBackup(restored, file)).rejects.toMatchObject({
			code: "not_empty",
		});
	});
});

// A later migration may add anything.
vi.mock("../../gateways/database/migrate.js", { spy: true });

describeOnPostgres("a backup of any schema", () => {
	const SCHEMA = `
		CREATE TABLE "order" (
			n int GENERATED ALWAYS AS IDENTITY PRIMARY KEY, next int REFERENCES "order", "user" json
		);
		CREATE TABLE zone (id int PRIMARY KEY, first_order int REFERENCES "order", picture bytea);
		ALTER TABLE "order" ADD zone int REFERENCES zone;
		INSERT INTO zone VALUES (0);
		CREATE FUNCTION spoil() RETURNS trigger LANGUAGE plpgsql
			AS 'BEGIN NEW.id = NEW.id + 1; RETURN NEW; END';
		CREATE TRIGGER spoil BEFORE INSERT ON zone FOR EACH ROW EXECUTE FUNCTION spoil()`;

	test("restores circles of references, keeps its rules, and holds few photos at once", async () => {
		const [source, restored] = [await openBare("postgres"), await openBare("postgres")];
		await migrate(source);
		await source.script(SCHEMA);
		for (let id = 0; id < 6; id += 1) {
			await source.query("INSERT INTO zone VALUES ($1, NULL, $2)", [
				id,
				randomBytes(1e6),
			]);
		}
		await source.script(`
			INSERT INTO "order" (next, "user", zone) VALUES (2, E'{\\n\\t"a": "\u2028"}', 1), (1, NULL, 2);
			UPDATE zone SET first_order = 2`);

		const file = path.join(folder, randomUUID());
		const [fetches, inserts] = [vi.spyOn(source, "script"), vi.spyOn(restored, "query")];
		await writeBackup(source, file);
		const fetched = fetches.mock.settledResults.map(({ value }) => value);
		vi.mocked(migrate).mockImplementationOnce(async tx => {
			await migrate(tx);
			await tx.script(SCHEMA);
		});
		await restoreBackup(restored, file);
		for (const batch of [...fetched, ...inserts.mock.calls]) {
			expect(JSON.stringify(batch).length).toBeLessThan(3e6);
		}

		expect(sorted(await recordsIn(restored))).toEqual(sorted(await recordsIn(source)));
		const insert = (table, values) =>
			restored.script(`INSERT INTO ${table} ${values} RETURNING *`);
		expect(await insert('"order"', "DEFAULT VALUES")).toMatchObject([{ n: 3 }]);
		expect(await insert("zone", "VALUES (20)")).toMatchObject([{ id: 21 }]);
		await expect(insert('"order"', "(zone) VALUES (99)")).rejects.toThrow("foreign key");
	});
});

test("a cut, foreign or missing file is refused by cause, and restores nothing", async () => {
	const whole = await readFile(path.join(FIXTURES, "0.1.0.backup"));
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

describe.each(RELEASES)(
	"what release $release stored",
	({ release, upgrades, added }) => {
		const backup = path.join(FIXTURES, `${release}.backup`);

		const expectWhole = async db => {
			const records = await recordsIn(db);
			const { rows } = await readBackupFile(backup);
			let count = 0;
			for await (const [table, json] of rows) {
				const row = JSON.parse(json);
				expect(records).toContainEqual(
					expect.objectContaining({ table, ...(upgrades[table]?.(row) ?? row) }),
				);
				count += 1;
			}
			for (const row of added)
				expect(records).toContainEqual(expect.objectContaining(row));
			expect(records).toHaveLength(count + added.length);
		};

		test("opens whole as an embedded database", async () => {
			const folderCopy = await readFile(
				path.join(FIXTURES, `${release}.embedded.tar.gz`),
			);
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
	},
);
