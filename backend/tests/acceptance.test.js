import { DAY_MS, EVENTS, MINUTE_MS, SECOND_MS } from "@towtruck/common";
import { expect, test } from "vitest";
import { SAMPLE_PLACES } from "../demo/sampleRegion/index.js";
import * as deletion from "../services/accounts/deletion.js";
import * as fleet from "../services/drivers/fleet.js";
import { describeOnEachDatabase } from "./support/databases.js";
import { useService } from "./support/service.js";

const { tenKmFrom, tenKmTo, threeKmAway, eightKmAway } = SAMPLE_PLACES;

describeOnEachDatabase("the specification, through the API", engine => {
	const service = useService({ engine, nodes: engine === "postgres" ? 2 : 1 });

	const paymentOf = job => service.db.Payment.row({ job_id: job.id });

	test("acceptance check 1: no quote is made without a saved vehicle", async () => {
		const customer = await service.addCustomer();
		await expect(customer.quote({ vehicle_id: undefined })).rejects.toMatchObject({
			details: { field: "vehicle_id" },
		});
	});

	test("acceptance check 2: transport needs a drop-off", async () => {
		const customer = await service.addCustomer();
		await expect(customer.quote({ service: "transport" })).rejects.toThrow(
			"Drop-off required",
		);
	});

	test("acceptance check 3: base 50 and 2 per km over 10 km by day is 70", async () => {
		const customer = await service.addCustomer();
		expect(await customer.quote({ from: tenKmFrom, to: tenKmTo })).toMatchObject({
			status: "quoted",
			distance_km: 10,
			price: 7000,
		});
	});

	test("acceptance check 4: an 11-minute-old quote cannot be confirmed", async () => {
		const customer = await service.addCustomer();
		const quote = await customer.quote();
		await service.advance(11 * MINUTE_MS);
		await expect(customer.confirm(quote)).rejects.toMatchObject({
			code: "quote_expired",
		});
	});

	test("acceptance check 5: the driver at 3 km is asked before the one at 8 km", async () => {
		const far = await service.addDriver({ at: eightKmAway });
		const near = await service.addDriver({ at: threeKmAway });
		const job = await (await service.addCustomer()).request();
		expect(await near.offerFor(job)).toMatchObject({
			pickup_distance_km: 3,
			payout: 4000,
		});
		expect((await far.get("/driver/offers")).items).toEqual([]);
	});

	test("acceptance check 6: an unanswered offer passes on after 30 seconds", async () => {
		const near = await service.addDriver({ at: threeKmAway });
		const far = await service.addDriver({ at: eightKmAway });
		const job = await (await service.addCustomer()).request();
		const offer = await near.offerFor(job);

		await service.advance(30 * SECOND_MS - 1);
		expect((await far.get("/driver/offers")).items).toEqual([]);
		await service.advance(1);
		expect(await near.hears(EVENTS.offer, { response: "expired" })).toMatchObject({
			id: offer.id,
		});
		expect(await far.offerFor(job)).toMatchObject({ pickup_distance_km: 8 });
	});

	test("acceptance check 7: with no driver the search ends, frees the card and can be retried", async () => {
		const customer = await service.addCustomer();
		const job = await customer.request({ payment_method: "card" });
		await service.advance(5 * MINUTE_MS - 1);
		expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({ status: "searching" });
		expect(await paymentOf(job)).toMatchObject({ status: "authorised", amount: 5000 });

		await service.advance(1);
		await customer.hears(EVENTS.jobStatus, { status: "no_driver" });
		expect(await paymentOf(job)).toMatchObject({ status: "released" });
		expect(await customer.confirm(job, "card")).toMatchObject({
			status: "searching",
			price: 5000,
		});
	});

	test("acceptance check 8: the customer hears the truck move", async () => {
		const { customer, driver, job } = await service.assignJob();
		await Promise.all(service.nodes.map(node => fleet.refresh(node.world)));
		await service.advance(5 * SECOND_MS);
		await driver.ping(tenKmFrom);
		await service.settle();
		await Promise.all(service.nodes.map(node => fleet.refresh(node.world)));

		const ping = await customer.hears(EVENTS.driverPing, {
			job_id: job.id,
			...tenKmFrom,
		});
		expect(ping.eta_s).toBeLessThan(job.eta_s);
		await customer.hears(EVENTS.jobStatus, { status: "en_route" });
	});

	test("acceptance check 9: cancelling 5 minutes after assignment shows and charges the fee", async () => {
		const { customer, job } = await service.assignJob({ payment_method: "card" });
		await service.advance(5 * MINUTE_MS);
		expect(await customer.get(`/jobs/${job.id}`)).toMatchObject({
			cancel_fee_now: 1500,
			cancel_fee: 0,
		});
		await expect(customer.post(`/jobs/${job.id}/cancel`)).rejects.toMatchObject({
			code: "fee_changed",
			details: { fee: 1500 },
		});

		const cancelled = await customer.post(`/jobs/${job.id}/cancel`, {
			expected_fee: 1500,
		});
		expect(cancelled).toMatchObject({ status: "cancelled", cancel_fee: 1500 });
		await customer.hears(EVENTS.jobStatus, { amount_charged: 1500 });
		expect(await paymentOf(job)).toMatchObject({ status: "captured", captured: 1500 });
	});

	test("acceptance check 10: a pending driver is told why they cannot go online", async () => {
		const driver = await service.addApplicant();
		await expect(driver.goOnline(threeKmAway)).rejects.toThrow(/once your documents/);
	});

	test("acceptance check 11: a job is rated once, and the average follows", async () => {
		const { customer, driver, job } = await service.assignJob();
		await driver.finish(job);
		await customer.post(`/jobs/${job.id}/rating`, { stars: 4 });
		expect(await driver.get("/driver/account")).toMatchObject({
			rating_avg: 4,
			rating_count: 1,
		});
		await expect(
			customer.post(`/jobs/${job.id}/rating`, { stars: 5 }),
		).rejects.toMatchObject({
			code: "already_rated",
		});
	});

	test("acceptance check 12: deletion signs out, and the next sign-in starts empty", async () => {
		const customer = await service.addCustomer();
		const { refresh_token } = await customer.signIn();
		const request = await customer.delete("/me");
		expect(request).toMatchObject({ profile_id: customer.id, status: "open" });
		await expect.poll(() => customer.socket.connected).toBe(false);
		await expect(
			service.addPerson().post("/auth/refresh", { refresh_token }),
		).rejects.toMatchObject({ status: 401 });
		expect(await customer.signIn()).toMatchObject({ profile: null });

		await service.advance(30 * DAY_MS);
		await deletion.purgeDue(service.world);
		expect(await service.db.DeletionRequest.row(request.id)).toMatchObject({
			status: "done",
		});
	});
});
