import { randomUUID } from "node:crypto";
import { Op } from "sequelize";
import { expect, test, vi } from "vitest";
import { violates } from "../../gateways/database/index.js";
import { lockJob, saveJob } from "../../models/jobStatements.js";
import * as jobRecords from "../../services/jobs/jobRecords.js";
import { inTransaction } from "../../services/support/transaction.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { useService } from "../support/service.js";

const NULL_REFUSED = "23502";

describeOnEachDatabase("the data layer", engine => {
	const service = useService({ engine });
	const created_at = new Date();
	const addAccount = (db, contact) => db.Account.insert({ contact, created_at });

	test("a misspelt column throws, however it is written or asked for", async () => {
		const { db } = service;
		const { job } = await service.assignJob();
		const earlier = { created_at: { [Op.gt]: new Date(0) } };
		for (const attempt of [
			() => db.Account.insert({ contcat: "a", created_at }),
			() => db.Account.insertIfNew({ contcat: "a", created_at }),
			() => db.Account.upsert({ id: randomUUID(), contcat: "a", created_at }),
			() => db.Account.patch(randomUUID(), { contcat: "a" }),
			() => db.Account.patch(earlier, { contcat: "a", created_at }),
			() => db.Account.rows({ contcat: "a" }),
			() => db.Account.rows({ ...earlier, contcat: "a" }),
			() => db.transaction(tx => saveJob(tx, job, { contcat: "a" })),
		]) {
			await expect(attempt()).rejects.toThrow("contcat");
		}
	});

	test("a model and plain SQL give the same row, and the same broken constraint", async () => {
		const { db } = service;
		const { job } = await service.assignJob();
		expect(await db.transaction(tx => lockJob(tx, job.id))).toEqual(
			await db.Job.row(job.id),
		);

		await addAccount(db, "taken");
		const { id } = await addAccount(db, "free");
		for (const attempt of [
			() => addAccount(db, "taken"),
			() =>
				db.Account.patch(
					{ id, created_at: { [Op.gt]: new Date(0) } },
					{ contact: "taken" },
				),
			() => db.query("UPDATE accounts SET contact = 'taken' WHERE id = $1", [id]),
		]) {
			const error = await attempt().catch(thrown => thrown);
			expect(violates(error, "accounts_contact_key")).toBe(true);
			expect(violates(error, "accounts_pkey")).toBe(false);
		}
	});

	test("a saved job is what was stored", async () => {
		const { db } = service;
		const { job } = await service.assignJob();
		const changes = {
			note: 'a "note" \\ $1',
			eta_s: null,
			price: undefined,
			ended_at: created_at,
		};
		const saved = await db.transaction(async tx => {
			const changed = saveJob(tx, await lockJob(tx, job.id), changes);
			expect(await tx.Job.row(job.id)).toEqual(changed);
			return saveJob(tx, changed, { ended_at: null });
		});
		expect(saved.price).toBe(job.price);
	});

	test("a transaction that has rolled back takes no more writes or follow-ups", async () => {
		const followUp = vi.fn();
		let over;
		const attempt = service.db.transaction(async tx => {
			over = tx;
			tx.afterCommit(followUp);
			throw new Error("undone");
		});
		await expect(attempt).rejects.toThrow("undone");
		await expect(addAccount(over, "late")).rejects.toThrow("is over");
		await expect(over.query("DELETE FROM accounts")).rejects.toThrow("is over");
		expect(() => over.write("DELETE FROM accounts")).toThrow("is over");
		expect(() => over.afterCommit(followUp)).toThrow("is over");
		expect(await service.db.Account.row({ contact: "late" })).toBeNull();
		expect(followUp).not.toHaveBeenCalled();
	});

	test("a failed query undoes its transaction, even if its error was swallowed", async () => {
		const followUp = vi.fn();
		const attempt = service.db.transaction(async tx => {
			tx.afterCommit(followUp);
			await Promise.allSettled(
				["twice", "twice", "once"].map(name => addAccount(tx, name)),
			);
		});
		expect(violates(await attempt.catch(thrown => thrown), "accounts_contact_key")).toBe(
			true,
		);
		expect(await service.db.Account.rows({ contact: ["twice", "once"] })).toEqual([]);
		expect(followUp).not.toHaveBeenCalled();
	});

	test.each([
		["leaves with the commit", () => {}],
		["is followed by a query", tx => tx.query("SELECT 1")],
	])("a write that fails and %s undoes its transaction", async (_, goOn) => {
		const followUp = vi.fn();
		const add =
			"INSERT INTO accounts (id, contact, created_at) VALUES (gen_random_uuid(), $1, now())";
		const attempt = service.db.transaction(tx => {
			tx.afterCommit(followUp);
			tx.write(add, ["written twice"]);
			tx.write(add, ["written twice"]);
			return goOn(tx);
		});
		await expect(attempt).rejects.toMatchObject({ constraint: "accounts_contact_key" });
		expect(await service.db.Account.row({ contact: "written twice" })).toBeNull();
		expect(followUp).not.toHaveBeenCalled();
	});

	test("a transaction's first write is undone with it", async () => {
		const attempt = service.db.transaction(async tx => {
			await addAccount(tx, "first");
			throw new Error("undone");
		});
		await expect(attempt).rejects.toThrow("undone");
		expect(await service.db.Account.row({ contact: "first" })).toBeNull();
	});

	test("locking, and changing a job, need a transaction", async () => {
		const { db, world } = service;
		const { job } = await service.assignJob();
		await expect(db.Job.lock(job.id)).rejects.toThrow("needs a transaction");
		expect(() => lockJob(db, job.id)).toThrow("needs a transaction");
		expect(() => jobRecords.change(world, job, {})).toThrow("needs a transaction");
	});

	test("a move made on a stale row throws, and the job stays as it was", async () => {
		const { customer, job } = await service.assignJob();
		const stale = await service.db.Job.row(job.id);
		await customer.post(`/jobs/${job.id}/cancel`, { expected_fee: 0 });
		const move = tx => jobRecords.move(tx, stale, "en_route", { role: "driver" });
		await expect(inTransaction(service.world, move)).rejects.toMatchObject({
			code: NULL_REFUSED,
		});
		expect(await service.db.Job.row(job.id)).toMatchObject({ status: "cancelled" });
	});

	test.each(["query", "read"])(
		"a %s that fails leaves its neighbours alone",
		async how => {
			const divide = by => service.db[how]("SELECT 6 / $1::int AS share", [by]);
			const results = await Promise.allSettled([0, 2, "x", 3].map(divide));
			const outcomes = results.map(({ value, reason }) => reason?.code ?? value[0].share);
			expect(outcomes).toEqual(["22012", 3, "22P02", 2]);
		},
	);

	test("a statement first sent in a failed transaction works afterwards", async () => {
		const read = db => db.query("SELECT 'first sent late' AS words");
		const attempt = service.db.transaction(tx =>
			Promise.all([tx.query("SELECT 1 / 0"), read(tx), read(tx)]),
		);
		await expect(attempt).rejects.toMatchObject({ code: "22012" });
		expect(await read(service.db)).toEqual([{ words: "first sent late" }]);
	});
});
