import { randomUUID } from "node:crypto";
import { MINUTE_MS } from "@towtruck/common";
import { describe, expect, test } from "vitest";
import * as holds from "../../services/payments/holds.js";
import { useService } from "../support/service.js";
import { useTill } from "./till.js";

describe("with a card processor", () => {
	const till = useTill();
	const { service, addCustomerWhoseCard, doJob, balanceOf, paymentsOf } = till;

	test("a card job pays the driver, and a cash job leaves them owing the commission", async () => {
		const [customer, driver] = [await service.addCustomer(), await service.addDriver()];
		expect(await doJob(customer, driver, { payment_method: "card" })).toMatchObject({
			amount_charged: 5000,
		});
		expect(await balanceOf(driver)).toBe(4000);
		await doJob(customer, driver, { payment_method: "cash" });
		expect(await driver.get("/driver/earnings")).toMatchObject({
			today: 8000,
			today_jobs: 2,
			balance: 3000,
		});
	});

	test("an operator refunds a card through the processor, and records a payout", async () => {
		const [customer, driver] = [await service.addCustomer(), await service.addDriver()];
		const job = await doJob(customer, driver, { payment_method: "card" });
		for (const refund of [2000, 3000]) {
			const { id } = await customer.post(`/jobs/${job.id}/disputes`, {
				reason: "A scratch",
			});
			await service.operator.post(`/operator/disputes/${id}/resolve`, {
				resolution: "Sorry",
				refund,
			});
			await service.settle();
		}
		expect(await paymentsOf(job)).toMatchObject([{ status: "refunded", refunded: 5000 }]);

		const payout = { id: randomUUID(), kind: "payout", amount: 4000, reason: "Weekly" };
		await service.operator.post(`/operator/drivers/${driver.id}/transfers`, payout);
		expect((await driver.get("/driver/ledger")).items[0]).toMatchObject({
			kind: "payout",
			amount: -4000,
		});
		expect(await balanceOf(driver)).toBe(0);
	});

	test("a declined card blocks matching, and cash then works", async () => {
		const customer = await addCustomerWhoseCard("declines");
		const quote = await customer.quote();
		await expect(customer.confirm(quote, "card")).rejects.toMatchObject({
			status: 402,
			code: "card_declined",
		});
		expect(await customer.get(`/jobs/${quote.id}`)).toMatchObject({ status: "quoted" });
		expect(await customer.confirm(quote, "cash")).toMatchObject({ status: "searching" });
	});

	test.each([
		["a failed capture", "fails_at_capture", { payment_method: "card" }, {}],
		["cash that was not collected", "succeeds", {}, { cash_collected: false }],
	])(
		"%s is owed, shown on the next quote and collected with it",
		async (_name, card, request, completion) => {
			const [customer, unpaid] = [
				await addCustomerWhoseCard(card),
				await service.addDriver(),
			];
			const first = await doJob(customer, unpaid, request, completion);
			expect(first).toMatchObject({ amount_charged: 0, amount_unpaid: 5000 });
			expect(await balanceOf(unpaid)).toBe(0);
			await unpaid.put("/driver/online", { online: false });

			const collector = await service.addDriver();
			expect(await doJob(customer, collector)).toMatchObject({
				price: 5000,
				amount_owed: 5000,
				amount_charged: 10_000,
			});
			expect([await balanceOf(unpaid), await balanceOf(collector)]).toEqual([
				4000,
				4000 - 10_000,
			]);
			expect(await customer.quote()).toMatchObject({ amount_owed: 0 });
		},
	);

	test("a card job's cancel fee is captured, and its driver earns a share of the fee alone", async () => {
		const { customer, driver, job } = await service.assignJob({ payment_method: "card" });
		await service.advance(3 * MINUTE_MS, { pinging: [driver] });
		await customer.post(`/jobs/${job.id}/cancel`, { expected_fee: 1500 });
		await service.settle();
		expect(await paymentsOf(job)).toMatchObject([{ amount: 5000, captured: 1500 }]);
		expect(await balanceOf(driver)).toBe(1200);
	});

	test("a cash job's cancel fee stays owed until a job completes", async () => {
		const { customer, driver, job } = await service.assignJob();
		await service.advance(3 * MINUTE_MS, { pinging: [driver] });
		await customer.post(`/jobs/${job.id}/cancel`, { expected_fee: 1500 });

		const abandoned = await customer.request({ payment_method: "card" });
		expect(await paymentsOf(abandoned)).toMatchObject([{ amount: 6500 }]);
		await customer.post(`/jobs/${abandoned.id}/cancel`);
		expect(await doJob(customer, driver, { payment_method: "card" })).toMatchObject({
			amount_charged: 6500,
		});
		expect(await balanceOf(driver)).toBe(4000 + 1200);
	});

	test.each(["unsent", "unanswered"])(
		"an %s authorisation is made once when the customer retries",
		async fault => {
			const customer = await service.addCustomer();
			const quote = await customer.quote();
			till.faults.authorise = fault;
			await expect(customer.confirm(quote, "card")).rejects.toMatchObject({
				code: "card_unconfirmed",
			});
			till.faults = {};
			expect(await customer.confirm(quote, "card")).toMatchObject({
				status: "searching",
			});
			expect(await paymentsOf(quote)).toMatchObject([{ status: "authorised" }]);
		},
	);

	test("an authorisation that lands after the customer chose cash is released", async () => {
		const customer = await service.addCustomer();
		const quote = await customer.quote();
		till.faults.authorise = "unanswered";
		await expect(customer.confirm(quote, "card")).rejects.toMatchObject({
			code: "card_unconfirmed",
		});
		await customer.confirm(quote, "cash");
		till.faults = {};
		await service.advance(MINUTE_MS);
		await holds.releaseUnclaimed(service.world);
		await service.settle();
		expect(await paymentsOf(quote)).toMatchObject([{ status: "released" }]);
	});

	test.each(["unsent", "unanswered"])(
		"an %s capture is retried, and charges once",
		async fault => {
			const [customer, driver] = [await service.addCustomer(), await service.addDriver()];
			till.faults.capture = fault;
			const job = await doJob(customer, driver, { payment_method: "card" });
			expect(job).toMatchObject({
				status: "completed",
				amount_charged: 0,
				amount_unpaid: 0,
			});
			till.faults = {};
			await service.advance(MINUTE_MS);
			expect(await paymentsOf(job)).toMatchObject([
				{ status: "captured", captured: 5000 },
			]);
			expect(await balanceOf(driver)).toBe(4000);
		},
	);
});

describe("with no card processor", () => {
	const service = useService({ equip: () => ({ processor: null }) });

	test("only cash is offered, and nothing pretends to charge", async () => {
		const customer = await service.addCustomer();
		expect(await customer.get("/config")).toMatchObject({ payment_methods: ["cash"] });
		await expect(customer.request({ payment_method: "card" })).rejects.toMatchObject({
			code: "cards_unavailable",
		});
	});
});
