import { randomUUID } from "node:crypto";
import { DAY_MS, EVENTS, MINUTE_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../../demo/sampleRegion/index.js";
import { ROUTES } from "../../routes/index.js";
import * as deletion from "../../services/accounts/deletion.js";
import * as fleetFeed from "../../services/operator/fleetFeed.js";
import { describeOnEachDatabase } from "../support/databases.js";
import { useService } from "../support/service.js";

const reason = "Asked by phone";

describeOnEachDatabase("the operator's desk", engine => {
	const service = useService({ engine });
	const get = path => service.operator.get(`/operator${path}`);
	const post = (path, body) =>
		service.operator.post(`/operator${path}`, { reason, ...body });
	const actionsOn = async id => (await get(`/actions?subject_id=${id}`)).items;
	const countFulfilled = async attempts =>
		(await Promise.allSettled(attempts)).filter(({ status }) => status === "fulfilled")
			.length;

	const finishJob = async (request, outcome) => {
		const parties = await service.assignJob(request);
		await parties.driver.finish(parties.job, outcome);
		await parties.driver.put("/driver/online", { online: false });
		return parties;
	};

	test("every operator route refuses strangers, customers and drivers", async () => {
		const people = [await service.addCustomer(), await service.addDriver()];
		const routes = ROUTES.filter(({ path }) => path.startsWith("/operator"));
		expect(routes.length).toBeGreaterThan(0);
		for (const { method, path } of routes) {
			const url = path.replace(":id", people[1].id).replace(":service", "roadside");
			expect((await fetch(service.origin + url, { method })).status, url).toBe(401);
			for (const person of people) {
				await expect(person.call(method, url), url).rejects.toMatchObject({
					status: 403,
				});
			}
		}
	});

	test("a job is found by what people type, open or ended", async () => {
		const customer = await service.addCustomer({
			name: "Zoë 100% O'Test $1",
			vehicle: { plate: "XY 987 ZW" },
		});
		await customer.put("/me", { name: "Zoë 100% O'Test $1", phone: "+442079460123" });
		const job = await customer.request({ pickup_address: "12 Bøur Lane" });
		await (await service.addCustomer({ name: "987 ZW XY" })).request();
		const find = async q =>
			(await get(`/jobs?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);

		const hits = [
			"zoe",
			"ZOË",
			"o’test",
			"%",
			"$1",
			"xy987zw",
			"xy 987 zw",
			"XY-987-ZW",
			"020 7946 0123",
			"+44 (0)20 7946 0123",
			"bour lane 12",
			"0207",
			"zoe 020 7946 0123",
			`#${job.id.slice(0, 6)}`,
			job.id,
			`#${job.id.slice(0, 8).toUpperCase()}`,
		];
		const misses = ["z_e", "z%e", "z％e", "\\", "'; --x"];
		const searchAll = async () => {
			for (const q of hits) expect(await find(q), q).toEqual([job.id]);
			for (const q of misses) expect(await find(q), q).toEqual([]);
		};
		await searchAll();
		await customer.post(`/jobs/${job.id}/cancel`);
		await searchAll();
	});

	test("a job is found by its driver's phone, and in other alphabets and spellings", async () => {
		const { customer, driver, job } = await service.assignJob({
			pickup_address: "Hauptstraße 4, ΑΘΉΝΑΣ, Москва",
		});
		await driver.put("/me", { name: "Dee", phone: "+442079460456" });
		await customer.put("/me", { name: "Cy", phone: "+442079460789" });
		for (const q of ["hauptstrasse", "αθηνας", "МОСКВА", "020 7946 0456", "460789"]) {
			expect((await get(`/jobs?q=${encodeURIComponent(q)}`)).items, q).toMatchObject([
				{ id: job.id },
			]);
		}
		expect((await get(`/jobs/${job.id}`)).customer.phone).toBe("+442079460789");
	});

	test("a suspension shows on the job that it took, and names the driver", async () => {
		const { driver, job } = await service.assignJob();
		expect((await get(`/drivers/${driver.id}`)).jobs).toMatchObject([{ id: job.id }]);
		await service.setVerification(driver, "suspended", reason);
		expect(await actionsOn(job.id)).toMatchObject([
			{ reason, details: { verification: "suspended" }, driver: { name: "Test driver" } },
		]);
	});

	test("a deleted applicant no longer waits, and cannot be approved", async () => {
		const { drivers } = await get("/waiting");
		const driver = await service.addApplicant();
		await driver.delete("/me");
		expect(await get("/waiting")).toMatchObject({ drivers });
		await expect(service.setVerification(driver, "approved")).rejects.toMatchObject({
			code: "account_deleted",
		});
	});

	test("a free cancel after the customer's own is refused, and the debt outlasts a deletion", async () => {
		const { customer, job } = await service.assignJob();
		await service.advance(3 * MINUTE_MS);
		await customer.post(`/jobs/${job.id}/cancel`, { expected_fee: 1500 });
		await expect(post(`/jobs/${job.id}/cancel`)).rejects.toThrow(
			"first, with a fee of €15.00",
		);
		await customer.delete("/me");
		expect((await get("/deletions")).items[0]).toMatchObject({ balance: -1500 });
	});

	test("a job without a driver leaves Live once dismissed, or once its customer asks again", async () => {
		const customers = [await service.addCustomer(), await service.addCustomer()];
		const jobs = await Promise.all(customers.map(customer => customer.request()));
		await service.advance(5 * MINUTE_MS);
		const countLive = async () =>
			(await get("/live")).items.filter(({ id }) => jobs.some(job => job.id === id))
				.length;
		expect(await countLive()).toBe(2);
		await post(`/jobs/${jobs[0].id}/dismiss`);
		await customers[1].request();
		expect(await countLive()).toBe(0);
	});

	test("a transfer beyond the balance is recorded when meant, and reversed once", async () => {
		const driver = await service.addDriver();
		const payout = {
			id: randomUUID(),
			kind: "payout",
			amount: 900,
			beyond_balance: true,
		};
		expect(await post(`/drivers/${driver.id}/transfers`, payout)).toMatchObject({
			balance: -900,
		});
		await Promise.all([1, 2].map(() => post(`/transfers/${payout.id}/reverse`)));
		expect((await driver.get("/driver/ledger")).items).toMatchObject([
			{ kind: "reversal", amount: 900 },
			{ kind: "payout", is_reversed: true },
		]);
	});

	test("a driver is found by name or plate, within a verification", async () => {
		const { id } = await service.addApplicant({ name: "Renée Applicant" });
		for (const query of ["q=applicant+renee", "q=tow1&verification=pending"]) {
			expect((await get(`/drivers?${query}`)).items).toMatchObject([{ profile_id: id }]);
		}
	});

	test.each([
		[true, 1500],
		[false, 0],
	])("cancelling with charge_fee %s costs %i, once", async (charge_fee, cancel_fee) => {
		const { job, driver } = await service.assignJob();
		await service.advance(3 * MINUTE_MS);
		await Promise.all([1, 2].map(() => post(`/jobs/${job.id}/cancel`, { charge_fee })));
		expect(await driver.hears(EVENTS.jobStatus, { status: "cancelled" })).toMatchObject({
			cancel_fee,
			cancelled_by: "operator",
		});
		expect(await actionsOn(job.id)).toMatchObject([
			{
				action: "cancel",
				reason,
				details: { fee: cancel_fee },
				person: { role: "operator" },
			},
		]);
	});

	test("a reassigned job goes to the next driver, and says why", async () => {
		const { job, driver } = await service.assignJob();
		const next = await service.addDriver({ at: SAMPLE_PLACES.eightKmAway });
		const reassign = () => post(`/jobs/${job.id}/reassign`, { driver_id: driver.id });
		await reassign();
		await next.accept(job);
		await expect(reassign()).rejects.toMatchObject({ code: "driver_changed" });
		expect((await get(`/jobs/${job.id}`)).offers[1].considered).toMatchObject([
			{ id: next.id, outcome: "fastest", person: { name: "Test driver" } },
			{ id: driver.id, outcome: "left_this_job" },
		]);
	});

	test("papers that changed since they were read are not approved", async () => {
		const driver = await service.addApplicant();
		const { version } = await get(`/drivers/${driver.id}`);
		await driver.put("/driver/account", { ...driver.application, licence_number: "L-9" });
		await expect(
			service.operator.put(`/operator/drivers/${driver.id}/verification`, {
				verification: "approved",
				version,
			}),
		).rejects.toMatchObject({ code: "driver_changed" });
	});

	test("a transfer is recorded once, and never past the balance", async () => {
		const { driver } = await finishJob();
		const transfer = (amount, id = randomUUID(), kind = "settlement") =>
			post(`/drivers/${driver.id}/transfers`, { id, kind, amount });
		const id = randomUUID();
		expect(await countFulfilled([transfer(300, id), transfer(300, id)])).toBe(2);
		await expect(transfer(200, id)).rejects.toMatchObject({ code: "id_taken" });
		expect(await countFulfilled([transfer(600), transfer(600)])).toBe(1);
		await expect(transfer(1, randomUUID(), "payout")).rejects.toMatchObject({
			code: "amount_too_large",
		});
		expect(await driver.get("/driver/earnings")).toMatchObject({ balance: -100 });
	});

	test("disputes refund once, and together never more than was paid", async () => {
		const { customer, driver, job } = await finishJob();
		const disputes = await Promise.all(
			[customer, driver].map(party => party.post(`/jobs/${job.id}/disputes`, { reason })),
		);
		const resolve = ({ id }, refund) =>
			post(`/disputes/${id}/resolve`, { resolution: "Sorry", refund });
		await expect(resolve(disputes[0], 5001)).rejects.toMatchObject({
			code: "refund_too_large",
		});
		expect(await countFulfilled(disputes.map(dispute => resolve(dispute, 3000)))).toBe(1);
		const resolved = (await get(`/jobs/${job.id}`)).disputes.find(
			({ refund }) => refund > 0,
		);
		await resolve(resolved, 3000);
		await expect(resolve(resolved, 1000)).rejects.toMatchObject({
			code: "dispute_resolved",
		});
		expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({
			amount_refunded: 3000,
		});
	});

	test.each([
		["paid", 4000],
		["written_off", 0],
	])("a debt closed as %s leaves the driver %i", async (status, balance) => {
		const { customer, driver, job } = await finishJob({}, { cash_collected: false });
		const [debt] = (await get(`/jobs/${job.id}`)).debts;
		const close = () => post(`/debts/${debt.id}/close`, { status });
		const next = await customer.request();
		await expect(close()).rejects.toThrow("being collected");
		await customer.post(`/jobs/${next.id}/cancel`, {});

		await Promise.all([close(), close()]);
		expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({
			amount_unpaid: 0,
			is_debt_closed: true,
		});
		expect(await customer.get("/me/spending")).toMatchObject({ amount_owed: 0 });
		expect(await get(`/drivers/${driver.id}`)).toMatchObject({ balance });
		expect(await actionsOn(job.id)).toHaveLength(1);
	});

	test("the fleet arrives whole, and then only its changes", async () => {
		const [still, mover, leaver] = [
			await service.addDriver(),
			await service.addDriver(),
			await service.addDriver(),
		];
		const watcher = service.addPerson(service.operator.contact);
		await watcher.signIn();
		await watcher.connect();
		const whole = await watcher.hears(EVENTS.fleet, { is_whole: true });
		expect(whole.trucks.map(({ id }) => id).sort()).toEqual(
			[still.id, mover.id, leaver.id].sort(),
		);

		await mover.ping(SAMPLE_PLACES.eightKmAway);
		await leaver.put("/driver/online", { online: false });
		await fleetFeed.publish(service.world);
		await expect
			.poll(() => watcher.heard(EVENTS.fleet).at(-1))
			.toMatchObject({
				trucks: [{ id: mover.id, lat: SAMPLE_PLACES.eightKmAway.lat }],
				gone: [leaver.id],
			});
	});

	test("a purged job still shows, and is no longer found by name", async () => {
		const { customer, driver, job } = await finishJob({
			pickup_address: "Vanishing Way",
		});
		await Promise.all([customer.delete("/me"), driver.delete("/me")]);
		await service.advance(8 * DAY_MS);
		await deletion.purgeDue(service.world);
		expect(await get(`/jobs/${job.id}`)).toMatchObject({
			customer: null,
			price: 5000,
			offers: [{ person: null }],
		});
		expect((await get("/jobs?q=vanishing")).items).toEqual([]);
		expect((await get("/deletions")).items[0]).toMatchObject({
			status: "done",
			person: null,
		});
	});
});
