// One thing that hangs or fails must hold up nothing else, and must be logged.
import { DAY_MS, EVENTS, OFFER_LIFE_MS, SECOND_MS } from "@towtruck/common";
import pg from "pg";
import { beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import * as deletion from "../../services/accounts/deletion.js";
import * as dispatch from "../../services/matching/dispatch.js";
import { describeOnPostgres } from "../support/needs.js";
import { useService } from "../support/service.js";

const PATIENTLY = { timeout: 20 * SECOND_MS };

const log = { debug() {}, info() {}, warn: vi.fn(), error: vi.fn() };
const logged = () =>
	log.error.mock.calls.map(([{ err }, words]) => `${words}: ${err}`).join("\n");
beforeEach(() => log.error.mockClear());

/** A call that does not answer before the test ends, whatever its signal says. */
const hang = () =>
	new Promise((_, reject) => onTestFinished(() => reject(new Error("Gone."))));

describe("a card processor that misbehaves", () => {
	let faults = {};
	const service = useService({
		equip: ({ processor }) => {
			const faulty = method => [
				method,
				async (...args) =>
					(await faults[method]?.(...args)) ?? processor[method](...args),
			];
			const methods = ["capture", "listCards", "addCustomer", "removeCustomer"];
			return {
				log,
				processor: { ...processor, ...Object.fromEntries(methods.map(faulty)) },
			};
		},
	});
	beforeEach(() => {
		faults = {};
	});

	test("a capture that never answers holds up no other capture or release", async () => {
		const stuck = await service.assignJob({ payment_method: "card" });
		const never = hang();
		faults.capture = vi.fn().mockReturnValueOnce(never);
		await stuck.driver.finish(stuck.job);
		await stuck.driver.put("/driver/online", { online: false });
		await expect.poll(() => faults.capture, PATIENTLY).toHaveBeenCalledOnce();

		const paid = await service.assignJob({ payment_method: "card" });
		const dropped = await service.assignJob({ payment_method: "card" });
		await paid.driver.finish(paid.job);
		await dropped.customer.post(`/jobs/${dropped.job.id}/cancel`, { expected_fee: 0 });
		const statuses = () =>
			Promise.all(
				[stuck, paid, dropped].map(
					async ({ job }) => (await service.db.Payment.row({ job_id: job.id })).status,
				),
			);
		await expect
			.poll(statuses, PATIENTLY)
			.toEqual(["authorised", "captured", "released"]);
	});

	test("when the cards cannot be listed, Confirm says so and cash still works", async () => {
		const customer = await service.addCustomer();
		const quote = await customer.quote();
		const never = hang();
		faults.listCards = () => never;
		await expect(customer.confirm(quote, "card")).rejects.toMatchObject({
			status: 503,
			code: "processor_silent",
		});
		expect(logged()).toContain("did not answer");
		expect(await customer.confirm(quote, "cash")).toMatchObject({ status: "searching" });
	});

	test("a customer whom it will not take signs up, and is announced at first use", async () => {
		faults.addCustomer = vi.fn().mockRejectedValueOnce(new Error("Down for repairs."));
		const customer = await service.addCustomer();
		expect(logged()).toContain("Down for repairs.");
		const lists = await Promise.all([customer.get("/cards"), customer.get("/cards")]);
		expect(lists.map(({ items }) => items.length)).toEqual([1, 1]);
		expect(faults.addCustomer).toHaveBeenCalledTimes(2);
	});

	test("an account that it will not forget stops no purge, and is tried again", async () => {
		const people = [await service.addCustomer(), await service.addCustomer()];
		for (const person of people) await person.delete("/me");
		const states = () =>
			Promise.all(
				people.map(async ({ id }) => [
					await service.db.Profile.row(id),
					(await service.db.DeletionRequest.row({ profile_id: id })).status,
				]),
			);
		faults.removeCustomer = id => {
			if (id === people[0].id) throw new Error("No such customer.");
		};
		await service.advance(8 * DAY_MS);
		await deletion.purgeDue(service.world);
		expect(await states()).toEqual([
			[null, "open"],
			[null, "done"],
		]);
		expect(logged()).toContain("No such customer.");

		faults = {};
		await deletion.purgeDue(service.world);
		expect((await states())[0]).toEqual([null, "done"]);
	});
});

describeOnPostgres("two processes on PostgreSQL", () => {
	const service = useService({ engine: "postgres", nodes: 2, equip: () => ({ log }) });
	const readHealth = async () => {
		const reply = await fetch(`${service.origin}/health`);
		return [reply.status, (await reply.json()).status];
	};

	/** Holds a lock as a frozen process would. Gives the function that lets it go. */
	const holdLock = async sql => {
		const client = new pg.Client(service.settings.databaseUrl);
		await client.connect();
		await client.query(`BEGIN; ${sql}`);
		onTestFinished(() => client.end());
		return () => client.query("ROLLBACK");
	};

	test("a job that stays locked, and is retried, stops no other job", async () => {
		const silent = await service.addDriver();
		const customer = await service.addCustomer();
		const stuck = await customer.request();
		await silent.offerFor(stuck);
		const driver = await service.addDriver({ at: SAMPLE_PLACES.eightKmAway });
		const other = await service.addCustomer();
		const unlock = await holdLock(`SELECT FROM jobs WHERE id = '${stuck.id}' FOR UPDATE`);
		service.clock.set(service.clock.now().getTime() + OFFER_LIFE_MS);

		const retries = Array.from({ length: 15 }, () =>
			customer
				.post(`/jobs/${stuck.id}/cancel`, { expected_fee: 0 })
				.catch(({ status }) => status),
		);
		const countWaiting = () =>
			service.db.queryOne(
				`SELECT count(*) FROM pg_stat_activity
				WHERE datname = current_database() AND wait_event_type = 'Lock'`,
			);
		await expect
			.poll(async () => (await countWaiting()).count, PATIENTLY)
			.toBeGreaterThan(0);
		await driver.offerFor(await other.request());
		expect((await countWaiting()).count).toBeLessThanOrEqual(service.nodes.length);
		expect(new Set(await Promise.all(retries))).toEqual(new Set([500]));
		expect(logged()).toContain("lock timeout");

		await unlock();
		await service.settle();
		await silent.hears(EVENTS.offer, { job_id: stuck.id, response: "expired" });
	});

	test("a driver's locked row keeps nobody else's position from being saved", async () => {
		const drivers = [await service.addDriver(), await service.addDriver()];
		const unlock = await holdLock(
			`SELECT FROM driver_accounts WHERE profile_id = '${drivers[0].id}' FOR UPDATE`,
		);
		const seenNow = () =>
			Promise.all(
				drivers.map(async ({ id }) => {
					const { last_seen } = await service.db.DriverAccount.row(id);
					return last_seen >= service.clock.now();
				}),
			);
		await service.advance(30 * SECOND_MS, { pinging: drivers });
		expect(await seenNow()).toEqual([false, true]);
		await unlock();
		await service.settle();
		expect(await seenNow()).toEqual([true, true]);
	});

	test("/health is 503 while matching cannot read its searches", async () => {
		const unlock = await holdLock("LOCK TABLE offers");
		await expect(dispatch.runDue(service.world)).rejects.toThrow("lock timeout");
		service.clock.set(service.clock.now().getTime() + 20 * SECOND_MS);
		expect(await readHealth()).toEqual([503, "not matching"]);
		await unlock();
		await dispatch.runDue(service.world);
		expect(await readHealth()).toEqual([200, "ok"]);
	});

	test("events of any size cross between them whole and in order", async () => {
		const customer = await service.addCustomer();
		// With its envelope of about 200 bytes, one of these is exactly PostgreSQL's limit.
		const sizes = Array.from({ length: 160 }, (_, index) => 7720 + index);
		const texts = [
			"🚚".repeat(20_000),
			...sizes.map(size => "x".repeat(size)),
			...["twice", "twice", "last\nline"],
		];
		for (const [round, { world }] of service.nodes.entries()) {
			for (const text of texts) world.events.toUser(customer.id, "test", { text, round });
			await customer.hears("test", { text: texts.at(-1), round });
		}
		expect(customer.heard("test").map(({ text }) => text)).toEqual([...texts, ...texts]);
	});
});
