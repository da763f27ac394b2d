import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createTestDatabase, describeOnEachDatabase } from "../support/databases.js";

describeOnEachDatabase("queries that share a round trip", engine => {
	let database, db;
	beforeAll(async () => {
		database = await createTestDatabase(engine);
		db = await database.connect();
	});
	afterAll(() => db.close().then(database.drop));

	const addAccount = contact =>
		db.Account.insertBlind({ contact, created_at: new Date() });

	test("a later query sees a blind write, and an amended row is what was stored", async () => {
		const amended = await db.transaction(async () => {
			const locked = await db.Account.lock(addAccount("before").id);
			return db.Account.amend(locked, { contact: "after", created_at: undefined });
		});
		expect(amended.contact).toBe("after");
		expect(await db.Account.row(amended.id)).toEqual(amended);
	});

	test.each([
		["the commit", () => {}],
		["another query", () => db.Account.rows({})],
	])("a failed blind write, followed by %s, undoes everything", async (_, next) => {
		const followUp = vi.fn();
		const attempt = db.transaction(() => {
			db.afterCommit(followUp);
			["twice", "twice", "once"].forEach(addAccount);
			return next();
		});
		await expect(attempt).rejects.toMatchObject({ constraint: "accounts_contact_key" });
		expect(await db.Account.rows({ contact: ["twice", "once"] })).toEqual([]);
		expect(followUp).not.toHaveBeenCalled();
	});

	test("a blind write outside a transaction is not made", async () => {
		expect(() => addAccount("loose")).toThrow();
		expect(await db.Account.row({ contact: "loose" })).toBeNull();
	});

	test("one that fails leaves its neighbours alone", async () => {
		const divide = by => db.query("SELECT 6 / $1::int AS share", [by]);
		const results = await Promise.allSettled([
			divide(0),
			divide(2),
			divide("x"),
			divide(3),
		]);
		expect(results.map(({ value, reason }) => reason?.code ?? value[0].share)).toEqual([
			"22012",
			3,
			"22P02",
			2,
		]);
	});

	test("a statement first sent in a failed transaction works afterwards", async () => {
		const read = () => db.query("SELECT 'first sent late' AS words");
		const attempt = db.transaction(() => {
			["again", "again"].forEach(addAccount);
			return Promise.all([read(), read()]);
		});
		await expect(attempt).rejects.toMatchObject({ constraint: "accounts_contact_key" });
		expect(await read()).toEqual([{ words: "first sent late" }]);
	});
});
